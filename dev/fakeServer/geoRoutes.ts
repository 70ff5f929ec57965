import polyline from '@mapbox/polyline';
import { getBounds, getDistance } from 'geolib';
import { Hono } from 'hono';
import type { Schemas } from '../../src/api/client';
import {
  createPinPlace,
  parseCoordinates,
} from '../../src/domain/geo/coordinatesText';
import { estimateTravel } from '../../src/domain/geo/travelEstimate';
import { DEMO_PLACES, getDemoPlace } from '../data/demo';

const MAX_CANDIDATE_COUNT = 8;

/** The demo places, labelled with their street addresses. */
const ADDRESSES = DEMO_PLACES.map(place => ({
  ...place,
  label: place.address.split(',')[0],
}));

function geocodeQuery(query: string): Schemas['GeocodeResult'] {
  const text = query.split(',')[0].trim().toLowerCase();
  const coordinates = parseCoordinates(query);
  const exactMatch = coordinates
    ? createPinPlace(coordinates, query)
    : ADDRESSES.find(({ label }) => label.toLowerCase() === text);
  if (exactMatch) {
    return { status: 'ok', candidates: [exactMatch], reason: null };
  }
  const candidates = [...ADDRESSES, ...DEMO_PLACES]
    .filter(({ label }) => text && label.toLowerCase().includes(text))
    .slice(0, MAX_CANDIDATE_COUNT);
  const isFound = candidates.length > 0;
  return {
    status: isFound ? 'ambiguous' : 'failed',
    candidates,
    reason: {
      code: isFound ? 'near_match' : 'not_found',
      street: null,
      houseNumber: null,
    },
  };
}

function geocodeQueries({
  queries,
}: Schemas['GeocodeRequest']): Schemas['GeocodeResponse'] {
  return { results: queries.map(geocodeQuery) };
}

function findNearbyAddresses({
  near,
}: Schemas['NearbyRequest']): Schemas['NearbyResponse'] {
  const origin = near ?? getDemoPlace('Depot');
  const { minLat, minLng, maxLat, maxLng } = getBounds(ADDRESSES);
  return {
    region: {
      name: 'Helsinki',
      bounds: { south: minLat, west: minLng, north: maxLat, east: maxLng },
    },
    places: ADDRESSES.toSorted(
      (a, b) => getDistance(origin, a) - getDistance(origin, b),
    ).slice(0, MAX_CANDIDATE_COUNT),
  };
}

function estimateMatrix({
  points,
}: Schemas['PointsRequest']): Schemas['MatrixResponse'] {
  const rows = points.map(origin =>
    points.map(destination => estimateTravel(origin, destination)),
  );
  return {
    durations: rows.map(row => row.map(leg => leg.travelDurationS)),
    distances: rows.map(row => row.map(leg => leg.travelDistanceM)),
  };
}

function estimateRoute({
  points,
}: Schemas['PointsRequest']): Schemas['RouteResponse'] {
  const legs = points.slice(1).map((destination, index) => {
    const origin = points[index];
    const leg = estimateTravel(origin, destination);
    return {
      durationS: leg.travelDurationS,
      distanceM: leg.travelDistanceM,
      polyline: polyline.encode([
        [origin.lat, origin.lng],
        [destination.lat, destination.lng],
      ]),
    };
  });
  return { legs };
}

export const geoRoutes = new Hono()
  .post('/geocode', async context =>
    context.json(geocodeQueries(await context.req.json())),
  )
  .post('/nearby', async context =>
    context.json(findNearbyAddresses(await context.req.json())),
  )
  .post('/matrix', async context =>
    context.json(estimateMatrix(await context.req.json())),
  )
  .post('/route', async context =>
    context.json(estimateRoute(await context.req.json())),
  );
