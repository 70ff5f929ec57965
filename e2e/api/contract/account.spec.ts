import { randomUUID } from 'node:crypto';
import { expect, expectApiError, test } from './support/fixtures';

test('a link returns the session and the company', async ({
  company,
  redeemCode,
}) => {
  const response = await redeemCode(company.member.linkCode);

  expect(await response.json()).toEqual({
    accessToken: expect.any(String),
    expiresAt: expect.any(String),
    memberId: company.member.id,
    role: 'member',
    company: {
      id: company.id,
      name: 'Nordic Facilities',
      contractState: 'active',
      scope: {
        import: true,
        export: true,
        share: true,
        media: true,
        maxStopsPerJob: 200,
      },
      seatsUsed: 1,
      seatsAllowed: 5,
      memberName: 'Mikko Laine',
      role: 'member',
    },
  });
});

for (const [linkCode, status, errorCode] of [
  ['ABCD2345', 400, 'invalid_code'],
  ['lapsed-22', 400, 'expired_code'],
  ['ENDED222', 403, 'contract_inactive'],
  ['FULL2222', 403, 'seat_limit'],
] as const) {
  test(`code ${linkCode} fails with ${errorCode}`, async ({ redeemCode }) => {
    await expectApiError(await redeemCode(linkCode), status, errorCode);
  });
}

test('a repeated Idempotency-Key returns the same device', async ({
  company,
  redeemCode,
  request,
}) => {
  const idempotencyHeader = { 'Idempotency-Key': randomUUID() };
  async function getAuthorizationHeader() {
    const response = await redeemCode(
      company.member.linkCode,
      idempotencyHeader,
    );
    return { Authorization: `Bearer ${(await response.json()).accessToken}` };
  }
  const firstHeader = await getAuthorizationHeader();

  await request.delete('/session', { headers: await getAuthorizationHeader() });

  const response = await request.get('/company', { headers: firstHeader });
  expect(response.status()).toBe(401);
});

test("a member's second device takes no seat", async ({
  createCompany,
  linkDevice,
}) => {
  const { member } = await createCompany({ seatsAllowed: 1 });
  await linkDevice(member);

  const secondDevice = await linkDevice(member);

  expect(await secondDevice.getJson('/company')).toMatchObject({
    seatsUsed: 1,
  });
});

test('an unlinked device is unauthorized', async ({ device }) => {
  await device.sendRequest('DELETE', '/session');

  const response = await device.sendRequest('GET', '/company');

  await expectApiError(response, 401, 'unauthorized');
});

test('a renewed token is accepted', async ({ device, request }) => {
  const { accessToken } = await device.postJson('/session/refresh');

  const response = await request.get('/company', {
    headers: { Authorization: `Bearer ${accessToken}` },
  });

  expect(response.status()).toBe(200);
});

test('/members lists the colleagues by name', async ({ company, device }) => {
  expect(await device.getJson('/members')).toEqual([
    { id: company.admin.id, name: 'Anna Virtanen', role: 'admin' },
    { id: company.colleague.id, name: 'Sara Niemi', role: 'member' },
  ]);
});

test('/company reports an expired contract', async ({ company, device }) => {
  await company.setContractState('expired');

  expect(await device.getJson('/company')).toMatchObject({
    contractState: 'expired',
  });
});

for (const [method, path, data] of [
  ['POST', '/sync', { items: [] }],
  ['GET', '/jobs', undefined],
  ['POST', '/geocode', { queries: [] }],
] as const) {
  test(`a suspended contract refuses ${path}`, async ({ company, device }) => {
    await company.setContractState('suspended');

    const response = await device.sendRequest(method, path, { data });

    await expectApiError(response, 403, 'contract_inactive');
  });
}
