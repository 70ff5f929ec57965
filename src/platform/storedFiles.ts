import { createId } from '../domain/createId';
import { type ByteSource, CHUNK_BYTES } from '../domain/files/byteSource';
import { type FileStore, TEMPORARY_DIRECTORY } from './files';
import type { Platform } from './types';

/** Android reports the choice of an app, which may read the file much later. */
const ANDROID_SHARE_RETENTION_MS = 30 * 60_000;

export async function openStoredFile(
  files: FileStore,
  path: string,
): Promise<ByteSource> {
  return {
    sizeBytes: await files.getSizeBytes(path),
    readBytes: (offset, length) => files.readBytes(path, offset, length),
  };
}

export async function appendInChunks(
  files: FileStore,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  let offset = 0;
  do {
    await files.appendBytes(path, bytes.subarray(offset, offset + CHUNK_BYTES));
    offset += CHUNK_BYTES;
  } while (offset < bytes.length);
}

/** Has `writeFile` create a file, opens the share sheet, then deletes the file. */
export async function shareTemporaryFile(
  { files, shareSheet, device }: Platform,
  { name, mimeType }: { name: string; mimeType: string },
  writeFile: (path: string) => Promise<void>,
): Promise<void> {
  const directory = `${TEMPORARY_DIRECTORY}/exports/${createId()}`;
  try {
    await writeFile(`${directory}/${name}`);
    await shareSheet.shareFile(`${directory}/${name}`, mimeType);
  } catch (error) {
    await files.deletePath(directory);
    throw error;
  }
  if (device.operatingSystem === 'android') {
    setTimeout(() => files.deletePath(directory), ANDROID_SHARE_RETENTION_MS);
  } else {
    await files.deletePath(directory);
  }
}
