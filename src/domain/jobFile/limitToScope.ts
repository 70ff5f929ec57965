import type { Permissions } from '../company/permissions';
import { updateDerivedFields } from '../job/derivedFields';
import { updateRoute } from '../job/legs';
import type { Job, Stop } from '../job/types';
import { filterMedia, listMedia } from './format';

export interface LimitedJob {
  job: Job;
  droppedStops: Stop[];
  /** The media of the kept stops that the scope does not allow. */
  droppedMediaCount: number;
}

/** Cuts an imported job down to what the company's scope allows. */
export function limitJobToScope(
  importedJob: Job,
  {
    maxStopsPerJob,
    canAddMedia,
  }: Pick<Permissions, 'maxStopsPerJob' | 'canAddMedia'>,
): LimitedJob {
  const job = updateRoute(importedJob, {
    stops: importedJob.stops.slice(0, maxStopsPerJob),
  });
  return {
    job: updateDerivedFields(filterMedia(job, () => canAddMedia)),
    droppedStops: importedJob.stops.slice(maxStopsPerJob),
    droppedMediaCount: canAddMedia ? 0 : listMedia(job).length,
  };
}
