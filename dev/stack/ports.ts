import { connect } from 'node:net';
import getPort from 'get-port';

export const HOST = '127.0.0.1';

export function getLoopbackUrl(port: number): string {
  return `http://${HOST}:${port}`;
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

/** Returns `requiredPort` if it is given and free, or else any free port. */
export async function findFreePort(requiredPort?: number): Promise<number> {
  const port = await getPort({ host: HOST, port: requiredPort });
  if (requiredPort !== undefined && port !== requiredPort) {
    throw new Error(
      `Port ${requiredPort} is in use: stop the process that listens on it.`,
    );
  }
  return port;
}
