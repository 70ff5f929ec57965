import type { Job, SyncState } from '../job/types';

function deriveSyncState(job: Job, hasUnsentItems: boolean): SyncState {
  if (job.syncState === 'conflict') {
    return 'conflict';
  }
  if (job.revision === 0) {
    return 'local';
  }
  return hasUnsentItems ? 'pending' : 'synced';
}

/** Only a resolution ends a conflict. */
export function updateSyncState(
  job: Job,
  { hasUnsentItems }: { hasUnsentItems: boolean },
): Job {
  return { ...job, syncState: deriveSyncState(job, hasUnsentItems) };
}

/** Returns the revision of the write that directly follows `revision`. */
export function getNextRevision(revision: number, epoch: number): number {
  return Math.max(revision, epoch) + 1;
}
