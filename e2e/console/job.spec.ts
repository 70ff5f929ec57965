import type { Page } from '@playwright/test';
import { createMemorySource } from '../../src/domain/files/byteSource';
import { openJobFile } from '../../src/domain/jobFile/readJobFile';
import {
  buildEntry,
  buildJob,
  buildPlace,
  buildStop,
} from '../../testing/builders';
import {
  expect,
  openJob,
  photographFirstStop,
  readDownload,
  test,
} from '../support/boardFixtures';
import { getButton, getDialogButton } from '../support/consoleActions';

const MARKUP = '</script><img src=x>';

async function downloadJob(page: Page, name: string) {
  await getButton(page, 'Download').click();
  return readDownload(page, page.getByRole('menuitem', { name }));
}

test.describe("users' text", () => {
  test.beforeEach(async ({ board, firstPhone }) => {
    const stop = buildStop({
      place: buildPlace({ label: '=1+1' }),
      entries: [buildEntry({ note: MARKUP })],
    });
    await firstPhone.services.jobs.addJob(
      buildJob({ name: '김', stops: [stop] }),
    );
    await firstPhone.syncAndUpload();
    await openJob(board, '김');
  });

  test('stays text on the page', async ({ board }) => {
    await expect(board.getByRole('listitem', { name: '=1+1' })).toContainText(
      MARKUP,
    );
  });

  test('stays text in the CSV download', async ({ board }) => {
    const csv = await downloadJob(board, 'Stop list');

    expect(csv.toString()).toContain(`"'=1+1"`);
  });
});

test('the job file holds the photos', async ({ board, firstPhone, job }) => {
  const photoBytes = await photographFirstStop(firstPhone, job);
  await openJob(board);

  const bytes = await downloadJob(board, 'Job file');

  const file = await openJobFile(createMemorySource(bytes), new Date());
  const storedBytes = await file.readMedia(file.job.stops[0].media[0]);
  expect(Buffer.from(storedBytes)).toEqual(photoBytes);
});

test('Download disappears when export is turned off', async ({
  board,
  company,
}) => {
  await openJob(board);
  await getButton(board, 'Download').waitFor();

  await company.setScope({ export: false });

  await expect(getButton(board, 'Download')).toBeHidden();
});

test('an expired contract leaves the job readable, without actions', async ({
  board,
  company,
}) => {
  await openJob(board);

  await company.setContractState('expired');

  await expect(getButton(board, 'Reassign')).toBeHidden();
  await expect(board.getByRole('listitem', { name: 'Stop' })).toHaveCount(3);
});

test('an arrow key shows the next photo in the lightbox', async ({
  board,
  firstPhone,
  job,
}) => {
  await photographFirstStop(firstPhone, job);
  await photographFirstStop(firstPhone, job);
  await openJob(board);
  await getButton(board, 'Photo 1 of Stop 1').click();

  await getDialogButton(board, 'Close').press('ArrowRight');

  await expect(
    board.getByRole('dialog').getByAltText('Photo 2 of Stop 1'),
  ).toBeVisible();
});

test('a job that another admin deletes says so', async ({
  board,
  company,
  job,
}) => {
  await openJob(board);

  await board.request.delete(
    `/admin/members/${company.member.id}/jobs/${job.id}`,
    {
      headers: { 'X-Requested-With': 'e2e' },
    },
  );

  await expect(board.getByText('This job is no longer here')).toBeVisible();
});
