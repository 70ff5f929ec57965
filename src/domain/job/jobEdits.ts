import { updateRoute } from './legs';
import type { Job } from './types';
import { dwellMinSchema, jobNameSchema, placeSchema } from './validation';

export type JobDetails = Pick<
  Job,
  | 'name'
  | 'date'
  | 'departureTime'
  | 'start'
  | 'endMode'
  | 'end'
  | 'defaultDwellMin'
  | 'manualOrder'
>;

export function updateJobDetails(job: Job, changes: Partial<JobDetails>): Job {
  const details = { ...job, ...changes };
  return updateRoute(job, {
    ...changes,
    name: jobNameSchema.parse(details.name),
    defaultDwellMin: dwellMinSchema.parse(details.defaultDwellMin),
    start: placeSchema.parse(details.start),
    end: details.endMode === 'place' ? placeSchema.parse(details.end) : null,
  });
}

export function markJobPlanned(job: Job): Job {
  return job.state === 'draft' ? { ...job, state: 'planned' } : job;
}

export function archiveJob(job: Job): Job {
  return job.state === 'archived'
    ? job
    : { ...job, state: 'archived', stateBeforeArchive: job.state };
}

export function restoreJob(job: Job): Job {
  return job.stateBeforeArchive === null
    ? job
    : { ...job, state: job.stateBeforeArchive, stateBeforeArchive: null };
}
