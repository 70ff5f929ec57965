import type { ItemResult } from '../api/jobs';
import { buildConflictWrites } from '../db/conflictRows';
import { buildNeedsFetchUpdate } from '../db/jobRows';
import type { StorageWriter } from '../db/jobStorage';
import {
  buildEditsDelete,
  buildRejectionUpdate,
  type QueuedItem,
  selectUnsentItemIds,
} from '../db/outboxRows';
import { buildDelete } from '../db/statements';
import { mergeServerCopy, resendJob } from '../db/syncWrites';
import { areJobsEquivalent } from '../domain/sync/compareJobs';
import { decodeSnapshot } from '../domain/sync/jobDocument';
import { isEditOperation } from '../domain/sync/operations';
import { getNextRevision, updateSyncState } from '../domain/sync/syncState';
import type { SqlStatement } from '../platform/database';

type ItemOutcome = QueuedItem & ItemResult;

/** The server applied none of the job's items from a blocking result on. */
function isBlocking(result: ItemResult): boolean {
  return (
    result.status === 'conflict' ||
    (result.status === 'rejected' && result.code === 'whole_job_required')
  );
}

/** Takes one job's accepted and rejected items out of the queue. */
async function dequeueItems(
  writer: StorageWriter,
  jobId: string,
  outcomes: ItemOutcome[],
  epoch: number,
): Promise<void> {
  const job = await writer.getJob(jobId);
  const unsentIds = new Set(await selectUnsentItemIds(writer.database, jobId));
  const statements: SqlStatement[] = [];
  let revision = job?.revision ?? 0;
  let needsFetch = false;

  for (const outcome of outcomes) {
    if (outcome.status === 'rejected') {
      statements.push(buildRejectionUpdate(outcome.id, outcome.code));
    }
    if (outcome.status === 'accepted') {
      statements.push(buildDelete('outbox', outcome.id));
      needsFetch ||= outcome.op === 'job.return';
      if (isEditOperation(outcome)) {
        // A gap is a write that causes no conflict, such as a withdrawal.
        needsFetch ||= outcome.revision !== getNextRevision(revision, epoch);
        revision = outcome.revision;
      }
    }
    if (outcome.status === 'accepted' || outcome.op === 'job.share') {
      unsentIds.delete(outcome.id);
    }
  }
  if (needsFetch) {
    statements.push(buildNeedsFetchUpdate(jobId, true));
  }

  if (job) {
    const hasUnsentItems = unsentIds.size > 0;
    const after = updateSyncState({ ...job, revision }, { hasUnsentItems });
    await writer.saveJob(job, after, statements);
  } else {
    await writer.saveRecords(statements);
  }
}

async function handleBlockingOutcome(
  writer: StorageWriter,
  outcome: ItemOutcome,
): Promise<void> {
  const job = await writer.getJob(outcome.jobId);
  if (!job) {
    // The member deleted the job, after a warning about its unsent work.
    await writer.saveRecords([buildEditsDelete(outcome.jobId)]);
  } else if (outcome.status !== 'conflict') {
    await resendJob(writer, job);
  } else if (!outcome.serverCopy) {
    throw new Error(`the conflict of job ${job.id} has no serverCopy`);
  } else if (areJobsEquivalent(job, decodeSnapshot(outcome.serverCopy))) {
    await mergeServerCopy(writer, job, outcome.serverCopy, 'phone');
  } else {
    const statements = buildConflictWrites(outcome.serverCopy);
    await writer.saveJob(job, { ...job, syncState: 'conflict' }, statements);
  }
}

export async function applyPushOutcomes(
  writer: StorageWriter,
  outcomes: ItemOutcome[],
  epoch: number,
): Promise<void> {
  for (const jobId of new Set(outcomes.map(outcome => outcome.jobId))) {
    const jobOutcomes = outcomes.filter(outcome => outcome.jobId === jobId);
    const finalOutcomes = jobOutcomes.filter(outcome => !isBlocking(outcome));
    if (finalOutcomes.length > 0) {
      await dequeueItems(writer, jobId, finalOutcomes, epoch);
    }
    const blockingOutcome = jobOutcomes.find(isBlocking);
    if (blockingOutcome) {
      await handleBlockingOutcome(writer, blockingOutcome);
    }
  }
}
