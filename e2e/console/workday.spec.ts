import { submitLinkCode } from '../support/accessSteps';
import { getJobCard } from '../support/boardFixtures';
import {
  buildCreateCompanyArguments,
  getDialogButton,
  setPassword,
  submitLinkCodeForm,
} from '../support/consoleActions';
import {
  planRoutes,
  prepareDispatch,
  STOP_LIST,
} from '../support/dispatchSteps';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/jobSteps';
import { openStop, takePhotos } from '../support/stopSteps';

test("a new company's first dispatched visit shows its photo on the board without a reload", async ({
  page,
  runCli,
  createPhone,
}) => {
  test.slow();
  const { invitationUrl } = await runCli(...buildCreateCompanyArguments());
  await setPassword(page, invitationUrl);
  let reloadCount = 0;
  page.on('load', () => reloadCount++);

  await page.getByRole('link', { name: 'Members' }).click();
  await getButton(page, 'Add member').click();
  await page.getByLabel('Name', { exact: true }).fill('Aino Aalto');
  await getDialogButton(page, 'Add member').click();
  await getButton(page, 'Link code for Aino Aalto').click();
  const linkCode = await submitLinkCodeForm(page);
  await getDialogButton(page, 'Done').click();

  const { page: phonePage } = await createPhone();
  await getButton(phonePage, 'Skip').click();
  await submitLinkCode(phonePage, linkCode);
  await phonePage.getByText('No jobs yet').waitFor();

  await page.getByRole('link', { name: 'Dispatch', exact: true }).click();
  await prepareDispatch(page, STOP_LIST, ['Aino Aalto']);
  await planRoutes(page);
  await getButton(page, 'Send 1 job').click();
  await page.getByRole('link', { name: 'Open the board' }).click();
  const card = getJobCard(page, 'Aino Aalto');
  await expect(card).toContainText('0 of 4 done');

  await getButton(phonePage, 'Open route').click();
  await openStop(phonePage, 2);
  await takePhotos(phonePage, 1);
  await getButton(phonePage, 'Mark done').click();

  await expect(card).toContainText('1 of 4 done');
  await expect(
    card.getByRole('img', { name: /^Photo 1 of / }),
  ).not.toHaveJSProperty('naturalWidth', 0);
  expect(reloadCount).toBe(0);
});
