import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getDialogButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true });
}

export function getAccountButton(page: Page) {
  return page.getByRole('button', { name: 'Account menu' });
}

export async function selectAccountMenuItem(page: Page, name: string) {
  await getAccountButton(page).click();
  await page.getByRole('menuitem', { name }).click();
}

export async function submitSignIn(
  page: Page,
  { email, password }: { email: string; password: string },
) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();
}

export async function selectMemberAction(
  page: Page,
  memberName: string,
  actionName: string,
) {
  await page.goto('members');
  await getButton(page, `More actions for ${memberName}`).click();
  await page.getByRole('menuitem', { name: actionName }).click();
}

export async function openLinkCodeForm(page: Page, memberName: string) {
  await page.goto('members');
  await getButton(page, `Link code for ${memberName}`).click();
}

/** Returns the code that the dialog shows. */
export async function submitLinkCodeForm(page: Page): Promise<string> {
  await getButton(page, 'Create code').click();
  return page.getByRole('code').innerText();
}

/** Redeems `code` through the API, as a phone named "Van 4". */
export function postLink(page: Page, code: string) {
  return page.request.post('/link', { data: { code, deviceName: 'Van 4' } });
}

/** Returns the CLI arguments that create a company with a unique admin. */
export function buildCreateCompanyArguments(): string[] {
  return [
    'company',
    'create',
    '--name=Harbour Works',
    '--seats=5',
    `--admin-email=${randomUUID()}@harbour.example`,
  ];
}

export const NEW_PASSWORD = 'another-test-password';

/** Follows an invitation or reset link, which also signs in. */
export async function setPassword(page: Page, url: string) {
  await page.goto(url);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.keyboard.press('Enter');
  await getAccountButton(page).waitFor();
}
