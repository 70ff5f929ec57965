import { updateRoute } from './legs';
import { MAX_ENTRIES_PER_STOP } from './limits';
import { replaceStop } from './stopEdits';
import { getStop, isArrivalStatus, isStopRouted } from './stopQueries';
import type {
  Job,
  Media,
  StatusReason,
  Stop,
  StopEntry,
  StopStatus,
} from './types';
import { dwellMinSchema, noteSchema } from './validation';

type Timestamped = Pick<StopEntry, 'id' | 'createdAt'>;

/** Returns entries or media in the order in which a stop holds them. */
export function sortByCreation<Item extends Timestamped>(
  items: Item[],
): Item[] {
  return [...items].sort((a, b) =>
    a.createdAt + a.id < b.createdAt + b.id ? -1 : 1,
  );
}

function updateVisit(job: Job, stop: Stop, changes: Partial<Stop>): Job {
  const updatedStop = { ...stop, ...changes };
  const stops = replaceStop(job, updatedStop);
  return isStopRouted(stop) === isStopRouted(updatedStop)
    ? { ...job, stops }
    : updateRoute(job, { stops });
}

export function setStopStatus(
  job: Job,
  stopId: string,
  change: { status: StopStatus; reason?: StatusReason | null; now: Date },
): Job {
  const { status, reason = null, now } = change;
  const stop = getStop(job, stopId);
  const instant = now.toISOString();
  return updateVisit(job, stop, {
    status,
    statusAt: status === 'pending' ? null : instant,
    statusReason: reason,
    arrivedAt: isArrivalStatus(status) ? (stop.arrivedAt ?? instant) : null,
  });
}

/** Undoes `setStopStatus`, given the stop as it was before that edit. */
export function restoreStopStatus(job: Job, previousStop: Stop): Job {
  const { id, status, statusAt, statusReason, arrivedAt } = previousStop;
  return updateVisit(job, getStop(job, id), {
    status,
    statusAt,
    statusReason,
    arrivedAt,
  });
}

/** Adds `entry` to its stop, or replaces the entry that has its id. */
export function saveEntry(job: Job, entry: StopEntry): Job {
  dwellMinSchema.parse(entry.dwellMin);
  const note = noteSchema.parse(entry.note);
  const stop = getStop(job, entry.stopId);
  const otherEntries = stop.entries.filter(({ id }) => id !== entry.id);
  if (otherEntries.length >= MAX_ENTRIES_PER_STOP) {
    throw new RangeError(
      `stop ${stop.id} already has ${MAX_ENTRIES_PER_STOP} entries`,
    );
  }
  const entries = sortByCreation([...otherEntries, { ...entry, note }]);
  return updateVisit(job, stop, { entries });
}

export function removeEntry(job: Job, entry: StopEntry): Job {
  const stop = getStop(job, entry.stopId);
  const entries = stop.entries.filter(({ id }) => id !== entry.id);
  return updateVisit(job, stop, { entries });
}

export function addMedia(job: Job, item: Media): Job {
  const stop = getStop(job, item.stopId);
  const media = sortByCreation([...stop.media, item]);
  return updateVisit(job, stop, { media });
}

export function removeMedia(job: Job, item: Media): Job {
  const stop = getStop(job, item.stopId);
  const media = stop.media.filter(({ id }) => id !== item.id);
  return updateVisit(job, stop, { media });
}
