import { act, screen } from '@testing-library/react-native';
import { buildJob } from '../../../../testing/builders';
import { pressButton } from '../../../../testing/pressButton';
import { renderRoute } from './renderRoute';

const POSITION = { lat: 60.1699, lng: 24.9445 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderWithPermissionAnswer(answer) {
  const stopWatching = jest.fn();
  const permissions = {
    checkPermission: async () => 'undetermined',
    requestPermission: jest.fn(async () => answer),
  };
  const location = {
    getCurrentPosition: jest.fn(async () => POSITION),
    watchPosition: jest.fn(() => stopWatching),
  };
  const { mapPage } = await renderRoute(buildJob({ stopCount: 1 }), {
    platformOverrides: { permissions, location },
  });
  return { mapPage, permissions, location, stopWatching };
}

it('does not ask for the permission when the route opens', async () => {
  const { permissions } = await renderWithPermissionAnswer('granted');

  expect(permissions.requestPermission).not.toHaveBeenCalled();
});

it('centres the map on the position once access is granted', async () => {
  const { mapPage } = await renderWithPermissionAnswer('granted');

  await pressButton('Show my position');

  expect(mapPage.listCommands('setCenter')).toEqual([
    { type: 'setCenter', center: POSITION },
  ]);
});

it('moves the marker as the position changes', async () => {
  const { mapPage, location } = await renderWithPermissionAnswer('granted');
  await pressButton('Show my position');
  const position = { lat: 60.17, lng: 24.95 };

  act(() => location.watchPosition.mock.lastCall[0](position));

  expect(mapPage.listCommands('setPosition').at(-1).position).toEqual(position);
});

it('stops watching the position behind another screen', async () => {
  const { stopWatching } = await renderWithPermissionAnswer('granted');
  await pressButton('Show my position');

  await pressButton(/^Stop 1,/);

  expect(stopWatching).toHaveBeenCalledTimes(1);
});

it('replaces the control with a Settings link when denied', async () => {
  await renderWithPermissionAnswer('denied');

  await pressButton('Show my position');

  await screen.findByRole('button', { name: 'Location settings' });
  expect(screen.queryByLabelText('Show my position')).toBeNull();
});

it('says so when no position is available', async () => {
  const { location } = await renderWithPermissionAnswer('granted');
  location.getCurrentPosition.mockRejectedValue(new Error('timeout'));

  await pressButton('Show my position');

  expect(
    await screen.findByText("Your position isn't available right now."),
  ).toBeOnTheScreen();
});
