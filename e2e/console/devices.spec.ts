import {
  getButton,
  getDialogButton,
  postLink,
} from '../support/consoleActions';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ consolePage: page, company }) => {
  await postLink(page, company.member.linkCode);
  await page.goto('devices');
});

test('a linked phone is listed with its member', async ({
  consolePage: page,
}) => {
  await expect(page.getByRole('row', { name: 'Van 4' })).toContainText(
    'Mikko Laine',
  );
});

test('a revoked phone leaves the list', async ({ consolePage: page }) => {
  await getButton(page, 'Revoke Van 4').click();
  await getDialogButton(page, 'Revoke').click();

  await expect(page.getByText('No phones are linked')).toBeVisible();
});
