import { createId } from '../createId';
import { createJob, createStop } from './factories';
import { addRoadLegs, collectRoadLegs } from './legs';
import { addStops } from './stopEdits';
import { isStopWithdrawn } from './stopQueries';
import type { Job, Stop } from './types';
import { sortByCreation } from './visitEdits';

export type StopSelection = 'all' | 'unfinished';

export function selectStopsToCopy(job: Job, selection: StopSelection): Stop[] {
  return job.stops.filter(stop =>
    selection === 'all'
      ? !isStopWithdrawn(stop)
      : stop.status !== 'done' && stop.withdrawnAt === null,
  );
}

/** Entries written after the job's first arrival log a visit, not the plan. */
function copyStopPlan(stop: Stop, jobId: string, startedAt?: string): Stop {
  const copy = createStop(jobId, stop.place);
  const entries = stop.entries
    .filter(
      entry => !stop.arrivedAt || !startedAt || entry.createdAt < startedAt,
    )
    .map(entry => ({ ...entry, id: createId(), stopId: copy.id }));
  const { windowStart, windowEnd } = stop;
  return { ...copy, windowStart, windowEnd, entries: sortByCreation(entries) };
}

/** Returns a new draft with the plan of `job`, without statuses or media. */
export function copyJobPlan(
  job: Job,
  options: Pick<Job, 'name' | 'date'> & { selection: StopSelection; now: Date },
): Job {
  const { name, date, selection, now } = options;
  const { departureTime, start, endMode, end, defaultDwellMin, manualOrder } =
    job;
  const copy = createJob(
    {
      name,
      date,
      departureTime,
      start,
      endMode,
      end,
      defaultDwellMin,
      manualOrder,
    },
    now,
  );
  const [startedAt] = job.stops.flatMap(stop => stop.arrivedAt ?? []).sort();
  const stops = selectStopsToCopy(job, selection).map(stop =>
    copyStopPlan(stop, copy.id, startedAt),
  );
  return addRoadLegs(addStops(copy, stops), collectRoadLegs(job));
}
