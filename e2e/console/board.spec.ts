import { buildJob, buildStop } from '../../testing/builders';
import type { HeadlessPhone } from '../api/sync/support/HeadlessPhone';
import {
  expect,
  finishFirstStop,
  getJobCard,
  getPin,
  openJob,
  submitReassignment,
  test,
} from '../support/boardFixtures';
import { getButton, getDialogButton } from '../support/consoleActions';

async function getOnlyJob(phone: HeadlessPhone) {
  const { data } = await phone.services.api.get('/jobs');
  expect(data.jobs).toHaveLength(1);
  return phone.getJob(data.jobs[0]);
}

test.describe('with the map', () => {
  test.use({ loadsConsoleMap: true });

  test('a visit updates the board by fetching only its job', async ({
    board,
    firstPhone,
    job,
    company,
  }) => {
    const paths = new Set<string>();
    await getPin(board, 'Stop 1').waitFor();
    board.on('request', request => paths.add(new URL(request.url()).pathname));

    await finishFirstStop(firstPhone, job);
    await firstPhone.syncAndUpload();

    await expect(getJobCard(board, 'Mikko Laine')).toContainText('1 of 3 done');
    expect([...paths].filter(path => path.includes('/jobs'))).toEqual([
      `/admin/members/${company.member.id}/jobs/${job.id}`,
    ]);
  });

  test('a pin opens its stop on the job page', async ({ board }) => {
    await getPin(board, 'Stop 3').click();

    await expect(
      board.getByRole('listitem', { name: 'Stop 3' }),
    ).toHaveAttribute('aria-current', 'true');
  });
});

test('the board catches up after its socket reconnects', async ({
  board,
  firstPhone,
  job,
}) => {
  let isSocketBlocked = true;
  await board.routeWebSocket(/\/admin\/events/, socket =>
    isSocketBlocked ? socket.close() : socket.connectToServer(),
  );
  await board.reload();
  await board.getByText('Reconnecting').waitFor();
  await finishFirstStop(firstPhone, job);
  await firstPhone.syncAndUpload();

  isSocketBlocked = false;

  await expect(board.getByText('Live', { exact: true })).toBeVisible();
  await expect(getJobCard(board, 'Mikko Laine')).toContainText('1 of 3 done');
});

test("a postponed job moves to the next day's board", async ({
  board,
  firstPhone,
  job,
}) => {
  await firstPhone.editJob(job, current => ({
    ...current,
    date: '2027-01-09',
  }));
  await firstPhone.syncAndUpload();
  await board.getByText('No jobs on Fri 8 Jan').waitFor();

  await getButton(board, 'Next day').click();

  await expect(getJobCard(board, 'Mikko Laine')).toBeVisible();
});

test('a late stop shows its minutes', async ({ board, firstPhone }) => {
  const stop = buildStop({
    windowEnd: '08:35',
    travelDurationS: 12 * 60,
    legPolyline: '??',
  });

  await firstPhone.services.jobs.addJob(
    buildJob({
      name: 'Late job',
      departureTime: '08:30',
      endMode: 'none',
      stops: [stop],
    }),
  );
  await firstPhone.syncAndUpload();

  await expect(getJobCard(board, 'Late job')).toContainText('7 min late');
});

test('a returned job lists its unfinished stops', async ({
  board,
  company,
  linkPhone,
}) => {
  await openJob(board);
  await getButton(board, 'Reassign').click();
  await submitReassignment(board, 'Sara Niemi');
  const phone = await linkPhone(company.colleague);
  const job = await getOnlyJob(phone);
  await finishFirstStop(phone, job);

  await phone.services.jobs.returnJob(job.id);
  await phone.syncAndUpload();

  await board.goto(`board?date=${job.date}`);
  await expect(getJobCard(board, 'Sara Niemi').getByText(/^\d\. /)).toHaveText([
    '2. Stop 2',
    '3. Stop 3',
  ]);
});

test.describe('while its member holds an unsent visit', () => {
  test.beforeEach(async ({ board, firstPhone, job }) => {
    await finishFirstStop(firstPhone, job);
    await openJob(board);
  });

  test('a reassigned job reaches the new member whole', async ({
    board,
    company,
    linkPhone,
  }) => {
    await getButton(board, 'Reassign').click();
    await submitReassignment(board, 'Sara Niemi');

    const phone = await linkPhone(company.colleague);
    const job = await getOnlyJob(phone);
    expect(job.stops.map(stop => stop.place.label)).toEqual([
      'Stop 1',
      'Stop 2',
      'Stop 3',
    ]);
  });

  test('a reassigned job still receives the visit', async ({
    board,
    firstPhone,
  }) => {
    await getButton(board, 'Reassign').click();
    await submitReassignment(board, 'Sara Niemi');

    await firstPhone.syncAndUpload();

    await expect(board.getByRole('listitem', { name: 'Stop' })).toContainText([
      /Done.*Also given to another member/,
      'Reassigned',
      'Reassigned',
    ]);
  });

  test('a deleted job returns to the board with the visit', async ({
    board,
    firstPhone,
  }) => {
    await getButton(board, 'Delete job').click();
    await getDialogButton(board, 'Delete').click();
    await board.getByText('No jobs on').waitFor();

    await firstPhone.syncAndUpload();

    await expect(getJobCard(board, 'Mikko Laine')).toContainText(
      /1 of 3 done.*Visits arrived after this job was deleted/,
    );
  });
});
