import { randomUUID } from 'node:crypto';
import {
  addStops,
  moveStopToEnd,
  removeStop,
} from '../../../src/domain/job/stopEdits';
import type { JobEdit } from '../../../src/domain/job/types';
import {
  addMedia,
  removeEntry,
  removeMedia,
} from '../../../src/domain/job/visitEdits';
import { encodeJobDocument } from '../../../src/domain/sync/jobDocument';
import {
  buildEditOperations,
  buildPutOperations,
} from '../../../src/domain/sync/operations';
import {
  buildEntry,
  buildJob,
  buildMedia,
  buildStop,
} from '../../../testing/builders';
import {
  buildNoteEdit,
  buildRenameEdit,
  buildStatusEdit,
} from '../../../testing/jobEdits';
import { expect, expectApiError, test } from './support/fixtures';

const EDITS_BY_NAME: Record<string, JobEdit> = {
  'renames the job': buildRenameEdit('Renamed'),
  'sets a status': buildStatusEdit(0, 'done'),
  'adds a stop': job =>
    addStops(job, [buildStop({ entries: [buildEntry()] })], 0),
  'moves a stop': job => moveStopToEnd(job, job.stops[0].id),
  'removes a stop': job => removeStop(job, job.stops[0].id),
  'adds an entry': buildNoteEdit(1, 'Side door'),
  'removes an entry': job => removeEntry(job, job.stops[0].entries[0]),
  'adds a photo': job => addMedia(job, buildMedia({ stopId: job.stops[1].id })),
  'removes a photo': job => removeMedia(job, job.stops[0].media[0]),
};

for (const [name, edit] of Object.entries(EDITS_BY_NAME)) {
  test(`a patch ${name}`, async ({ device }) => {
    const loggedStop = buildStop({
      entries: [buildEntry()],
      media: [buildMedia()],
    });
    const job = await device.putJob(
      buildJob({ stops: [loggedStop, buildStop()] }),
    );
    const editedJob = edit(job);

    await device.patchJob(job, () => editedJob);

    expect(await device.getSnapshot(job)).toEqual({
      job: encodeJobDocument(editedJob),
      revision: 2,
      changedAt: expect.any(String),
      changedBy: { kind: 'phone', name: 'Pixel' },
      uploadedMediaIds: [],
    });
  });
}

test('the parts of a large put make one job', async ({ device }) => {
  const stops = Array.from({ length: 800 }, () =>
    buildStop({ entries: [buildEntry({ note: 'x'.repeat(1000) })] }),
  );
  const job = await device.putJob(buildJob({ stops }));

  const snapshot = await device.getSnapshot(job);

  expect(snapshot.revision).toBe(2);
  expect(snapshot.job).toEqual(encodeJobDocument(job));
});

test('a repeated item is applied once', async ({ device }) => {
  const item = { id: randomUUID(), ...buildPutOperations(buildJob())[0] };
  await device.sendOperations(item);

  const results = await device.sendOperations(item);

  expect(results).toEqual([{ id: item.id, status: 'accepted', revision: 1 }]);
});

test('a patch of an unknown job is rejected', async ({ device }) => {
  const results = await device.patchJob(buildJob(), buildRenameEdit('Renamed'));

  expect(results).toMatchObject([
    { status: 'rejected', code: 'whole_job_required' },
  ]);
});

test("a device's own edit causes no conflict", async ({ device }) => {
  const job = await device.putJob(buildJob());
  await device.patchJob(job, buildRenameEdit('First'));

  const results = await device.patchJob(job, buildRenameEdit('Second'));

  expect(results).toMatchObject([{ status: 'accepted', revision: 3 }]);
});

test("another device's edit makes each item of the job conflict", async ({
  company,
  device,
  linkDevice,
}) => {
  const job = await device.putJob(buildJob());
  const otherDevice = await linkDevice(company.member);
  await otherDevice.patchJob(job, buildRenameEdit('First'));
  const [patch] = buildEditOperations(job, buildRenameEdit('Second')(job));

  const results = await device.sendOperations(patch, patch);

  expect(results).toMatchObject([
    { status: 'conflict', serverCopy: { job: { name: 'First' } } },
    { status: 'conflict', serverCopy: null },
  ]);
});

test('a deleted job is a tombstone in the index', async ({ device }) => {
  const { id } = await device.putJob(buildJob());

  await device.sendOperations({ op: 'job.delete', payload: { jobId: id } });

  const { jobs } = await device.getJson('/jobs');
  expect(jobs).toEqual([{ id, revision: 2, deleted: true }]);
});

test("another member's job is not found", async ({
  company,
  device,
  linkDevice,
}) => {
  const job = await device.putJob(buildJob());
  const colleagueDevice = await linkDevice(company.colleague);

  const response = await colleagueDevice.sendRequest('GET', `/jobs/${job.id}`);

  await expectApiError(response, 404, 'job_not_found');
});

test("an admin's share gives the recipient the plan", async ({
  company,
  device,
  linkDevice,
}) => {
  const adminDevice = await linkDevice(company.admin);
  const job = await adminDevice.putJob(
    buildStatusEdit(0, 'done')(buildJob({ state: 'completed', stopCount: 1 })),
  );

  await adminDevice.sendOperations({
    op: 'job.share',
    payload: { jobId: job.id, recipientId: company.member.id },
  });

  const { jobs } = await device.getJson('/jobs');
  expect((await device.getSnapshot(jobs[0])).job).toMatchObject({
    state: 'planned',
    shared: true,
    sharedFrom: 'Anna Virtanen',
    stops: [{ place: { label: 'Stop 1' }, status: 'pending' }],
  });
});

test("a member's share is rejected", async ({ company, device }) => {
  const job = await device.putJob(buildJob());

  const results = await device.sendOperations({
    op: 'job.share',
    payload: { jobId: job.id, recipientId: company.colleague.id },
  });

  expect(results).toMatchObject([
    { status: 'rejected', code: 'share_not_allowed' },
  ]);
});

test('a returned job is archived', async ({ device }) => {
  const job = await device.putJob(
    buildJob({ shared: true, sharedFrom: 'Anna Virtanen' }),
  );

  await device.sendOperations({ op: 'job.return', payload: { jobId: job.id } });

  expect((await device.getSnapshot(job)).job).toMatchObject({
    state: 'archived',
    stateBeforeArchive: 'draft',
    returnedAt: expect.any(String),
  });
});
