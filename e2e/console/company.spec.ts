import type { Page } from '@playwright/test';
import { getButton } from '../support/consoleActions';
import { expect, test } from '../support/fixtures';

async function saveSettings(page: Page) {
  await getButton(page, 'Save changes').click();
  await getButton(page, 'Save changes').waitFor({ state: 'hidden' });
}

test.beforeEach(({ consolePage: page }) => page.goto('company'));

test('saved settings reach the server', async ({ consolePage: page }) => {
  await page.getByRole('switch', { name: 'Photos and voice' }).press('Space');
  await page.getByRole('radiogroup').getByText('Admins only').click();
  await page.getByLabel('Stops per job').fill('3');
  await page.getByLabel('Travel-time factor').clear();
  await page.getByLabel('Travel-time factor').pressSequentially('1,30');

  await saveSettings(page);

  const response = await page.request.get('/admin/company');
  expect((await response.json()).settings).toEqual({
    allowsImport: true,
    allowsMedia: false,
    allowsShare: true,
    exportAudience: 'admins',
    maxStopsPerJob: 3,
    travelTimeFactor: 1.3,
  });
});

test('a stop limit above 1,000 shows the allowed range', async ({
  consolePage: page,
}) => {
  await page.getByLabel('Stops per job').fill('1001');

  await getButton(page, 'Save changes').click();

  await expect(page.getByLabel('Stops per job')).toHaveAccessibleDescription(
    'Enter 1 to 1,000.',
  );
});

test('leaving with unsaved settings asks first', async ({
  consolePage: page,
}) => {
  await page.getByLabel('Stops per job').fill('3');

  await page.getByRole('link', { name: 'Members' }).click();
  await getButton(page, 'Keep editing').click();

  await expect(page.getByLabel('Stops per job')).toHaveValue('3');
});

test('the audit log shows who changed a setting', async ({
  consolePage: page,
}) => {
  await page.getByLabel('Stops per job').fill('3');
  await saveSettings(page);

  await page.getByRole('link', { name: 'Audit log' }).click();

  await expect(
    page.getByRole('row', { name: 'Stops per job: 200 → 3' }),
  ).toContainText('Anna Virtanen');
});

test('an expired contract shows a banner', async ({
  consolePage: page,
  company,
}) => {
  await company.setContractState('expired');

  await page.reload();

  await expect(page.getByRole('alert')).toContainText(
    'Your contract has expired',
  );
});
