import type { Coordinates } from './types';

/** Drops the label and address of a `Place`. */
export function getCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat, lng };
}
