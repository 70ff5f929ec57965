import { removeStop } from '../../../src/domain/job/stopEdits';
import { encodeJobDocument } from '../../../src/domain/sync/jobDocument';
import { buildEntry, buildJob, buildStop } from '../../../testing/builders';
import { JPEG_BYTES } from '../../../testing/createFakePlatform';
import {
  buildNoteEdit,
  buildRenameEdit,
  buildStatusEdit,
  getLabels,
  getNotes,
  getStatuses,
} from '../../../testing/jobEdits';
import { expect, test } from './support/fixtures';
import {
  createNetworkError,
  forwardRequest,
  type HeadlessPhone,
} from './support/HeadlessPhone';

/** Runs `action` once, after the server has committed the next push. */
function runBeforePushResponse(
  phone: HeadlessPhone,
  action: () => Promise<unknown>,
) {
  phone.interceptRequest = async (sendRequest, route) => {
    const response = await sendRequest();
    if (route === 'POST /sync') {
      phone.interceptRequest = forwardRequest;
      await action();
    }
    return response;
  };
}

test('a newly linked phone gets the jobs and files of its member', async ({
  firstPhone,
  job,
  linkPhone,
  company,
}) => {
  await firstPhone.addPhoto(job, job.stops[0].id, JPEG_BYTES);
  await firstPhone.syncAndUpload();

  const newPhone = await linkPhone(company.member);

  expect((await newPhone.getJob(job)).stops).toEqual(
    (await firstPhone.getJob(job)).stops,
  );
  expect(await newPhone.readMediaFiles(job)).toEqual([JPEG_BYTES]);
});

test('an item whose response is lost applies once, without a conflict', async ({
  firstPhone,
  job,
}) => {
  await firstPhone.editJob(job, buildNoteEdit(0, 'Valve replaced'));
  runBeforePushResponse(firstPhone, () => Promise.reject(createNetworkError()));
  await firstPhone.syncAndUpload();

  await firstPhone.syncAndUpload();

  expect(await firstPhone.getJob(job)).toMatchObject({
    syncState: 'synced',
    revision: 2,
  });
  expect(getNotes((await firstPhone.fetchServerCopy(job)).job)).toEqual([
    'Valve replaced',
  ]);
});

test('edits made during a push survive its response and the pull', async ({
  firstPhone,
  job,
}) => {
  await firstPhone.editJob(job, buildStatusEdit(0, 'arrived'));
  runBeforePushResponse(firstPhone, async () => {
    await firstPhone.editJob(job, buildStatusEdit(0, 'done'));
    await firstPhone.editJob(job, current =>
      removeStop(current, job.stops[1].id),
    );
  });

  await firstPhone.syncAndUpload();

  const { job: serverJob } = await firstPhone.fetchServerCopy(job);
  expect(getLabels(serverJob)).toEqual(['Stop 1', 'Stop 3']);
  expect(getStatuses(serverJob)).toEqual(['done', 'pending']);
  expect(encodeJobDocument(await firstPhone.getJob(job))).toEqual(serverJob);
});

test('a job larger than one request arrives whole', async ({ firstPhone }) => {
  const buildEntries = () =>
    Array.from({ length: 5 }, () => buildEntry({ note: '점'.repeat(1000) }));
  const stops = Array.from({ length: 200 }, () =>
    buildStop({ entries: buildEntries() }),
  );
  const job = await firstPhone.services.jobs.addJob(buildJob({ stops }));

  await firstPhone.syncAndUpload();

  const serverCopy = await firstPhone.fetchServerCopy(job);
  expect(serverCopy.revision).toBe(4);
  expect(getNotes(serverCopy.job)).toHaveLength(1000);
});

test('a note with characters that PostgreSQL refuses still syncs', async ({
  firstPhone,
  job,
}) => {
  await firstPhone.editJob(job, buildNoteEdit(0, 'a\0b \ud83d 😀'));

  await firstPhone.syncAndUpload();

  expect(getNotes((await firstPhone.fetchServerCopy(job)).job)).toEqual([
    'a\ufffdb \ufffd 😀',
  ]);
});

test('an edit reaches a phone on another API process by itself', async ({
  firstPhone,
  secondPhone,
  job,
}) => {
  firstPhone.services.sync.start();
  secondPhone.services.sync.start();
  await expect.poll(() => secondPhone.hasEventSubscription()).toBe(true);
  await secondPhone.syncAndUpload();
  const requestedRoutes: string[] = [];
  secondPhone.interceptRequest = (sendRequest, route) => {
    requestedRoutes.push(route);
    return sendRequest();
  };

  await firstPhone.editJob(job, buildRenameEdit('Renamed'));

  await expect
    .poll(() => secondPhone.getJob(job))
    .toMatchObject({ name: 'Renamed' });
  expect(requestedRoutes).toEqual([`GET /jobs/${job.id}`]);
});

test('a deleted job leaves the other phone after its unsent work is accepted', async ({
  job,
  firstPhone,
  secondPhone,
}) => {
  await secondPhone.editJob(job, buildStatusEdit(0, 'done'));
  await secondPhone.addPhoto(job, job.stops[0].id, JPEG_BYTES);
  await firstPhone.services.jobs.deleteJob(job.id);
  await firstPhone.syncAndUpload();

  await secondPhone.syncAndUpload();

  const { data: index } = await firstPhone.services.api.get('/jobs');
  // The put, the deletion, two patches and the upload.
  expect(index.jobs).toEqual([{ id: job.id, revision: 5, deleted: true }]);
  expect(await secondPhone.getJob(job)).toBeNull();
  expect(secondPhone.platform.files.bytesByPath.size).toBe(0);
});

test('a photo whose stop another phone removed before the upload is kept', async ({
  job,
  firstPhone,
  secondPhone,
}) => {
  firstPhone.services.settings.setState({ uploadOnWifiOnly: true });
  firstPhone.platform.connectivity.setState({ isWifi: false });
  await firstPhone.addPhoto(job, job.stops[0].id, JPEG_BYTES);
  await firstPhone.syncAndUpload();
  await secondPhone.syncAndUpload();
  await secondPhone.editJob(job, current =>
    removeStop(current, job.stops[0].id),
  );
  await secondPhone.syncAndUpload();
  firstPhone.platform.connectivity.setState({ isWifi: true });
  await firstPhone.syncAndUpload();

  await firstPhone.services.unsentChanges.resolveConflict(job.id, 'company');
  await firstPhone.syncAndUpload();
  await secondPhone.syncAndUpload();

  expect(await secondPhone.readMediaFiles(job)).toEqual([JPEG_BYTES]);
});
