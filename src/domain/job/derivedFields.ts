import { computeSchedule } from '../schedule/computeSchedule';
import { isStopFinished, isStopPending, isStopWithdrawn } from './stopQueries';
import type { ActiveJobState, Job } from './types';

function deriveActiveState(job: Job): ActiveJobState {
  const stops = job.stops.filter(stop => !isStopWithdrawn(stop));
  if (stops.length > 0 && stops.every(isStopFinished)) {
    return 'completed';
  }
  if (stops.some(stop => stop.arrivedAt !== null)) {
    return 'in_progress';
  }
  const wasDraft = (job.stateBeforeArchive ?? job.state) === 'draft';
  return wasDraft ? 'draft' : 'planned';
}

/** A stop stays pinned only while it is the first pending stop. */
function derivePinnedStopId({ stops, pinnedStopId }: Job): string | null {
  return stops.find(isStopPending)?.id === pinnedStopId ? pinnedStopId : null;
}

/** Recomputes the state, the pinned stop and the totals after an edit. */
export function updateDerivedFields(job: Job): Job {
  const activeState = deriveActiveState(job);
  const isArchived = job.state === 'archived';
  const schedule = job.stops.length > 0 ? computeSchedule(job) : null;
  return {
    ...job,
    state: isArchived ? 'archived' : activeState,
    stateBeforeArchive: isArchived ? activeState : null,
    pinnedStopId: derivePinnedStopId(job),
    totalDistanceM: schedule?.totalDistanceM ?? null,
    totalDurationS: schedule?.totalDurationS ?? null,
  };
}
