import type { Platform } from '../types';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { audio } from './audio';
import { biometrics } from './biometrics';
import { CameraPreview } from './CameraPreview';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { createDatabase } from './database';
import { clipboard, haptics, readDeviceInfo, readDeviceLocale } from './device';
import { createDocuments } from './documents';
import { files } from './files';
import { fileTransfer } from './fileTransfer';
import { IosDateTimePicker } from './IosDateTimePicker';
import { createLinks } from './links';
import { createLocationProvider } from './location';
import { MapWebView } from './MapWebView';
import { createPermissions } from './permissions';
import { photoLibrary } from './photoLibrary';
import { shareSheet } from './shareSheet';
import { createSettingsStorage, secureStorage } from './storage';
import { textRecognizer } from './textRecognizer';

export function createNativePlatform(): Platform {
  // Created first, so that its handler covers the rest of the startup.
  const crashReporter = createCrashReporter();
  const settingsStorage = createSettingsStorage();
  const device = readDeviceInfo();
  return {
    database: createDatabase(),
    secureStorage,
    settingsStorage,
    files,
    fileTransfer,
    connectivity: createConnectivity(),
    permissions: createPermissions(settingsStorage),
    location: createLocationProvider(),
    photoLibrary,
    textRecognizer,
    audio,
    biometrics,
    documents: createDocuments(),
    shareSheet,
    clipboard,
    links: createLinks(),
    haptics,
    locale: readDeviceLocale(),
    device,
    crashReporter,
    CameraPreview,
    MapWebView,
    DateTimePicker:
      device.operatingSystem === 'ios'
        ? IosDateTimePicker
        : AndroidDateTimePicker,
  };
}
