import { MAX_ENTRIES_PER_STOP } from '../../../../src/domain/job/limits';
import {
  addStops,
  moveStopToEnd,
  removeStop,
} from '../../../../src/domain/job/stopEdits';
import type { Job, Stop } from '../../../../src/domain/job/types';
import { removeEntry, saveEntry } from '../../../../src/domain/job/visitEdits';
import {
  buildEntry,
  buildPlace,
  buildStop,
} from '../../../../testing/builders';
import { buildStatusEdit } from '../../../../testing/jobEdits';
import type { Edit } from './schedules';

export function selectStop(job: Job, edit: Edit): Stop {
  return job.stops[edit.stopIndex % job.stops.length];
}

function addEntries(job: Job, stop: Stop, maxCount: number, now: Date): Job {
  const count = Math.min(maxCount, MAX_ENTRIES_PER_STOP - stop.entries.length);
  return Array.from({ length: count }, (_, index) => {
    const createdAt = new Date(now.getTime() + index).toISOString();
    return buildEntry({
      stopId: stop.id,
      createdAt,
      note: `Note ${createdAt}`,
    });
  }).reduce(saveEntry, job);
}

/** `now` is unique per edit, and identifies the status or note that it writes. */
export function applyRandomEdit(job: Job, edit: Edit, now: Date): Job {
  const stop = selectStop(job, edit);
  const [entry] = stop.entries;
  switch (edit.kind) {
    case 'setStatus':
      return buildStatusEdit(stop.seq, edit.status, now)(job);
    case 'addEntry':
      return addEntries(job, stop, 1, now);
    case 'fillEntries':
      return addEntries(job, stop, MAX_ENTRIES_PER_STOP, now);
    case 'rewriteEntry':
      return entry
        ? saveEntry(job, { ...entry, note: `Rewritten ${now.toISOString()}` })
        : job;
    case 'removeEntry':
      return entry ? removeEntry(job, entry) : job;
    case 'addStop': {
      const place = buildPlace({ label: `Added ${now.toISOString()}` });
      return addStops(job, [buildStop({ jobId: job.id, place })], stop.seq);
    }
    case 'moveStop':
      return moveStopToEnd(job, stop.id);
    case 'removeStop':
      return job.stops.length > 1 ? removeStop(job, stop.id) : job;
    default:
      throw new Error(`edit kind ${edit.kind} is not a pure edit`);
  }
}
