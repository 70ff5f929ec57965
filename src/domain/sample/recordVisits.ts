import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { updateDerivedFields } from '../job/derivedFields';
import type { Job, StopStatus } from '../job/types';
import { setStopStatus } from '../job/visitEdits';
import { computeSchedule } from '../schedule/computeSchedule';

/** `timeS` is a wall-clock time, which differs from elapsed time when the clock changes. */
function getInstant(job: Job, timeS: number): Date {
  return set(parseISO(job.date), { seconds: timeS });
}

function recordVisit(job: Job, status: StopStatus, stopIndex: number): Job {
  const stopId = job.stops[stopIndex].id;
  const { arrivalTimeS } = computeSchedule(job).stops[stopIndex];
  const arrivedJob = setStopStatus(job, stopId, {
    status: 'arrived',
    now: getInstant(job, arrivalTimeS ?? 0),
  });
  return setStopStatus(arrivedJob, stopId, {
    status,
    reason: status === 'failed' ? 'nobody_there' : null,
    now: getInstant(job, computeSchedule(arrivedJob).nextDepartureTimeS),
  });
}

/** Gives the first stops these statuses, each at its scheduled time. */
export function recordVisits(job: Job, statuses: StopStatus[]): Job {
  return updateDerivedFields(statuses.reduce(recordVisit, job));
}
