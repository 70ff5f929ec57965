import isEqual from 'fast-deep-equal';
import {
  LngLatBounds,
  type Map as MapLibreMap,
  type PaddingOptions,
} from 'maplibre-gl';
import type { Coordinates } from '../../src/domain/geo/types';
import type { MapScene } from '../../src/domain/map/protocol';
import { transitionDurationMs } from '../../src/theme/tokens';
import type { RouteFeature } from './routeFeatures';

/** The zoom for a single location, and the limit when routes are fitted. */
export const STREET_ZOOM = 16;
/** The strip above the bottom inset that holds the attribution and buttons. */
export const CONTROLS_HEIGHT = 60;

const INTERACTIVE_MARGINS = { top: 42, side: 32, bottom: CONTROLS_HEIGHT + 6 };
const PREVIEW_MARGINS = { top: 20, side: 36, bottom: 32 };
/** MapLibre refuses a fit whose padding leaves no space. */
const MAX_PADDING_FRACTION = 0.9;
/** Below this zoom, the streets of a preview are too small to recognise. */
const MIN_PREVIEW_ZOOM = 13.4;

export interface Camera {
  /** Keeps the routes fitted, unless the user has moved the map. */
  setScene(scene: MapScene, features: RouteFeature[]): void;
  fitRoutes(): void;
  setCenter(center: Coordinates, zoom?: number): void;
}

function computeBounds({ routes }: MapScene, features: RouteFeature[]) {
  const bounds = new LngLatBounds();
  routes.forEach(({ start }) => bounds.extend(start));
  for (const { geometry } of features) {
    const positions =
      geometry.type === 'Point' ? [geometry.coordinates] : geometry.coordinates;
    positions.forEach(([lng, lat]) => bounds.extend([lng, lat]));
  }
  return bounds;
}

function computePadding(
  { mode, insets }: MapScene,
  mapHeight: number,
): PaddingOptions {
  const margins = mode === 'preview' ? PREVIEW_MARGINS : INTERACTIVE_MARGINS;
  const top = insets.top + margins.top;
  const bottom = insets.bottom + margins.bottom;
  const maxPadding = mapHeight * MAX_PADDING_FRACTION;
  const scale = Math.min(1, maxPadding / (top + bottom));
  return {
    top: top * scale,
    bottom: bottom * scale,
    left: margins.side,
    right: margins.side,
  };
}

export function createCamera(map: MapLibreMap, initialScene: MapScene): Camera {
  let scene = initialScene;
  let bounds = new LngLatBounds();
  let isAutoFitEnabled = initialScene.initialCenter === null;

  /** Returns the bounds of as many leading pins as fit at `MIN_PREVIEW_ZOOM`. */
  function findPreviewBounds(
    padding: PaddingOptions,
  ): LngLatBounds | undefined {
    const pins = scene.routes.flatMap(route => route.pins);
    for (let pinCount = pins.length; pinCount > 0; pinCount--) {
      const pinBounds = new LngLatBounds();
      pins.slice(0, pinCount).forEach(pin => pinBounds.extend(pin));
      const zoom = map.cameraForBounds(pinBounds, { padding })?.zoom ?? 0;
      if (zoom >= MIN_PREVIEW_ZOOM) {
        return pinBounds;
      }
    }
  }

  function applyAutoFit(duration: number): void {
    // The page has no size while another screen hides it.
    if (isAutoFitEnabled && !bounds.isEmpty() && window.innerWidth > 0) {
      const padding = computePadding(scene, map.getCanvas().clientHeight);
      const previewBounds =
        scene.mode === 'preview' ? findPreviewBounds(padding) : undefined;
      map.fitBounds(previewBounds ?? bounds, {
        padding,
        maxZoom: STREET_ZOOM,
        linear: true,
        duration,
      });
    }
  }

  map.on('movestart', ({ originalEvent }) => {
    isAutoFitEnabled &&= originalEvent === undefined;
  });
  map.on('resize', () => applyAutoFit(0));
  if (initialScene.initialCenter) {
    map.jumpTo({ center: initialScene.initialCenter, zoom: STREET_ZOOM });
  }

  return {
    setScene(newScene, features) {
      const [previousBounds, previousInsets] = [bounds, scene.insets];
      scene = newScene;
      bounds = computeBounds(scene, features);
      if (previousBounds.isEmpty() || bounds.isEmpty()) {
        applyAutoFit(0);
      } else if (
        !isEqual(bounds.toArray(), previousBounds.toArray()) ||
        !isEqual(scene.insets, previousInsets)
      ) {
        applyAutoFit(transitionDurationMs);
      }
    },
    fitRoutes() {
      isAutoFitEnabled = true;
      applyAutoFit(transitionDurationMs);
    },
    setCenter(center, zoom = Math.max(map.getZoom(), STREET_ZOOM)) {
      isAutoFitEnabled = false;
      const { top, bottom } = scene.insets;
      map.easeTo({
        center,
        zoom,
        offset: [0, (top - bottom) / 2],
        duration: transitionDurationMs,
      });
    },
  };
}
