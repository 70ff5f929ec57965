import { version } from '../../package.json';
import type { Platform } from '../../src/platform/types';
import { recordActivity, switchStore } from '../controls/stores';
import { createAudioDevice } from './audio';
import { connectivity } from './connectivity';
import { createCameraPreview } from './createCameraPreview';
import { openDatabase } from './database';
import { DateTimePicker } from './DateTimePicker';
import { createDocuments, createShareSheet } from './documents';
import { openFileStore } from './files';
import { createFileTransfer } from './fileTransfer';
import { links } from './links';
import { locationProvider } from './location';
import { MapWebView } from './MapWebView';
import { createPermissions } from './permissions';
import { createPhotoLibrary } from './photoLibrary';
import { secureStorage, settingsStorage } from './storage';

export async function createBrowserPlatform(): Promise<Platform> {
  const [database, files] = await Promise.all([
    openDatabase(),
    openFileStore(),
  ]);
  return {
    database,
    secureStorage,
    settingsStorage,
    files,
    fileTransfer: createFileTransfer(files),
    connectivity,
    permissions: createPermissions(),
    location: locationProvider,
    photoLibrary: createPhotoLibrary(files),
    textRecognizer: {
      recognizeLines: async () =>
        switchStore.getState().recognizedText.split('\n').filter(Boolean),
    },
    audio: createAudioDevice(files),
    biometrics: {
      async authenticateUser({ message }) {
        recordActivity('biometricPrompt', message);
        return switchStore.getState().biometricResult;
      },
    },
    documents: createDocuments(files),
    shareSheet: createShareSheet(files),
    clipboard: {
      copyText(text) {
        recordActivity('copiedText', text);
        navigator.clipboard.writeText(text).catch(console.warn);
      },
    },
    links,
    haptics: { playFeedback: kind => recordActivity('haptic', kind) },
    locale: {
      languageTag: navigator.language,
      uses24HourClock: true,
      usesMetricSystem: true,
    },
    device: {
      operatingSystem: switchStore.getState().operatingSystem,
      applicationId: 'com.siteround.app',
      appVersion: version,
      getDeviceName: async () => 'Preview phone',
    },
    crashReporter: {
      recordCrash(error) {
        recordActivity('crash', error.name);
        reportError(error);
      },
    },
    CameraPreview: createCameraPreview(files),
    MapWebView,
    DateTimePicker,
  };
}
