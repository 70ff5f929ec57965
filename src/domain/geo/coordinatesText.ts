import type { Coordinates, Place } from './types';

const DECIMAL_COUNT = 6;
const COORDINATES_PATTERN = /^(-?\d{1,2}\.\d+)[\s,;]+(-?\d{1,3}\.\d+)$/;

/** Reads "latitude, longitude" in decimal degrees; null for any other text. */
export function parseCoordinates(text: string): Coordinates | null {
  const match = COORDINATES_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [lat, lng] = [Number(match[1]), Number(match[2])];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(DECIMAL_COUNT)}, ${lng.toFixed(DECIMAL_COUNT)}`;
}

/** Returns a place that has no street address. */
export function createPinPlace(position: Coordinates, label: string): Place {
  return {
    label,
    address: formatCoordinates(position),
    lat: Number(position.lat.toFixed(DECIMAL_COUNT)),
    lng: Number(position.lng.toFixed(DECIMAL_COUNT)),
  };
}
