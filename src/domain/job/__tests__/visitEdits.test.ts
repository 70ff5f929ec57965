import { buildEntry, buildJob, buildStop } from '../../../../testing/builders';
import { saveEntry, setStopStatus } from '../visitEdits';

function buildJobWithFiveEntries() {
  const entries = Array.from({ length: 5 }, () => buildEntry());
  return buildJob({ stops: [buildStop({ id: 'a', entries })] });
}

it('rejects a sixth entry', () => {
  const job = buildJobWithFiveEntries();

  expect(() => saveEntry(job, buildEntry({ stopId: 'a' }))).toThrow(
    'stop a already has 5 entries',
  );
});

it('edits an entry of a stop that has five', () => {
  const job = buildJobWithFiveEntries();
  const entry = { ...job.stops[0].entries[0], note: 'Side door' };

  expect(saveEntry(job, entry).stops[0].entries).toContainEqual(entry);
});

it('keeps the arrival time when an arrived stop is marked done', () => {
  const arrivedAt = '2027-01-08T09:00:00.000Z';
  const stop = buildStop({ id: 'a', status: 'arrived', arrivedAt });
  const change = { status: 'done', now: new Date('2027-01-08T09:20:00.000Z') };

  const job = setStopStatus(buildJob({ stops: [stop] }), 'a', change);

  expect(job.stops[0].arrivedAt).toBe(arrivedAt);
});

it('keeps the object identity of the other stops on a status change', () => {
  const job = buildJob({ stopCount: 2 });
  const change = { status: 'done', now: new Date() };

  const editedJob = setStopStatus(job, job.stops[0].id, change);

  expect(editedJob.stops[1]).toBe(job.stops[1]);
});
