import * as FileSystem from 'react-native-fs';
import type { FileStore } from '../files';
import { decodeBase64, encodeBase64 } from './base64';
import {
  createParentDirectory,
  createTemporaryPath,
  formatFileUri,
  getAbsolutePath,
} from './paths';
import { rethrowWriteError } from './storageErrors';

type FileWriter = (absolutePath: string) => Promise<unknown>;

async function writeFile(path: string, write: FileWriter): Promise<void> {
  const absolutePath = getAbsolutePath(path);
  try {
    await createParentDirectory(absolutePath);
    await write(absolutePath);
  } catch (error) {
    await rethrowWriteError(error);
  }
}

export const files: FileStore = {
  getUri: path => formatFileUri(getAbsolutePath(path)),

  hasFile: async path => FileSystem.exists(getAbsolutePath(path)),

  async getSizeBytes(path) {
    const { size } = await FileSystem.stat(getAbsolutePath(path));
    return size;
  },

  async readBytes(path, offset, length) {
    // iOS treats a length of 0 as "to the end of the file".
    if (length === 0) {
      return new Uint8Array();
    }
    return decodeBase64(
      await FileSystem.read(getAbsolutePath(path), length, offset, 'base64'),
    );
  },

  appendBytes: (path, bytes) =>
    writeFile(path, absolutePath =>
      FileSystem.appendFile(absolutePath, encodeBase64(bytes), 'base64'),
    ),

  async moveFile(sourcePath, destinationPath) {
    if (!(await files.hasFile(sourcePath))) {
      throw new Error('sourcePath does not exist');
    }
    // iOS does not move onto an existing file.
    await files.deletePath(destinationPath);
    await writeFile(destinationPath, absolutePath =>
      FileSystem.moveFile(getAbsolutePath(sourcePath), absolutePath),
    );
  },

  async deletePath(path) {
    try {
      await FileSystem.unlink(getAbsolutePath(path));
    } catch (error) {
      if (await files.hasFile(path)) {
        throw error;
      }
    }
  },
};

/**
 * Calls `write` for a new file in TEMPORARY_DIRECTORY whose path ends with
 * `suffix`, and returns that path. A failure leaves no partial file.
 */
export async function writeTemporaryFile(
  suffix: string,
  write: FileWriter,
): Promise<string> {
  const path = createTemporaryPath(suffix);
  try {
    await writeFile(path, write);
    return path;
  } catch (error) {
    await files.deletePath(path);
    throw error;
  }
}
