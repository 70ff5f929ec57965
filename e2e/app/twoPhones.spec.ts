import type { Page } from '@playwright/test';
import { getVisibleText, waitUntilSynced } from '../support/accessSteps';
import { expect, test } from '../support/fixtures';
import { createJobWithStops, getButton } from '../support/jobSteps';

// Each test drives two phones.
test.slow();

test.beforeEach(async ({ phone: { page } }) => {
  await createJobWithStops(page, 'Inspections');
  await getButton(page, 'Back').click();
  await waitUntilSynced(page);
});

/** Starts and ends on Jobs, where the job must still be a draft. */
async function markStopDone(page: Page, stopLabel: string) {
  await getVisibleText(page, 'Inspections').click();
  await getButton(page, 'Map').click();
  await getButton(page, 'Start route').click();
  await getButton(page, `Actions for ${stopLabel}`).click();
  await getButton(page, 'Mark done').click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
}

test('an edit in airplane mode reaches a second phone after reconnecting', async ({
  phone,
  createPhone,
  company,
}) => {
  const secondPhone = await createPhone(company.member);
  await phone.setSwitches({ isAirplaneMode: true });
  await markStopDone(phone.page, 'Bulevardi 8');
  await expect(
    getVisibleText(phone.page, 'Offline · 1 change waiting').first(),
  ).toBeVisible();
  await expect(getVisibleText(secondPhone.page, /^0 of 3 /)).toBeVisible();

  await phone.setSwitches({ isAirplaneMode: false });

  await expect(getVisibleText(secondPhone.page, /^1 of 3 /)).toBeVisible();
  await waitUntilSynced(phone.page);
});

test('a resolved conflict keeps the visits of both phones', async ({
  phone,
  createPhone,
  company,
}) => {
  const { page } = phone;
  const secondPhone = await createPhone(company.member);
  await phone.setSwitches({ isAirplaneMode: true });
  await markStopDone(page, 'Bulevardi 8');
  await markStopDone(secondPhone.page, 'Vilhonkatu 6');
  await waitUntilSynced(secondPhone.page);
  await phone.setSwitches({ isAirplaneMode: false });
  await getVisibleText(page, 'Conflict').click();
  await getButton(page, 'Compare').click();
  await expect(getVisibleText(page, /^Changed on Preview phone/)).toBeVisible();

  await getButton(page, "Keep the company's copy").click();

  await expect(getVisibleText(secondPhone.page, /^2 of 3 /)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, /^2 of 3 /)).toBeVisible();
  await waitUntilSynced(page);
});
