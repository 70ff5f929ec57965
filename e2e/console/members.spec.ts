import type { Page } from '@playwright/test';
import {
  getButton,
  getDialogButton,
  selectMemberAction,
} from '../support/consoleActions';
import { expect, test } from '../support/fixtures';

async function fillNewMemberName(page: Page, name: string) {
  await page.goto('members');
  await getButton(page, 'Add member').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
}

test('an added member is listed under the typed name', async ({
  consolePage: page,
}) => {
  const name = '김민준 </script><img src=x>';
  await fillNewMemberName(page, name);

  await getDialogButton(page, 'Add member').click();

  await expect(page.getByRole('row', { name })).toContainText('Field member');
});

test('an administrator requires an email address', async ({
  consolePage: page,
}) => {
  await fillNewMemberName(page, 'Aino Koski');
  await page.getByRole('radiogroup').getByText('Administrator').click();

  await getDialogButton(page, 'Add member').click();

  await expect(
    page.getByRole('textbox', { name: 'Email' }),
  ).toHaveAccessibleDescription(/Enter an email address/);
});

test('a failed save shows the cause and keeps the input', async ({
  consolePage: page,
}) => {
  await fillNewMemberName(page, 'Aino Koski');
  await page.context().setOffline(true);

  await getDialogButton(page, 'Add member').click();

  await expect(page.getByRole('dialog')).toContainText("Can't reach Siteround");
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(
    'Aino Koski',
  );
});

test('closing a dialog returns the focus to its button', async ({
  consolePage: page,
}) => {
  await fillNewMemberName(page, 'Aino Koski');

  await getDialogButton(page, 'Cancel').click();

  await expect(getButton(page, 'Add member')).toBeFocused();
});

test('a dialog opened from a menu receives the focus', async ({
  consolePage: page,
}) => {
  await selectMemberAction(page, 'Sara Niemi', 'Edit');

  await expect(page.getByRole('menu')).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
});

test('a removed member leaves the list', async ({ consolePage: page }) => {
  await selectMemberAction(page, 'Sara Niemi', 'Remove');

  await getDialogButton(page, 'Remove').click();

  await expect(page.getByRole('alert')).toHaveText('Sara Niemi was removed');
  await expect(page.getByRole('row', { name: 'Sara Niemi' })).toBeHidden();
});

test('the last admin cannot be removed', async ({ consolePage: page }) => {
  await selectMemberAction(page, 'Anna Virtanen', 'Remove');

  await getDialogButton(page, 'Remove').click();

  await expect(page.getByRole('alert')).toContainText(
    'The company needs an administrator',
  );
});

test('search filters the members', async ({ consolePage: page }) => {
  await page.goto('members');

  await page.getByRole('searchbox').fill('NIEMI');

  await expect(page.getByRole('row')).toHaveText([
    /Last contact/,
    /Sara Niemi/,
  ]);
});
