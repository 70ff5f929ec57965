import { getCoordinates } from '../domain/geo/coordinates';
import type { Coordinates, TravelMatrix } from '../domain/geo/types';
import type { RoadLeg } from '../domain/job/types';
import type { ApiClient, Schemas } from './client';

export type GeocodeResult = Schemas['GeocodeResult'];
export type NearbyAddresses = Schemas['NearbyResponse'];

// Below the limit of 500, so that a batch of misspelled rows stays within the timeout.
const MAX_QUERIES_PER_REQUEST = 200;

/** Returns one result per query, in order. `near` only ranks candidates. */
export async function geocodeQueries(
  api: ApiClient,
  queries: string[],
  near: Coordinates | null,
  signal?: AbortSignal,
): Promise<GeocodeResult[]> {
  const results: GeocodeResult[] = [];
  for (
    let start = 0;
    start < queries.length;
    start += MAX_QUERIES_PER_REQUEST
  ) {
    const body: Schemas['GeocodeRequest'] = {
      queries: queries.slice(start, start + MAX_QUERIES_PER_REQUEST),
      near: near && getCoordinates(near),
    };
    const { data } = await api.post<Schemas['GeocodeResponse']>(
      '/geocode',
      body,
      { signal },
    );
    results.push(...data.results);
  }
  return results;
}

/** Returns the covered region and the addresses nearest to `near`. */
export async function fetchNearbyAddresses(
  api: ApiClient,
  near: Coordinates | null,
  signal?: AbortSignal,
): Promise<NearbyAddresses> {
  const body: Schemas['NearbyRequest'] = { near: near && getCoordinates(near) };
  const { data } = await api.post<NearbyAddresses>('/nearby', body, { signal });
  return data;
}

export async function fetchTravelMatrix(
  api: ApiClient,
  points: Coordinates[],
  signal?: AbortSignal,
): Promise<TravelMatrix> {
  const body: Schemas['PointsRequest'] = { points: points.map(getCoordinates) };
  const { data } = await api.post<Schemas['MatrixResponse']>('/matrix', body, {
    signal,
  });
  return data;
}

/** Returns the legs between consecutive points; null where no road route exists. */
export async function fetchRouteLegs(
  api: ApiClient,
  points: Coordinates[],
  signal?: AbortSignal,
): Promise<(RoadLeg | null)[]> {
  const body: Schemas['PointsRequest'] = { points: points.map(getCoordinates) };
  const { data } = await api.post<Schemas['RouteResponse']>('/route', body, {
    signal,
  });
  return data.legs.map(
    leg =>
      leg && {
        travelDurationS: leg.durationS,
        travelDistanceM: leg.distanceM,
        legPolyline: leg.polyline,
      },
  );
}
