import { Platform } from 'react-native';
import { createFakePlatform } from '../../../../testing/createFakePlatform';
import { createPermissions } from '../permissions';

const mockGetResults = jest.fn();
jest.mock('react-native-permissions', () => ({
  checkMultiple: async () => mockGetResults(),
  requestMultiple: async () => mockGetResults(),
  openSettings: jest.fn(),
}));

async function setUpPermissions(
  operatingSystem: 'android' | 'ios',
  result: string,
) {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  mockGetResults.mockReturnValue({ permission: result });
  const { settingsStorage } = await createFakePlatform();
  return { permissions: createPermissions(settingsStorage), settingsStorage };
}

it.each([
  ['android', 'denied', 'undetermined'],
  ['ios', 'denied', 'undetermined'],
  ['ios', 'blocked', 'denied'],
  ['ios', 'unavailable', 'denied'],
  ['ios', 'granted', 'granted'],
] as const)(
  'on %s maps %s to %s',
  async (operatingSystem, result, expected) => {
    const { permissions } = await setUpPermissions(operatingSystem, result);

    expect(await permissions.checkPermission('camera')).toBe(expected);
  },
);

it('persists a denial on Android across a restart', async () => {
  const { permissions, settingsStorage } = await setUpPermissions(
    'android',
    'denied',
  );

  await permissions.requestPermission('microphone');

  expect(
    await createPermissions(settingsStorage).checkPermission('microphone'),
  ).toBe('denied');
});

it('does not apply a denial to another permission', async () => {
  const { permissions } = await setUpPermissions('android', 'denied');

  await permissions.requestPermission('microphone');

  expect(await permissions.checkPermission('camera')).toBe('undetermined');
});

it('reports a permission that is granted after a denial', async () => {
  const { permissions } = await setUpPermissions('android', 'denied');
  await permissions.requestPermission('camera');

  mockGetResults.mockReturnValue({ permission: 'granted' });

  expect(await permissions.checkPermission('camera')).toBe('granted');
});

it('allows another prompt on Android after Settings is opened', async () => {
  const { permissions } = await setUpPermissions('android', 'denied');
  await permissions.requestPermission('camera');

  await permissions.openSystemSettings();

  expect(await permissions.checkPermission('camera')).toBe('undetermined');
});

it('accepts an approximate location', async () => {
  const { permissions } = await setUpPermissions('android', 'denied');
  mockGetResults.mockReturnValue({ fine: 'denied', coarse: 'granted' });

  expect(await permissions.requestPermission('location')).toBe('granted');
});

it('needs no permission for the photo picker', async () => {
  const { permissions } = await setUpPermissions('ios', 'blocked');

  expect(await permissions.requestPermission('photos')).toBe('granted');
});
