import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Job } from '../domain/job/types';
import { getJobQueryKey } from '../services/queryKeys';
import { useServices } from '../services/ServicesContext';

/** `data` follows every write to the job, and is null once it is deleted. */
export function useJob(jobId: string): UseQueryResult<Job | null> {
  const { jobs } = useServices();
  return useQuery({
    queryKey: getJobQueryKey(jobId),
    queryFn: () => jobs.getJob(jobId),
    // Edits already preserve the identity of unchanged stops.
    structuralSharing: false,
  });
}
