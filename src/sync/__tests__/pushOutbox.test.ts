import {
  buildEntry,
  buildJob,
  buildSession,
  buildStop,
} from '../../../testing/builders';
import {
  buildFailure,
  buildProfile,
  createSyncFixture,
  type SyncFixture,
} from '../../../testing/createSyncFixture';
import {
  buildRenameEdit,
  buildStatusEdit,
  getStatuses,
} from '../../../testing/jobEdits';
import { buildSnapshot } from '../../../testing/storeJobs';
import { STOP_STATUSES } from '../../domain/job/types';

function rejectItems(fixture: SyncFixture, code: string, op = 'job.patch') {
  fixture.respondToItem = item =>
    item.op === op
      ? { id: item.id, status: 'rejected', code, message: '' }
      : fixture.acceptItem(item);
}

function getPushedOps({ pushedBatches }: SyncFixture) {
  return pushedBatches.flat().map(item => item.op);
}

async function createFixtureWithEdit() {
  const fixture = await createSyncFixture();
  await fixture.jobs.editJob(fixture.job.id, buildStatusEdit(0, 'done'));
  return fixture;
}

describe('pushing the outbox', () => {
  it('empties the outbox and marks the job synced', async () => {
    const { sync, jobs, job, unsentChanges } = await createFixtureWithEdit();

    expect(await sync.syncNow()).toBe(true);

    expect(await jobs.getJob(job.id)).toMatchObject({
      syncState: 'synced',
      revision: 2,
    });
    expect(await unsentChanges.getUnsentWork()).toMatchObject({
      changeCount: 0,
    });
  });

  it.each(STOP_STATUSES.slice(1))(
    'sends at most 2 KB to mark one of 200 stops %s',
    async status => {
      const stops = Array.from({ length: 200 }, (_, index) =>
        buildStop({
          place: {
            label: 'Stop',
            address: 'Street',
            lat: 60,
            lng: index / 1000,
          },
          travelDurationS: 60,
          legPolyline: 'x'.repeat(500),
          entries: [buildEntry({ note: 'x'.repeat(1000) })],
        }),
      );
      const { sync, jobs, job, api } = await createSyncFixture({
        jobs: [buildJob({ stops, syncState: 'synced' })],
      });
      await jobs.editJob(job.id, buildStatusEdit(100, status));
      const post = jest.spyOn(api, 'post');

      await sync.syncNow();

      expect(post).toHaveBeenCalledTimes(1);
      expect(
        Buffer.byteLength(JSON.stringify(post.mock.calls[0][1])),
      ).toBeLessThan(2000);
    },
  );

  it('splits a long queue into batches of 100', async () => {
    const { sync, jobs, job, pushedBatches } = await createSyncFixture();
    for (let index = 0; index < 101; index++) {
      await jobs.editJob(job.id, buildRenameEdit(`Name ${index}`));
    }

    await sync.syncNow();

    expect(pushedBatches.map(batch => batch.length)).toEqual([100, 1]);
  });

  it('keeps the job pending until an edit made during the push is accepted', async () => {
    const fixture = await createFixtureWithEdit();
    const { sync, jobs, job } = fixture;
    fixture.respondToItem = async item => {
      await jobs.editJob(job.id, buildStatusEdit(1, 'failed'));
      fixture.respondToItem = buildFailure();
      return fixture.acceptItem(item);
    };
    fixture.serveJob(buildStatusEdit(0, 'done')(job), { revision: 3 });

    await sync.syncNow();

    const stored = (await jobs.getJob(job.id))!;
    expect([stored.syncState, ...getStatuses(stored)]).toEqual([
      'pending',
      'done',
      'failed',
      'pending',
    ]);
  });

  it.each([
    ['the HTML of a captive portal', () => '<html>Sign in</html>'],
    ['unrelated JSON', () => ({ status: 'ok' })],
    ['no result', () => ({ epoch: 0, results: [] })],
    ['a network error', buildFailure()],
  ])('keeps the item after %s', async (_response, handler) => {
    const { sync, store, handlers, unsentChanges } =
      await createFixtureWithEdit();
    handlers['POST /sync'] = handler;

    expect(await sync.syncNow()).toBe(false);

    expect(store.getState()).toMatchObject({
      syncFailure: { code: 'unreachable' },
      company: { lastSyncAt: null },
    });
    expect(await unsentChanges.getUnsentWork()).toMatchObject({
      changeCount: 1,
    });
  });

  it('sends the whole job when the server cannot apply a patch', async () => {
    const fixture = await createFixtureWithEdit();
    rejectItems(fixture, 'whole_job_required');

    await fixture.sync.syncNow();

    expect(getPushedOps(fixture)).toEqual(['job.patch', 'job.put']);
  });
});

describe('an item that cannot be sent', () => {
  async function syncWithSecondJob(fixture: SyncFixture) {
    const { id } = await fixture.jobs.addJob(buildJob());
    await fixture.sync.syncNow();
    return id;
  }

  function failFirstJob(fixture: SyncFixture, fail: () => never) {
    fixture.respondToItem = item =>
      item.payload.jobId === fixture.job.id ? fail() : fixture.acceptItem(item);
  }

  it('is rejected alone when it is corrupt', async () => {
    const fixture = await createFixtureWithEdit();
    await fixture.platform.database.executeBatch([
      { sql: "UPDATE outbox SET payload = '{'" },
    ]);

    await syncWithSecondJob(fixture);

    expect(await fixture.unsentChanges.getUnsentWork()).toMatchObject({
      changeCount: 0,
      rejectedCount: 1,
    });
  });

  it('is rejected alone when the server refuses its size', async () => {
    const fixture = await createFixtureWithEdit();
    failFirstJob(fixture, buildFailure('too_large', 413));

    await syncWithSecondJob(fixture);

    expect(await fixture.unsentChanges.getUnsentWork()).toMatchObject({
      changeCount: 0,
      rejectedCount: 1,
    });
  });

  it('blocks another job for at most two retries when it crashes the server', async () => {
    const fixture = await createFixtureWithEdit();
    failFirstJob(fixture, buildFailure());
    const secondJobId = await syncWithSecondJob(fixture);

    await fixture.sync.syncNow();
    await fixture.sync.syncNow();

    expect(await fixture.jobs.getJob(secondJobId)).toMatchObject({
      syncState: 'synced',
    });
  });
});

describe('a conflict', () => {
  it('marks the job, and stops sending its items', async () => {
    const fixture = await createFixtureWithEdit();
    const serverCopy = buildSnapshot(buildRenameEdit('Replanned')(fixture.job));
    fixture.respondToItem = ({ id }) => ({
      id,
      status: 'conflict',
      serverCopy,
    });

    await fixture.sync.syncNow();
    await fixture.sync.syncNow();

    expect(await fixture.jobs.getJob(fixture.job.id)).toMatchObject({
      syncState: 'conflict',
      name: 'Test job',
    });
    expect(fixture.pushedBatches).toHaveLength(1);
  });

  it('ends by itself when both copies are equal', async () => {
    const fixture = await createFixtureWithEdit();
    const serverCopy = buildSnapshot(
      (await fixture.jobs.getJob(fixture.job.id))!,
    );
    fixture.respondToItem = ({ id }) => ({
      id,
      status: 'conflict',
      serverCopy,
    });

    await fixture.sync.syncNow();

    expect(await fixture.jobs.getJob(fixture.job.id)).toMatchObject({
      syncState: 'synced',
      revision: 2,
    });
  });
});

describe('a rejected change', () => {
  async function createFixtureWithRejection() {
    const fixture = await createFixtureWithEdit();
    rejectItems(fixture, 'invalid_change');
    await fixture.sync.syncNow();
    const [{ id }] = await fixture.unsentChanges.listRejectedChanges();
    return Object.assign(fixture, { changeId: id });
  }

  it('is not overwritten by a pull', async () => {
    const { sync, jobs, job, serveJob } = await createFixtureWithRejection();
    serveJob(job);

    await sync.syncNow();

    expect((await jobs.getJob(job.id))!.stops[0].status).toBe('done');
  });

  it('is retried as the current copy of its job', async () => {
    const fixture = await createFixtureWithRejection();

    await fixture.unsentChanges.retryRejectedChange(fixture.changeId);
    await fixture.sync.syncNow();

    expect(getPushedOps(fixture)).toEqual(['job.patch', 'job.put']);
    expect(await fixture.unsentChanges.listRejectedChanges()).toEqual([]);
  });

  it("is replaced by the company's copy when it is discarded", async () => {
    const { sync, jobs, job, serveJob, unsentChanges, changeId } =
      await createFixtureWithRejection();
    serveJob(job, { revision: 1 });

    await unsentChanges.discardRejectedChange(changeId);
    await sync.syncNow();

    expect(await jobs.getJob(job.id)).toMatchObject({
      syncState: 'synced',
      state: 'draft',
    });
  });

  it('is sent again unchanged when it is a share', async () => {
    const fixture = await createSyncFixture({
      session: buildSession({ role: 'admin' }),
    });
    fixture.handlers['GET /company'] = () => ({
      ...buildProfile(),
      role: 'admin',
    });
    await fixture.jobs.shareJob(fixture.job.id, 'member-2');
    rejectItems(fixture, 'share_not_allowed', 'job.share');
    await fixture.sync.syncNow();
    const [[share]] = fixture.pushedBatches;

    await fixture.unsentChanges.retryRejectedChange(share.id);
    await fixture.sync.syncNow();

    expect(fixture.pushedBatches).toEqual([[share], [share]]);
  });
});
