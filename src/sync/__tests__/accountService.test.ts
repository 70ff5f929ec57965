import {
  buildJob,
  buildMedia,
  buildSession,
  buildStop,
} from '../../../testing/builders';
import { JPEG_BYTES } from '../../../testing/createFakePlatform';
import {
  buildFailure,
  buildProfile,
  createSyncFixture,
  type SyncFixture,
} from '../../../testing/createSyncFixture';
import { buildSnapshot } from '../../../testing/storeJobs';
import { createServices } from '../../services/createServices';

const LINK_REQUEST = { code: 'ABCD2345', deviceName: 'Pixel' };

function buildLinkResponse(memberId = 'member-1') {
  const { accessToken, expiresAt, role } = buildSession();
  return { accessToken, expiresAt, role, memberId, company: buildProfile() };
}

async function createUnlinkedFixture() {
  const fixture = await createSyncFixture({
    session: null,
    company: null,
    jobs: [],
  });
  fixture.handlers['POST /link'] = () => buildLinkResponse();
  return fixture;
}

/** Returns a linked phone with an unsent job, a photo and a draft. */
async function createLinkedFixture() {
  const fixture = await createUnlinkedFixture();
  await fixture.account.linkDevice(LINK_REQUEST);
  const photo = buildMedia();
  await fixture.platform.files.appendBytes(photo.localUri, JPEG_BYTES);
  fixture.job = await fixture.jobs.addJob(
    buildJob({ stops: [buildStop({ media: [photo] })] }),
  );
  await fixture.drafts.saveDraft(fixture.job.stops[0].id, 'Half-typed');
  return fixture;
}

function relaunchApp({ platform }: SyncFixture) {
  return createServices(platform, 'http://api.invalid');
}

/** Returns the table of each stored row, or its key if it is metadata. */
async function listStoredRows({ platform: { database } }: SyncFixture) {
  const tables = await database.queryRows<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  const selects = tables.map(
    ({ name }) =>
      `SELECT ${name === 'metadata' ? 'key' : `'${name}'`} AS label FROM ${name}`,
  );
  const rows = await database.queryRows<{ label: string }>(
    selects.join(' UNION ALL '),
  );
  return rows.map(row => row.label);
}

describe('linking', () => {
  it('restores the session at the next launch', async () => {
    const { store } = await relaunchApp(await createLinkedFixture());

    expect(store.getState()).toMatchObject({
      session: buildSession(),
      company: { name: 'Nordic Facilities' },
      member: { name: 'Mika Virtanen' },
    });
  });

  it('keeps the token out of the database', async () => {
    const { platform } = await createLinkedFixture();

    const rows = await platform.database.queryRows('SELECT * FROM metadata');

    expect(JSON.stringify(rows)).not.toContain('test-access-token');
  });

  it('creates no session for a refused code', async () => {
    const { account, handlers, store } = await createUnlinkedFixture();
    handlers['POST /link'] = buildFailure('invalid_code', 400);

    await expect(account.linkDevice(LINK_REQUEST)).rejects.toMatchObject({
      code: 'invalid_code',
    });

    expect(store.getState().session).toBeNull();
  });

  it('repeats its idempotency key after a relaunch, until a link completes', async () => {
    const fixture = await createUnlinkedFixture();
    const failedPost = jest
      .spyOn(fixture.api, 'post')
      .mockRejectedValue(new Error('timeout'));
    await expect(fixture.account.linkDevice(LINK_REQUEST)).rejects.toThrow();
    const { api, account } = await relaunchApp(fixture);
    const post = jest
      .spyOn(api, 'post')
      .mockResolvedValue({ data: buildLinkResponse() });

    await account.linkDevice(LINK_REQUEST);
    await account.linkDevice(LINK_REQUEST);

    const [failedKey, repeatedKey, nextKey] = [
      ...failedPost.mock.calls,
      ...post.mock.calls,
    ].map(([, , config]) => config?.headers?.['Idempotency-Key']);
    expect(repeatedKey).toBe(failedKey);
    expect(nextKey).not.toBe(failedKey);
  });

  it('clears a Keychain token that has no database', async () => {
    const fixture = await createUnlinkedFixture();
    await fixture.platform.secureStorage.writeAccessToken(
      'earlier-installation',
    );

    const { store } = await relaunchApp(fixture);

    expect(store.getState().session).toBeNull();
    expect(await fixture.platform.secureStorage.readAccessToken()).toBeNull();
  });

  it('keeps the jobs and the outbox after a 401 and a relink', async () => {
    const { account, handlers, store, sync, unsentChanges } =
      await createLinkedFixture();
    handlers['GET /company'] = buildFailure('unauthorized', 401);
    await sync.syncNow();
    expect(store.getState()).toMatchObject({
      session: null,
      member: { id: 'member-1' },
    });

    await account.linkDevice(LINK_REQUEST);

    expect(await unsentChanges.getUnsentWork()).toMatchObject({
      changeCount: 1,
      uploadCount: 1,
    });
  });

  it.each([
    [false, 'other_member', 1],
    [true, 'linked', 0],
  ])(
    'as another member, with wipeOtherMember %s, results in %s',
    async (wipeOtherMember, expected, changeCount) => {
      const { account, handlers, unsentChanges } = await createLinkedFixture();
      handlers['POST /link'] = () => buildLinkResponse('member-2');

      expect(
        await account.linkDevice({ ...LINK_REQUEST, wipeOtherMember }),
      ).toBe(expected);

      expect(await unsentChanges.getUnsentWork()).toMatchObject({
        changeCount,
      });
    },
  );
});

describe('refreshing the account', () => {
  it.each([
    [29, 'test-access-token'],
    [27, 'renewed-token'],
  ])('with %d days left, stores the token %s', async (dayCount, expected) => {
    const { sync, store, handlers, platform } = await createLinkedFixture();
    const expiresAt = new Date(
      Date.now() + dayCount * 24 * 3600 * 1000,
    ).toISOString();
    store.setState({ session: buildSession({ expiresAt }) });
    handlers['POST /session/refresh'] = () => ({
      accessToken: 'renewed-token',
      expiresAt,
    });

    await sync.syncNow();

    expect(store.getState().session?.accessToken).toBe(expected);
    expect(await platform.secureStorage.readAccessToken()).toBe(expected);
  });

  it('keeps a new role and the colleagues for an offline launch', async () => {
    const fixture = await createLinkedFixture();
    const colleagues = [{ id: 'member-2', name: 'Sara Niemi', role: 'member' }];
    fixture.handlers['GET /company'] = () => ({
      ...buildProfile(),
      role: 'admin',
    });
    fixture.handlers['GET /members'] = () => colleagues;
    await fixture.syncAndUpload();

    const { store } = await relaunchApp(fixture);

    expect(store.getState()).toMatchObject({
      colleagues,
      session: { role: 'admin' },
    });
  });
});

describe('unlinking', () => {
  it('wipes rows, files, the token and the caches, even if the server is unreachable', async () => {
    const fixture = await createLinkedFixture();
    const { account, platform, queryClient, jobs, job, store } = fixture;
    queryClient.setQueryData(['job', job.id], job);

    await account.unlinkDevice();

    expect(await listStoredRows(fixture)).toEqual(['installationId']);
    expect(platform.files.bytesByPath.size).toBe(0);
    expect(await platform.secureStorage.readAccessToken()).toBeNull();
    expect(await jobs.getJob(job.id)).toBeNull();
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
    expect(store.getState()).toMatchObject({
      session: null,
      company: null,
      member: null,
    });
  });

  it.each(['GET /company', 'POST /sync', 'GET /jobs', 'GET /jobs/new-job'])(
    'writes nothing when the response to %s arrives afterwards',
    async route => {
      const fixture = await createLinkedFixture();
      fixture.serveJob(buildJob({ id: 'new-job' }));
      fixture.respondToItem = ({ id }) => ({
        id,
        status: 'conflict',
        serverCopy: buildSnapshot(fixture.job),
      });
      const handleRequest = fixture.handlers[route];
      fixture.handlers[route] = async body => {
        await fixture.account.unlinkDevice();
        return handleRequest(body);
      };

      await fixture.syncAndUpload();

      expect(await listStoredRows(fixture)).toEqual(['installationId']);
      expect(fixture.store.getState()).toMatchObject({
        company: null,
        syncFailure: null,
      });
    },
  );

  it('refuses the writes of screens that are closing', async () => {
    const fixture = await createLinkedFixture();

    await Promise.allSettled([
      fixture.account.unlinkDevice(),
      fixture.jobs.addJob(buildJob()),
      fixture.drafts.saveDraft(fixture.job.stops[0].id, 'Late'),
    ]);

    expect(await listStoredRows(fixture)).toEqual(['installationId']);
  });

  it('completes an interrupted wipe at the next launch', async () => {
    const fixture = await createLinkedFixture();
    const { files } = fixture.platform;
    jest.spyOn(files, 'deletePath').mockRejectedValueOnce(new Error('killed'));
    await expect(fixture.account.unlinkDevice()).rejects.toThrow('killed');

    await relaunchApp(fixture);

    expect(files.bytesByPath.size).toBe(0);
  });
});
