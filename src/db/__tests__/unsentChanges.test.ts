import {
  buildEntry,
  buildJob,
  buildMedia,
  buildSession,
  buildStop,
} from '../../../testing/builders';
import {
  createTestServices,
  type TestServicesOptions,
} from '../../../testing/createTestServices';
import {
  buildRenameEdit,
  buildStatusEdit,
  getStatuses,
} from '../../../testing/jobEdits';
import { SQLITE_VERSIONS } from '../../../testing/sqliteVersions';
import { archiveJob } from '../../domain/job/jobEdits';
import { selectQueuedItems } from '../outboxRows';

describe.each(SQLITE_VERSIONS)('unsent changes on %s', (_, createPlatform) => {
  const job = buildJob({ stopCount: 2 });
  const conflicts = [
    {
      phoneJob: buildStatusEdit(0, 'done')(job),
      companyJob: buildRenameEdit('Replanned')(job),
    },
  ];

  async function createServices(options: TestServicesOptions = {}) {
    return createTestServices(await createPlatform(), options);
  }

  it('counts the unsent work of all jobs, or of one', async () => {
    const photoJob = buildJob({
      stops: [buildStop({ media: [buildMedia()] })],
    });
    const rejectedJobs = [{ job: buildJob(), errorCode: 'invalid_change' }];
    const { unsentChanges } = await createServices({
      jobs: [photoJob],
      conflicts,
      rejectedJobs,
    });

    expect(await unsentChanges.getUnsentWork()).toEqual({
      changeCount: 2,
      uploadCount: 1,
      rejectedCount: 1,
      conflictCount: 1,
    });
    expect(await unsentChanges.getUnsentWork(photoJob.id)).toEqual({
      changeCount: 1,
      uploadCount: 1,
      rejectedCount: 0,
      conflictCount: 0,
    });
  });

  it('describes a conflict with both copies, the writer and the differences', async () => {
    const { unsentChanges } = await createServices({ conflicts });

    expect(await unsentChanges.getConflict(job.id)).toMatchObject({
      phoneJob: { name: 'Test job' },
      companyJob: { name: 'Replanned' },
      changedBy: { kind: 'console', name: 'Anna Korhonen' },
      differences: { fields: ['name'], stops: [{ aspects: ['status'] }] },
    });
  });

  it('reads a conflicting copy that is larger than one Android row', async () => {
    const buildLargeStop = () =>
      buildStop({ entries: [buildEntry()], legPolyline: 'x'.repeat(30_000) });
    const companyJob = buildJob({
      id: job.id,
      stops: Array.from({ length: 75 }, buildLargeStop),
    });
    const { unsentChanges } = await createServices({
      conflicts: [{ phoneJob: job, companyJob }],
    });

    expect(
      (await unsentChanges.getConflict(job.id))?.companyJob.stops,
    ).toHaveLength(75);
  });

  it('keeps logging, and the conflict, until it is resolved', async () => {
    const { jobs } = await createServices({ conflicts });

    const edited = await jobs.editJob(job.id, buildStatusEdit(1, 'failed'));

    expect([edited.syncState, ...getStatuses(edited)]).toEqual([
      'conflict',
      'done',
      'failed',
    ]);
  });

  it('queues the resolution ahead of a waiting share', async () => {
    const session = buildSession({ role: 'admin' });
    const { jobs, unsentChanges, platform } = await createServices({
      conflicts,
      session,
    });
    await jobs.shareJob(job.id, 'member-2');

    await unsentChanges.resolveConflict(job.id, 'company');

    expect(await selectQueuedItems(platform.database)).toMatchObject([
      { op: 'job.patch' },
      { op: 'job.share' },
    ]);
  });

  it('lists rejected changes without the names of archived jobs', async () => {
    const { unsentChanges } = await createServices({
      rejectedJobs: [
        { job, errorCode: 'stop_limit' },
        { job: archiveJob(buildJob()), errorCode: 'invalid_change' },
      ],
    });

    expect(await unsentChanges.listRejectedChanges()).toMatchObject([
      { jobName: 'Test job', op: 'job.put', errorCode: 'stop_limit' },
      { jobName: null, errorCode: 'invalid_change' },
    ]);
  });
});
