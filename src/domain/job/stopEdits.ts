import { updateRoute } from './legs';
import { MAX_STOPS_PER_JOB } from './limits';
import { getStop, isStopPending } from './stopQueries';
import type { Job, Stop } from './types';
import { isValidWindow, placeSchema } from './validation';

type StopDetails = Pick<Stop, 'place' | 'windowStart' | 'windowEnd'>;

function assertValidWindow({ windowStart, windowEnd }: Stop): void {
  if (!isValidWindow(windowStart, windowEnd)) {
    throw new RangeError(
      `windowEnd must be after windowStart ${windowStart}, got ${windowEnd}`,
    );
  }
}

/** Returns the job's stops with `stop` replacing the one that has its id. */
export function replaceStop(job: Job, stop: Stop): Stop[] {
  return job.stops.map(other => (other.id === stop.id ? stop : other));
}

export function addStops(
  job: Job,
  newStops: Stop[],
  index: number = job.stops.length,
): Job {
  newStops.forEach(assertValidWindow);
  const stops = [...job.stops];
  stops.splice(index, 0, ...newStops);
  if (stops.length > MAX_STOPS_PER_JOB) {
    throw new RangeError(
      `stop count must be at most ${MAX_STOPS_PER_JOB}, got ${stops.length}`,
    );
  }
  return updateRoute(job, { stops });
}

export function updateStopDetails(
  job: Job,
  stopId: string,
  changes: Partial<StopDetails>,
): Job {
  const stop = { ...getStop(job, stopId), ...changes };
  assertValidWindow(stop);
  const place = placeSchema.parse(stop.place);
  return updateRoute(job, { stops: replaceStop(job, { ...stop, place }) });
}

export function removeStop(job: Job, stopId: string): Job {
  return updateRoute(job, {
    stops: job.stops.filter(stop => stop.id !== stopId),
  });
}

export function moveStop(job: Job, stopId: string, targetIndex: number): Job {
  const stops = job.stops.filter(stop => stop.id !== stopId);
  stops.splice(targetIndex, 0, getStop(job, stopId));
  return updateRoute(job, { stops });
}

/** Stops that `stopIds` omits follow the listed ones, in their current order. */
export function reorderStops(job: Job, stopIds: string[]): Job {
  const indexById = new Map(stopIds.map((id, index) => [id, index]));
  const getIndex = (stop: Stop): number =>
    indexById.get(stop.id) ?? stopIds.length + stop.seq;
  return updateRoute(job, {
    stops: [...job.stops].sort((a, b) => getIndex(a) - getIndex(b)),
  });
}

/** Moves a pending stop before the other pending stops, and pins it there. */
export function makeStopNext(job: Job, stopId: string): Job {
  if (!isStopPending(getStop(job, stopId))) {
    return job;
  }
  const firstPendingIndex = job.stops.findIndex(isStopPending);
  return { ...moveStop(job, stopId, firstPendingIndex), pinnedStopId: stopId };
}

export function moveStopToEnd(job: Job, stopId: string): Job {
  return moveStop(job, stopId, job.stops.length - 1);
}
