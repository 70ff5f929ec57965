import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from '@playwright/test';
import { CLI_PATH } from '../../../dev/stack/paths';
import { type Stack, startStack } from '../../../dev/stack/startStack';
import { buildJob } from '../../../testing/builders';
import { JPEG_BYTES } from '../../../testing/createFakePlatform';
import {
  buildNoteEdit,
  buildStatusEdit,
  getNotes,
  getStatuses,
} from '../../../testing/jobEdits';
import { createTestCompany } from '../../support/company';
import { HeadlessPhone } from './support/HeadlessPhone';

// A restore affects every company, so this test has a server of its own.
let stack: Stack;
test.beforeEach(async () => {
  stack = await startStack({ processNames: ['api', 'panel'] });
});
test.afterEach(() => stack.stop());

function runProgram(program: string, ...args: string[]) {
  const env = { ...process.env, ...stack.environment };
  return promisify(execFile)(program, args, { env });
}

/** Returns a function that restores the backup, as the operator would. */
async function createBackup() {
  const { DATABASE_URL, MEDIA_DIRECTORY } = stack.environment;
  const dumpPath = path.join(stack.dataDirectory, 'backup.dump');
  await runProgram(
    'pg_dump',
    '--format=custom',
    `--file=${dumpPath}`,
    DATABASE_URL,
  );
  return async () => {
    await stack.processes.api[0].stop();
    await runProgram(
      'pg_restore',
      '--clean',
      `--dbname=${DATABASE_URL}`,
      dumpPath,
    );
    await rm(MEDIA_DIRECTORY, { recursive: true });
    await runProgram(CLI_PATH, 'epoch', 'advance');
    await stack.processes.api[0].start();
  };
}

test.slow();

test('phones send every acknowledged change that a restored backup lacks', async () => {
  const { member } = await createTestCompany(stack.urls.panel);
  const linkPhone = () =>
    HeadlessPhone.createLinkedPhone(stack.urls.api, member.linkCode);
  const phone = await linkPhone();
  const oldJob = await phone.services.jobs.addJob(buildJob({ stopCount: 3 }));
  await phone.syncAndUpload();
  const restoreBackup = await createBackup();

  const newJob = await phone.services.jobs.addJob(buildJob({ stopCount: 1 }));
  await phone.editJob(oldJob, buildStatusEdit(0, 'done'));
  await phone.syncAndUpload();
  const outdatedPhone = await linkPhone();
  await phone.editJob(oldJob, buildStatusEdit(1, 'failed'));
  await phone.editJob(newJob, buildNoteEdit(0, 'Meter 4711'));
  await phone.addPhoto(oldJob, oldJob.stops[0].id, JPEG_BYTES);
  await phone.syncAndUpload();
  await outdatedPhone.editJob(oldJob, buildStatusEdit(2, 'skipped'));

  await restoreBackup();
  // The backup lacks the device of the outdated phone, which must link again.
  await outdatedPhone.services.account.linkDevice({
    code: member.linkCode,
    deviceName: 'Pixel',
  });
  // The outdated phone resends first, so the other one gets the conflicts.
  await outdatedPhone.syncAndUpload();
  await phone.syncAndUpload();
  await phone.services.unsentChanges.resolveConflict(oldJob.id, 'company');
  await phone.services.unsentChanges.resolveConflict(newJob.id, 'company');
  await phone.syncAndUpload();

  const newPhone = await linkPhone();
  expect(getStatuses(await newPhone.getJob(oldJob))).toEqual([
    'done',
    'failed',
    'skipped',
  ]);
  expect(getNotes(await newPhone.getJob(newJob))).toEqual(['Meter 4711']);
  expect(await newPhone.readMediaFiles(oldJob)).toEqual([JPEG_BYTES]);
});
