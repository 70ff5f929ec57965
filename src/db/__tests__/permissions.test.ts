import {
  buildCompany,
  buildJob,
  buildMedia,
  buildSession,
  buildStop,
} from '../../../testing/builders';
import { createFakePlatform } from '../../../testing/createFakePlatform';
import {
  createTestServices,
  type TestServicesOptions,
} from '../../../testing/createTestServices';
import { buildStatusEdit, getStatuses } from '../../../testing/jobEdits';
import { addStops } from '../../domain/job/stopEdits';
import type { JobEdit } from '../../domain/job/types';
import { addMedia } from '../../domain/job/visitEdits';
import type { Services } from '../../services/createServices';

const job = buildJob({ stopCount: 3, shared: true, sharedFrom: 'Anna' });

const addStop: JobEdit = current =>
  addStops(current, [buildStop({ jobId: job.id })]);
const addPhoto: JobEdit = current =>
  addMedia(current, buildMedia({ stopId: job.stops[0].id }));

async function createServicesWithJob(options: TestServicesOptions) {
  return createTestServices(await createFakePlatform(), {
    jobs: [job],
    ...options,
  });
}

type Write = (services: Services) => Promise<unknown>;

describe.each<[string, TestServicesOptions]>([
  ['no session', { session: null }],
  [
    'an expired contract',
    { company: buildCompany({ contractState: 'expired' }) },
  ],
  [
    'a suspended contract',
    { company: buildCompany({ contractState: 'suspended' }) },
  ],
])('with %s', (_state, options) => {
  it.each<[string, Write]>([
    ['addJob', ({ jobs }) => jobs.addJob(buildJob())],
    ['editJob', ({ jobs }) => jobs.editJob(job.id, buildStatusEdit(0, 'done'))],
    ['deleteJob', ({ jobs }) => jobs.deleteJob(job.id)],
    ['shareJob', ({ jobs }) => jobs.shareJob(job.id, 'member-2')],
    ['returnJob', ({ jobs }) => jobs.returnJob(job.id)],
    [
      'resolveConflict',
      ({ unsentChanges }) => unsentChanges.resolveConflict(job.id, 'phone'),
    ],
  ])('refuses %s', async (_method, write) => {
    const services = await createServicesWithJob(options);

    await expect(write(services)).rejects.toMatchObject({
      reason: 'read_only',
    });
  });

  it('keeps jobs readable', async () => {
    const { jobs } = await createServicesWithJob(options);

    expect(await jobs.getJob(job.id)).toMatchObject({ name: 'Test job' });
  });
});

describe('with every scope off and a limit below the size of a job', () => {
  const scope = {
    import: false,
    share: false,
    media: false,
    maxStopsPerJob: 2,
  };
  const options = {
    company: buildCompany({ scope }),
    session: buildSession({ role: 'admin' }),
  };

  it.each<[string, string, Write]>([
    [
      'a further stop',
      'stop_limit',
      ({ jobs }) => jobs.editJob(job.id, addStop),
    ],
    [
      'a new job past the limit',
      'stop_limit',
      ({ jobs }) => jobs.addJob(buildJob({ stopCount: 3 })),
    ],
    ['a photo', 'media', ({ jobs }) => jobs.editJob(job.id, addPhoto)],
    [
      'imported stops',
      'import',
      ({ jobs }) => jobs.editJob(job.id, addStop, 'canImport'),
    ],
    [
      'a job file',
      'import',
      ({ jobs }) => jobs.addJob(buildJob({ shared: true })),
    ],
    ['a share', 'share', ({ jobs }) => jobs.shareJob(job.id, 'member-2')],
  ])('refuses %s with the reason %s', async (_write, reason, write) => {
    const services = await createServicesWithJob(options);

    await expect(write(services)).rejects.toMatchObject({ reason });
  });

  it('still logs visits', async () => {
    const { jobs } = await createServicesWithJob(options);

    const edited = await jobs.editJob(job.id, buildStatusEdit(2, 'done'));

    expect(getStatuses(edited)).toEqual(['pending', 'pending', 'done']);
  });

  it('accepts a new job that is exactly at the limit', async () => {
    const { jobs } = await createServicesWithJob(options);

    expect((await jobs.addJob(buildJob({ stopCount: 2 }))).stops).toHaveLength(
      2,
    );
  });
});
