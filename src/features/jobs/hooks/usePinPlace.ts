import { getDistance } from 'geolib';
import { useTranslation } from 'react-i18next';
import { fetchNearbyAddresses } from '../../../api/geo';
import { createPinPlace } from '../../../domain/geo/coordinatesText';
import type { Coordinates, Place } from '../../../domain/geo/types';
import { useServices } from '../../../services/ServicesContext';

const LOOKUP_TIMEOUT_MS = 1500;
const MAX_LANDMARK_DISTANCE_M = 150;

/** The returned function names a position after the nearest address, if any. */
export function usePinPlace(): (position: Coordinates) => Promise<Place> {
  const { t } = useTranslation();
  const { api } = useServices();

  async function findLandmark(
    position: Coordinates,
  ): Promise<Place | undefined> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), LOOKUP_TIMEOUT_MS);
    try {
      const { places } = await fetchNearbyAddresses(
        api,
        position,
        controller.signal,
      );
      return places.find(
        place => getDistance(place, position) <= MAX_LANDMARK_DISTANCE_M,
      );
    } catch {
      // The position is usable offline, with a generic label.
      return undefined;
    } finally {
      clearTimeout(timer);
    }
  }

  return async position => {
    const landmark = await findLandmark(position);
    const label = landmark
      ? t('places.nearLabel', { place: landmark.label })
      : t('places.pinLabel');
    return createPinPlace(position, label);
  };
}
