import { getDistance } from 'geolib';
import type { Coordinates } from './types';

const DETOUR_FACTOR = 1.3;
const SPEED_M_PER_S = 30_000 / 3600;

/** Estimates a leg as the straight-line distance × 1.3, driven at 30 km/h. */
export function estimateTravel(
  origin: Coordinates,
  destination: Coordinates,
): { travelDurationS: number; travelDistanceM: number } {
  const distanceM = getDistance(origin, destination) * DETOUR_FACTOR;
  return {
    travelDurationS: Math.round(distanceM / SPEED_M_PER_S),
    travelDistanceM: Math.round(distanceM),
  };
}
