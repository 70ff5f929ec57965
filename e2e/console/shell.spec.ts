import { getButton, selectAccountMenuItem } from '../support/consoleActions';
import { expect, test } from '../support/fixtures';

test('a page that failed to load can be retried', async ({
  consolePage: page,
}) => {
  await page.route('/admin/link-codes', route => route.abort(), { times: 1 });
  await page.goto('link-codes');

  await getButton(page, 'Try again').click();

  await expect(page.getByRole('table', { name: 'Link codes' })).toBeVisible();
});

test('an ended session leads to sign-in', async ({ consolePage: page }) => {
  await page.goto('audit-log');
  await page.getByRole('table').waitFor();
  await page.context().clearCookies();

  await page.getByRole('link', { name: 'Devices' }).click();

  await expect(page).toHaveURL('sign-in');
});

test('the selected language survives a reload', async ({
  consolePage: page,
}) => {
  await page.goto('members');
  await selectAccountMenuItem(page, '한국어');

  await page.reload();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('구성원');
});

test('dates follow the selected language at once', async ({
  consolePage: page,
}) => {
  await page.goto('company');

  await selectAccountMenuItem(page, '한국어');

  await expect(page.getByText(/계약 종료일: \d+년 \d+월 \d+일/)).toBeVisible();
});
