import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  type Permission,
  requestMultiple,
} from 'react-native-permissions';
import type { DevicePermission, DevicePermissions } from '../permissions';
import type { SettingsStorage } from '../storage';

/** The system photo picker needs no permission on either platform. */
type PromptedPermission = Exclude<DevicePermission, 'photos'>;

const SYSTEM_PERMISSIONS: Record<
  PromptedPermission,
  { android: Permission[]; ios: Permission[] }
> = {
  camera: {
    android: ['android.permission.CAMERA'],
    ios: ['ios.permission.CAMERA'],
  },
  microphone: {
    android: ['android.permission.RECORD_AUDIO'],
    ios: ['ios.permission.MICROPHONE'],
  },
  location: {
    // Android requires both in one request; the user may grant either.
    android: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ],
    ios: ['ios.permission.LOCATION_WHEN_IN_USE'],
  },
};

function getSystemPermissions(permission: PromptedPermission): Permission[] {
  const { android, ios } = SYSTEM_PERMISSIONS[permission];
  return Platform.OS === 'ios' ? ios : android;
}

function getDenialKey(permission: string): string {
  return `permissionDenied.${permission}`;
}

/**
 * A check on Android gives the same result before the first prompt and after a
 * denial, so denials are recorded in `settingsStorage`.
 */
export function createPermissions(
  settingsStorage: SettingsStorage,
): DevicePermissions {
  return {
    async checkPermission(permission) {
      if (permission === 'photos') {
        return 'granted';
      }
      const results = Object.values(
        await checkMultiple(getSystemPermissions(permission)),
      );
      if (results.includes('granted')) {
        await settingsStorage.removeItem(getDenialKey(permission));
        return 'granted';
      }
      // The library's `denied` means "not granted, and may be requested".
      const isRequestable =
        results.includes('denied') &&
        (await settingsStorage.getItem(getDenialKey(permission))) === null;
      return isRequestable ? 'undetermined' : 'denied';
    },

    async requestPermission(permission) {
      if (permission === 'photos') {
        return 'granted';
      }
      const results = Object.values(
        await requestMultiple(getSystemPermissions(permission)),
      );
      if (results.includes('granted')) {
        return 'granted';
      }
      if (Platform.OS === 'android') {
        await settingsStorage.setItem(getDenialKey(permission), 'true');
      }
      return 'denied';
    },

    async openSystemSettings() {
      // "Ask every time" cannot be detected, so a prompt is allowed again.
      for (const permission of Object.keys(SYSTEM_PERMISSIONS)) {
        await settingsStorage.removeItem(getDenialKey(permission));
      }
      await openSettings('application');
    },
  };
}
