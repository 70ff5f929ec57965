import { switchStore } from '../controls/stores';

/** A request for an unregistered blob URL ends in a network error. */
const UNREACHABLE_URL = 'blob:airplane-mode';

/** Returns a function that unsubscribes `listener`. */
function watchAirplaneMode(listener: () => void): () => void {
  return switchStore.subscribe(({ isAirplaneMode }) => {
    if (isAirplaneMode) {
      listener();
    }
  });
}

class InterruptibleRequest extends XMLHttpRequest {
  open(method: string, url: string | URL): void {
    super.open(
      method,
      switchStore.getState().isAirplaneMode ? UNREACHABLE_URL : url,
    );
    const unsubscribe = watchAirplaneMode(() => {
      // A lost connection is reported as an error, not as a cancellation.
      this.dispatchEvent(new ProgressEvent('error'));
      this.abort();
    });
    this.addEventListener('loadend', unsubscribe);
  }
}

/**
 * Makes the app's two transports fail while the airplane mode switch is on,
 * including requests in flight and open sockets.
 */
export function enforceAirplaneMode(apiPath: string): void {
  window.XMLHttpRequest = InterruptibleRequest;
  window.WebSocket = class InterruptibleSocket extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      // Vite's own sockets stay connected.
      if (!new URL(this.url).pathname.startsWith(apiPath)) {
        return;
      }
      this.addEventListener(
        'close',
        watchAirplaneMode(() => this.close()),
      );
      if (switchStore.getState().isAirplaneMode) {
        this.close();
      }
    }
  };
}
