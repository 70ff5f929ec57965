import type { APIResponse } from '@playwright/test';
import {
  type FakeServer,
  startFakeServer,
} from '../../../../dev/fakeServer/startFakeServer';
import { createTestCompany, type TestMember } from '../../../support/company';
import { test as base, expect } from '../../../support/fixtures';
import { TestDevice } from './TestDevice';

export { expect };

interface Fixtures {
  /** The fake server in the project `fake`, else the real one. */
  serverUrls: FakeServer['urls'];
  redeemCode: (
    code: string,
    headers?: Record<string, string>,
  ) => Promise<APIResponse>;
  linkDevice: (member: Pick<TestMember, 'linkCode'>) => Promise<TestDevice>;
  /** Linked as `company.member`. */
  device: TestDevice;
}

export const test = base.extend<Fixtures>({
  async serverUrls({ stack }, provide, { project }) {
    const server = project.name === 'fake' ? await startFakeServer() : null;
    await provide((server ?? stack).urls);
    server?.stop();
  },

  baseURL: ({ serverUrls }, provide) => provide(serverUrls.api),

  createCompany: ({ serverUrls }, provide) =>
    provide(options => createTestCompany(serverUrls.panel, options)),

  redeemCode: ({ request }, provide) =>
    provide((code, headers) =>
      request.post('/link', { headers, data: { code, deviceName: 'Pixel' } }),
    ),

  linkDevice: ({ request, serverUrls, redeemCode }, provide) =>
    provide(async ({ linkCode }) => {
      const { accessToken } = await (await redeemCode(linkCode)).json();
      return new TestDevice(request, serverUrls.api, accessToken);
    }),

  device: async ({ linkDevice, company }, provide) =>
    provide(await linkDevice(company.member)),
});

export async function expectApiError(
  response: APIResponse,
  status: number,
  code: string,
) {
  expect({ status: response.status(), ...(await response.json()) }).toEqual({
    status,
    code,
    message: expect.any(String),
  });
}
