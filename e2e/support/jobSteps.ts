import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getStopRows(page: Page): Locator {
  return getButton(page, /^Stop \d+, /);
}

export async function pickAddress(page: Page, address: string): Promise<void> {
  await page.getByRole('searchbox').fill(address);
  await page
    .getByRole('group', { name: 'Results' })
    .getByRole('button', { name: address })
    .first()
    .click();
}

/** Starts on Jobs and ends in the editor of the new job. */
export async function createJob(page: Page, name: string): Promise<void> {
  await getButton(page, 'New job').click();
  await page.getByRole('textbox', { name: 'Job name' }).fill(name);
  await getButton(page, /^Start/).click();
  await pickAddress(page, 'Kaivokatu 1');
  await getButton(page, 'Create job').click();
  await expect(getButton(page, 'Add address')).toBeVisible();
}

/** Starts and ends in the editor. */
async function addStops(page: Page, addresses: string[]): Promise<void> {
  await getButton(page, 'Add address').click();
  for (const address of addresses) {
    await pickAddress(page, address);
  }
  await getButton(page, /^Done · /).click();
}

export async function createJobWithStops(
  page: Page,
  name: string,
  addresses = ['Bulevardi 8', 'Vilhonkatu 6', 'Yrjönkatu 25'],
): Promise<void> {
  await createJob(page, name);
  await addStops(page, addresses);
}
