import { decode } from '@mapbox/polyline';
import type { Feature, LineString, Point } from 'geojson';
import type { MapLeg, MapPin, MapRoute } from '../../src/domain/map/protocol';
import type { Colors } from '../../src/theme/tokens';

export type RouteFeature = Feature<LineString | Point>;

/** A later phase is drawn above an earlier one where legs share a street. */
const PHASE_DRAW_ORDER = ['travelled', 'later', 'planned', 'current'];

export function getPinColor(
  { status, isLate }: MapPin,
  route: MapRoute,
  colors: Colors,
): string {
  switch (status) {
    case 'done':
      return colors.success;
    case 'failed':
      return colors.error;
    case 'skipped':
      return colors.onSurfaceVariant;
    default:
      return isLate ? colors.error : (route.color ?? colors.primary);
  }
}

/** Returns no positions for a polyline that decodes to invalid coordinates. */
function decodePolyline(polyline: string | null): number[][] {
  const positions = decode(polyline ?? '').map(([lat, lng]) => [lng, lat]);
  const isValid = positions.every(
    ([lng, lat]) => Math.abs(lng) <= 180 && Math.abs(lat) <= 90,
  );
  return isValid ? positions : [];
}

function buildLegFeature(
  { origin, destination, polyline, phase }: MapLeg,
  route: MapRoute,
  colors: Colors,
): RouteFeature {
  const roadPositions = decodePolyline(polyline);
  const routeColor = route.color ?? colors.primary;
  return {
    type: 'Feature',
    geometry: {
      type: 'LineString',
      // A polyline ends on the road, which can be some distance from the pin.
      coordinates: [
        [origin.lng, origin.lat],
        ...roadPositions,
        [destination.lng, destination.lat],
      ],
    },
    properties: {
      kind: roadPositions.length > 0 ? 'roadLeg' : 'estimatedLeg',
      color: phase === 'travelled' ? colors.onSurfaceVariant : routeColor,
      colorStrength: phase === 'travelled' || phase === 'later' ? 0.6 : 1,
      drawOrder: PHASE_DRAW_ORDER.indexOf(phase),
    },
  };
}

function buildStopFeature(
  pin: MapPin,
  route: MapRoute,
  colors: Colors,
): RouteFeature {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    properties: { kind: 'stop', color: getPinColor(pin, route, colors) },
  };
}

/** Returns the lines and the stop points that routeLayers.ts draws. */
export function buildRouteFeatures(
  routes: MapRoute[],
  colors: Colors,
): RouteFeature[] {
  return routes.flatMap(route => [
    ...route.legs.map(leg => buildLegFeature(leg, route, colors)),
    ...route.pins.map(pin => buildStopFeature(pin, route, colors)),
  ]);
}
