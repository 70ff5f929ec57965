import { Buffer } from 'buffer';
import { Semaphore } from 'async-mutex';
import { ApiError, UNREACHABLE } from '../api/client';
import { createNotUploadedError } from '../api/media';
import type { JobRepository } from '../db/jobRepository';
import type { RunMemberWrite } from '../db/memberWrites';
import { buildOrphanInsert } from '../db/orphanFiles';
import { hasMediaRow } from '../db/syncQueries';
import { updateUploadFields } from '../db/syncWrites';
import { createId } from '../domain/createId';
import { createMedia } from '../domain/job/factories';
import { MAX_MEDIA_BYTES } from '../domain/job/limits';
import type { Media } from '../domain/job/types';
import { addMedia } from '../domain/job/visitEdits';
import { type FileStore, TEMPORARY_DIRECTORY } from '../platform/files';
import type { SyncContext } from './types';

const CONCURRENT_DOWNLOADS = 3;
const FILE_PREFIX_BYTES = 64;

export interface CapturedFile extends Pick<
  Media,
  'stopId' | 'kind' | 'durationS'
> {
  jobId: string;
  /** A `FileStore` path. The file is moved, unless the call rejects. */
  path: string;
}

export interface MediaService {
  /**
   * Moves `path` to `item.localUri`. The next launch deletes the file unless a
   * stored job holds `item`.
   */
  storeFile(path: string, item: Media): Promise<void>;
  addCapturedFile(file: CapturedFile): Promise<Media>;
  /** Resolves once the file is at `item.localUri`, downloading it if needed. */
  ensureLocalFile(item: Media): Promise<void>;
  retryUpload(jobId: string, mediaId: string): Promise<void>;
}

/** A captive portal responds with status 200 and an HTML page. */
async function assertNotHtml(files: FileStore, path: string): Promise<void> {
  const prefix = Buffer.from(await files.readBytes(path, 0, FILE_PREFIX_BYTES));
  if (/^\s*</.test(prefix.toString())) {
    throw new ApiError(UNREACHABLE, 'response body is HTML, not a media file');
  }
}

export function createMediaService(
  { platform: { files }, mediaClient, storage }: SyncContext,
  jobs: JobRepository,
  runMemberWrite: RunMemberWrite,
): MediaService {
  const downloadSemaphore = new Semaphore(CONCURRENT_DOWNLOADS);

  async function downloadFile(item: Media, key: string): Promise<void> {
    const temporaryPath = `${TEMPORARY_DIRECTORY}/${createId()}`;
    try {
      await mediaClient.downloadFile(key, temporaryPath);
      await assertNotHtml(files, temporaryPath);
      await storage.runExclusive(async ({ database }) => {
        if (!(await hasMediaRow(database, item.id))) {
          throw new Error(`media ${item.id} was deleted during its download`);
        }
        await files.moveFile(temporaryPath, item.localUri);
      });
    } finally {
      await files.deletePath(temporaryPath);
    }
  }

  async function storeFile(path: string, item: Media): Promise<void> {
    await storage.runExclusive(({ database }) =>
      database.executeBatch([buildOrphanInsert(item)]),
    );
    await files.moveFile(path, item.localUri);
  }

  return {
    storeFile,

    async addCapturedFile({ jobId, stopId, kind, durationS, path }) {
      const byteCount = await files.getSizeBytes(path);
      if (byteCount > MAX_MEDIA_BYTES) {
        throw new RangeError(
          `file size must be at most ${MAX_MEDIA_BYTES}, got ${byteCount}`,
        );
      }
      const item = createMedia({ stopId, kind, durationS }, new Date());
      await storeFile(path, item);
      try {
        await jobs.editJob(jobId, job => addMedia(job, item));
      } catch (error) {
        await files.moveFile(item.localUri, path);
        throw error;
      }
      return item;
    },

    async ensureLocalFile(item) {
      const { localUri, remoteKey } = item;
      if (await files.hasFile(localUri)) {
        return;
      }
      if (remoteKey === null) {
        throw createNotUploadedError(item.id);
      }
      await downloadSemaphore.runExclusive(() => downloadFile(item, remoteKey));
    },

    retryUpload: (jobId, mediaId) =>
      runMemberWrite('canEdit', async writer => {
        await updateUploadFields(
          writer,
          jobId,
          item => item.id === mediaId && item.uploadState === 'failed',
          { uploadState: 'queued' },
        );
      }),
  };
}
