import { MAX_PHOTO_SIDE_PX } from '../../src/domain/job/limits';

/** Returns a JPEG whose long side is at most MAX_PHOTO_SIDE_PX. */
export async function encodePhoto(imageUrl: string): Promise<Blob> {
  const image = new Image();
  image.src = imageUrl;
  await image.decode();

  const longSidePx = Math.max(image.width, image.height);
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / longSidePx);
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
}
