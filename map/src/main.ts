import 'maplibre-gl/dist/maplibre-gl.css';
import './page.css';
import './pins.css';
import './zodConfig';
import { prewarm } from 'maplibre-gl';
import type { MapScene } from '../../src/domain/map/protocol';
import { createMap } from './createMap';
import { addCommandListener, postEvent } from './hostBridge';
import { createMapController, type MapController } from './mapController';

// Labels are rasterized and chips are measured once, so fonts must load first.
const fontsPromise = Promise.allSettled(
  [...document.fonts].map(font => font.load()),
);

async function startMap(scene: MapScene): Promise<MapController | null> {
  await fontsPromise;
  try {
    return createMapController(await createMap(scene), scene);
  } catch (error) {
    console.error(error);
    postEvent({ type: 'failed' });
    return null;
  }
}

let controllerPromise: Promise<MapController | null> | undefined;

// The first scene creates the map. Commands wait for it, and keep their order.
addCommandListener(async command => {
  if (command.type === 'setScene') {
    controllerPromise ??= startMap(command.scene);
  }
  const controller = await controllerPromise;
  controller?.handleCommand(command);
});
prewarm();
postEvent({ type: 'ready' });
