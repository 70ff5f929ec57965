import type { Coordinates } from '../../src/domain/geo/types';
import type { NavigationAppId } from '../../src/domain/navigationApps/navigationApps';
import type { AuthenticationResult } from '../../src/platform/biometrics';
import type { DeviceInfo } from '../../src/platform/device';
import type {
  DevicePermission,
  PermissionStatus,
} from '../../src/platform/permissions';

export const SWITCHES_STORAGE_KEY = 'dev.switches';

export const TEXT_SCALE_BY_SIZE = { normal: 1, large: 1.5, largest: 2 };

export const DEVICE_PERMISSIONS: DevicePermission[] = [
  'location',
  'camera',
  'photos',
  'microphone',
];

/** The state of the simulated phone, set by the panel and by end-to-end tests. */
export interface Switches extends Record<DevicePermission, PermissionStatus> {
  isAirplaneMode: boolean;
  isWifi: boolean;
  isStorageFull: boolean;
  /** The status that a request for an undetermined permission results in. */
  permissionPromptResult: 'granted' | 'denied';
  biometricResult: AuthenticationResult;
  installedNavigationApps: NavigationAppId[];
  /** Null when no position is available. */
  position: Coordinates | null;
  microphoneSource: 'sample' | 'computer';
  /** The sample file that the document picker returns; null opens a file input. */
  pickedSampleName: string | null;
  recognizedText: string;
  operatingSystem: DeviceInfo['operatingSystem'];
  textSize: keyof typeof TEXT_SCALE_BY_SIZE;
}

export const DEFAULT_SWITCHES: Switches = {
  isAirplaneMode: false,
  isWifi: true,
  isStorageFull: false,
  location: 'undetermined',
  camera: 'undetermined',
  photos: 'undetermined',
  microphone: 'undetermined',
  permissionPromptResult: 'granted',
  biometricResult: 'success',
  installedNavigationApps: ['google', 'waze'],
  position: { lat: 60.1699, lng: 24.9445 },
  microphoneSource: 'sample',
  pickedSampleName: null,
  recognizedText: [
    'Visits for Friday',
    'Bulevardi 8',
    'Vilhonkatu 6',
    'Yrjönkatu 25',
    'Call the office afterwards',
  ].join('\n'),
  operatingSystem: 'android',
  textSize: 'normal',
};
