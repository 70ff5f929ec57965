import { getCoordinates } from '../domain/geo/coordinates';
import type { Coordinates } from '../domain/geo/types';
import { getLegKey, getRoutePlaces, type RoadLegs } from '../domain/job/legs';
import { isStopRouted } from '../domain/job/stopQueries';
import type { Job, RoadLeg } from '../domain/job/types';
import type { ApiClient } from './client';
import { fetchRouteLegs } from './geo';

/** Returns, in driving order, the end points of the legs without a polyline. */
export function listMissingLegPoints(job: Job): Coordinates[] {
  const places = getRoutePlaces(job);
  const isLegMissing = [...job.stops.filter(isStopRouted), job.endLeg]
    .slice(0, places.length - 1)
    .map(leg => !leg?.legPolyline);
  return places
    .filter((_, index) => isLegMissing[index - 1] || isLegMissing[index])
    .map(getCoordinates);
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
