import { expect, test } from '../support/fixtures';
import {
  createJobWithStops,
  getButton,
  getStopRows,
} from '../support/jobSteps';

test('acceptance 3: Optimize meets a time window and plans the job', async ({
  phone,
}) => {
  const { page } = phone;
  await createJobWithStops(page, 'Inspections');
  await getButton(page, /^Stop 3, /).click();
  await getButton(page, /^Arrive from/).click();
  await phone.pickDateOrTime('09:00');
  await getButton(page, /^Arrive by/).click();
  await phone.pickDateOrTime('09:30');
  await getButton(page, 'Save').click();

  await getButton(page, 'Optimize').click();

  await expect(getButton(page, 'Start route')).toBeVisible();
  await expect(
    getButton(page, /Yrjönkatu 25.*09:00–09:30, 0[89]:\d\d, estimate$/),
  ).toBeAttached();
  await phone.launchApp();
  await expect(getButton(page, /Inspections.*Planned/)).toBeVisible();
});

test('an optimized route keeps its road times after a relaunch without a connection', async ({
  phone,
}) => {
  const { page } = phone;
  await createJobWithStops(page, 'Inspections');
  await getButton(page, 'Optimize').click();
  await expect(getButton(page, 'Start route')).toBeVisible();

  await phone.setSwitches({ isAirplaneMode: true });
  await phone.launchApp();
  await getButton(page, 'Open route').click();

  await expect(page.getByText(/estimates from road data/)).toBeAttached();
});

test('dragging a stop by its handle changes the order', async ({
  phone: { page },
}) => {
  await createJobWithStops(page, 'Inspections');
  const lastRow = await getStopRows(page).last().boundingBox();
  const handle = getButton(page, /^Reorder /).first();
  const handleBox = await handle.boundingBox();

  await handle.hover();
  await page.mouse.down();
  // The row grows when the long press lifts it.
  await expect
    .poll(async () => (await handle.boundingBox()).width)
    .toBeGreaterThan(handleBox.width);
  await page.mouse.move(handleBox.x + 20, lastRow.y + lastRow.height, {
    steps: 20,
  });
  await page.mouse.up();

  await expect(getButton(page, /^Stop 3, .*Bulevardi 8/)).toBeVisible();
});

test('a shared job arrives on the phone of the colleague, who can return it', async ({
  company,
  createPhone,
  phone,
}) => {
  const { page: adminPage } = await createPhone(company.admin);
  await createJobWithStops(adminPage, 'Meter readings', ['Bulevardi 8']);
  await getButton(adminPage, 'More actions').click();
  await getButton(adminPage, 'Share with a colleague').click();
  await adminPage.getByRole('radio', { name: company.member.name }).click();

  await getButton(adminPage, 'Send a copy').click();

  await expect(
    phone.page.getByText('Anna Virtanen sent you “Meter readings”'),
  ).toBeVisible();
  await expect(phone.page.getByText('Shared by Anna Virtanen')).toBeVisible();
  await getButton(phone.page, 'More actions: Meter readings').click();
  await getButton(phone.page, 'Return job').click();
  await phone.page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Return job' })
    .click();
  await expect(phone.page.getByText('No jobs yet')).toBeVisible();
});
