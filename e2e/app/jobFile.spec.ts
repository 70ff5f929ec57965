import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { readZip } from '../../testing/zipFiles';
import { expect, test } from '../support/fixtures';
import { getSamplePath, openJobMenu } from '../support/importSteps';
import { getButton, getStopRows } from '../support/jobSteps';
import type { Phone } from '../support/Phone';

const JOB_NAME = 'City centre inspections';

/** Starts on Jobs and ends in the editor of the imported job. */
async function importJobFile(phone: Phone, filePath: string) {
  await phone.pickFiles(filePath, () =>
    getButton(phone.page, 'Import file').first().click(),
  );
  await getButton(phone.page, 'Import job').click();
  await expect(getButton(phone.page, 'Add address')).toBeVisible();
}

/** Starts on Jobs, and returns the path of the shared file. */
async function exportJobFile(page: Page, directoryName: string) {
  await openJobMenu(page, JOB_NAME);
  await getButton(page, 'Export').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share file').click(),
  ]);
  const filePath = test
    .info()
    .outputPath(directoryName, download.suggestedFilename());
  await download.saveAs(filePath);
  return filePath;
}

async function readStopsAndMedia(filePath: string) {
  const {
    'job.json': manifest,
    'report.html': report,
    ...entries
  } = await readZip(await readFile(filePath));
  return entries;
}

test('acceptance 12: an exported job file imports with the same stops and media, and a shared badge', async ({
  phone,
  company,
  createPhone,
}) => {
  await importJobFile(phone, getSamplePath('city-centre.route-job'));
  await getButton(phone.page, 'Back').click();
  const exportedPath = await exportJobFile(phone.page, 'original');
  const otherPhone = await createPhone(company.colleague);

  await importJobFile(otherPhone, exportedPath);

  await expect(getStopRows(otherPhone.page)).toHaveCount(6);
  await getButton(otherPhone.page, 'Back').click();
  await expect(
    otherPhone.page.getByText('Shared', { exact: true }),
  ).toBeVisible();
  const importedContent = await readStopsAndMedia(
    await exportJobFile(otherPhone.page, 'imported'),
  );
  expect(Object.keys(importedContent)).toContain('media/stop-001-1.jpg');
  expect(importedContent).toEqual(await readStopsAndMedia(exportedPath));
});
