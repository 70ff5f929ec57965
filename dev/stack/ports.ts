import { connect } from 'node:net';
import getPort from 'get-port';

export const HOST = '127.0.0.1';

export function getLoopbackUrl(port: number): string {
  return `http://${HOST}:${port}`;
}

export function findFreePort(): Promise<number> {
  return getPort({ host: HOST });
}

export function isPortOpen(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const socket = connect(port, HOST, () => {
      socket.end();
      resolve(true);
    });
    socket.on('error', () => resolve(false)).resume();
  });
}
