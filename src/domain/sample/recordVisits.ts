import { addSeconds } from 'date-fns/addSeconds';
import { parseISO } from 'date-fns/parseISO';
import { updateDerivedFields } from '../job/derivedFields';
import type { Job, StopStatus } from '../job/types';
import { setStopStatus } from '../job/visitEdits';
import { computeSchedule } from '../schedule/computeSchedule';

function recordVisit(job: Job, status: StopStatus, stopIndex: number): Job {
  const midnight = parseISO(job.date);
  const stopId = job.stops[stopIndex].id;
  const { arrivalTimeS } = computeSchedule(job).stops[stopIndex];
  const arrivedJob = setStopStatus(job, stopId, {
    status: 'arrived',
    now: addSeconds(midnight, arrivalTimeS ?? 0),
  });
  return setStopStatus(arrivedJob, stopId, {
    status,
    reason: status === 'failed' ? 'nobody_there' : null,
    now: addSeconds(midnight, computeSchedule(arrivedJob).nextDepartureTimeS),
  });
}

/** Gives the first stops these statuses, each at its scheduled time. */
export function recordVisits(job: Job, statuses: StopStatus[]): Job {
  return updateDerivedFields(statuses.reduce(recordVisit, job));
}
