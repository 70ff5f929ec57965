import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Language } from '../i18n/createI18n';
import type { SettingsStorage } from '../platform/storage';
import type { ColorScheme } from '../theme/tokens';

const STORAGE_KEY = 'settings';

export interface Settings {
  theme: ColorScheme | 'system';
  language: Language | 'system';
  distanceUnit: 'km' | 'mi' | 'system';
  /** Null shows the chooser every time. */
  navigationAppId: string | null;
  uploadOnWifiOnly: boolean;
  hasSeenGuide: boolean;
}

export type SettingsStore = StoreApi<Settings>;

export function createSettingsStore(): SettingsStore {
  return createStore<Settings>(() => ({
    theme: 'system',
    language: 'system',
    distanceUnit: 'system',
    navigationAppId: null,
    uploadOnWifiOnly: false,
    hasSeenGuide: false,
  }));
}

/** Loads the stored settings into `store`, then saves every change. */
export async function persistSettings(
  store: SettingsStore,
  storage: SettingsStorage,
): Promise<void> {
  store.setState(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}'));
  store.subscribe(settings => {
    void storage.setItem(STORAGE_KEY, JSON.stringify(settings));
  });
}
