import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { Coordinates } from '../../domain/geo/types';
import type { LocationProvider } from '../location';

const POSITION_TIMEOUT_MS = 8000;
const MAX_POSITION_AGE_MS = 30_000;
const MIN_MOVEMENT_M = 10;

function getCoordinates({ coords }: GeolocationResponse): Coordinates {
  return { lat: coords.latitude, lng: coords.longitude };
}

function requestPosition(enableHighAccuracy: boolean): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      position => resolve(getCoordinates(position)),
      error => reject(new Error(`no position available: ${error.message}`)),
      {
        enableHighAccuracy,
        timeout: POSITION_TIMEOUT_MS,
        maximumAge: MAX_POSITION_AGE_MS,
      },
    );
  });
}

/**
 * On Android, high accuracy means GPS alone. It fails indoors and when the user
 * grants an approximate location, so both methods then use the network.
 */
export function createLocationProvider(): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });

  // Listeners share one watch, because the library reuses live watch ids.
  const listeners = new Set<(position: Coordinates) => void>();
  let watchId = 0;

  function startWatch(enableHighAccuracy: boolean): void {
    watchId = Geolocation.watchPosition(
      position => {
        listeners.forEach(listener => listener(getCoordinates(position)));
      },
      () => {
        if (enableHighAccuracy && Platform.OS === 'android') {
          Geolocation.clearWatch(watchId);
          startWatch(false);
        }
      },
      { enableHighAccuracy, distanceFilter: MIN_MOVEMENT_M },
    );
  }

  return {
    getCurrentPosition: () =>
      requestPosition(true).catch(() => requestPosition(false)),

    watchPosition(listener) {
      listeners.add(listener);
      if (listeners.size === 1) {
        startWatch(true);
      }
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) {
          Geolocation.clearWatch(watchId);
        }
      };
    },
  };
}
