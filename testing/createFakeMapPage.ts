import { useImperativeHandle } from 'react';
import {
  type MapCommand,
  type MapEvent,
  parseMapCommand,
} from '../src/domain/map/protocol';
import type { MapWebViewProps } from '../src/platform/mapWebView';
import type { Platform } from '../src/platform/types';

interface FakeMapPage extends Pick<Platform, 'MapWebView'> {
  /** Returns the received commands of this type that pass validation. */
  listCommands(type: MapCommand['type']): MapCommand[];
  emitEvent(event: MapEvent): void;
}

export function createFakeMapPage(): FakeMapPage {
  const messages: string[] = [];
  let messageListener: MapWebViewProps['onMessage'] | undefined;

  function MapWebView({ ref, onMessage }: MapWebViewProps): null {
    messageListener = onMessage;
    useImperativeHandle(ref, () => ({
      postMessage: message => messages.push(message),
    }));
    return null;
  }

  return {
    MapWebView,
    listCommands: type =>
      messages
        .flatMap(message => parseMapCommand(message) ?? [])
        .filter(command => command.type === type),
    emitEvent: event => messageListener?.(JSON.stringify(event)),
  };
}
