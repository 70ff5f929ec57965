import type { Schemas } from '../api/client';
import type { JobStorage } from '../db/jobStorage';
import { buildMetadataWrite, selectMetadata } from '../db/metadata';
import { selectJobRevisions } from '../db/syncQueries';
import { resendJob, updateUploadFields } from '../db/syncWrites';
import { indexById } from '../domain/sync/diffJob';

/** Queues every job that the restored server may lack a part of, and all media. */
async function requeueJobs(
  storage: JobStorage,
  index: Schemas['JobIndex'],
  signal: AbortSignal,
): Promise<void> {
  const serverJobs = indexById(index.jobs);
  for (const { id, revision } of await selectJobRevisions(storage.database)) {
    const serverJob = serverJobs.get(id);
    // A revision above the epoch was written after the restore, on the backup.
    const isInBackup =
      serverJob !== undefined &&
      serverJob.revision >= revision &&
      serverJob.revision <= index.epoch;
    await storage.runExclusive(async writer => {
      const job = await writer.getJob(id);
      if (job && !isInBackup) {
        await resendJob(writer, job);
      }
      if (!(isInBackup && serverJob.deleted)) {
        await updateUploadFields(writer, id, item => item.remoteKey !== null, {
          uploadState: 'queued',
        });
      }
    }, signal);
  }
}

/**
 * Stores the server's epoch. Resolves with true if the server was restored from
 * a backup. The epoch is written last, so an interrupted recovery starts again.
 */
export async function adoptEpoch(
  storage: JobStorage,
  index: Schemas['JobIndex'],
  signal: AbortSignal,
): Promise<boolean> {
  const storedEpoch = await selectMetadata(storage.database, 'epoch');
  if (storedEpoch === index.epoch) {
    return false;
  }
  const wasRestored = storedEpoch !== null;
  if (wasRestored) {
    await requeueJobs(storage, index, signal);
  }
  await storage.runExclusive(
    writer => writer.saveRecords([buildMetadataWrite('epoch', index.epoch)]),
    signal,
  );
  return wasRestored;
}
