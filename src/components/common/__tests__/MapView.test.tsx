import { act, screen } from '@testing-library/react-native';
import { createFakeMapPage } from '../../../../testing/createFakeMapPage';
import { createFakePlatform } from '../../../../testing/createFakePlatform';
import { renderWithServices } from '../../../../testing/renderWithServices';
import { MapView } from '../MapView';

const CENTER = { lat: 60.17, lng: 24.94 };

async function renderMap(props) {
  const { MapWebView, listCommands, emitEvent } = createFakeMapPage();
  const platform = { ...(await createFakePlatform()), MapWebView };
  const { services } = await renderWithServices(
    <MapView accessibilityLabel="Map" {...props} />,
    { platform },
  );
  return {
    services,
    emitEvent: event => act(() => emitEvent(event)),
    listScenes: () => listCommands('setScene').map(({ scene }) => scene),
  };
}

it('sends no scene before the page is ready', async () => {
  const { listScenes } = await renderMap();

  expect(listScenes()).toEqual([]);
});

it('restores the last centre after the page loads again', async () => {
  const { emitEvent, listScenes } = await renderMap({ mode: 'picker' });
  emitEvent({ type: 'ready' });
  emitEvent({ type: 'centerChange', center: CENTER });

  emitEvent({ type: 'ready' });

  expect(listScenes()).toMatchObject([
    { initialCenter: null },
    { initialCenter: CENTER },
  ]);
});

it('sends the scene again when the theme changes', async () => {
  const { services, emitEvent, listScenes } = await renderMap();
  emitEvent({ type: 'ready' });

  act(() => services.settings.setState({ theme: 'dark' }));

  expect(listScenes().map(scene => scene.scheme)).toEqual(['light', 'dark']);
});

it('says so when the page cannot draw', async () => {
  const { emitEvent } = await renderMap();

  emitEvent({ type: 'failed' });

  expect(screen.getByText("This phone can't show the map")).toBeVisible();
});
