import {
  type MapCommand,
  type MapEvent,
  parseMapCommand,
} from '../../src/domain/map/protocol';

export function postEvent(event: MapEvent): void {
  const message = JSON.stringify(event);
  if (window.ReactNativeWebView) {
    window.ReactNativeWebView.postMessage(message);
  } else {
    window.parent.postMessage(message, '*');
  }
}

export function addCommandListener(
  listener: (command: MapCommand) => void,
): void {
  window.addEventListener('message', ({ source, data }) => {
    // A script that the app injects dispatches events without a source.
    const isFromHost = source === null || source === window.parent;
    const command = isFromHost ? parseMapCommand(data) : null;
    if (command) {
      listener(command);
    }
  });
}
