import type { Page } from '@playwright/test';
import { getButton } from './consoleActions';

export const STOP_LIST = [
  'Address,Name,Window start',
  'Bulevardi 8,Linden Bakery,',
  'Yrjönkatu 25,Studio Kide,',
  'Vilhonkatu 6,Northwind Pharmacy,',
  'Kirkkokatu 20,Harbour Dental,',
];

export async function uploadStopList(page: Page, lines: string[]) {
  await page.getByLabel('Spreadsheet').setInputFiles({
    name: 'stops.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
}

export async function checkAddresses(page: Page, lines: string[]) {
  await uploadStopList(page, lines);
  await getButton(page, 'Check addresses').click();
}

/** Ends on the Team step, with every field filled in. */
export async function prepareDispatch(
  page: Page,
  lines = STOP_LIST,
  memberNames = ['Mikko Laine', 'Sara Niemi'],
) {
  await checkAddresses(page, lines);
  await page.getByRole('button', { name: 'Continue with' }).click();
  await page.getByLabel('Start point', { exact: true }).fill('Kaivokatu 1');
  await page.getByRole('option').first().click();
  for (const name of memberNames) {
    await page.getByRole('checkbox', { name }).check();
  }
}

export async function planRoutes(page: Page) {
  await getButton(page, 'Plan routes').click();
  await page.getByRole('button', { name: /^Send \d+ job/ }).waitFor();
}
