import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { secureStorage } from '../storage';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(async () => ({ password: 'token' })),
  setGenericPassword: jest.fn(async () => ({})),
}));

it('reads the stored token', async () => {
  expect(await secureStorage.readAccessToken()).toBe('token');
});

it('reads null when no token is stored', async () => {
  jest.mocked(getGenericPassword).mockResolvedValueOnce(false);

  expect(await secureStorage.readAccessToken()).toBeNull();
});

it('reads null when the token cannot be decrypted', async () => {
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('bad tag'));

  expect(await secureStorage.readAccessToken()).toBeNull();
});

it('restricts the token to this device', async () => {
  await secureStorage.writeAccessToken('token');

  expect(setGenericPassword).toHaveBeenCalledWith(
    'device',
    'token',
    expect.objectContaining({ accessible: 'thisDeviceOnly' }),
  );
});

it('rejects when the token is not stored', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(secureStorage.writeAccessToken('token')).rejects.toThrow(
    'did not store',
  );
});
