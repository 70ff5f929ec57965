import { getDistance } from 'geolib';
import { formatCoordinates } from '../../geo/coordinatesText';
import type { Coordinates, Place } from '../../geo/types';
import {
  MAX_PLACE_ADDRESS_LENGTH,
  MAX_PLACE_LABEL_LENGTH,
} from '../../job/limits';
import { truncateText } from '../../text';
import type { ImportedStop } from '../types';
import type { LookupResult } from './types';

/** Further than this from the start, coordinates are more likely a mistake. */
const MAX_PLAUSIBLE_DISTANCE_M = 500_000;

/** A number or a lone letter, such as a floor, a flat or a staircase. */
const UNIT_WORD_PATTERN = /\d|^[a-z]$/;

function createCoordinatePlace({ lat, lng }: Coordinates): Place {
  const text = formatCoordinates({ lat, lng });
  return { label: text, address: text, lat, lng };
}

/** In most of Europe swapped coordinates are in range, but far away. */
export function checkCoordinates(
  coordinates: Coordinates,
  start: Coordinates | null,
): LookupResult {
  const isNearStart = (point: Coordinates): boolean =>
    !start || getDistance(start, point) <= MAX_PLAUSIBLE_DISTANCE_M;
  const place = createCoordinatePlace(coordinates);
  if (isNearStart(coordinates)) {
    return { status: 'ok', candidates: [place], reason: null };
  }
  const swapped = { lat: coordinates.lng, lng: coordinates.lat };
  const isSwapped = Math.abs(swapped.lat) <= 90 && isNearStart(swapped);
  return {
    status: 'ambiguous',
    candidates: isSwapped ? [createCoordinatePlace(swapped), place] : [place],
    reason: { code: 'far_from_start' },
  };
}

function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .split(/[\s,()]+/)
    .filter(Boolean);
}

/** The geocoder knows buildings, so a floor or a door stays from the row. */
function mergeAddress(
  rowAddress: string,
  candidate: Place,
  isExactMatch: boolean,
): string {
  const candidateWords = splitWords(candidate.address);
  const extraWords = splitWords(rowAddress).filter(
    word => !candidateWords.includes(word),
  );
  if (isExactMatch) {
    return extraWords.length > 0 ? rowAddress : candidate.address;
  }
  return extraWords.some(word => UNIT_WORD_PATTERN.test(word))
    ? `${candidate.address} (${rowAddress})`
    : candidate.address;
}

export function createStopPlace(
  stop: ImportedStop,
  candidate: Place,
  isExactMatch: boolean,
): Place {
  const hasOwnPlace = stop.coordinates !== undefined && stop.address !== '';
  const label = stop.name || (hasOwnPlace ? stop.address : candidate.label);
  const address = hasOwnPlace
    ? stop.address
    : mergeAddress(stop.address, candidate, isExactMatch);
  return {
    label: truncateText(label, MAX_PLACE_LABEL_LENGTH),
    address: truncateText(address, MAX_PLACE_ADDRESS_LENGTH),
    lat: candidate.lat,
    lng: candidate.lng,
  };
}
