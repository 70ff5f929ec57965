import type { Locator } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { createJob, getButton, getStopRows } from '../support/jobSteps';

const PRESS_DURATION_MS = 50;

function doubleTap(control: Locator): Promise<void> {
  return control.dblclick({ delay: PRESS_DURATION_MS });
}

test('a double tap on Next turns one page of the guide', async ({
  createPhone,
}) => {
  const { page } = await createPhone();

  await doubleTap(getButton(page, 'Next'));

  await expect(
    page.getByRole('heading', { name: 'Allow only what you use' }),
  ).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Next')).toBeVisible();
});

test('a double tap on a nearby address adds one stop', async ({
  phone: { page },
}) => {
  await createJob(page, 'Inspections');
  await getButton(page, 'Add address').click();

  await doubleTap(
    page
      .getByRole('group', { name: 'Nearby addresses' })
      .getByRole('button')
      .first(),
  );

  await getButton(page, /^Done · /).click();
  await expect(getStopRows(page)).toHaveCount(1);
});
