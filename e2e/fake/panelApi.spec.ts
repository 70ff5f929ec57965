import { expect, expectApiError, test } from '../api/contract/support/fixtures';

test('isSlow delays a response past a short timeout', async ({
  device,
  request,
  serverUrls,
}) => {
  await request.patch(`${serverUrls.panel}/faults`, { data: { isSlow: true } });

  const response = device.sendRequest('GET', '/company', { timeout: 1000 });

  await expect(response).rejects.toThrow('Timeout 1000ms exceeded');
});

test('isUnreachable drops the connection', async ({
  device,
  request,
  serverUrls,
}) => {
  await request.patch(`${serverUrls.panel}/faults`, {
    data: { isUnreachable: true },
  });

  const response = device.sendRequest('GET', '/company');

  await expect(response).rejects.toThrow('socket hang up');
});

test('isRefusing answers with an API error', async ({
  device,
  request,
  serverUrls,
}) => {
  await request.patch(`${serverUrls.panel}/faults`, {
    data: { isRefusing: true },
  });

  const response = await device.sendRequest('GET', '/company');

  await expectApiError(response, 403, 'request_refused');
});

test('a reset revokes the devices', async ({
  linkDevice,
  request,
  serverUrls,
}) => {
  const device = await linkDevice({ linkCode: 'MEMBER22' });

  await request.post(`${serverUrls.panel}/reset`);

  const response = await device.sendRequest('GET', '/company');
  await expectApiError(response, 401, 'unauthorized');
});
