import { expect, test } from '../support/fixtures';
import { getSamplePath, openSampleList } from '../support/importSteps';
import {
  createJob,
  getButton,
  getStopRows,
  pickAddress,
} from '../support/jobSteps';

test('acceptance 4: a 5-row CSV with one blank address adds 4 stops and skips 1', async ({
  phone,
}) => {
  const { page } = phone;
  await createJob(page, 'Friday');
  await openSampleList(phone, 'one-blank-address.csv');

  await getButton(page, 'Add 4 stops').click();

  await expect(page.getByText('4 stops added · 1 row skipped')).toBeVisible();
  await expect(getStopRows(page)).toHaveCount(4);
});

test('acceptance 5: a limit of 3 stops keeps 3 of 5 rows and reports rows 4–5', async ({
  company,
  createPhone,
}) => {
  await company.setScope({ maxStopsPerJob: 3 });
  const phone = await createPhone(company.member);
  const { page } = phone;
  await createJob(page, 'Friday');
  await openSampleList(phone, 'five-stops.csv');

  await getButton(page, 'Add 3 stops').click();

  await expect(page.getByText("Rows 4–5 won't be added")).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getStopRows(page)).toContainText([
    'Linden Bakery',
    'Studio Kide',
    'Granite Gym',
  ]);
  await expect(getStopRows(page)).toHaveCount(3);
});

test('a workbook starts a new job, in which a wrong house number is corrected', async ({
  phone,
}) => {
  const { page } = phone;
  await phone.pickFiles(getSamplePath('january-visits.xlsx'), () =>
    getButton(page, 'Import file').first().click(),
  );
  await getButton(page, /^Start/).click();
  await pickAddress(page, 'Kaivokatu 1');
  await getButton(page, 'Create job').click();
  await expect(
    page.getByText('Row 15 · No number 902 on Annankatu'),
  ).toBeVisible();

  await getButton(page, 'Edit row 15').click();
  await page.getByRole('textbox', { name: 'Address' }).fill('Annankatu 22');
  await getButton(page, 'Save and check').click();

  await expect(getButton(page, 'Add 22 stops')).toBeVisible();
});
