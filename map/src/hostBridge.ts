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
  // Android's WebView dispatches a non-bubbling event on the document, and iOS
  // dispatches on the window. Only the capture phase receives both.
  window.addEventListener(
    'message',
    ({ source, data }) => {
      const isFromHost = source === null || source === window.parent;
      const command = isFromHost ? parseMapCommand(data) : null;
      if (command) {
        listener(command);
      }
    },
    { capture: true },
  );
}
