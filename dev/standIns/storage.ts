import { del, get, set } from 'idb-keyval';
import type {
  SecureStorage,
  SettingsStorage,
} from '../../src/platform/storage';

export const settingsStorage: SettingsStorage = {
  getItem: async key => (await get<string>(`setting:${key}`)) ?? null,
  setItem: (key, value) => set(`setting:${key}`, value),
  removeItem: key => del(`setting:${key}`),
};

export const secureStorage: SecureStorage = {
  readAccessToken: async () => (await get<string>('accessToken')) ?? null,
  writeAccessToken: accessToken => set('accessToken', accessToken),
  clearAccessToken: () => del('accessToken'),
};
