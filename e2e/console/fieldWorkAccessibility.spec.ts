import { expectNoSeriousViolations } from '../support/accessibility';
import {
  expect,
  finishFirstStop,
  openJob,
  photographFirstStop,
  test,
} from '../support/boardFixtures';
import { getButton } from '../support/consoleActions';
import {
  planRoutes,
  prepareDispatch,
  STOP_LIST,
  uploadStopList,
} from '../support/dispatchSteps';

test.describe('no serious axe violation', () => {
  test.use({ reducedMotion: 'reduce' });

  test('board', async ({ board, firstPhone, job }) => {
    await finishFirstStop(firstPhone, job);
    await photographFirstStop(firstPhone, job);
    await getButton(board, 'Photo 1 of Stop 1').waitFor();
    await expectNoSeriousViolations(board);

    await board.getByRole('button', { name: 'Date' }).click();
    await expect(board.getByRole('dialog')).toHaveCSS('opacity', '1');
    await expectNoSeriousViolations(board);
  });

  test('job page and its dialogs', async ({ board, firstPhone, job }) => {
    await finishFirstStop(firstPhone, job);
    await photographFirstStop(firstPhone, job);
    await openJob(board);
    await expectNoSeriousViolations(board);

    for (const buttonName of ['Photo 1 of Stop 1', 'Reassign']) {
      await getButton(board, buttonName).click();
      await expect(board.getByRole('dialog')).toHaveCSS('opacity', '1');
      await expectNoSeriousViolations(board);
      await board.keyboard.press('Escape');
    }
  });

  test('dispatch upload, columns and addresses', async ({
    consolePage: page,
  }) => {
    await page.goto('dispatch');
    await getButton(page, 'Choose a file').waitFor();
    await expectNoSeriousViolations(page);

    await uploadStopList(page, [...STOP_LIST, 'Bulevadri 8,,', 'Nowhere 99,,']);
    await getButton(page, 'Check addresses').waitFor();
    await expectNoSeriousViolations(page);

    await getButton(page, 'Check addresses').click();
    await page.getByText('2 rows will be left out').waitFor();
    await expectNoSeriousViolations(page);
  });

  test('dispatch team and review', async ({ consolePage: page }) => {
    await page.goto('dispatch');
    await prepareDispatch(page, [...STOP_LIST, 'Vuorikatu 14,Night Gym,19:00']);
    await expectNoSeriousViolations(page);

    await planRoutes(page);
    await page.getByRole('button', { name: 'Mikko Laine' }).click();
    await page.getByRole('checkbox').first().check();
    await expectNoSeriousViolations(page);
  });
});
