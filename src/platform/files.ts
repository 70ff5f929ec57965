/** Holds captures, picked documents and exports. It is emptied at launch. */
export const TEMPORARY_DIRECTORY = 'tmp';

/** Rejection of any capability that writes a file while the disk is full. */
export class StorageFullError extends Error {
  name = 'StorageFullError';
}

/**
 * Every path is relative to the app's data directory, whose absolute location
 * can change between launches. Writes create missing parent directories.
 */
export interface FileStore {
  /** Returns a URI for `<Image>`, valid until the app exits. */
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  getSizeBytes(path: string): Promise<number>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates the file if it does not exist. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Replaces `destinationPath` if it exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
}
