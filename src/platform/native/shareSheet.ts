import Share from 'react-native-share';
import type { ShareSheet } from '../documents';
import { files } from './files';

/** Android's FileProvider exposes only the files in TEMPORARY_DIRECTORY. */
export const shareSheet: ShareSheet = {
  async shareFile(path, mimeType) {
    const { success } = await Share.open({
      url: files.getUri(path),
      type: mimeType,
      failOnCancel: false,
    });
    return success ? 'shared' : 'cancelled';
  },
};
