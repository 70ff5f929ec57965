import type { Page } from '@playwright/test';
import {
  buildCreateCompanyArguments,
  getAccountButton,
  getButton,
  getDialogButton,
  NEW_PASSWORD,
  selectAccountMenuItem,
  selectMemberAction,
  setPassword,
  submitSignIn,
} from '../support/consoleActions';
import { expect, test } from '../support/fixtures';
import type { Mail } from '../support/mailbox';

function extractUrl(mail: Mail): string {
  return mail.text.match(/http\S+/)![0];
}

async function signOut(page: Page) {
  await selectAccountMenuItem(page, 'Sign out');
  await getButton(page, 'Sign in').waitFor();
}

test('sign-in returns to the page that was requested', async ({
  page,
  company,
}) => {
  await page.goto('devices');

  await submitSignIn(page, company.admin);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Devices');
});

test('a wrong password shows an error', async ({ page, company }) => {
  await page.goto('sign-in');

  await submitSignIn(page, { ...company.admin, password: 'wrong-password' });

  await expect(page.getByRole('alert')).toHaveText(
    'The email or password is incorrect.',
  );
});

test('sign-out ends the session', async ({ consolePage: page }) => {
  await page.goto('members');
  await signOut(page);

  await page.goto('members');

  await expect(page).toHaveURL('sign-in');
});

test("the next admin sees none of the previous admin's data", async ({
  consolePage: page,
  createCompany,
}) => {
  const otherCompany = await createCompany();
  await page.goto('members');
  await page.getByRole('table').waitFor();
  await signOut(page);
  await page.route('/admin/members', route => route.abort());

  await submitSignIn(page, otherCompany.admin);

  await expect(page.getByText("Couldn't load this page")).toBeVisible();
  await expect(page.getByRole('table')).toBeHidden();
});

test('a used invitation offers a new link', async ({ page, runCli }) => {
  const { invitationUrl } = await runCli(...buildCreateCompanyArguments());
  await setPassword(page, invitationUrl);

  await page.goto(invitationUrl);

  await expect(
    page.getByRole('link', { name: 'Request a new link' }),
  ).toBeVisible();
});

test('a promoted member signs in through the mailed invitation', async ({
  consolePage: page,
  company,
  mailbox,
}) => {
  await selectMemberAction(page, 'Mikko Laine', 'Edit');
  await page.getByRole('radiogroup').getByText('Administrator').click();
  await getDialogButton(page, 'Save').click();

  await setPassword(
    page,
    extractUrl(await mailbox.waitForMail(company.member.email)),
  );

  await expect(getAccountButton(page)).toContainText('Mikko Laine');
});

test('the mailed reset link replaces the password', async ({
  page,
  company,
  mailbox,
}) => {
  const { email } = company.admin;
  await page.goto('forgot-password');
  await page.getByLabel('Email').fill(email);
  await getButton(page, 'Send link').click();
  await setPassword(page, extractUrl(await mailbox.waitForMail(email)));
  await signOut(page);

  await submitSignIn(page, { email, password: NEW_PASSWORD });

  await expect(getAccountButton(page)).toContainText('Anna Virtanen');
});
