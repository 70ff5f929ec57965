import { archiveJob } from '../job/jobEdits';
import type { Job } from '../job/types';
import type { IsoInstant } from '../time/types';

/** A job from a file is shared too, but has nobody to return to. */
export function canReturnJob(job: Pick<Job, 'sharedFrom' | 'state'>): boolean {
  return job.sharedFrom !== null && job.state !== 'archived';
}

export function markJobReturned(job: Job, returnedAt: IsoInstant): Job {
  return { ...archiveJob(job), returnedAt };
}
