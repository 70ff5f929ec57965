import type { Job, Media } from '../domain/job/types';
import { decodeSnapshot } from '../domain/sync/jobDocument';
import { mergeJobs } from '../domain/sync/mergeJobs';
import { updateSyncState } from '../domain/sync/syncState';
import type { ConflictChoice, JobSnapshot } from '../domain/sync/types';
import { buildConflictDelete } from './conflictRows';
import type { StorageWriter } from './jobStorage';
import {
  buildEditInserts,
  buildEditsReplacement,
  buildPutInserts,
  selectBaseline,
} from './outboxRows';

/** Replaces the unsent edits of `job` by its whole copy, which includes them. */
export async function resendJob(
  writer: StorageWriter,
  job: Job,
): Promise<void> {
  const inserts = buildPutInserts(job);
  await writer.saveJob(
    job,
    updateSyncState(job, { hasUnsentItems: true }),
    await buildEditsReplacement(writer.database, job.id, inserts),
  );
}

/** Stores the merge of both copies, and queues what the server's copy lacks. */
export async function mergeServerCopy(
  writer: StorageWriter,
  phone: Job,
  snapshot: JobSnapshot,
  choice: ConflictChoice,
): Promise<Job> {
  const company = decodeSnapshot(snapshot, phone);
  const baseline = await selectBaseline(writer.database, phone.id);
  const merged = mergeJobs({ phone, company }, { choice, baseline });
  const inserts = buildEditInserts(company, merged);
  const job: Job = {
    ...merged,
    updatedAt: new Date().toISOString(),
    syncState: inserts.length > 0 ? 'pending' : 'synced',
  };
  await writer.saveJob(phone, job, [
    buildConflictDelete(job.id),
    ...(await buildEditsReplacement(writer.database, job.id, inserts)),
  ]);
  return job;
}

export type UploadFields = Partial<
  Pick<Media, 'uploadState' | 'uploadErrorCode' | 'remoteKey'>
>;

/** Returns the saved job, or null if it has no item that `isSelected` accepts. */
export async function updateUploadFields(
  writer: StorageWriter,
  jobId: string,
  isSelected: (item: Media) => boolean,
  fields: UploadFields,
): Promise<Job | null> {
  const before = await writer.getJob(jobId);
  if (!before?.stops.some(stop => stop.media.some(isSelected))) {
    return null;
  }
  const updateItem = (item: Media): Media =>
    isSelected(item) ? { ...item, uploadErrorCode: null, ...fields } : item;
  const stops = before.stops.map(stop =>
    stop.media.some(isSelected)
      ? { ...stop, media: stop.media.map(updateItem) }
      : stop,
  );
  const after = { ...before, stops };
  await writer.saveJob(before, after);
  return after;
}
