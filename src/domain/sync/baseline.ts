import type { Job, Stop, StopEntry } from '../job/types';
import { diffStops, type ListDiff } from './diffJob';
import type { Baseline } from './types';

export function getStatusFingerprint(stop: Stop): string {
  return `${stop.status} ${stop.statusAt} ${stop.statusReason}`;
}

export function getEntryFingerprint(entry: StopEntry): string {
  return `${entry.dwellMin} ${entry.note}`;
}

function getReplacedFingerprints<Item extends { id: string }>(
  { changed }: ListDiff<Item>,
  getFingerprint: (item: Item) => string,
): [id: string, fingerprint: string][] {
  return changed
    .filter(item => getFingerprint(item.before) !== getFingerprint(item.after))
    .map(({ before }) => [before.id, getFingerprint(before)]);
}

/** Returns the statuses, entries and unsent files that one edit discarded. */
export function computeBaseline(before: Job, after: Job): Baseline {
  const { stops, entries, media } = diffStops(before, after);
  return Object.fromEntries([
    ...getReplacedFingerprints(stops, getStatusFingerprint),
    ...getReplacedFingerprints(entries, getEntryFingerprint),
    ...media.removed
      .filter(item => item.uploadState !== 'done')
      .map(item => [item.id, item.uploadState]),
  ]);
}

/**
 * Returns the version of the only side that changed an item, or null when both
 * sides did, or may have because `baseline` is unknown.
 */
export function findUndisputedVersion<Item extends { id: string }>(
  versions: { phone: Item; company: Item },
  baseline: Baseline | null,
  getFingerprint: (item: Item) => string,
): Item | null {
  const { phone, company } = versions;
  if (getFingerprint(phone) === getFingerprint(company)) {
    return company;
  }
  if (!baseline) {
    return null;
  }
  const baseFingerprint = baseline[phone.id] ?? getFingerprint(phone);
  if (getFingerprint(phone) === baseFingerprint) {
    return company;
  }
  return getFingerprint(company) === baseFingerprint ? phone : null;
}
