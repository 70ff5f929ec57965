import type { FileStore } from '../../src/platform/files';
import type { PhotoLibrary } from '../../src/platform/photos';
import { encodePhoto } from './encodePhoto';
import { pickFiles } from './pickFiles';
import { writeTemporaryFile } from './temporaryFiles';

export function createPhotoLibrary(files: FileStore): PhotoLibrary {
  async function savePhoto(image: File): Promise<string> {
    const imageUrl = URL.createObjectURL(image);
    try {
      return await writeTemporaryFile(files, await encodePhoto(imageUrl));
    } finally {
      URL.revokeObjectURL(imageUrl);
    }
  }

  return {
    async pickPhotos(maxCount) {
      const images = await pickFiles({
        accept: 'image/*',
        multiple: maxCount > 1,
      });
      return Promise.all(images.slice(0, maxCount).map(savePhoto));
    },
  };
}
