import type { Place } from './types';

/** Returns the first comma-separated address part that differs from the label. */
export function getShortAddress({ label, address }: Place): string {
  const parts = address === label ? [] : address.split(', ');
  return parts.find(part => part !== label) ?? '';
}
