import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';

// Only this file uses the demo company, and one of its tests resets it.
test.describe.configure({ mode: 'default' });

async function resetDemo(panel: Page) {
  await panel.getByRole('button', { name: 'Reset demo' }).click();
  await panel.getByRole('button', { name: 'Reset', exact: true }).click();
  await panel.getByRole('dialog').waitFor({ state: 'hidden' });
}

for (const [code, expected] of [
  ['MEMBER22', { role: 'member', company: { name: 'Nordic Facilities' } }],
  ['MANAGER2', { role: 'admin' }],
  ['EMPTY222', { role: 'member' }],
  ['LAPSED22', { code: 'expired_code' }],
  ['ENDED222', { code: 'contract_inactive' }],
  ['FULL2222', { code: 'seat_limit' }],
  ['ABCD2345', { code: 'invalid_code' }],
] as const) {
  test(`test code ${code} gives its result on a second use`, async ({
    request,
  }) => {
    const data = { code, deviceName: 'Test phone' };
    await request.post('/api/link', { data });

    const response = await request.post('/api/link', { data });

    expect(await response.json()).toMatchObject(expected);
  });
}

test('a wide window shows the app at phone width beside the panel', async ({
  page,
}) => {
  await page.goto('/');

  const phoneScreen = page
    .getByTitle('Phone')
    .contentFrame()
    .locator('.phone-screen');
  await expect(phoneScreen).toHaveCSS('width', '390px');
  await expect(page.getByRole('heading', { name: 'Dev panel' })).toBeVisible();
});

test('a switch at /panel reaches the app in another tab', async ({
  createPhone,
}) => {
  const { page } = await createPhone();
  const panel = await page.context().newPage();
  await panel.goto('/panel');

  await panel
    .getByRole('radiogroup', { name: 'Microphone' })
    .getByText('Denied')
    .click();

  await expect
    .poll(() =>
      page.evaluate(() =>
        window.phonePlatform.permissions.checkPermission('microphone'),
      ),
    )
    .toBe('denied');
});

test("Reset demo restores the company's scope", async ({ page }) => {
  await page.goto('/panel');
  const exportSwitch = page.getByRole('switch', { name: 'Export' });
  await Promise.all([
    page.waitForResponse(
      response => response.request().method() === 'PATCH' && response.ok(),
    ),
    exportSwitch.click(),
  ]);
  await expect(exportSwitch).not.toBeChecked();

  await resetDemo(page);

  await expect(exportSwitch).toBeChecked();
});

test("Reset demo seeds the member's week", async ({ page, createPhone }) => {
  await page.goto('/panel');

  await resetDemo(page);

  const phone = await createPhone({ linkCode: 'MEMBER22' });
  await expect(
    phone.page.getByText('City centre meters').filter({ visible: true }),
  ).toBeVisible();
});

test('Reinstall app wipes the phone', async ({ phone: { page } }) => {
  const panel = await page.context().newPage();
  await panel.goto('/panel');

  await Promise.all([
    page.waitForEvent('load'),
    panel.getByRole('button', { name: 'Reinstall app' }).click(),
  ]);

  await page.waitForFunction(() => 'phonePlatform' in window);
  expect(
    await page.evaluate(() =>
      window.phonePlatform.secureStorage.readAccessToken(),
    ),
  ).toBeNull();
});

test('a change in the panel reaches a linked phone as an event', async ({
  createPhone,
}) => {
  const phone = await createPhone();
  const [socket] = await Promise.all([
    phone.waitForEventSocket(),
    phone.launchApp({ linkCode: 'MEMBER22' }),
  ]);
  const panel = await phone.page.context().newPage();
  await panel.goto('/panel');

  const [{ payload }] = await Promise.all([
    socket.waitForEvent('framereceived'),
    panel.getByText('Grace').click(),
  ]);

  expect(JSON.parse(String(payload))).toEqual({ type: 'company' });
});
