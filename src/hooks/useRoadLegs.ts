import { skipToken, useQuery } from '@tanstack/react-query';
import { fetchMissingRoadLegs, listMissingLegPoints } from '../api/roadLegs';
import type { Job } from '../domain/job/types';
import { useAppStore, useServices } from '../services/ServicesContext';
import { debounceQuery } from './debounceQuery';
import { usePermissions } from './usePermissions';

const DEBOUNCE_MS = 400;
const RETRY_INTERVAL_MS = 30_000;

/** Stores the road legs that `job` lacks. Screens that mount it share a request. */
export function useRoadLegs(job: Job | null | undefined): {
  isLoading: boolean;
} {
  const { api, jobs } = useServices();
  const isOnline = useAppStore(state => state.isOnline);
  const { canEdit } = usePermissions();
  const points = job ? listMissingLegPoints(job) : [];

  const { isFetching, isFetchedAfterMount } = useQuery({
    queryKey: ['roadLegs', job?.id, points],
    queryFn: job
      ? debounceQuery(DEBOUNCE_MS, async signal => {
          const roadLegs = await fetchMissingRoadLegs(api, job, signal);
          if (roadLegs.size > 0) {
            await jobs.cacheRoadLegs(job.id, roadLegs);
          }
          return null;
        })
      : skipToken,
    enabled: isOnline && canEdit && points.length > 0,
    // Undo can make the same legs missing again.
    staleTime: 0,
    refetchInterval: query =>
      query.state.status === 'error' && RETRY_INTERVAL_MS,
  });
  return { isLoading: isFetching && !isFetchedAfterMount };
}
