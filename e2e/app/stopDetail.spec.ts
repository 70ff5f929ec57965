import type { Page } from '@playwright/test';
import { parseWallClockTime } from '../../src/domain/time/wallClock';
import { expect, test } from '../support/fixtures';
import { createJobWithStops, getButton } from '../support/jobSteps';
import {
  addEntry,
  getHeading,
  openStop,
  queryRows,
  hashMediaFiles,
  recordClip,
  takePhotos,
} from '../support/stopSteps';

async function readEtaMinutes(page: Page, stopNumber: number) {
  await openStop(page, stopNumber);
  const text = await page
    .getByRole('group', { name: 'Arrival · estimate' })
    .innerText();
  await getButton(page, 'Back').click();
  return parseWallClockTime(text.slice(0, 'HH:mm'.length)) / 60;
}

async function waitUntilJobSynced(page: Page) {
  await expect
    .poll(() => queryRows(page, 'SELECT syncState FROM jobs'))
    .toEqual([{ syncState: 'synced' }]);
}

test.beforeEach(async ({ phone: { page } }) => {
  await createJobWithStops(page, 'Inspections', [
    'Bulevardi 8',
    'Vilhonkatu 6',
  ]);
  await getButton(page, 'Map').click();
});

test('tapping a pin opens Stop detail', async ({ phone }) => {
  await phone.map.getByRole('button', { name: /^2, Vilhonkatu 6/ }).click();

  await expect(getHeading(phone.page, 'Stop 2 of 2')).toBeVisible();
  await expect(getHeading(phone.page, 'Vilhonkatu 6')).toBeVisible();
});

test('acceptance 6: five entries disable Add entry, and their total dwell feeds into the ETA', async ({
  phone: { page },
}) => {
  test.slow();
  await expect
    .poll(() =>
      queryRows(page, 'SELECT id FROM stops WHERE travelDurationS IS NULL'),
    )
    .toEqual([]);
  const initialEtaMinutes = await readEtaMinutes(page, 2);

  await openStop(page, 1);
  for (const dwellMin of [5, 6, 7, 8, 9]) {
    await addEntry(page, 'Checked a floor', dwellMin);
  }

  await expect(getButton(page, 'Add entry')).toBeDisabled();
  await expect(page.getByText('Total dwell 35 min')).toBeVisible();
  await getButton(page, 'Back').click();
  // 35 minutes replace the default dwell of 15.
  expect(await readEtaMinutes(page, 2)).toBe(
    (initialEtaMinutes + 20) % (24 * 60),
  );
});

test('acceptance 7: a denied microphone hides Record, while photos and notes still work', async ({
  phone,
}) => {
  const { page } = phone;
  await openStop(page, 1);
  await phone.setSwitches({ permissionPromptResult: 'denied' });
  await getButton(page, 'Record').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();

  await phone.setSwitches({ permissionPromptResult: 'granted' });
  await takePhotos(page, 1);
  await addEntry(page, 'Exit sign is broken');

  await expect(
    getButton(page, /^Entry 1, .*Exit sign is broken/),
  ).toBeVisible();
  await expect(getButton(page, 'Photo 1, Uploaded')).toBeVisible();
  await expect(getButton(page, 'Record')).toBeHidden();
});

test('acceptance 8: a stop marked done in airplane mode is saved locally, and syncs after reconnecting', async ({
  phone,
}) => {
  const { page } = phone;
  await waitUntilJobSynced(page);
  await phone.setSwitches({ isAirplaneMode: true });

  await openStop(page, 1);
  await getButton(page, 'Mark done').click();

  await expect
    .poll(() => queryRows(page, 'SELECT status FROM stops ORDER BY seq'))
    .toEqual([{ status: 'done' }, { status: 'pending' }]);
  expect(await queryRows(page, 'SELECT op FROM outbox')).toEqual([
    { op: 'job.patch' },
  ]);
  expect(await queryRows(page, 'SELECT syncState FROM jobs')).toEqual([
    { syncState: 'pending' },
  ]);

  await phone.setSwitches({ isAirplaneMode: false });

  await waitUntilJobSynced(page);
  expect(await queryRows(page, 'SELECT op FROM outbox')).toEqual([]);
});

test('a visit logged in airplane mode survives a reload and reaches a second device byte for byte', async ({
  phone,
  createPhone,
  company,
}) => {
  test.slow();
  const { page } = phone;
  await phone.setSwitches({ isAirplaneMode: true });
  await openStop(page, 1);
  await addEntry(page, 'Ovi lukossa, 소화기 교체');
  await takePhotos(page, 1);
  await recordClip(page);
  await getButton(page, 'Mark done').click();
  await expect(page.getByText('Bulevardi 8 done')).toBeVisible();
  const capturedFiles = await hashMediaFiles(page);
  expect(capturedFiles.map(({ kind }) => kind)).toEqual(['photo', 'voice']);

  await phone.launchApp();
  await openStop(page, 1);
  await expect(getButton(page, 'Photo 1, Waiting for signal')).toBeVisible();
  await phone.setSwitches({ isAirplaneMode: false });
  await expect(getButton(page, 'Photo 1, Uploaded')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Clip 1' })).toContainText(
    'Uploaded',
  );

  const { page: secondPage } = await createPhone(company.member);
  await getButton(secondPage, /^Inspections/).click();
  await openStop(secondPage, 1);

  await expect(secondPage.getByRole('radio', { name: 'Done' })).toBeChecked();
  await expect(getButton(secondPage, /Ovi lukossa, 소화기 교체/)).toBeVisible();
  await expect(getButton(secondPage, 'Play clip 1')).toBeEnabled();
  await expect(
    getButton(secondPage, 'Photo 1, Uploaded').locator('img'),
  ).toBeAttached();
  expect(await hashMediaFiles(secondPage)).toEqual(capturedFiles);
});

test.describe('photo viewer', () => {
  test.beforeEach(async ({ phone: { page } }) => {
    await openStop(page, 1);
    await takePhotos(page, 2);
    await getButton(page, /^Photo 1/).click();
    await expect(getHeading(page, 'Photo 1 of 2')).toBeVisible();
  });

  test('a swipe shows the next photo', async ({ phone: { page } }) => {
    await page.mouse.move(360, 400);
    await page.mouse.down();
    await page.mouse.move(20, 400, { steps: 12 });
    await page.mouse.up();

    await expect(getHeading(page, 'Photo 2 of 2')).toBeVisible();
  });

  test('a double tap zooms in', async ({ phone: { page } }) => {
    const photo = page.getByRole('img', { name: 'Photo 1' }).first();

    await page.mouse.dblclick(195, 400);

    await expect
      .poll(async () => (await photo.boundingBox())?.width)
      .toBeGreaterThan(2 * 390);
  });
});
