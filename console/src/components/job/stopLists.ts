import {
  isStopFinished,
  isStopWithdrawn,
} from '../../../../src/domain/job/stopQueries';
import type { Job, Stop } from '../../../../src/domain/job/types';
import type { Schedule } from '../../../../src/domain/schedule/types';

/** Returns the stops that count towards the job's progress. */
export function listCountedStops(job: Job): Stop[] {
  return job.stops.filter(stop => !isStopWithdrawn(stop));
}

export function listReassignableStops(job: Job): Stop[] {
  return job.stops.filter(stop => stop.withdrawnAt === null);
}

export function listUnfinishedStops(job: Job): Stop[] {
  return listReassignableStops(job).filter(stop => !isStopFinished(stop));
}

export function listLateStops({
  job,
  schedule,
}: {
  job: Job;
  schedule: Schedule;
}): Stop[] {
  return job.stops.filter(stop => schedule.stops[stop.seq].late);
}
