import {
  getButton,
  getDialogButton,
  openLinkCodeForm,
  postLink,
  submitLinkCodeForm,
} from '../support/consoleActions';
import { expect, test } from '../support/fixtures';

test('a new code links a phone as the chosen member', async ({
  consolePage: page,
  company,
}) => {
  await page.goto('link-codes');
  await getButton(page, 'New link code').click();
  await page.getByRole('textbox', { name: 'Member' }).click();
  await page.getByRole('option', { name: 'Sara Niemi' }).click();

  const response = await postLink(page, await submitLinkCodeForm(page));

  expect(await response.json()).toMatchObject({
    memberId: company.colleague.id,
  });
});

test('a code is shown only once', async ({ consolePage: page }) => {
  await openLinkCodeForm(page, 'Mikko Laine');
  const code = await submitLinkCodeForm(page);

  await getButton(page, 'Done').click();
  await getButton(page, 'Link code for Mikko Laine').click();

  await expect(getButton(page, 'Create code')).toBeVisible();
  await expect(page.getByText(code)).toBeHidden();
});

test('a code is mailed to its member on request', async ({
  consolePage: page,
  company,
  mailbox,
}) => {
  await openLinkCodeForm(page, 'Mikko Laine');
  await page.getByLabel('Also send it by email').check();

  const code = await submitLinkCodeForm(page);

  const mail = await mailbox.waitForMail(company.member.email);
  expect(mail.text).toContain(`siteround://link?code=${code.replace('-', '')}`);
});

test('a revoked code links no phone', async ({
  consolePage: page,
  company,
}) => {
  await page.goto('link-codes');

  await getButton(page, 'Revoke the code for Mikko Laine').click();
  await getDialogButton(page, 'Revoke').click();

  await expect(page.getByRole('row', { name: 'Mikko Laine' })).toContainText(
    'Revoked',
  );
  const response = await postLink(page, company.member.linkCode);
  expect(await response.json()).toMatchObject({ code: 'invalid_code' });
});
