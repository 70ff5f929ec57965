import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type {
  JobConflict,
  RejectedChange,
  UnsentWork,
} from '../domain/sync/types';
import { JOB_COLLECTIONS_KEY } from '../services/queryKeys';
import { useServices } from '../services/ServicesContext';

/** Counts the unsent work of one job, or of all jobs. */
export function useUnsentWork(jobId?: string): UseQueryResult<UnsentWork> {
  const { unsentChanges } = useServices();
  return useQuery({
    queryKey: [JOB_COLLECTIONS_KEY, 'unsentWork', jobId],
    queryFn: () => unsentChanges.getUnsentWork(jobId),
  });
}

export function useRejectedChanges(): UseQueryResult<RejectedChange[]> {
  const { unsentChanges } = useServices();
  return useQuery({
    queryKey: [JOB_COLLECTIONS_KEY, 'rejectedChanges'],
    queryFn: () => unsentChanges.listRejectedChanges(),
  });
}

/** `data` is null when the job has no conflict. */
export function useJobConflict(
  jobId: string,
): UseQueryResult<JobConflict | null> {
  const { unsentChanges } = useServices();
  return useQuery({
    queryKey: [JOB_COLLECTIONS_KEY, 'conflict', jobId],
    queryFn: () => unsentChanges.getConflict(jobId),
  });
}
