import { buildConflictWrites } from '../src/db/conflictRows';
import { createJobStorage } from '../src/db/jobStorage';
import { buildPutInserts } from '../src/db/outboxRows';
import { updateDerivedFields } from '../src/domain/job/derivedFields';
import type { Job } from '../src/domain/job/types';
import { encodeJobDocument } from '../src/domain/sync/jobDocument';
import type { JobSnapshot, Writer } from '../src/domain/sync/types';
import type { SqlStatement } from '../src/platform/database';
import type { Platform } from '../src/platform/types';
import { noop } from './noop';

export interface StoredJobs {
  /** A job waits in the outbox unless its `syncState` is `synced`. */
  jobs?: Job[];
  /** Both copies must have the same id. */
  conflicts?: { phoneJob: Job; companyJob: Job; changedBy?: Writer }[];
  rejectedJobs?: { job: Job; errorCode: string }[];
}

export function buildSnapshot(
  job: Job,
  overrides: Partial<JobSnapshot> = {},
): JobSnapshot {
  const media = job.stops.flatMap(stop => stop.media);
  return {
    job: encodeJobDocument(job),
    revision: 2,
    changedAt: job.updatedAt,
    changedBy: { kind: 'console', name: 'Anna Korhonen' },
    uploadedMediaIds: media.flatMap(item => item.remoteKey ?? []),
    ...overrides,
  };
}

/** Writes jobs to the database as sync would have left them. */
export async function storeJobs(
  { database, files }: Platform,
  { jobs = [], conflicts = [], rejectedJobs = [] }: StoredJobs,
): Promise<void> {
  const storage = createJobStorage(database, files, noop);

  function storeJob(input: Job, statements: SqlStatement[]): Promise<void> {
    const revision = input.syncState === 'local' ? 0 : input.revision || 1;
    const job = updateDerivedFields({ ...input, revision });
    const inserts = job.syncState === 'synced' ? [] : buildPutInserts(job);
    return storage.runExclusive(writer =>
      writer.saveJob(null, job, [...inserts, ...statements]),
    );
  }

  for (const job of jobs) {
    await storeJob(job, []);
  }
  for (const { phoneJob, companyJob, ...overrides } of conflicts) {
    const snapshot = buildSnapshot(companyJob, overrides);
    await storeJob(
      { ...phoneJob, syncState: 'conflict' },
      buildConflictWrites(snapshot),
    );
  }
  for (const { job, errorCode } of rejectedJobs) {
    const sql = 'UPDATE outbox SET errorCode = ? WHERE jobId = ?';
    await storeJob({ ...job, syncState: 'pending' }, [
      { sql, params: [errorCode, job.id] },
    ]);
  }
}
