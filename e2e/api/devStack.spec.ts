import type { APIRequestContext } from '@playwright/test';
import { expect, test } from '../support/fixtures';

async function redeemCode(request: APIRequestContext, code: string) {
  const response = await request.post('/link', {
    data: { code, deviceName: 'Test phone' },
  });
  return response.json();
}

async function getDeviceHeaders(request: APIRequestContext, code: string) {
  const { accessToken } = await redeemCode(request, code);
  return { Authorization: `Bearer ${accessToken}` };
}

test('the demo region has a road graph', async ({ request, company }) => {
  const response = await request.post('/route', {
    headers: await getDeviceHeaders(request, company.member.linkCode),
    data: {
      points: [
        { lat: 60.171, lng: 24.941 },
        { lat: 60.1657, lng: 24.9411 },
      ],
    },
  });

  const { legs } = await response.json();
  expect(legs[0].distanceM).toBeGreaterThan(590);
});

for (const contractState of ['grace', 'expired', 'suspended'] as const) {
  test(`the panel API sets the contract to ${contractState}`, async ({
    request,
    company,
  }) => {
    const headers = await getDeviceHeaders(request, company.member.linkCode);

    await company.setContractState(contractState);

    const response = await request.get('/company', { headers });
    expect(await response.json()).toMatchObject({ contractState });
  });
}

test('the panel API changes only the given scope fields', async ({
  request,
  company,
}) => {
  await company.setScope({ export: false, maxStopsPerJob: 3 });

  const link = await redeemCode(request, company.member.linkCode);
  expect(link.company.scope).toEqual({
    import: true,
    export: false,
    share: true,
    media: true,
    maxStopsPerJob: 3,
  });
});

for (const [header, value, status] of [
  ['Sec-Fetch-Site', 'cross-site', 403],
  ['Sec-Fetch-Site', 'same-site', 403],
  ['Host', 'other.example', 400],
] as const) {
  test(`the panel API refuses ${header}: ${value}`, async ({
    request,
    stack,
    company,
  }) => {
    const response = await request.patch(
      `${stack.urls.panel}/companies/${company.id}/access`,
      {
        headers: { [header]: value },
        data: { export: false },
      },
    );

    expect(response.status()).toBe(status);
  });
}
