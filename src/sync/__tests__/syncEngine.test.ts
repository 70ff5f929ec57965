import { buildCompany, buildJob } from '../../../testing/builders';
import {
  buildFailure,
  buildProfile,
  createSyncFixture,
} from '../../../testing/createSyncFixture';
import { buildRenameEdit, buildStatusEdit } from '../../../testing/jobEdits';

const SECOND_MS = 1000;
const MINUTE_MS = 60_000;

let sockets: FakeSocket[];

class FakeSocket {
  onopen?: () => void;
  onmessage?: (message: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    sockets.push(this);
  }
}

beforeEach(() => {
  sockets = [];
  Object.assign(globalThis, { WebSocket: FakeSocket });
});
afterEach(() => jest.useRealTimers());

const advanceTime = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

function receiveEvent(event: object) {
  sockets[0].onmessage?.({ data: JSON.stringify(event) });
  return advanceTime();
}

/** `routes` records the requests that follow the launch. */
async function startEngine() {
  const fixture = await createSyncFixture();
  jest.useFakeTimers();
  fixture.sync.start();
  await advanceTime();
  const routes: string[] = [];
  fixture.api.interceptors.request.use(config => {
    routes.push(`${config.method} ${config.url}`);
    return config;
  });
  return Object.assign(fixture, { routes });
}

async function startEngineWithFailedPush() {
  const fixture = await startEngine();
  fixture.respondToItem = buildFailure();
  await fixture.jobs.editJob(fixture.job.id, buildStatusEdit(0, 'done'));
  await advanceTime();
  return fixture;
}

describe('the sync engine', () => {
  it('makes no request and sets no timer before it is started', async () => {
    const { jobs, job, pushedBatches } = await createSyncFixture();
    jest.useFakeTimers();

    await jobs.editJob(job.id, buildStatusEdit(0, 'done'));
    await advanceTime();

    expect([
      pushedBatches.length,
      sockets.length,
      jest.getTimerCount(),
    ]).toEqual([0, 0, 0]);
  });

  it('records the time of the sync at launch', async () => {
    const { store } = await startEngine();

    expect(store.getState().company?.lastSyncAt).toBe(new Date().toISOString());
  });

  it('only pushes after an edit', async () => {
    const { jobs, job, routes } = await startEngine();

    await jobs.editJob(job.id, buildStatusEdit(0, 'done'));
    await advanceTime(MINUTE_MS);

    expect(routes).toEqual(['post /sync']);
  });

  it('refreshes, pushes and pulls when the phone is online again', async () => {
    const { jobs, job, routes, platform } = await startEngine();
    platform.connectivity.setState({ isOnline: false });
    await jobs.editJob(job.id, buildStatusEdit(0, 'done'));
    await advanceTime(MINUTE_MS);

    platform.connectivity.setState({ isOnline: true });
    await advanceTime();

    expect(routes).toEqual(['get /company', 'post /sync', 'get /jobs']);
  });

  it('keeps the queue and turns read-only when the contract has ended', async () => {
    const fixture = await startEngine();
    fixture.respondToItem = buildFailure('contract_inactive', 403);
    fixture.handlers['GET /company'] = () =>
      buildProfile(buildCompany({ contractState: 'expired' }));

    await fixture.jobs.editJob(fixture.job.id, buildStatusEdit(0, 'done'));
    await advanceTime(60 * MINUTE_MS);

    expect(fixture.routes).toEqual(['post /sync', 'get /company']);
    expect(await fixture.unsentChanges.getUnsentWork()).toMatchObject({
      changeCount: 1,
    });
  });

  it('leaves no timer or socket when it is stopped', async () => {
    const { sync } = await startEngineWithFailedPush();

    sync.stop();

    expect(jest.getTimerCount()).toBe(0);
    expect(sockets[0].close).toHaveBeenCalled();
  });
});

describe('backoff', () => {
  it('retries after 5 s, 30 s, 2 min and then every 10 min', async () => {
    const fixture = await startEngineWithFailedPush();
    const delaysS: number[] = [];
    let previousTime = Date.now();
    fixture.respondToItem = () => {
      delaysS.push((Date.now() - previousTime) / SECOND_MS);
      previousTime = Date.now();
      return buildFailure()();
    };

    await advanceTime(25 * MINUTE_MS);

    expect(delaysS).toEqual([5, 30, 120, 600, 600]);
  });

  it('records the attempts and the next try on the item', async () => {
    const { platform } = await startEngineWithFailedPush();

    await advanceTime(5 * SECOND_MS);

    expect(
      await platform.database.queryRows(
        'SELECT attempts, nextTryAt FROM outbox',
      ),
    ).toEqual([
      {
        attempts: 2,
        nextTryAt: new Date(Date.now() + 30 * SECOND_MS).toISOString(),
      },
    ]);
  });

  it.each(['reconnect', 'foreground', 'Sync now'])(
    'is skipped 5 s into its 10 minutes by %s',
    async trigger => {
      const fixture = await startEngineWithFailedPush();
      await advanceTime((5 + 30 + 120 + 5) * SECOND_MS);
      fixture.respondToItem = fixture.acceptItem;

      if (trigger === 'reconnect') {
        fixture.platform.connectivity.setState({ isOnline: false });
        fixture.platform.connectivity.setState({ isOnline: true });
      } else if (trigger === 'foreground') {
        fixture.sync.handleForeground();
      } else {
        void fixture.sync.syncNow();
      }
      await advanceTime();

      expect(await fixture.jobs.getJob(fixture.job.id)).toMatchObject({
        syncState: 'synced',
      });
      expect(fixture.store.getState().syncFailure).toBeNull();
    },
  );

  it('delays further edits of the failed job, but not another job', async () => {
    const { jobs, job, pushedBatches } = await startEngineWithFailedPush();

    await jobs.editJob(job.id, buildStatusEdit(1, 'done'));
    await jobs.addJob(buildJob());
    await advanceTime();

    expect(pushedBatches.slice(1)).toMatchObject([[{ op: 'job.put' }]]);
  });

  it('retries on time after the clock is set back by a day', async () => {
    const { pushedBatches } = await startEngineWithFailedPush();
    jest.setSystemTime(Date.now() - 24 * 60 * MINUTE_MS);

    await advanceTime(5 * SECOND_MS);

    expect(pushedBatches).toHaveLength(2);
  });
});

describe('change events', () => {
  it('authenticate with a message, and never with the URL', async () => {
    await startEngine();

    sockets[0].onopen?.();

    expect(sockets[0].url).toBe('ws://api.invalid/events');
    expect(sockets[0].send).toHaveBeenCalledWith(
      expect.stringContaining('test-access-token'),
    );
  });

  it.each([
    [{ type: 'company' }, ['get /company']],
    [{ type: 'resync' }, ['get /company', 'get /jobs']],
    [{ type: 'unknown' }, []],
  ])('of the form %j cause the requests %j', async (event, expectedRoutes) => {
    const { routes } = await startEngine();

    await receiveEvent(event);

    expect(routes).toEqual(expectedRoutes);
  });

  it('fetch only the job that they name', async () => {
    const { routes, job, serveJob } = await startEngine();
    serveJob(buildRenameEdit('Replanned')(job));

    await receiveEvent({ type: 'job', jobId: job.id });

    expect(routes).toEqual([`get /jobs/${job.id}`]);
  });

  it('look for the tombstone of a job that is not found', async () => {
    const { routes, job, handlers } = await startEngine();
    handlers[`GET /jobs/${job.id}`] = buildFailure('job_not_found', 404);

    await receiveEvent({ type: 'job', jobId: job.id });

    expect(routes).toEqual([`get /jobs/${job.id}`, 'get /jobs']);
  });

  it('resume on a new socket after a disconnection', async () => {
    await startEngine();

    sockets[0].onclose?.({ code: 1006 });
    await advanceTime(8 * SECOND_MS);

    expect(sockets).toHaveLength(2);
  });

  it('end the session when the device is revoked', async () => {
    const { store, handlers } = await startEngine();
    handlers['GET /company'] = buildFailure('unauthorized', 401);

    sockets[0].onclose?.({ code: 4401 });
    await advanceTime();

    expect([store.getState().session, jest.getTimerCount()]).toEqual([null, 0]);
  });
});
