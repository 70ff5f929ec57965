import { getButton } from '../support/consoleActions';
import { expect, test } from '../support/fixtures';

// 26 members, whose creation and link codes are 52 audit events.
test.use({
  company: async ({ createCompany }, provide) =>
    provide(await createCompany({ extraMemberCount: 23 })),
});

test('the 26th member is on the second page', async ({ consolePage: page }) => {
  await page.goto('members');

  await getButton(page, 'Next page').click();

  await expect(page.getByRole('row')).toHaveText([
    /Last contact/,
    /Sara Niemi/,
  ]);
});

test('the audit log appends its older changes', async ({
  consolePage: page,
}) => {
  const eventRows = page
    .getByRole('row')
    .filter({ has: page.getByRole('cell') });
  await page.goto('audit-log');

  await getButton(page, 'Show older changes').click();

  await expect(eventRows).toHaveCount(52);
  await expect(getButton(page, 'Show older changes')).toBeHidden();
});
