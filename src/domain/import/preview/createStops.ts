import { createEntry, createStop } from '../../job/factories';
import type { Job, Stop } from '../../job/types';
import type { ClassifiedRow } from './types';

/** Returns a stop for each `ok` row. A dwell or a note is its first entry. */
export function createImportedStops(
  rows: ClassifiedRow[],
  job: Pick<Job, 'id' | 'defaultDwellMin'>,
  now: Date,
): Stop[] {
  return rows
    .filter(row => row.status === 'ok')
    .map(({ place, stop: { windowStart, windowEnd, dwellMin, note } }) => {
      const stop = { ...createStop(job.id, place), windowStart, windowEnd };
      if (dwellMin === null && note === '') {
        return stop;
      }
      const entry = createEntry(
        { stopId: stop.id, dwellMin: dwellMin ?? job.defaultDwellMin, note },
        now,
      );
      return { ...stop, entries: [entry] };
    });
}
