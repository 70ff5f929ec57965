import { compareJobs } from '../domain/sync/compareJobs';
import { decodeSnapshot } from '../domain/sync/jobDocument';
import { isEditOperation } from '../domain/sync/operations';
import type {
  ConflictChoice,
  JobConflict,
  RejectedChange,
  UnsentWork,
} from '../domain/sync/types';
import { selectConflictSnapshot } from './conflictRows';
import { buildNeedsFetchUpdate } from './jobRows';
import type { JobStorage, StorageWriter } from './jobStorage';
import type { RunMemberWrite } from './memberWrites';
import { buildRejectionUpdate } from './outboxRows';
import { buildDelete } from './statements';
import { selectRejectedChanges, selectUnsentWork } from './syncQueries';
import { mergeServerCopy, resendJob } from './syncWrites';

/** The work that the server has not accepted, and what the member can do. */
export interface UnsentChanges {
  /** Counts the work of one job, or of all jobs. */
  getUnsentWork(jobId?: string): Promise<UnsentWork>;
  listRejectedChanges(): Promise<RejectedChange[]>;
  retryRejectedChange(id: string): Promise<void>;
  /** The company's copy of the job then replaces the change. */
  discardRejectedChange(id: string): Promise<void>;
  getConflict(jobId: string): Promise<JobConflict | null>;
  resolveConflict(jobId: string, choice: ConflictChoice): Promise<void>;
}

async function retryChange(
  writer: StorageWriter,
  change: RejectedChange,
): Promise<void> {
  const job = await writer.getJob(change.jobId);
  if (job && isEditOperation(change)) {
    // The item itself would overwrite the edits that were accepted after it.
    await resendJob(writer, job);
  } else {
    await writer.saveRecords([buildRejectionUpdate(change.id, null)]);
  }
}

function discardChange(
  writer: StorageWriter,
  change: RejectedChange,
): Promise<void> {
  return writer.saveRecords([
    buildDelete('outbox', change.id),
    buildNeedsFetchUpdate(change.jobId, true),
  ]);
}

export function createUnsentChanges(
  storage: JobStorage,
  runMemberWrite: RunMemberWrite,
): UnsentChanges {
  const { database } = storage;

  function updateRejectedChange(
    id: string,
    update: (writer: StorageWriter, change: RejectedChange) => Promise<void>,
  ): Promise<void> {
    return runMemberWrite('canEdit', async writer => {
      const changes = await selectRejectedChanges(database);
      const change = changes.find(candidate => candidate.id === id);
      if (change) {
        await update(writer, change);
      }
    });
  }

  return {
    getUnsentWork: jobId => selectUnsentWork(database, jobId),
    listRejectedChanges: () => selectRejectedChanges(database),
    retryRejectedChange: id => updateRejectedChange(id, retryChange),
    discardRejectedChange: id => updateRejectedChange(id, discardChange),

    getConflict: jobId =>
      storage.runExclusive(async writer => {
        const phoneJob = await writer.getJob(jobId);
        const snapshot = await selectConflictSnapshot(database, jobId);
        if (!phoneJob || !snapshot) {
          return null;
        }
        const companyJob = decodeSnapshot(snapshot, phoneJob);
        return {
          phoneJob,
          companyJob,
          changedBy: snapshot.changedBy,
          differences: compareJobs(phoneJob, companyJob),
        };
      }),

    resolveConflict: (jobId, choice) =>
      runMemberWrite('canEdit', async writer => {
        const job = await writer.getJob(jobId);
        const snapshot = await selectConflictSnapshot(database, jobId);
        if (job && snapshot) {
          await mergeServerCopy(writer, job, snapshot, choice);
        }
      }),
  };
}
