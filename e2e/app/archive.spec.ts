import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { openJobMenu } from '../support/importSteps';
import { createJob, getButton } from '../support/jobSteps';

const JOB_NAME = 'Old audit';

async function createJobAndOpenMenu(page: Page) {
  await createJob(page, JOB_NAME);
  await getButton(page, 'Back').click();
  await openJobMenu(page, JOB_NAME);
}

test('acceptance 9: without the export scope, neither the job menu nor the Archive offers Export', async ({
  company,
  createPhone,
}) => {
  await company.setScope({ export: false });
  const { page } = await createPhone(company.member);

  await createJobAndOpenMenu(page);
  await expect(getButton(page, 'Move to Archive')).toBeVisible();
  await expect(getButton(page, 'Export')).toHaveCount(0);

  await getButton(page, 'Move to Archive').click();
  await getButton(page, 'Archive').click();
  await openJobMenu(page, JOB_NAME);
  await expect(getButton(page, 'Restore')).toBeVisible();
  await expect(getButton(page, 'Export')).toHaveCount(0);
});

test('acceptance 10: the Archive stays hidden when the biometric prompt is cancelled', async ({
  phone,
}) => {
  const { page } = phone;
  await createJobAndOpenMenu(page);
  await getButton(page, 'Move to Archive').click();
  await phone.setSwitches({ biometricResult: 'cancelled' });

  await getButton(page, 'Archive').click();

  await expect
    .poll(() => phone.listActivities('biometricPrompt'))
    .toHaveLength(1);
  await expect(page.getByText('The Archive is locked')).toBeVisible();
  await expect(page.getByText(JOB_NAME)).toHaveCount(0);

  await phone.setSwitches({ biometricResult: 'success' });
  await getButton(page, 'Unlock').click();
  await expect(page.getByText(JOB_NAME)).toBeVisible();
});
