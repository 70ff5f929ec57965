import {
  getCodeField,
  getVisibleText,
  listDatabaseRows,
  openTab,
  readAccessToken,
  submitLinkCode,
} from '../support/accessSteps';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/jobSteps';

test.use({
  phone: async ({ createPhone }, provide) => provide(await createPhone()),
});

test('the three cards of the setup guide lead to Link', async ({
  phone: { page },
}) => {
  await getButton(page, 'Next').click();
  await expect(
    page.getByRole('heading', { name: 'Allow only what you use' }),
  ).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Next').click();
  await expect(
    page.getByRole('heading', { name: 'No signal? Keep going' }),
  ).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Enter link code').click();

  await expect(page.getByRole('heading')).toHaveText('Join your company');
});

test('the back button returns to the previous card', async ({ phone }) => {
  const heading = phone.page.getByRole('heading');
  await getButton(phone.page, 'Next').click();
  await expect(heading).toHaveText('Allow only what you use');

  await phone.sendCommand({ type: 'pressBack' });

  await expect(heading).toHaveText('Start with a link code');
});

test('a skipped guide does not open at the next launch', async ({ phone }) => {
  await getButton(phone.page, 'Skip').click();
  await getCodeField(phone.page).click();

  await phone.launchApp();

  await expect(phone.page.getByRole('heading')).toHaveText('Join your company');
});

test('acceptance 1: an unknown code is not recognised and creates no session', async ({
  phone: { page },
}) => {
  await getButton(page, 'Skip').click();

  await submitLinkCode(page, 'ABCD2345');

  await expect(page.getByRole('alert')).toHaveText('Code not recognised');
  expect(await readAccessToken(page)).toBeNull();
});

test('acceptance 2: a valid code opens Jobs, and Company shows the role and seats', async ({
  phone: { page },
  company,
}) => {
  await getButton(page, 'Skip').click();

  await submitLinkCode(page, company.member.linkCode.toLowerCase());

  await expect(
    page.getByRole('heading', { name: 'No jobs yet' }),
  ).toBeVisible();
  await openTab(page, 'Company');
  await expect(getVisibleText(page, 'Field member')).toBeVisible();
  await expect(getVisibleText(page, '1 of 5')).toBeVisible();
});

test('a link URL that launches the app prefills the code', async ({
  phone,
}) => {
  await phone.launchApp({ launchUrl: 'siteround://link?code=abcd2345' });

  await expect(getCodeField(phone.page)).toHaveValue('ABCD-2345');
});

test('the tour sends no API request and saves nothing', async ({ phone }) => {
  const { page } = phone;
  const urls: string[] = [];
  page.on('request', request => urls.push(request.url()));
  page.on('websocket', socket => urls.push(socket.url()));
  await getButton(page, 'Skip').click();

  await getButton(page, 'Take a tour first').click();
  await getButton(page, 'Continue route').click();
  await expect(
    phone.map.getByRole('button', { name: /^3, Esplanade Books/ }),
  ).toBeVisible();
  await getVisibleText(page, 'Esplanade Books').click();
  await expect(getVisibleText(page, /^Ring at the side door/)).toBeVisible();
  await getButton(page, 'Enter link code').click();

  await expect(getCodeField(page)).toBeVisible();
  expect(urls.filter(url => new URL(url).pathname.startsWith('/api/'))).toEqual(
    [],
  );
  expect(await listDatabaseRows(page)).toEqual([]);
});
