import SystemClipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import {
  getBundleId,
  getDeviceName,
  getModel,
  getVersion,
} from 'react-native-device-info';
import HapticFeedback from 'react-native-haptic-feedback';
import {
  getLocales,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import type { Clipboard, DeviceInfo, DeviceLocale, Haptics } from '../device';

/** What Android and iOS report when they withhold the device's name. */
const GENERIC_DEVICE_NAMES = ['unknown', 'iPhone'];

const HAPTIC_EFFECTS = {
  success: 'notificationSuccess',
  selection: 'selection',
  impact: 'impactMedium',
} as const;

export function readDeviceInfo(): DeviceInfo {
  return {
    operatingSystem: Platform.OS === 'ios' ? 'ios' : 'android',
    applicationId: getBundleId(),
    appVersion: getVersion(),
    async getDeviceName() {
      const name = await getDeviceName();
      return GENERIC_DEVICE_NAMES.includes(name) ? getModel() : name;
    },
  };
}

export function readDeviceLocale(): DeviceLocale {
  return {
    languageTag: getLocales()[0].languageTag,
    uses24HourClock: uses24HourClock(),
    usesMetricSystem: usesMetricSystem(),
  };
}

export const clipboard: Clipboard = {
  copyText: text => SystemClipboard.setString(text),
};

export const haptics: Haptics = {
  playFeedback: kind => HapticFeedback.trigger(HAPTIC_EFFECTS[kind]),
};
