import { type ChangeEvent, openEventSocket } from '../api/events';
import type { Unsubscribe } from '../platform/subscription';
import { getRetryDelayMs } from './backoff';
import type { SyncContext } from './types';

interface EventConnection {
  /** Does nothing while a socket is open or opening. */
  connect(): void;
  disconnect(): void;
}

/** Keeps a socket open, and reopens it with backoff. Sync works without it. */
export function createEventConnection(
  { apiUrl, installationId, store }: SyncContext,
  onEvent: (event: ChangeEvent) => void,
): EventConnection {
  let closeSocket: Unsubscribe | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function scheduleReconnection(): void {
    closeSocket = null;
    failureCount++;
    // Jitter spreads the phones that one server restart disconnected.
    const delayMs = getRetryDelayMs(failureCount) * (0.5 + Math.random());
    retryTimer = setTimeout(connect, delayMs);
  }

  function connect(): void {
    const { session, isOnline } = store.getState();
    if (closeSocket || !session || !isOnline) {
      return;
    }
    clearTimeout(retryTimer);
    try {
      closeSocket = openEventSocket({
        baseUrl: apiUrl,
        accessToken: session.accessToken,
        installationId,
        onEvent(event) {
          failureCount = 0;
          onEvent(event);
        },
        onClose({ isUnauthorized }) {
          scheduleReconnection();
          if (isUnauthorized) {
            // The socket's token may be an old one, so /company decides.
            onEvent({ type: 'company' });
          }
        },
      });
    } catch {
      scheduleReconnection();
    }
  }

  return {
    connect,
    disconnect() {
      clearTimeout(retryTimer);
      closeSocket?.();
      closeSocket = null;
    },
  };
}
