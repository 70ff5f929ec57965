import type { ComponentType } from 'react';
import type { AudioDevice } from './audio';
import type { Biometrics } from './biometrics';
import type { Connectivity } from './connectivity';
import type { Database } from './database';
import type { DateTimePickerProps } from './dateTimePicker';
import type {
  Clipboard,
  CrashReporter,
  DeviceInfo,
  DeviceLocale,
  Haptics,
} from './device';
import type { Documents, ShareSheet } from './documents';
import type { FileStore } from './files';
import type { FileTransfer } from './fileTransfer';
import type { Links } from './links';
import type { LocationProvider } from './location';
import type { MapWebViewProps } from './mapWebView';
import type { DevicePermissions } from './permissions';
import type {
  CameraPreviewProps,
  PhotoLibrary,
  TextRecognizer,
} from './photos';
import type { SecureStorage, SettingsStorage } from './storage';

/** Every device capability. The entry point passes it to `<App>`. */
export interface Platform {
  database: Database;
  secureStorage: SecureStorage;
  settingsStorage: SettingsStorage;
  files: FileStore;
  fileTransfer: FileTransfer;
  connectivity: Connectivity;
  permissions: DevicePermissions;
  location: LocationProvider;
  photoLibrary: PhotoLibrary;
  textRecognizer: TextRecognizer;
  audio: AudioDevice;
  biometrics: Biometrics;
  documents: Documents;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  links: Links;
  haptics: Haptics;
  locale: DeviceLocale;
  device: DeviceInfo;
  crashReporter: CrashReporter;
  CameraPreview: ComponentType<CameraPreviewProps>;
  MapWebView: ComponentType<MapWebViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
