import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import type { Colors } from '../../src/theme/tokens';
import { STREET_ZOOM } from './camera';

/** From this zoom the world outline's coast is too coarse, so all is land. */
export const WORLD_MAX_ZOOM = 10;

function buildWorldLayers(colors: Colors): LayerSpecification[] {
  return [
    {
      id: 'background',
      type: 'background',
      paint: {
        'background-color': [
          'interpolate',
          ['linear'],
          ['zoom'],
          WORLD_MAX_ZOOM - 2,
          colors.mapWater,
          WORLD_MAX_ZOOM,
          colors.mapLand,
        ],
      },
    },
    {
      id: 'country',
      type: 'fill',
      source: 'world',
      maxzoom: WORLD_MAX_ZOOM,
      paint: {
        'fill-color': colors.mapLand,
        'fill-outline-color': colors.outline,
      },
    },
  ];
}

function buildAreaLayer(id: string, color: string): LayerSpecification {
  return {
    id,
    type: 'fill',
    source: 'region',
    'source-layer': id,
    paint: { 'fill-color': color },
  };
}

function matchRoadClass(
  major: number,
  street: number,
  service: number,
): ExpressionSpecification {
  return ['match', ['get', 'class'], 'major', major, 'street', street, service];
}

function buildLineLayers(colors: Colors): LayerSpecification[] {
  return [
    {
      id: 'waterway',
      type: 'line',
      source: 'region',
      'source-layer': 'waterway',
      paint: { 'line-color': colors.mapWater, 'line-width': 2.5 },
    },
    {
      id: 'rail',
      type: 'line',
      source: 'region',
      'source-layer': 'road',
      filter: ['==', ['get', 'class'], 'rail'],
      paint: { 'line-color': colors.outline, 'line-width': 0.6 },
    },
    {
      id: 'road',
      type: 'line',
      source: 'region',
      'source-layer': 'road',
      filter: ['!=', ['get', 'class'], 'rail'],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': colors.mapRoad,
        'line-width': [
          'interpolate',
          ['exponential', 1.6],
          ['zoom'],
          8,
          matchRoadClass(1, 0.2, 0),
          14,
          matchRoadClass(7, 4, 1.5),
          19,
          matchRoadClass(56, 36, 16),
        ],
      },
    },
  ];
}

function buildLabelLayers(colors: Colors): SymbolLayerSpecification[] {
  const layout: SymbolLayerSpecification['layout'] = {
    'text-field': ['get', 'name'],
    // Without a `glyphs` URL, MapLibre draws labels with this CSS font family.
    'text-font': ['Pretendard'],
  };
  const paint = {
    'text-color': colors.onSurfaceVariant,
    'text-halo-color': colors.surface,
    'text-halo-width': 1.2,
  };
  return [
    {
      id: 'road-label',
      type: 'symbol',
      source: 'region',
      'source-layer': 'road',
      minzoom: 13,
      layout: {
        ...layout,
        'symbol-placement': 'line',
        'symbol-spacing': 400,
        'text-max-angle': 25,
        'text-size': 12,
        'text-padding': 6,
        // At street zoom a name moves beside the route line, and stays visible.
        'text-offset': [
          'step',
          ['zoom'],
          ['literal', [0, 0]],
          STREET_ZOOM,
          ['literal', [0, -1]],
        ],
      },
      paint,
    },
    {
      id: 'locality-label',
      type: 'symbol',
      source: 'region',
      'source-layer': 'locality',
      maxzoom: 13,
      layout: {
        ...layout,
        'symbol-sort-key': ['get', 'rank'],
        'text-size': 13,
        'text-padding': 16,
      },
      paint,
    },
  ];
}

export function buildBaseLayers(colors: Colors): LayerSpecification[] {
  return [
    ...buildWorldLayers(colors),
    buildAreaLayer('park', colors.mapPark),
    buildAreaLayer('water', colors.mapWater),
    buildAreaLayer('building', colors.mapBuilding),
    ...buildLineLayers(colors),
    ...buildLabelLayers(colors),
  ];
}
