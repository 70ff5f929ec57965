import { encode } from '@mapbox/polyline';
import { lightColors } from '../../../src/theme/tokens';
import { buildRouteFeatures } from '../routeFeatures';

function buildLegFeature(polyline, color = null) {
  const origin = { lat: 60, lng: 24 };
  const destination = { lat: 61, lng: 25 };
  const legs = [{ origin, destination, polyline, phase: 'planned' }];
  return buildRouteFeatures([{ color, legs, pins: [] }], lightColors)[0];
}

it('connects a road polyline to the pins at both ends', () => {
  const feature = buildLegFeature(encode([[60.5, 24.25]]));

  expect(feature.geometry.coordinates).toEqual([
    [24, 60],
    [24.25, 60.5],
    [25, 61],
  ]);
});

it.each([
  ['no polyline', null],
  ['a latitude out of range', encode([[126.978, 37.5665]])],
])('draws a leg with %s as an estimate', (_description, polyline) => {
  expect(buildLegFeature(polyline).properties.kind).toBe('estimatedLeg');
});

it("draws a leg in its route's colour", () => {
  expect(buildLegFeature(null, '#0E7490').properties.color).toBe('#0E7490');
});
