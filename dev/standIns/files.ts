import { Mutex } from 'async-mutex';
import { del, entries, set } from 'idb-keyval';
import {
  type FileStore,
  StorageFullError,
  TEMPORARY_DIRECTORY,
} from '../../src/platform/files';
import { switchStore } from '../controls/stores';

const KEY_PREFIX = 'file:';
const MISSING_FILE_URI = 'data:,';

export interface BlobFileStore extends FileStore {
  getBlob(path: string): Blob;
}

export function checkFreeSpace(): void {
  if (switchStore.getState().isStorageFull) {
    throw new StorageFullError('the isStorageFull switch is on');
  }
}

/** Files are blobs. A write resolves after its blob is in IndexedDB. */
export async function openFileStore(): Promise<BlobFileStore> {
  const mutex = new Mutex();
  const filesByPath = new Map<string, { blob: Blob; uri: string }>();

  function getUri(path: string): string {
    return filesByPath.get(path)?.uri ?? MISSING_FILE_URI;
  }

  function getBlob(path: string): Blob {
    const file = filesByPath.get(path);
    if (!file) {
      throw new Error(`file ${path} does not exist`);
    }
    return file.blob;
  }

  function cacheFile(path: string, blob: Blob): void {
    URL.revokeObjectURL(getUri(path));
    filesByPath.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  async function writeFile(path: string, blob: Blob): Promise<void> {
    // The app deletes temporary files at launch, so they stay in memory.
    if (!path.startsWith(`${TEMPORARY_DIRECTORY}/`)) {
      await set(KEY_PREFIX + path, blob);
    }
    cacheFile(path, blob);
  }

  async function deleteTree(rootPath: string): Promise<void> {
    for (const path of filesByPath.keys()) {
      if (path === rootPath || path.startsWith(`${rootPath}/`)) {
        await del(KEY_PREFIX + path);
        URL.revokeObjectURL(getUri(path));
        filesByPath.delete(path);
      }
    }
  }

  for (const [key, blob] of await entries<string, Blob>()) {
    if (key.startsWith(KEY_PREFIX)) {
      cacheFile(key.slice(KEY_PREFIX.length), blob);
    }
  }

  return {
    getBlob,
    getUri,
    hasFile: async path => filesByPath.has(path),
    getSizeBytes: async path => getBlob(path).size,
    async readBytes(path, offset, length) {
      const chunk = getBlob(path).slice(offset, offset + length);
      return new Uint8Array(await chunk.arrayBuffer());
    },
    appendBytes: (path, bytes) =>
      mutex.runExclusive(() => {
        checkFreeSpace();
        const existing = filesByPath.get(path)?.blob ?? new Blob();
        return writeFile(path, new Blob([existing, new Uint8Array(bytes)]));
      }),
    moveFile: (sourcePath, destinationPath) =>
      mutex.runExclusive(async () => {
        await writeFile(destinationPath, getBlob(sourcePath));
        await deleteTree(sourcePath);
      }),
    deletePath: path => mutex.runExclusive(() => deleteTree(path)),
  };
}
