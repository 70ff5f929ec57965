import type { Page } from '@playwright/test';
import { getPin, readDownload } from '../support/boardFixtures';
import { getButton, getDialogButton } from '../support/consoleActions';
import {
  checkAddresses,
  planRoutes,
  prepareDispatch,
  STOP_LIST,
  uploadStopList,
} from '../support/dispatchSteps';
import { expect, test } from '../support/fixtures';

function buildLongList(rowCount: number): string[] {
  return ['Address', ...Array<string>(rowCount).fill('Bulevardi 8')];
}

function getRouteHeaders(page: Page) {
  return page.getByRole('button', { name: /Mikko Laine|Sara Niemi/ });
}

async function moveSelection(page: Page, name: string) {
  await getButton(page, 'Move to member').click();
  await page.getByRole('menuitem', { name }).click();
}

test.beforeEach(({ consolePage: page }) => page.goto('dispatch'));

test('a list of 2,001 rows is refused with the limit', async ({
  consolePage: page,
}) => {
  await uploadStopList(page, buildLongList(2001));

  await expect(page.getByRole('alert')).toContainText(/limit of 2,?000 rows/);
});

test('a list of 2,000 rows shows 25 rows a page', async ({
  consolePage: page,
}) => {
  await checkAddresses(page, buildLongList(2000));

  await expect(getButton(page, 'Continue with 2,000 stops')).toBeEnabled();
  await expect(page.getByRole('button', { name: 'Edit row' })).toHaveCount(25);
});

for (const fileName of ['january-visits.xlsx', 'korean-cp949.csv']) {
  test(`the columns of ${fileName} are matched`, async ({
    consolePage: page,
  }) => {
    await page
      .getByLabel('Spreadsheet')
      .setInputFiles(`dev/samples/${fileName}`);

    await expect(getButton(page, 'Check addresses')).toBeEnabled();
  });
}

test('an unknown column can be used as the address', async ({
  consolePage: page,
}) => {
  await uploadStopList(page, [
    'Name,Dwell,Whereabouts',
    'Bakery,5,Bulevardi 8',
  ]);

  await page.getByRole('textbox', { name: 'Use Whereabouts as' }).click();
  await page.getByRole('option', { name: 'Address' }).click();
  await getButton(page, 'Check addresses').click();

  await expect(getButton(page, 'Continue with 1 stop')).toBeEnabled();
});

test('picking a candidate fixes a misspelled address', async ({
  consolePage: page,
}) => {
  await checkAddresses(page, ['Address', 'Bulevadri 8']);

  await page
    .getByRole('radiogroup', { name: 'Row 1' })
    .getByText('Bulevardi 8')
    .click();

  await expect(getButton(page, 'Continue with 1 stop')).toBeEnabled();
});

test('editing a row fixes an unknown address', async ({
  consolePage: page,
}) => {
  await checkAddresses(page, ['Address', 'Nowhere 99']);

  await getButton(page, 'Edit row 1').click();
  await page.getByRole('textbox', { name: 'Address' }).fill('Bulevardi 8');
  await getButton(page, 'Save and check').click();

  await expect(getButton(page, 'Continue with 1 stop')).toBeEnabled();
});

test('the next dispatch starts with the previous settings', async ({
  consolePage: page,
}) => {
  await prepareDispatch(page);
  await planRoutes(page);
  page.on('dialog', dialog => dialog.accept());
  await page.reload();

  await checkAddresses(page, STOP_LIST);
  await getButton(page, 'Continue with 4 stops').click();

  await expect(page.getByLabel('Start point', { exact: true })).toHaveValue(
    'Kaivokatu 1, Helsinki',
  );
  await expect(page.getByLabel('Return to the start point')).toBeChecked();
  await expect(
    page.getByRole('checkbox', { name: 'Sara Niemi' }),
  ).toBeChecked();
});

test('a failed plan names its cause and can be retried', async ({
  consolePage: page,
}) => {
  const json = { state: 'failed', errorCode: 'worker_unavailable', plan: null };
  await page.route('/admin/dispatches/*', route => route.fulfill({ json }), {
    times: 1,
  });
  await prepareDispatch(page);
  await getButton(page, 'Plan routes').click();
  await page.getByText("The route planner isn't responding").waitFor();

  await getDialogButton(page, 'Try again').click();

  await expect(getButton(page, 'Send 2 jobs')).toBeVisible();
});

test('Cancel cancels the dispatch on the server', async ({
  consolePage: page,
}) => {
  await page.route('/admin/dispatches/*', route =>
    route.request().method() === 'GET'
      ? route.fulfill({ json: { state: 'queued' } })
      : route.continue(),
  );
  await prepareDispatch(page);
  await getButton(page, 'Plan routes').click();
  const cancellation = page.waitForResponse(
    response => response.request().method() === 'DELETE',
  );

  await getDialogButton(page, 'Cancel').click();

  const response = await page.request.get((await cancellation).url());
  expect(await response.json()).toMatchObject({ state: 'cancelled' });
});

test.describe('a plan with a stop that opens after the working hours', () => {
  test.beforeEach(async ({ consolePage: page }) => {
    await prepareDispatch(page, [...STOP_LIST, 'Vuorikatu 14,Night Gym,19:00']);
    await planRoutes(page);
  });

  test('downloads the stop with its reason', async ({ consolePage: page }) => {
    await page.getByRole('button', { name: "1 stop doesn't fit" }).click();

    const csv = await readDownload(
      page,
      getButton(page, 'Download the unassigned stops'),
    );

    expect(csv.toString()).toMatch(
      /Night Gym.*can't be met within the working hours/,
    );
  });

  test('warns when the stop is assigned anyway', async ({
    consolePage: page,
  }) => {
    await page.getByRole('button', { name: "1 stop doesn't fit" }).click();
    await page.getByRole('checkbox', { name: 'Night Gym' }).check();

    await moveSelection(page, 'Sara Niemi');

    await expect(getRouteHeaders(page).last()).toContainText(
      'past the working hours',
    );
  });

  test('sends a moved stop to its new member', async ({
    consolePage: page,
  }) => {
    await getRouteHeaders(page).first().click();
    await page.getByRole('checkbox').first().check();
    await moveSelection(page, 'Sara Niemi');

    await getButton(page, 'Send 2 jobs').click();

    await page.getByRole('link', { name: 'Open the board' }).click();
    await expect(page.getByRole('article')).toContainText([
      '0 of 1 done',
      '0 of 3 done',
    ]);
  });

  test('creates its jobs once when a response is lost', async ({
    consolePage: page,
  }) => {
    await page.route(
      '/admin/dispatches/*/jobs',
      route => route.fetch().then(() => route.abort()),
      { times: 1 },
    );
    await getButton(page, 'Send 2 jobs').click();
    await page.getByText("Can't reach Siteround").waitFor();

    await getButton(page, 'Send 2 jobs').click();

    await page.getByRole('link', { name: 'Open the board' }).click();
    await expect(page.getByRole('article')).toHaveCount(2);
  });
});

test.describe('with the map', () => {
  test.use({ loadsConsoleMap: true });

  test('a pin selects its stop', async ({ consolePage: page }) => {
    await prepareDispatch(page);
    await planRoutes(page);

    await getPin(page, 'Harbour Dental').click();

    await expect(page.getByText('1 stop selected')).toBeVisible();
  });
});
