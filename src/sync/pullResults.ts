import { buildConflictWrites } from '../db/conflictRows';
import { buildNeedsFetchUpdate } from '../db/jobRows';
import type { StorageWriter } from '../db/jobStorage';
import { buildRejectedItemsDelete } from '../db/outboxRows';
import { hasUnsentWork } from '../db/syncQueries';
import type { Job } from '../domain/job/types';
import { decodeSnapshot } from '../domain/sync/jobDocument';
import type { JobSnapshot } from '../domain/sync/types';
import { applyWithdrawals } from '../domain/sync/withdrawals';

/**
 * Stores the server's copy, unless the local copy has unsent work. Resolves with
 * the job if it is new to this phone.
 */
export async function applySnapshot(
  writer: StorageWriter,
  snapshot: JobSnapshot,
): Promise<Job | null> {
  const jobId = snapshot.job.id;
  const localJob = await writer.getJob(jobId);
  if (localJob && snapshot.revision < localJob.revision) {
    return null;
  }
  const serverJob = decodeSnapshot(snapshot, localJob);
  if (!(await hasUnsentWork(writer.database, jobId))) {
    await writer.saveJob(localJob, serverJob, [
      buildNeedsFetchUpdate(jobId, false),
    ]);
    return localJob ? null : serverJob;
  }
  if (localJob) {
    // Withdrawals cannot wait: the member would drive to another member's stop.
    await writer.saveJob(localJob, applyWithdrawals(localJob, serverJob), [
      buildNeedsFetchUpdate(jobId, true),
      ...(localJob.syncState === 'conflict'
        ? buildConflictWrites(snapshot)
        : []),
    ]);
  }
  return null;
}

/** Removes a deleted job, or defers that until its unsent work is accepted. */
export async function applyTombstone(
  writer: StorageWriter,
  jobId: string,
): Promise<void> {
  const job = await writer.getJob(jobId);
  if (await hasUnsentWork(writer.database, jobId)) {
    await writer.saveRecords([buildNeedsFetchUpdate(jobId, true)]);
  } else if (job) {
    await writer.removeJob(job, [buildRejectedItemsDelete(jobId)]);
  }
}
