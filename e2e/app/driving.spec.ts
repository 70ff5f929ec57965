import { expect, test } from '../support/fixtures';
import { createJobWithStops, getButton } from '../support/jobSteps';
import { openStop } from '../support/stopSteps';

test.beforeEach(async ({ phone: { page } }) => {
  await createJobWithStops(page, 'Inspections', [
    'Bulevardi 8',
    'Vilhonkatu 6',
  ]);
  await getButton(page, 'Map').click();
  await getButton(page, 'Start route').click();
});

test('a route is driven to its summary with Navigate and Done', async ({
  phone,
}) => {
  const { page } = phone;
  await getButton(page, 'Navigate').click();
  await getButton(page, 'Waze').click();
  await getButton(page, 'Done').click();
  await expect(phone.map.getByLabel(/^2, .*current stop/)).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(page.getByText('Route complete')).toBeVisible();
  expect(await phone.listActivities('openedUrl')).toEqual([
    expect.stringMatching(/^waze:\/\/\?ll=60\.165\d{3},24\.941\d{3}/),
  ]);
});

test('the back button lowers the expanded stop list', async ({ phone }) => {
  const handle = getButton(phone.page, 'Expand or collapse the stop list');
  const getHandleTop = async () => (await handle.boundingBox())?.y;
  await handle.click({ position: { x: 24, y: 10 } });
  await expect.poll(getHandleTop).toBeLessThan(160);
  // Hovering waits until the sheet's animation has ended.
  await handle.hover({ position: { x: 24, y: 10 } });

  await phone.sendCommand({ type: 'pressBack' });

  await expect.poll(getHandleTop).toBeGreaterThan(400);
});

test('the stop list keeps its height after a visit to Stop detail', async ({
  phone: { page },
}) => {
  await openStop(page, 2);

  await getButton(page, 'Back').click();

  await getButton(page, 'Done').hover();
  await expect(getButton(page, /^Stop 2, /)).toBeInViewport({ ratio: 1 });
});
