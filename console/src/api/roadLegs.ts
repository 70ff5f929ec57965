import { useQueries } from '@tanstack/react-query';
import {
  fetchMissingRoadLegs,
  listMissingLegPoints,
} from '../../../src/api/roadLegs';
import { addRoadLegs } from '../../../src/domain/job/legs';
import type { Job } from '../../../src/domain/job/types';
import { useAdminClient } from './client';

/** Until a job's missing legs arrive, they use the straight-line estimate. */
export function useJobsWithRoadLegs(jobs: Job[]): Job[] {
  const client = useAdminClient();
  const results = useQueries({
    queries: jobs.map(job => ({
      queryKey: ['roadLegs', job.id, listMissingLegPoints(job)],
      queryFn: () => fetchMissingRoadLegs(client, job),
      staleTime: 'static' as const,
    })),
  });
  return jobs.map((job, index) => {
    const roadLegs = results[index].data;
    return roadLegs ? addRoadLegs(job, roadLegs) : job;
  });
}
