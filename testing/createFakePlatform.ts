import { useImperativeHandle } from 'react';
import initSqlJs from 'sql.js';
import { createStore } from 'zustand/vanilla';
import { createId } from '../src/domain/createId';
import type {
  Connectivity,
  ConnectivityState,
} from '../src/platform/connectivity';
import { TEMPORARY_DIRECTORY } from '../src/platform/files';
import type { CameraPreviewProps } from '../src/platform/photos';
import type { SettingsStorage } from '../src/platform/storage';
import type { Platform } from '../src/platform/types';
import { createMemoryFileStore, type MemoryFileStore } from './memoryFileStore';
import { createSqlJsDatabase } from './sqlJsDatabase';

interface FakeConnectivity extends Connectivity {
  setState(state: Partial<ConnectivityState>): void;
}

/** A test replaces or spies on the capability whose behaviour it varies. */
export interface FakePlatform extends Platform {
  files: MemoryFileStore;
  connectivity: FakeConnectivity;
}

export const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0xff, 0xd9);
const M4A_BYTES = Uint8Array.from('\0\0\0\x10ftypM4A \0\0\0\0', char =>
  char.charCodeAt(0),
);

function createFakeConnectivity(): FakeConnectivity {
  const store = createStore(() => ({ isOnline: true, isWifi: true }));
  return {
    setState: store.setState,
    watchState(listener) {
      listener(store.getState());
      return store.subscribe(listener);
    },
  };
}

function createMemoryStorage(): SettingsStorage {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: async key => valuesByKey.get(key) ?? null,
    async setItem(key, value) {
      valuesByKey.set(key, value);
    },
    async removeItem(key) {
      valuesByKey.delete(key);
    },
  };
}

export async function createFakePlatform(): Promise<FakePlatform> {
  const sqlJs = await initSqlJs();
  const files = createMemoryFileStore();
  const keychain = createMemoryStorage();

  async function writeTemporaryFile(bytes: Uint8Array): Promise<string> {
    const path = `${TEMPORARY_DIRECTORY}/${createId()}`;
    await files.appendBytes(path, bytes);
    return path;
  }

  function CameraPreview({ ref }: CameraPreviewProps): null {
    useImperativeHandle(ref, () => ({
      capturePhoto: () => writeTemporaryFile(JPEG_BYTES),
    }));
    return null;
  }

  return {
    database: createSqlJsDatabase(new sqlJs.Database()),
    secureStorage: {
      readAccessToken: () => keychain.getItem('token'),
      writeAccessToken: token => keychain.setItem('token', token),
      clearAccessToken: () => keychain.removeItem('token'),
    },
    settingsStorage: createMemoryStorage(),
    files,
    fileTransfer: {
      uploadFile: () => Promise.reject(new Error('network is unavailable')),
      downloadFile: () => Promise.reject(new Error('network is unavailable')),
    },
    connectivity: createFakeConnectivity(),
    permissions: {
      checkPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      openSystemSettings: async () => {},
    },
    location: {
      getCurrentPosition: async () => ({ lat: 60.1699, lng: 24.9445 }),
      watchPosition: () => () => {},
    },
    photoLibrary: {
      pickPhotos: async () => [await writeTemporaryFile(JPEG_BYTES)],
    },
    textRecognizer: { recognizeLines: async () => [] },
    audio: {
      startRecording: async () => ({
        stop: async () => ({
          path: await writeTemporaryFile(M4A_BYTES),
          durationS: 3,
        }),
      }),
      startPlayback: async () => ({
        pause: async () => {},
        resume: async () => {},
        stop: async () => {},
      }),
    },
    biometrics: { authenticateUser: async () => 'success' },
    documents: {
      pickDocument: async () => null,
      watchOpenedDocuments: () => () => {},
    },
    shareSheet: { shareFile: async () => 'shared' },
    clipboard: { copyText: () => {} },
    links: {
      canOpenUrl: async () => false,
      openUrl: async () => {},
      watchIncomingUrls: () => () => {},
    },
    haptics: { playFeedback: () => {} },
    locale: {
      languageTag: 'en-GB',
      uses24HourClock: true,
      usesMetricSystem: true,
    },
    device: {
      operatingSystem: 'android',
      applicationId: 'com.siteround.app',
      appVersion: '1.0.0',
      getDeviceName: async () => 'Test phone',
    },
    crashReporter: { recordCrash: () => {} },
    CameraPreview,
    MapWebView: () => null,
    DateTimePicker: () => null,
  };
}
