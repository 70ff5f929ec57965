import { expect, type Locator, type Page } from '@playwright/test';
import { getButton } from './jobSteps';

export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getCodeField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Link code' });
}

export async function submitLinkCode(page: Page, code: string): Promise<void> {
  await getCodeField(page).fill(code);
  await getButton(page, 'Link this phone').click();
}

export async function openTab(
  page: Page,
  name: 'Jobs' | 'Company',
): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Starts and ends on a tab. */
export async function waitUntilSynced(page: Page): Promise<void> {
  await openTab(page, 'Company');
  await expect(getVisibleText(page, 'Up to date')).toBeVisible();
  await openTab(page, 'Jobs');
}

export function readAccessToken(page: Page): Promise<string | null> {
  return page.evaluate(() =>
    window.phonePlatform.secureStorage.readAccessToken(),
  );
}

/** Returns every row of the phone's database except its installation id. */
export function listDatabaseRows(page: Page): Promise<object[]> {
  return page.evaluate(async () => {
    const { database } = window.phonePlatform;
    const tables = await database.queryRows<{ name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
    );
    const rowsByTable = await Promise.all(
      tables.map(({ name }) =>
        database.queryRows<{ key?: string }>(`SELECT * FROM ${name}`),
      ),
    );
    return rowsByTable.flat().filter(row => row.key !== 'installationId');
  });
}
