import { buildNeedsFetchUpdate } from '../db/jobRows';
import type { StorageWriter } from '../db/jobStorage';
import { type PendingUpload, selectPendingUploads } from '../db/syncQueries';
import {
  resendJob,
  updateUploadFields,
  type UploadFields,
} from '../db/syncWrites';
import type { Job } from '../domain/job/types';
import { selectPermissions } from '../store/appStore';
import { getErrorCode } from './retryingTask';
import type { SyncContext, TaskRun } from './types';

const NOT_ALLOWED = 'media_not_allowed';
const NOT_FOUND = 'media_not_found';
/** The same file would be refused again, so only the member retries these. */
const PERMANENT_ERROR_CODES = ['media_too_large', 'unsupported_media'];
const REFUSAL_CODES = [NOT_ALLOWED, NOT_FOUND, ...PERMANENT_ERROR_CODES];

/** Adopts the revision of an upload only if no other write came before it. */
function recordUploadRevision(
  writer: StorageWriter,
  job: Job,
  revision: number,
): Promise<void> {
  return revision === job.revision + 1
    ? writer.saveJob(job, { ...job, revision })
    : writer.saveRecords([buildNeedsFetchUpdate(job.id, true)]);
}

/** Returns a function that uploads the waiting files, one at a time. */
export function createUploadQueue(
  { platform, mediaClient, storage, store }: SyncContext,
  options: { canUpload: () => boolean; onJobResent: () => void },
): (run: TaskRun) => Promise<void> {
  // Files that failed most go last, so that one file cannot block the others.
  const failureCounts = new Map<string, number>();
  const getFailureCount = ({ id }: PendingUpload): number =>
    failureCounts.get(id) ?? 0;

  function isDue(upload: PendingUpload, { isBackingOff }: TaskRun): boolean {
    const code = upload.uploadErrorCode;
    if (code === NOT_ALLOWED) {
      return selectPermissions(store.getState()).canAddMedia;
    }
    return (
      code === null || !(isBackingOff || PERMANENT_ERROR_CODES.includes(code))
    );
  }

  async function uploadFile(
    upload: PendingUpload,
    signal: AbortSignal,
  ): Promise<void> {
    /** `onSaved` is skipped when the member has deleted the item. */
    function saveFields(
      fields: UploadFields,
      onSaved?: (writer: StorageWriter, job: Job) => Promise<void>,
    ): Promise<void> {
      return storage.runExclusive(async writer => {
        const job = await updateUploadFields(
          writer,
          upload.jobId,
          item => item.id === upload.id,
          fields,
        );
        if (job) {
          await onSaved?.(writer, job);
        }
      }, signal);
    }

    if (!(await platform.files.hasFile(upload.localUri))) {
      // A merge or a restore also queues files that were never downloaded.
      return saveFields({ uploadState: 'done' });
    }
    await saveFields({ uploadState: 'uploading' });
    try {
      const byteCount = await platform.files.getSizeBytes(upload.localUri);
      const { key, revision } = await mediaClient.uploadFile(upload, byteCount);
      await saveFields(
        { uploadState: 'done', remoteKey: key },
        async (writer, job) => {
          if (revision !== null) {
            await recordUploadRevision(writer, job, revision);
          }
        },
      );
      failureCounts.delete(upload.id);
    } catch (error) {
      const code = getErrorCode(error);
      await saveFields(
        { uploadState: 'failed', uploadErrorCode: code },
        async (writer, job) => {
          // Another writer removed the item. The resulting merge restores it.
          if (code === NOT_FOUND && upload.uploadErrorCode !== NOT_FOUND) {
            await resendJob(writer, job);
            options.onJobResent();
          }
        },
      );
      if (!REFUSAL_CODES.includes(code)) {
        failureCounts.set(upload.id, getFailureCount(upload) + 1);
        throw error;
      }
    }
  }

  return async run => {
    const uploads = (await selectPendingUploads(storage.database))
      .filter(upload => isDue(upload, run))
      .sort((a, b) => getFailureCount(a) - getFailureCount(b));
    for (const upload of uploads) {
      if (options.canUpload()) {
        await uploadFile(upload, run.signal);
      }
    }
  };
}
