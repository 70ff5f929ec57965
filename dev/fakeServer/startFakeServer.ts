import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { WebSocketServer } from 'ws';
import { getLoopbackUrl, HOST } from '../stack/ports';
import { accountRoutes, linkDevice } from './accountRoutes';
import { acceptSocket } from './events';
import { geoRoutes } from './geoRoutes';
import { jobRoutes } from './jobRoutes';
import { mediaRoutes } from './mediaRoutes';
import {
  type DeviceEnv,
  injectFaults,
  renderError,
  requireContract,
  requireDevice,
} from './middleware';
import { createPanelApp } from './panelRoutes';
import { createDemoState, type ServerState } from './state';

export interface FakeServer {
  urls: { api: string; panel: string };
  stop(): void;
}

/** A middleware applies to the routes that follow it. */
function createDeviceApp(state: ServerState): Hono<DeviceEnv> {
  return new Hono<DeviceEnv>()
    .onError(renderError)
    .use(injectFaults(state))
    .post('/link', async context => {
      const idempotencyKey = context.req.header('Idempotency-Key');
      return context.json(
        linkDevice(state, await context.req.json(), idempotencyKey),
      );
    })
    .use(requireDevice(state))
    .route('/', accountRoutes)
    .route('/', mediaRoutes)
    .use(requireContract)
    .route('/', jobRoutes)
    .route('/', geoRoutes);
}

async function listenOnLoopback(server: Server, port: number): Promise<string> {
  await once(server.listen(port, HOST), 'listening');
  return getLoopbackUrl((server.address() as AddressInfo).port);
}

/** Serves the device API and the panel API from memory. Port 0 is any free port. */
export async function startFakeServer(
  ports = { api: 0, panel: 0 },
): Promise<FakeServer> {
  const state = createDemoState();
  const apiServer = createServer(
    getRequestListener(createDeviceApp(state).fetch),
  );
  const panelServer = createServer(
    getRequestListener(createPanelApp(state).fetch),
  );
  const socketServer = new WebSocketServer({
    server: apiServer,
    path: '/events',
  });
  socketServer.on('connection', socket => acceptSocket(state, socket));

  return {
    urls: {
      api: await listenOnLoopback(apiServer, ports.api),
      panel: await listenOnLoopback(panelServer, ports.panel),
    },
    stop() {
      socketServer.clients.forEach(socket => socket.terminate());
      apiServer.close().closeAllConnections();
      panelServer.close().closeAllConnections();
    },
  };
}
