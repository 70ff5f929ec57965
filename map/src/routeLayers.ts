import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from 'maplibre-gl';
import type { Colors } from '../../src/theme/tokens';
import { STREET_ZOOM } from './camera';

function buildLegLayer(
  id: string,
  kind: 'roadLeg' | 'estimatedLeg',
  paint: LineLayerSpecification['paint'],
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    source: 'routes',
    filter: ['==', ['get', 'kind'], kind],
    layout: {
      'line-cap': 'round',
      'line-join': 'round',
      'line-sort-key': ['get', 'drawOrder'],
    },
    paint,
  };
}

/** Invisible symbols along the route displace the labels that it would cross. */
const LABEL_MASK_LAYER: LayerSpecification = {
  id: 'label-mask',
  type: 'symbol',
  source: 'routes',
  maxzoom: STREET_ZOOM,
  filter: ['!=', ['get', 'kind'], 'stop'],
  layout: {
    'symbol-placement': 'line',
    'symbol-spacing': 12,
    'text-field': 'o',
    'text-size': 8,
    'text-padding': 0,
    'text-max-angle': 180,
    'text-allow-overlap': true,
  },
  paint: { 'text-opacity': 0 },
};

export function buildRouteLayers(colors: Colors): LayerSpecification[] {
  // An opaque blend, because translucent legs would darken where they overlap.
  const legColor: ExpressionSpecification = [
    'interpolate',
    ['linear'],
    ['get', 'colorStrength'],
    0,
    colors.surface,
    1,
    ['to-color', ['get', 'color']],
  ];
  return [
    LABEL_MASK_LAYER,
    buildLegLayer('leg-casing', 'roadLeg', {
      'line-color': colors.surface,
      'line-width': 7.5,
    }),
    buildLegLayer('road-leg', 'roadLeg', {
      'line-color': legColor,
      'line-width': 4.5,
    }),
    buildLegLayer('estimated-leg', 'estimatedLeg', {
      'line-color': legColor,
      'line-width': 3,
      'line-dasharray': [1.5, 2.2],
    }),
    {
      id: 'stop-point',
      type: 'circle',
      source: 'routes',
      filter: ['==', ['get', 'kind'], 'stop'],
      paint: {
        'circle-radius': 3.5,
        'circle-color': ['get', 'color'],
        'circle-stroke-width': 1.5,
        'circle-stroke-color': colors.surface,
      },
    },
  ];
}
