import { skipToken, useQuery } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import { fetchRouteLegs } from '../api/geo';
import type { Coordinates } from '../domain/geo/types';
import { getLegKey, getRoutePlaces, type RoadLegs } from '../domain/job/legs';
import { isStopRouted } from '../domain/job/stopQueries';
import type { Job, RoadLeg } from '../domain/job/types';
import { useAppStore, useServices } from '../services/ServicesContext';
import { debounceQuery } from './debounceQuery';
import { usePermissions } from './usePermissions';

const DEBOUNCE_MS = 400;
const RETRY_INTERVAL_MS = 30_000;

/** Returns, in driving order, the end points of the legs without a polyline. */
function listMissingLegPoints(job: Job): Coordinates[] {
  const places = getRoutePlaces(job);
  const isLegMissing = [...job.stops.filter(isStopRouted), job.endLeg]
    .slice(0, places.length - 1)
    .map(leg => !leg?.legPolyline);
  return places
    .filter((_, index) => isLegMissing[index - 1] || isLegMissing[index])
    .map(({ lat, lng }) => ({ lat, lng }));
}

/** Makes at most one request. The result omits legs that have no road route. */
export async function fetchMissingRoadLegs(
  api: ApiClient,
  job: Job,
  signal?: AbortSignal,
): Promise<RoadLegs> {
  const points = listMissingLegPoints(job);
  const legs =
    points.length > 0 ? await fetchRouteLegs(api, points, signal) : [];
  const roadLegs = new Map<string, RoadLeg>();
  legs.forEach((leg, index) => {
    if (leg) {
      roadLegs.set(getLegKey(points[index], points[index + 1]), leg);
    }
  });
  return roadLegs;
}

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
