import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import type { Job } from '../../src/domain/job/types';
import { setStopStatus } from '../../src/domain/job/visitEdits';
import { test as base } from '../api/sync/support/fixtures';
import type { HeadlessPhone } from '../api/sync/support/HeadlessPhone';
import { getButton, getDialogButton } from './consoleActions';

export { expect } from './fixtures';

/** `board` is the console, live on the date of `job`. */
export const test = base.extend<{ board: Page }>({
  async board({ consolePage: page, job }, provide) {
    await page.goto(`board?date=${job.date}`);
    await page.getByText('Live', { exact: true }).waitFor();
    await getJobCard(page, 'Mikko Laine').waitFor();
    await provide(page);
  },
});

export function getJobCard(page: Page, name: string) {
  return page.getByRole('article', { name });
}

export function getPin(page: Page, stopName: string) {
  return page
    .getByTitle('Route map')
    .contentFrame()
    .getByRole('button', { name: stopName });
}

export async function openJob(page: Page, name = 'Test job') {
  await page.getByRole('link', { name }).click();
  await getButton(page, 'Delete job').waitFor();
}

export async function submitReassignment(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'New member' }).click();
  await page.getByRole('option', { name }).click();
  await getDialogButton(page, 'Reassign').click();
  await page.getByText(`Reassigned to ${name}`).waitFor();
}

export async function readDownload(page: Page, trigger: Locator) {
  const download = page.waitForEvent('download');
  await trigger.click();
  return readFile(await (await download).path());
}

/** The change stays on the phone until `syncAndUpload`. */
export function finishFirstStop(phone: HeadlessPhone, job: Job) {
  return phone.editJob(job, current =>
    setStopStatus(current, job.stops[0].id, {
      status: 'done',
      now: new Date(),
    }),
  );
}

/** Returns the bytes of the photo. */
export async function photographFirstStop(phone: HeadlessPhone, job: Job) {
  const create = {
    width: 64,
    height: 48,
    channels: 3,
    background: 'teal',
  } as const;
  const bytes = await sharp({ create }).jpeg().toBuffer();
  await phone.addPhoto(job, job.stops[0].id, bytes);
  await phone.syncAndUpload();
  return bytes;
}
