import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Job } from '../domain/job/types';
import { getJobQueryKey } from '../services/queryKeys';
import { useServices } from '../services/ServicesContext';

/** `data` follows every write to the job, and is null once it is deleted. */
export function useJob(jobId: string | undefined): UseQueryResult<Job | null> {
  const { jobs } = useServices();
  return useQuery({
    queryKey: getJobQueryKey(jobId ?? ''),
    queryFn: jobId ? () => jobs.getJob(jobId) : skipToken,
    // Edits already preserve the identity of unchanged stops.
    structuralSharing: false,
  });
}
