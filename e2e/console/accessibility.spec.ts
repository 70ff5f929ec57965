import { expectNoSeriousViolations } from '../support/accessibility';
import {
  buildCreateCompanyArguments,
  getAccountButton,
  openLinkCodeForm,
  postLink,
  selectMemberAction,
  submitLinkCodeForm,
} from '../support/consoleActions';
import { expect, test } from '../support/fixtures';

// Each page maps to text that appears once it has loaded.
const PUBLIC_PAGES = {
  'sign-in': 'Forgot your password?',
  'forgot-password': 'Send link',
  'reset-password#unknown-token': 'Request a new link',
};
const ADMIN_PAGES = {
  members: 'Mikko Laine',
  'link-codes': 'Mikko Laine',
  devices: 'Van 4',
  company: '1 of 5 seats used',
  'audit-log': 'Linked Van 4',
  'unknown-page': 'Page not found',
};

test.describe('no serious axe violation', () => {
  for (const [path, loadedText] of Object.entries(PUBLIC_PAGES)) {
    test(path, async ({ page }) => {
      await page.goto(path);
      await page.getByText(loadedText).waitFor();

      await expectNoSeriousViolations(page);
    });
  }

  for (const [path, loadedText] of Object.entries(ADMIN_PAGES)) {
    test(path, async ({ consolePage: page, company }) => {
      await postLink(page, company.member.linkCode);
      await page.goto(path);
      await page.getByText(loadedText).waitFor();

      await expectNoSeriousViolations(page);
    });
  }

  test('invitation', async ({ page, runCli }) => {
    const { invitationUrl } = await runCli(...buildCreateCompanyArguments());
    await page.goto(invitationUrl);
    await page.getByLabel('New password').waitFor();

    await expectNoSeriousViolations(page);
  });

  test('account menu', async ({ consolePage: page }) => {
    await page.goto('board');
    await getAccountButton(page).click();
    await expect(page.getByRole('menu')).toHaveCSS('opacity', '1');

    await expectNoSeriousViolations(page);
  });

  for (const actionName of ['Edit', 'Remove']) {
    test(`${actionName} member dialog`, async ({ consolePage: page }) => {
      await selectMemberAction(page, 'Mikko Laine', actionName);
      await expect(page.getByRole('dialog')).toHaveCSS('opacity', '1');

      await expectNoSeriousViolations(page);
    });
  }

  test('link code dialog', async ({ consolePage: page }) => {
    await openLinkCodeForm(page, 'Mikko Laine');
    await expect(page.getByRole('dialog')).toHaveCSS('opacity', '1');
    await expectNoSeriousViolations(page);

    await submitLinkCodeForm(page);
    await expectNoSeriousViolations(page);
  });
});
