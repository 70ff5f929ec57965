import {
  type GeoJSONSource,
  LngLatBounds,
  type Map as MapLibreMap,
  type Marker,
} from 'maplibre-gl';
import type { MapCommand, MapScene } from '../../src/domain/map/protocol';
import { colorsByScheme } from '../../src/theme/tokens';
import { WORLD_MAX_ZOOM } from './baseLayers';
import { createCamera } from './camera';
import { applyColors } from './createMap';
import { postEvent } from './hostBridge';
import { createPositionMarker, createTerminalMarkers } from './markers';
import { createPinOverlay } from './pinOverlay';
import { buildRouteFeatures } from './routeFeatures';

export interface MapController {
  handleCommand(command: MapCommand): void;
}

function postCenter(map: MapLibreMap): void {
  const { lat, lng } = map.getCenter().wrap();
  postEvent({
    type: 'centerChange',
    center: { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) },
  });
}

function updateRegionNotice(map: MapLibreMap, { labels }: MapScene): void {
  const notice = document.getElementById('region-notice')!;
  notice.textContent = labels.outsideRegion;
  notice.hidden =
    map.getZoom() < WORLD_MAX_ZOOM ||
    map.getBounds().intersects(new LngLatBounds(TILESET.bounds));
}

export function createMapController(
  map: MapLibreMap,
  initialScene: MapScene,
): MapController {
  const camera = createCamera(map, initialScene);
  const pinOverlay = createPinOverlay(map, camera, initialScene);
  const positionMarker = createPositionMarker(initialScene);
  let terminalMarkers: Marker[] = [];
  let scene = initialScene;

  function renderScene(): void {
    const colors = colorsByScheme[scene.scheme];
    const features = buildRouteFeatures(scene.routes, colors);
    applyColors(map, colors);
    document.body.style.setProperty(
      '--insetBottom',
      `${scene.insets.bottom}px`,
    );
    map
      .getSource<GeoJSONSource>('routes')
      ?.setData({ type: 'FeatureCollection', features });
    terminalMarkers.forEach(marker => marker.remove());
    terminalMarkers = createTerminalMarkers(scene);
    terminalMarkers.forEach(marker => marker.addTo(map));
    camera.setScene(scene, features);
    pinOverlay.setScene(scene);
    updateRegionNotice(map, scene);
    map.once('idle', () => postEvent({ type: 'rendered' }));
  }

  document.body.dataset.mode = initialScene.mode;
  map.on('moveend', () => updateRegionNotice(map, scene));
  if (initialScene.mode === 'picker') {
    postCenter(map);
    map.on('moveend', () => postCenter(map));
    map.on('click', ({ lngLat }) => camera.setCenter(lngLat, map.getZoom()));
  }

  return {
    handleCommand(command) {
      switch (command.type) {
        case 'setScene':
          scene = command.scene;
          renderScene();
          break;
        case 'setPosition':
          if (command.position) {
            positionMarker.setLngLat(command.position).addTo(map);
          } else {
            positionMarker.remove();
          }
          break;
        case 'fitRoutes':
          camera.fitRoutes();
          break;
        case 'setCenter':
          camera.setCenter(command.center);
          break;
      }
    },
  };
}
