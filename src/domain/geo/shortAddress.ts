import { parseCoordinates } from './coordinatesText';
import type { Place } from './types';

/** Returns the first address part that differs from the label. */
export function getShortAddress({ label, address }: Place): string {
  const isOnePart = address === label || parseCoordinates(address) !== null;
  const parts = isOnePart ? [address] : address.split(', ');
  return parts.find(part => part !== label) ?? '';
}
