import type { WebSocket } from 'ws';
import type { ChangeEvent } from '../../src/api/events';
import { type DeviceRecord, findDevice, type ServerState } from './state';

export const CLOSE_CODES = { unauthorized: 4401, tryAgainLater: 1013 };

/** Sends `event` to every socket of `devices`, except those of the writer. */
export function publishEvent(
  devices: DeviceRecord[],
  event: ChangeEvent,
  writerInstallationId?: string,
): void {
  for (const device of devices) {
    for (const [socket, installationId] of device.installationIdsBySocket) {
      if (installationId !== writerInstallationId) {
        socket.send(JSON.stringify(event));
      }
    }
  }
}

export function closeSockets(devices: DeviceRecord[], closeCode: number): void {
  for (const device of devices) {
    for (const socket of device.installationIdsBySocket.keys()) {
      socket.close(closeCode);
    }
  }
}

function subscribeSocket(
  state: ServerState,
  socket: WebSocket,
  message: string,
): void {
  const { accessToken, installationId = accessToken } = JSON.parse(message);
  const device = findDevice(state, accessToken);
  if (!device) {
    throw new Error('accessToken is unknown');
  }
  device.installationIdsBySocket.set(socket, installationId);
  socket.on('close', () => device.installationIdsBySocket.delete(socket));
  socket.send(JSON.stringify({ type: 'resync' } satisfies ChangeEvent));
}

/** Serves one connection to `/events`. Its first message authenticates it. */
export function acceptSocket(state: ServerState, socket: WebSocket): void {
  socket.on('error', () => socket.terminate());
  if (state.faults.isUnreachable || state.faults.isRefusing) {
    socket.close(CLOSE_CODES.tryAgainLater);
    return;
  }
  socket.once('message', message => {
    try {
      subscribeSocket(state, socket, String(message));
    } catch {
      socket.close(CLOSE_CODES.unauthorized);
    }
  });
}
