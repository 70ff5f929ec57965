import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import type { SecureStorage, SettingsStorage } from '../storage';

const service = 'com.siteround.app.session';

export const secureStorage: SecureStorage = {
  async readAccessToken() {
    try {
      const credentials = await Keychain.getGenericPassword({ service });
      return credentials ? credentials.password : null;
    } catch {
      // Android cannot decrypt the token after its Keystore key is lost. The
      // app must still start, so that the member can link again.
      return null;
    }
  },

  async writeAccessToken(accessToken) {
    const result = await Keychain.setGenericPassword('device', accessToken, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error('secure storage did not store accessToken');
    }
  },

  async clearAccessToken() {
    await Keychain.resetGenericPassword({ service });
  },
};

export function createSettingsStorage(): SettingsStorage {
  return createAsyncStorage('settings');
}
