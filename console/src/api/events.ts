import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { SESSION_QUERY_KEY } from './queryClient';

const RECONNECT_DELAY_MS = 3000;

/** OpenAPI does not describe WebSocket messages. */
type ChangeEvent = JobChangeEvent | { type: 'company' };

/** `resync` follows every connection: any job may have changed. */
type JobChangeEvent =
  { type: 'resync' } | { type: 'job'; memberId: string; jobId: string };

export type ConnectionState = 'connecting' | 'live' | 'reconnecting';

/** Subscribes to the company's job changes while the component is mounted. */
export function useJobEvents(
  onEvent: (event: JobChangeEvent) => void,
): ConnectionState {
  const queryClient = useQueryClient();
  const [state, setState] = useState<ConnectionState>('connecting');
  const handleEvent = useEffectEvent(onEvent);

  useEffect(() => {
    let socket: WebSocket | undefined;
    // Deferred, so that StrictMode's immediate cleanup aborts no handshake.
    let connectTimer = window.setTimeout(openSocket);

    function openSocket(): void {
      const origin = location.origin.replace(/^http/, 'ws');
      socket = new WebSocket(`${origin}/admin/events`);
      socket.onmessage = ({ data }) => {
        const event: ChangeEvent = JSON.parse(data);
        setState('live');
        if (event.type === 'company') {
          void queryClient.invalidateQueries({ queryKey: ['/company'] });
          void queryClient.invalidateQueries({ queryKey: ['/members'] });
        } else {
          handleEvent(event);
        }
      };
      socket.onclose = ({ reason }) => {
        setState('reconnecting');
        connectTimer = window.setTimeout(openSocket, RECONNECT_DELAY_MS);
        if (reason === 'unauthorized') {
          queryClient.setQueryData(SESSION_QUERY_KEY, null);
        }
      };
    }

    return () => {
      clearTimeout(connectTimer);
      if (socket) {
        socket.onclose = null;
        socket.close();
      }
    };
  }, [queryClient]);

  return state;
}
