import type { Image } from 'react-native-nitro-image';
import { MAX_PHOTO_SIDE_PX } from '../../domain/job/limits';
import { writeTemporaryFile } from './files';

export const JPEG_QUALITY = 0.8;

/**
 * Saves `image` as a temporary JPEG within MAX_PHOTO_SIDE_PX, releases its
 * native memory, and returns the path.
 */
export async function savePhoto(image: Image): Promise<string> {
  const { width, height } = image;
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(width, height));
  try {
    // Also at scale 1: on iOS, resizing applies the orientation to the pixels.
    const resizedImage = await image.resizeAsync(
      Math.max(1, Math.round(width * scale)),
      Math.max(1, Math.round(height * scale)),
    );
    return await writeTemporaryFile('.jpg', absolutePath =>
      resizedImage.saveToFileAsync(absolutePath, 'jpg', JPEG_QUALITY * 100),
    ).finally(() => resizedImage.dispose());
  } finally {
    image.dispose();
  }
}
