import { z } from 'zod';
import type { Unsubscribe } from '../platform/subscription';

const UNAUTHORIZED_CLOSE_CODE = 4401;

// OpenAPI does not describe WebSocket messages, so these are declared here.
const changeEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('resync') }),
  z.object({ type: z.literal('company') }),
  z.object({ type: z.literal('job'), jobId: z.guid() }),
]);

export type ChangeEvent = z.infer<typeof changeEventSchema>;

interface EventSocketOptions {
  baseUrl: string;
  accessToken: string;
  installationId: string;
  onEvent: (event: ChangeEvent) => void;
  onClose: (reason: { isUnauthorized: boolean }) => void;
}

/** Returns null for a message that this version of the app does not know. */
function parseChangeEvent(message: string): ChangeEvent | null {
  try {
    return changeEventSchema.parse(JSON.parse(message));
  } catch {
    return null;
  }
}

/** Returns a function that closes the socket without calling `onClose`. */
export function openEventSocket(options: EventSocketOptions): Unsubscribe {
  const { baseUrl, accessToken, installationId, onEvent, onClose } = options;
  const socket = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/events`);
  // The token is sent as a message, because URLs are written to access logs.
  socket.onopen = () =>
    socket.send(JSON.stringify({ accessToken, installationId }));
  socket.onmessage = ({ data }) => {
    const event = parseChangeEvent(data);
    if (event) {
      onEvent(event);
    }
  };
  socket.onclose = ({ code }) =>
    onClose({ isUnauthorized: code === UNAUTHORIZED_CLOSE_CODE });

  return () => {
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
