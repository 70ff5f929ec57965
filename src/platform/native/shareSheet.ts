import { Platform } from 'react-native';
import { copyFile } from 'react-native-fs';
import Share from 'react-native-share';
import type { ShareSheet } from '../documents';
import { files, writeTemporaryFile } from './files';
import { getAbsolutePath, getFileName } from './paths';

/**
 * An Android app can read the file after the sheet has closed and the caller
 * has deleted it. The copy lasts until TEMPORARY_DIRECTORY is emptied.
 */
function copyForReceiver(path: string): Promise<string> {
  return writeTemporaryFile(`/${getFileName(path)}`, absolutePath =>
    copyFile(getAbsolutePath(path), absolutePath),
  );
}

export const shareSheet: ShareSheet = {
  async shareFile(path, mimeType) {
    const sharedPath =
      Platform.OS === 'android' ? await copyForReceiver(path) : path;
    const { success } = await Share.open({
      url: files.getUri(sharedPath),
      type: mimeType,
      failOnCancel: false,
    });
    return success ? 'shared' : 'cancelled';
  },
};
