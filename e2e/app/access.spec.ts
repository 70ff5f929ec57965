import type { Page } from '@playwright/test';
import {
  getVisibleText,
  listDatabaseRows,
  openTab,
  readAccessToken,
  submitLinkCode,
} from '../support/accessSteps';
import { expect, test } from '../support/fixtures';
import {
  createJobWithStops,
  getButton,
  getStopRows,
} from '../support/jobSteps';

const ADMIN_REQUEST = {
  headers: { 'X-Requested-With': 'e2e' },
  failOnStatusCode: true,
};
const PHOTO_PATH = 'media/photo.jpg';

test.beforeEach(async ({ phone: { page } }) => {
  await createJobWithStops(page, 'Inspections', ['Bulevardi 8']);
  await getButton(page, 'Back').click();
});

async function expectReadOnlyJob(page: Page) {
  await expect(getButton(page, 'New job')).toBeDisabled();
  await getVisibleText(page, 'Inspections').click();
  await expect(getStopRows(page)).toHaveText([/Bulevardi 8/]);
  await expect(getButton(page, /^(Add address|Optimize)$/)).toHaveCount(0);
}

test('acceptance 11: an expired contract locks New job and leaves jobs readable', async ({
  phone: { page },
  company,
}) => {
  await company.setContractState('expired');

  await expect(page.getByRole('alert')).toContainText(
    'Read-only: the contract has expired',
  );
  await expectReadOnlyJob(page);
});

test('a revoked phone reaches Link, and its jobs stay readable until it links again', async ({
  phone: { page },
  company,
  request,
  stack,
}) => {
  const adminUrl = `${stack.urls.api}/admin`;
  const { email, password } = company.admin;
  await request.post(`${adminUrl}/session`, {
    ...ADMIN_REQUEST,
    data: { email, password },
  });
  const [device] = await (await request.get(`${adminUrl}/devices`)).json();

  await request.delete(`${adminUrl}/devices/${device.id}`, ADMIN_REQUEST);

  await expect(
    page.getByRole('heading', { name: 'Link this phone again' }),
  ).toBeVisible();
  await getButton(page, 'Open saved jobs').click();
  await expectReadOnlyJob(page);
  await getButton(page, 'Link again').click();
  await submitLinkCode(page, company.member.linkCode);
  await expect(getVisibleText(page, 'Inspections')).toBeVisible();
  await expect(getButton(page, 'New job')).toBeEnabled();
});

test('Unlink leaves no rows, files or token', async ({ phone: { page } }) => {
  await page.evaluate(
    path => window.phonePlatform.files.appendBytes(path, Uint8Array.of(1)),
    PHOTO_PATH,
  );
  await openTab(page, 'Company');
  await getButton(page, 'Unlink').click();

  const [revocation] = await Promise.all([
    page.waitForResponse('/api/session'),
    page
      .getByRole('alertdialog')
      .getByRole('button', { name: 'Unlink' })
      .click(),
  ]);

  await expect(page.getByRole('heading')).toHaveText('Join your company');
  expect(revocation.status()).toBe(204);
  expect(await listDatabaseRows(page)).toEqual([]);
  expect(await readAccessToken(page)).toBeNull();
  expect(
    await page.evaluate(
      path => window.phonePlatform.files.hasFile(path),
      PHOTO_PATH,
    ),
  ).toBe(false);
});
