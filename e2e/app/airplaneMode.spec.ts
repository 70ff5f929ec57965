import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';

function downloadHealthStatus(page: Page) {
  return page.evaluate(() =>
    window.phonePlatform.fileTransfer.downloadFile({
      url: '/api/health',
      headers: {},
      path: 'tmp/health',
      timeoutMs: 60_000,
    }),
  );
}

test('a request fails in airplane mode', async ({ phone }) => {
  await phone.setSwitches({ isAirplaneMode: true });

  await expect(downloadHealthStatus(phone.page)).rejects.toThrow(
    'Network Error',
  );
});

test('a request succeeds after airplane mode ends', async ({ phone }) => {
  await phone.setSwitches({ isAirplaneMode: true });
  await phone.setSwitches({ isAirplaneMode: false });

  expect(await downloadHealthStatus(phone.page)).toEqual({ status: 200 });
});

test('airplane mode fails a request in flight', async ({ phone }) => {
  await phone.page.route('/api/health', () =>
    phone.setSwitches({ isAirplaneMode: true }),
  );

  await expect(downloadHealthStatus(phone.page)).rejects.toThrow(
    'Network Error',
  );
});

for (const [isAirplaneMode, expectedEvent] of [
  [false, 'open'],
  [true, 'error'],
] as const) {
  test(`a new socket reports ${expectedEvent} when isAirplaneMode is ${isAirplaneMode}`, async ({
    phone,
  }) => {
    await phone.setSwitches({ isAirplaneMode });

    const firstEvent = await phone.page.evaluate(
      () =>
        new Promise(resolve => {
          const socket = new WebSocket('/api/events');
          socket.onopen = () => resolve('open');
          socket.onerror = () => resolve('error');
        }),
    );

    expect(firstEvent).toBe(expectedEvent);
  });
}

test('airplane mode closes the open event socket', async ({
  createPhone,
  company,
}) => {
  const phone = await createPhone();
  const [socket] = await Promise.all([
    phone.waitForEventSocket(),
    phone.launchApp({ linkCode: company.member.linkCode }),
  ]);

  await phone.setSwitches({ isAirplaneMode: true });

  await expect.poll(() => socket.isClosed()).toBe(true);
});
