import path from 'node:path';
import type { Page } from '@playwright/test';
import { getButton } from './jobSteps';
import type { Phone } from './Phone';

export function getSamplePath(name: string): string {
  return path.join(__dirname, '../../dev/samples', name);
}

/** Starts in the editor and ends in the import preview. */
export async function openSampleList(
  phone: Phone,
  name: string,
): Promise<void> {
  await getButton(phone.page, 'Import').click();
  await phone.pickFiles(getSamplePath(name), () =>
    getButton(phone.page, 'Choose a file').click(),
  );
}

/** Opens the menu of a job's card, on Jobs or in the Archive. */
export async function openJobMenu(page: Page, jobName: string): Promise<void> {
  await getButton(page, `More actions: ${jobName}`).click();
}
