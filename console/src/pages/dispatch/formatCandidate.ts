import type { Place } from '../../../../src/domain/geo/types';

/** Returns the address, after the name of a named place. */
export function formatCandidate({ label, address }: Place): string {
  return address.includes(label) ? address : `${label} · ${address}`;
}
