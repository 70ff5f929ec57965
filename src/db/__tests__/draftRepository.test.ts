import { createSyncFixture } from '../../../testing/createSyncFixture';
import { createTestServices } from '../../../testing/createTestServices';
import { addStops, removeStop } from '../../domain/job/stopEdits';

async function createFixtureWithDraft() {
  const fixture = await createSyncFixture();
  const [stop] = fixture.job.stops;
  await fixture.drafts.saveDraft(stop.id, 'Gate');
  return { ...fixture, stop };
}

it('replaces the draft of a stop', async () => {
  const { drafts, stop } = await createFixtureWithDraft();

  await drafts.saveDraft(stop.id, 'Gate code');

  expect(await drafts.getDraft(stop.id)).toBe('Gate code');
});

it('deletes the draft of a stop', async () => {
  const { drafts, stop } = await createFixtureWithDraft();

  await drafts.deleteDraft(stop.id);

  expect(await drafts.getDraft(stop.id)).toBeNull();
});

it('deletes the drafts of a job that the member deletes', async () => {
  const { drafts, stop, jobs, job } = await createFixtureWithDraft();

  await jobs.deleteJob(job.id);

  expect(await drafts.getDraft(stop.id)).toBeNull();
});

it('deletes the drafts of a job that the company deletes', async () => {
  const { drafts, stop, job, handlers, sync } = await createFixtureWithDraft();
  const tombstone = { id: job.id, revision: 2, deleted: true };
  handlers['GET /jobs'] = () => ({ epoch: 0, jobs: [tombstone] });

  await sync.syncNow();

  expect(await drafts.getDraft(stop.id)).toBeNull();
});

it('keeps the draft of a stop whose removal is undone', async () => {
  const { drafts, stop, jobs, job } = await createFixtureWithDraft();
  await jobs.editJob(job.id, storedJob => removeStop(storedJob, stop.id));

  await jobs.editJob(job.id, storedJob => addStops(storedJob, [stop]));

  expect(await drafts.getDraft(stop.id)).toBe('Gate');
});

it('deletes the draft of a removed stop at the next launch', async () => {
  const { platform, stop, jobs, job } = await createFixtureWithDraft();
  await jobs.editJob(job.id, storedJob => removeStop(storedJob, stop.id));

  const { drafts } = await createTestServices(platform);

  expect(await drafts.getDraft(stop.id)).toBeNull();
});
