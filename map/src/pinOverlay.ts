import type { Map as MapLibreMap, MapMouseEvent } from 'maplibre-gl';
import type { MapPin, MapRoute, MapScene } from '../../src/domain/map/protocol';
import { colorsByScheme, sizes } from '../../src/theme/tokens';
import { type Camera, CONTROLS_HEIGHT, STREET_ZOOM } from './camera';
import { postEvent } from './hostBridge';
import {
  applyPlacement,
  createPinElement,
  measureChipWidth,
  measureDotWidth,
} from './pinElements';
import { layOutPins, type PinMetrics, type ScreenPoint } from './pinLayout';
import { getPinColor } from './routeFeatures';

/** Pins this far outside the viewport are laid out, so a pan reveals them. */
const OVERSCAN_PX = 120;
/** With more pins than this, displaced dots would cover an overview's route. */
const MAX_SPARSE_PIN_COUNT = 40;
const TAP_ZOOM_STEP = 2;

const PRIORITY_BY_STATUS = {
  current: 0,
  pending: 1,
  failed: 2,
  skipped: 3,
  done: 3,
};

interface RoutePin {
  pin: MapPin;
  route: MapRoute;
}

interface PinOverlay {
  setScene(scene: MapScene): void;
}

function listPinsByPriority({ routes }: MapScene): RoutePin[] {
  return routes
    .flatMap(route => route.pins.map(pin => ({ pin, route })))
    .sort(
      ({ pin: a }, { pin: b }) =>
        PRIORITY_BY_STATUS[a.status] - PRIORITY_BY_STATUS[b.status] ||
        a.number - b.number,
    );
}

function getMaxDisplacement(zoom: number, pinCount: number): number {
  if (zoom >= STREET_ZOOM) {
    // Zooming never separates stops at one coordinate: 253 dots fit here.
    return 9;
  }
  return pinCount <= MAX_SPARSE_PIN_COUNT ? 2 : 0;
}

function isNearViewport({ x, y }: ScreenPoint): boolean {
  return (
    x > -OVERSCAN_PX &&
    y > -OVERSCAN_PX &&
    x < window.innerWidth + OVERSCAN_PX &&
    y < window.innerHeight + OVERSCAN_PX
  );
}

/** Draws the pins as buttons above the canvas. Only placed pins have one. */
export function createPinOverlay(
  map: MapLibreMap,
  camera: Camera,
  initialScene: MapScene,
): PinOverlay {
  const container = document.createElement('div');
  container.id = 'pins';
  map.getCanvasContainer().append(container);
  let scene = initialScene;
  let routePins: RoutePin[] = [];
  let elementByPin = new Map<MapPin, HTMLElement>();

  function measurePin({ pin, route }: RoutePin): RoutePin & PinMetrics {
    const { x, y } = map.project(pin).round();
    const hasChips = scene.mode === 'interactive';
    return {
      pin,
      route,
      x,
      y,
      dotWidth: measureDotWidth(pin),
      chipWidth: hasChips ? measureChipWidth(pin, scene.labels) : null,
      isChipRequired: pin.status === 'current',
    };
  }

  function appendPinElement({ pin, route }: RoutePin): HTMLElement {
    const color = getPinColor(pin, route, colorsByScheme[scene.scheme]);
    const element = createPinElement(pin, color, scene.labels);
    element.addEventListener('click', event => {
      event.stopPropagation();
      postEvent({ type: 'pinPress', routeId: route.id, pinId: pin.id });
    });
    return container.appendChild(element);
  }

  function updateTranslations(): void {
    for (const [pin, element] of elementByPin) {
      const { x, y } = map.project(pin).round();
      element.style.transform = `translate(${x}px, ${y}px)`;
    }
  }

  function updateLayout(): void {
    const nearbyPins = routePins.map(measurePin).filter(isNearViewport);
    const placements = layOutPins(nearbyPins, {
      visibleArea: {
        minX: 0,
        minY: scene.insets.top,
        maxX: window.innerWidth,
        maxY: window.innerHeight - scene.insets.bottom - CONTROLS_HEIGHT,
      },
      obstacles: scene.routes
        .flatMap(({ start, end }) => (end ? [start, end] : [start]))
        .map(point => map.project(point).round()),
      maxDisplacement: getMaxDisplacement(map.getZoom(), nearbyPins.length),
    });

    const staleElementByPin = elementByPin;
    elementByPin = new Map();
    nearbyPins.forEach((metrics, index) => {
      const placement = placements[index];
      if (placement) {
        const element =
          staleElementByPin.get(metrics.pin) ?? appendPinElement(metrics);
        staleElementByPin.delete(metrics.pin);
        elementByPin.set(metrics.pin, element);
        applyPlacement(element, placement, metrics);
      }
    });
    staleElementByPin.forEach(element => element.remove());
    updateTranslations();
  }

  /** Extends each pin to a full touch target, and zooms in on an unplaced one. */
  function handleMapClick({ point }: MapMouseEvent): void {
    const nearestPin = routePins
      .map(({ pin }) => ({ pin, distance: map.project(pin).dist(point) }))
      .filter(({ distance }) => distance <= sizes.touchTarget / 2)
      .sort((a, b) => a.distance - b.distance)
      .shift()?.pin;
    const element = nearestPin && elementByPin.get(nearestPin);
    if (element) {
      element.click();
    } else if (nearestPin) {
      camera.setCenter(nearestPin, map.getZoom() + TAP_ZOOM_STEP);
    }
  }

  map.on('click', handleMapClick);
  map.on('move', updateTranslations);
  map.on('zoom', updateLayout);
  map.on('moveend', updateLayout);

  return {
    setScene(newScene) {
      scene = newScene;
      routePins = listPinsByPriority(scene);
      updateLayout();
    },
  };
}
