import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApiClient } from '../client';

let server: Server;

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function createFixture(
  listener: RequestListener,
  getAccessToken = () => 'token',
) {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const onUnauthorized = jest.fn();
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const api = createApiClient({ baseUrl, getAccessToken, onUnauthorized });
  api.defaults.proxy = false;
  return { api, onUnauthorized };
}

function buildResponder(status: number, body: string): RequestListener {
  return (_request, response) => response.writeHead(status).end(body);
}

const refuseToken = buildResponder(
  401,
  '{"code": "unauthorized", "message": ""}',
);

describe('the API client', () => {
  it.each([
    ['a captive portal', buildResponder(200, '<html>Sign in</html>')],
    [
      'a proxy that demands a login',
      buildResponder(401, '<html>Sign in</html>'),
    ],
    ['a failing gateway', buildResponder(502, 'Bad Gateway')],
  ])(
    'treats %s as unreachable, and keeps the session',
    async (_case, listener) => {
      const { api, onUnauthorized } = await createFixture(listener);

      await expect(api.get('/company')).rejects.toMatchObject({
        code: 'unreachable',
      });

      expect(onUnauthorized).not.toHaveBeenCalled();
    },
  );

  it('treats a server that never responds as unreachable', async () => {
    const { api } = await createFixture(() => {});

    await expect(api.get('/company', { timeout: 1 })).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  it('ends the session when the API refuses the current token', async () => {
    const { api, onUnauthorized } = await createFixture(refuseToken);

    await expect(api.get('/company')).rejects.toMatchObject({ status: 401 });

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  it('keeps the session when the API refuses a replaced token', async () => {
    const getAccessToken = jest
      .fn(() => 'new-token')
      .mockReturnValueOnce('old-token');
    const { api, onUnauthorized } = await createFixture(
      refuseToken,
      getAccessToken,
    );

    await expect(api.get('/company')).rejects.toMatchObject({ status: 401 });

    expect(onUnauthorized).not.toHaveBeenCalled();
  });
});
