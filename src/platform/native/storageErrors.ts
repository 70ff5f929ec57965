import { getFSInfo } from 'react-native-fs';
import { StorageFullError } from '../files';

/** The POSIX error, the SQLite error and iOS's NSFileWriteOutOfSpaceError. */
const STORAGE_FULL_PATTERN = /ENOSPC|disk is full|ENSCOCOAERRORDOMAIN640/;
const MIN_FREE_SPACE_BYTES = 16 * 1024 * 1024;

async function isStorageFull(error: unknown): Promise<boolean> {
  const code = error instanceof Error && 'code' in error ? error.code : '';
  if (STORAGE_FULL_PATTERN.test(`${code} ${error}`)) {
    return true;
  }
  // On iOS, several libraries drop the cause of a failed write or localize it.
  const { freeSpace } = await getFSInfo();
  return freeSpace < MIN_FREE_SPACE_BYTES;
}

/** Rethrows a write's error, as a StorageFullError if the disk is full. */
export async function rethrowWriteError(error: unknown): Promise<never> {
  throw (await isStorageFull(error))
    ? new StorageFullError('no space left on the device')
    : error;
}
