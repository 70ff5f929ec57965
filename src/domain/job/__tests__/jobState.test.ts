import { buildJob, buildStop } from '../../../../testing/builders';
import { updateDerivedFields } from '../derivedFields';
import { archiveJob, markJobPlanned, restoreJob } from '../jobEdits';
import { addStops } from '../stopEdits';
import { ACTIVE_JOB_STATES } from '../types';
import { restoreStopStatus, setStopStatus } from '../visitEdits';

const now = new Date('2027-01-08T09:00:00');

function applyStatuses(job, statuses) {
  return updateDerivedFields(
    statuses.reduce(
      (editedJob, status, index) =>
        setStopStatus(editedJob, job.stops[index].id, { status, now }),
      job,
    ),
  );
}

it.each([
  [['arrived', 'pending'], 'in_progress'],
  [['done', 'pending'], 'in_progress'],
  [['failed', 'pending'], 'in_progress'],
  [['skipped', 'pending'], 'planned'],
  [['done', 'arrived'], 'in_progress'],
  [['done', 'failed'], 'completed'],
  [['skipped', 'skipped'], 'completed'],
])('derives from statuses %j the state %s', (statuses, expectedState) => {
  const job = buildJob({ state: 'planned', stopCount: 2 });

  expect(applyStatuses(job, statuses).state).toBe(expectedState);
});

it('does not complete a job without stops', () => {
  expect(updateDerivedFields(buildJob()).state).toBe('draft');
});

it('completes a job whose only unfinished stop is withdrawn', () => {
  const withdrawnStop = buildStop({ withdrawnAt: now.toISOString() });
  const job = buildJob({ stops: [buildStop(), withdrawnStop] });

  expect(applyStatuses(job, ['done']).state).toBe('completed');
});

it('reopens a completed job when a status is undone', () => {
  const job = buildJob({ state: 'planned', stopCount: 2 });
  const completedJob = applyStatuses(job, ['done', 'done']);

  const editedJob = restoreStopStatus(completedJob, job.stops[1]);

  expect(updateDerivedFields(editedJob).state).toBe('in_progress');
});

it('reopens a completed job when a stop is added', () => {
  const completedJob = applyStatuses(buildJob({ stopCount: 1 }), ['done']);

  const editedJob = addStops(completedJob, [buildStop()]);

  expect(updateDerivedFields(editedJob).state).toBe('in_progress');
});

it.each([
  ['draft', 'planned'],
  ['in_progress', 'in_progress'],
])('markJobPlanned changes %s to %s', (state, expectedState) => {
  expect(markJobPlanned(buildJob({ state })).state).toBe(expectedState);
});

it.each(ACTIVE_JOB_STATES)('restores an archived %s job', state => {
  expect(restoreJob(archiveJob(buildJob({ state }))).state).toBe(state);
});
