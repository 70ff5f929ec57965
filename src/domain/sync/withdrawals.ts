import { updateDerivedFields } from '../job/derivedFields';
import { updateRoute } from '../job/legs';
import type { Job } from '../job/types';
import { indexById } from './diffJob';

/** Marks the stops that the company withdrew. No edit of `job` is affected. */
export function applyWithdrawals(job: Job, companyJob: Job): Job {
  const companyStops = indexById(companyJob.stops);
  const stops = job.stops.map(stop => {
    const withdrawnAt = companyStops.get(stop.id)?.withdrawnAt;
    return withdrawnAt && withdrawnAt !== stop.withdrawnAt
      ? { ...stop, withdrawnAt }
      : stop;
  });
  return updateDerivedFields(updateRoute(job, { stops }));
}
