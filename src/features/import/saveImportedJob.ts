import { createId } from '../../domain/createId';
import {
  type ProgressOptions,
  throwIfAborted,
} from '../../domain/files/byteSource';
import type { Job, Media } from '../../domain/job/types';
import { listMedia } from '../../domain/jobFile/format';
import type { JobFileReader } from '../../domain/jobFile/readJobFile';
import { type FileStore, TEMPORARY_DIRECTORY } from '../../platform/files';
import { appendInChunks } from '../../platform/storedFiles';

interface SaveOptions extends ProgressOptions {
  files: FileStore;
  storeFile(path: string, item: Media): Promise<void>;
  addJob(job: Job): Promise<unknown>;
}

/** Stores the job with all of its media, or else leaves nothing behind. */
export async function saveImportedJob(
  { job, readMedia }: JobFileReader,
  { files, storeFile, addJob, onProgress, signal }: SaveOptions,
): Promise<void> {
  const media = listMedia(job);
  // If the app is killed meanwhile, the next launch deletes this directory.
  const stagingDirectory = `${TEMPORARY_DIRECTORY}/${createId()}`;
  try {
    for (const [index, item] of media.entries()) {
      const bytes = await readMedia(item);
      await appendInChunks(files, `${stagingDirectory}/${item.id}`, bytes);
      throwIfAborted(signal);
      onProgress?.((index + 1) / media.length);
    }
    for (const item of media) {
      await storeFile(`${stagingDirectory}/${item.id}`, item);
    }
    await addJob(job);
  } catch (error) {
    await Promise.all(media.map(({ localUri }) => files.deletePath(localUri)));
    throw error;
  } finally {
    await files.deletePath(stagingDirectory);
  }
}
