import type { Coordinates, Place } from './types';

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

/** Returns a place that has no street address. */
export function createPinPlace(
  { lat, lng }: Coordinates,
  label: string,
): Place {
  const [latText, lngText] = [lat.toFixed(6), lng.toFixed(6)];
  return {
    label,
    address: `${latText},${lngText}`,
    lat: Number(latText),
    lng: Number(lngText),
  };
}
