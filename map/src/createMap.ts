import type { FeatureCollection } from 'geojson';
import {
  addProtocol,
  type GeoJSONSource,
  type LayerSpecification,
  Map as MapLibreMap,
} from 'maplibre-gl';
import type { MapScene } from '../../src/domain/map/protocol';
import { type Colors, colorsByScheme } from '../../src/theme/tokens';
import { buildBaseLayers, WORLD_MAX_ZOOM } from './baseLayers';
import { readBundledFile } from './bundledFiles';
import { buildRouteLayers } from './routeLayers';
import { loadWorldOutline } from './worldOutline';

const NO_FEATURES: FeatureCollection = {
  type: 'FeatureCollection',
  features: [],
};

/** The route layers come last, so that the route is drawn above the labels. */
function buildLayers(colors: Colors): LayerSpecification[] {
  return [...buildBaseLayers(colors), ...buildRouteLayers(colors)];
}

/** Sets the layers' colours, and the CSS variable of each colour token. */
export function applyColors(map: MapLibreMap, colors: Colors): void {
  for (const [name, color] of Object.entries(colors)) {
    document.body.style.setProperty(`--${name}`, color);
  }
  for (const { id, paint = {} } of buildLayers(colors)) {
    for (const [name, value] of Object.entries(paint)) {
      map.setPaintProperty(id, name, value);
    }
  }
}

/** Defers parsing the outline, which a route within one city never shows. */
async function addWorldOutlineWhenVisible(map: MapLibreMap): Promise<void> {
  do {
    await map.once('render');
  } while (map.getZoom() >= WORLD_MAX_ZOOM);
  map.getSource<GeoJSONSource>('world')?.setData(await loadWorldOutline());
}

/** Resolves once the style has loaded. Rejects when WebGL is unavailable. */
export async function createMap({
  mode,
  scheme,
}: MapScene): Promise<MapLibreMap> {
  addProtocol('bundled', async ({ url }) => {
    const bytes = await readBundledFile(url.replace('bundled://', ''));
    return { data: bytes?.buffer ?? new ArrayBuffer(0) };
  });
  // The picker zooms around its pin, so that zooming keeps the chosen point.
  const zoomOptions = mode === 'picker' ? { around: 'center' as const } : true;
  const map = new MapLibreMap({
    container: 'map',
    style: {
      version: 8,
      transition: { duration: 0 },
      sources: {
        world: { type: 'geojson', data: NO_FEATURES },
        region: {
          type: 'vector',
          tiles: ['bundled://tiles/{z}/{x}/{y}'],
          ...TILESET,
        },
        routes: { type: 'geojson', data: NO_FEATURES },
      },
      layers: buildLayers(colorsByScheme[scheme]),
    },
    bounds: TILESET.bounds,
    maxZoom: 19,
    maxPitch: 0,
    fadeDuration: 0,
    interactive: mode !== 'preview',
    dragRotate: false,
    scrollZoom: zoomOptions,
    touchZoomRotate: zoomOptions,
    attributionControl: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  await map.once('style.load');
  void addWorldOutlineWhenVisible(map);
  return map;
}
