import type { Job } from '../../../src/domain/job/types';
import { buildJob } from '../../../testing/builders';
import { JPEG_BYTES } from '../../../testing/createFakePlatform';
import { buildStatusEdit, getStatuses } from '../../../testing/jobEdits';
import { expect, test } from './support/fixtures';

test('visits sync after media is turned off, and the photo waits with the reason', async ({
  firstPhone,
  company,
}) => {
  const job = await firstPhone.services.jobs.addJob(
    buildJob({ stopCount: 30 }),
  );
  await firstPhone.addPhoto(job, job.stops[0].id, JPEG_BYTES);
  for (const { seq } of job.stops) {
    await firstPhone.editJob(job, buildStatusEdit(seq, 'done'));
  }
  await company.setScope({ media: false });

  await firstPhone.syncAndUpload();

  expect(getStatuses((await firstPhone.fetchServerCopy(job)).job)).toEqual(
    Array(30).fill('done'),
  );
  expect((await firstPhone.getJob(job)).stops[0].media).toMatchObject([
    { uploadState: 'failed', uploadErrorCode: 'media_not_allowed' },
  ]);
  expect(await firstPhone.readMediaFiles(job)).toEqual([JPEG_BYTES]);
});

test('queued work is sent by itself when a suspension ends', async ({
  firstPhone,
  job,
  company,
}) => {
  const { sync, store } = firstPhone.services;
  await firstPhone.editJob(job, buildStatusEdit(0, 'done'));
  await company.setContractState('suspended');
  sync.start();
  await expect
    .poll(() => store.getState().company?.contractState)
    .toBe('suspended');

  await company.setContractState('active');

  await expect
    .poll(() => firstPhone.getJob(job))
    .toMatchObject({ syncState: 'synced', state: 'in_progress' });
});

test('relinking after a revocation sends the queued work without a conflict', async ({
  firstPhone,
  job,
  company,
}) => {
  const { api, account, store } = firstPhone.services;
  await firstPhone.editJob(job, buildStatusEdit(0, 'done'));
  await api.delete('/session');
  await firstPhone.syncAndUpload();
  expect(store.getState().session).toBeNull();

  await account.linkDevice({
    code: company.member.linkCode,
    deviceName: 'Pixel',
  });
  await firstPhone.syncAndUpload();

  expect(getStatuses((await firstPhone.fetchServerCopy(job)).job)).toEqual([
    'done',
    'pending',
    'pending',
  ]);
});

test('a one-use code of another member still works after the wipe is confirmed', async ({
  firstPhone,
  job,
  company,
  runCli,
}) => {
  const { account } = firstPhone.services;
  const { code } = await runCli(
    'link-code',
    'create',
    `--company-id=${company.id}`,
    '--member-name=Newcomer',
  );
  const request = { code, deviceName: 'Pixel' };
  expect(await account.linkDevice(request)).toBe('other_member');

  const result = await account.linkDevice({
    ...request,
    wipeOtherMember: true,
  });

  expect(result).toBe('linked');
  expect(await firstPhone.getJob(job)).toBeNull();
});

test('unlinking revokes the token', async ({ firstPhone, request }) => {
  const { account, store } = firstPhone.services;
  const headers = {
    Authorization: `Bearer ${store.getState().session?.accessToken}`,
  };

  await account.unlinkDevice();

  expect((await request.get('/company', { headers })).status()).toBe(401);
});

test('a job shared offline arrives with a signal, and can be returned', async ({
  firstPhone,
  linkPhone,
  company,
}) => {
  const adminPhone = await linkPhone(company.admin);
  const job = await adminPhone.services.jobs.addJob(buildJob({ stopCount: 2 }));
  await adminPhone.services.jobs.shareJob(job.id, company.member.id);
  const arrivedJobs: Job[] = [];
  firstPhone.services.sync.watchJobArrivals(arrived =>
    arrivedJobs.push(arrived),
  );

  await adminPhone.syncAndUpload();
  await firstPhone.syncAndUpload();
  expect(arrivedJobs).toMatchObject([
    { shared: true, sharedFrom: company.admin.name },
  ]);

  await firstPhone.services.jobs.returnJob(arrivedJobs[0].id);
  await firstPhone.syncAndUpload();
  expect((await firstPhone.fetchServerCopy(arrivedJobs[0])).job).toMatchObject({
    state: 'archived',
    returnedAt: expect.any(String),
  });
});
