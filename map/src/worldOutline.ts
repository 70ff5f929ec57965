import type { FeatureCollection, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { readBundledFile } from './bundledFiles';

/** Shifts longitudes in place so that no edge jumps across the antimeridian. */
function unwrapRing(ring: Position[]): void {
  for (let index = 1; index < ring.length; index++) {
    const turnCount = Math.round((ring[index][0] - ring[index - 1][0]) / 360);
    ring[index][0] -= turnCount * 360;
  }
}

export async function loadWorldOutline(): Promise<FeatureCollection> {
  const topology: Topology<{ countries: GeometryCollection }> = JSON.parse(
    String(await readBundledFile('world')),
  );
  const countries = feature(topology, topology.objects.countries);
  for (const { geometry } of countries.features) {
    if (geometry.type === 'Polygon') {
      geometry.coordinates.forEach(unwrapRing);
    } else if (geometry.type === 'MultiPolygon') {
      geometry.coordinates.flat().forEach(unwrapRing);
    }
  }
  return countries;
}
