import { getDeviceName } from 'react-native-device-info';
import { readDeviceInfo } from '../device';

jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-device-info', () => ({
  getBundleId: jest.fn(),
  getVersion: jest.fn(),
  getDeviceName: jest.fn(),
  getModel: () => 'Model 17',
}));

it.each([
  ['Van 3', 'Van 3'],
  ['iPhone', 'Model 17'],
  ['unknown', 'Model 17'],
])('gives a device that reports %s the name %s', async (name, expected) => {
  jest.mocked(getDeviceName).mockResolvedValue(name);

  expect(await readDeviceInfo().getDeviceName()).toBe(expected);
});
