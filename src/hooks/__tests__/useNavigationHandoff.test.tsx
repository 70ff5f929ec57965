import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildPlace } from '../../../testing/builders';
import { pressButton } from '../../../testing/pressButton';
import { renderWithServices } from '../../../testing/renderWithServices';
import { Button } from '../../components/ui';
import { useNavigationHandoff } from '../useNavigationHandoff';

const WAZE_URL = 'waze://?ll=60.171000,24.941000&navigate=yes';

function NavigateButton() {
  const { startNavigation, navigationSheet } = useNavigationHandoff();
  return (
    <>
      <Button label="Navigate" onPress={() => startNavigation(buildPlace())} />
      {navigationSheet}
    </>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startHandoff({ installedSchemes, navigationAppId = null }) {
  const { services, platform } = await renderWithServices(<NavigateButton />);
  platform.links.canOpenUrl = async url =>
    installedSchemes.includes(url.split(':')[0]);
  const openUrl = jest.spyOn(platform.links, 'openUrl');
  const copyText = jest.spyOn(platform.clipboard, 'copyText');
  services.settings.setState({ navigationAppId });
  await pressButton('Navigate');
  return { settings: services.settings, openUrl, copyText };
}

it('offers only installed apps that cover the destination', async () => {
  await startHandoff({ installedSchemes: ['waze', 'tmap'] });

  await screen.findByRole('button', { name: 'Waze' });
  expect(screen.queryByRole('button', { name: /Maps|TMAP/ })).toBeNull();
});

it('opens the chosen app without remembering it', async () => {
  const { openUrl, settings } = await startHandoff({
    installedSchemes: ['waze'],
  });

  await pressButton('Waze');

  expect(openUrl).toHaveBeenCalledWith(WAZE_URL);
  expect(settings.getState().navigationAppId).toBeNull();
});

it('remembers the chosen app on request', async () => {
  const { settings } = await startHandoff({ installedSchemes: ['waze'] });

  await userEvent.press(await screen.findByRole('switch'));
  await pressButton('Waze');

  expect(settings.getState().navigationAppId).toBe('waze');
});

it('opens the remembered app without the chooser', async () => {
  const { openUrl } = await startHandoff({
    installedSchemes: ['google.navigation', 'waze'],
    navigationAppId: 'waze',
  });

  await waitFor(() => expect(openUrl).toHaveBeenCalledWith(WAZE_URL));
  expect(screen.queryByText('Navigate with')).toBeNull();
});

it('shows the chooser when the remembered app was uninstalled', async () => {
  await startHandoff({
    installedSchemes: ['google.navigation'],
    navigationAppId: 'waze',
  });

  expect(await screen.findByText('Navigate with')).toBeOnTheScreen();
});

it('copies the address when no app is installed', async () => {
  const { copyText } = await startHandoff({ installedSchemes: [] });

  await screen.findByText('No navigation app found');
  await pressButton('Copy address');

  expect(copyText).toHaveBeenCalledWith('Kaivokatu 1, Helsinki');
});

it('names the app that failed to open and offers the chooser again', async () => {
  const { openUrl } = await startHandoff({ installedSchemes: ['waze'] });
  openUrl.mockRejectedValue(new Error('no activity found'));

  await pressButton('Waze');

  expect(await screen.findByText(/^Waze didn't open/)).toBeOnTheScreen();
  expect(screen.getByText('Navigate with')).toBeOnTheScreen();
});
