import { hash } from 'node:crypto';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Media } from '../../src/domain/job/types';
import { getButton } from './jobSteps';

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

/** Starts on the route. Every other step starts and ends on Stop detail. */
export async function openStop(page: Page, stopNumber: number): Promise<void> {
  await getButton(page, new RegExp(`^Stop ${stopNumber}, `)).click();
}

export async function addEntry(
  page: Page,
  note: string,
  dwellMin = 10,
): Promise<void> {
  await getButton(page, 'Add entry').click();
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await page.getByRole('textbox', { name: 'Dwell' }).fill(String(dwellMin));
  await getButton(page, 'Save').click();
}

export async function takePhotos(
  page: Page,
  photoCount: number,
): Promise<void> {
  await getButton(page, 'Camera').click();
  for (let number = 1; number <= photoCount; number++) {
    await getButton(page, 'Take photo').click();
    await expect(
      getButton(page, new RegExp(`^Photo ${number}, `)),
    ).toBeVisible();
  }
  await getButton(page, 'Done').click();
}

export async function recordClip(page: Page): Promise<void> {
  await getButton(page, 'Record').click();
  await getButton(page, 'Stop and save').click();
  await expect(getButton(page, 'Play clip 1')).toBeVisible();
}

/** Runs a SELECT on the phone's database. */
export function queryRows<Row>(page: Page, sql: string): Promise<Row[]> {
  return page.evaluate(
    query => window.phonePlatform.database.queryRows<Row>(query),
    sql,
  );
}

/** Returns the SHA-256 digest of each media file on the phone, oldest first. */
export async function hashMediaFiles(page: Page) {
  const items = await queryRows<Pick<Media, 'kind' | 'localUri'>>(
    page,
    'SELECT kind, localUri FROM media ORDER BY createdAt',
  );
  return Promise.all(
    items.map(async ({ kind, localUri }) => {
      const bytes = await page.evaluate(async path => {
        const { files } = window.phonePlatform;
        return files.readBytes(path, 0, await files.getSizeBytes(path));
      }, localUri);
      expect(bytes.length).toBeGreaterThan(0);
      return { kind, digest: hash('sha256', bytes) };
    }),
  );
}
