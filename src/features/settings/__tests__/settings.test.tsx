import { screen, userEvent } from '@testing-library/react-native';
import { createFakePlatform } from '../../../../testing/createFakePlatform';
import { pressButton } from '../../../../testing/pressButton';
import { renderMainStack } from '../../../../testing/renderMainStack';

beforeEach(() => jest.useFakeTimers());

async function renderSettings() {
  const platform = await createFakePlatform();
  platform.links.canOpenUrl = async url => url.startsWith('waze:');
  return renderMainStack({ platform }, [{ name: 'Settings' }]);
}

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

it.each([
  ['radio', 'Dark', { theme: 'dark' }],
  ['radio', 'Miles', { distanceUnit: 'mi' }],
  ['switch', 'Upload on Wi-Fi only', { uploadOnWifiOnly: true }],
])('saves the %s "%s"', async (role, name, expectedSettings) => {
  const { services } = await renderSettings();

  await pressControl(role, name);

  expect(services.settings.getState()).toMatchObject(expectedSettings);
});

it('changes the language at once', async () => {
  await renderSettings();

  await pressControl('radio', '한국어');

  expect(
    await screen.findByRole('heading', { name: '설정' }),
  ).toBeOnTheScreen();
});

it('remembers an installed navigation app', async () => {
  const { services } = await renderSettings();
  await pressButton(/Navigation app/);

  await pressControl('radio', 'Waze');

  expect(services.settings.getState().navigationAppId).toBe('waze');
});

it('does not offer a navigation app that is not installed', async () => {
  await renderSettings();

  await pressButton(/Navigation app/);

  expect(await screen.findByRole('radio', { name: 'Waze' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Google Maps' })).toBeNull();
});

it("opens the map data's licence", async () => {
  const { platform } = await renderSettings();
  const openUrl = jest.spyOn(platform.links, 'openUrl');

  await pressControl('link', /OpenStreetMap/);

  expect(openUrl).toHaveBeenCalledWith(
    'https://www.openstreetmap.org/copyright',
  );
});
