import { ApiError, UNREACHABLE } from '../../api/client';
import {
  type ByteSource,
  type ProgressOptions,
  throwIfAborted,
} from '../../domain/files/byteSource';
import type { Media } from '../../domain/job/types';
import { openStoredFile } from '../../platform/storedFiles';
import type { Services } from '../../services/createServices';

/** Downloads the files that are not on the phone, as far as the server allows. */
export async function downloadMissingMedia(
  { media: mediaService }: Services,
  media: Media[],
  { onProgress, signal }: ProgressOptions,
): Promise<void> {
  for (const [index, item] of media.entries()) {
    throwIfAborted(signal);
    onProgress?.(index / media.length);
    try {
      await mediaService.ensureLocalFile(item);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      // Each further attempt could take a whole timeout.
      if (error.code === UNREACHABLE) {
        return;
      }
    }
  }
}

/** Returns a source for each file that is on the phone, by media id. */
export async function openLocalMedia(
  { platform: { files } }: Services,
  media: Media[],
): Promise<Map<string, ByteSource>> {
  const sourcesByMediaId = new Map<string, ByteSource>();
  for (const { id, localUri } of media) {
    if (await files.hasFile(localUri)) {
      sourcesByMediaId.set(id, await openStoredFile(files, localUri));
    }
  }
  return sourcesByMediaId;
}
