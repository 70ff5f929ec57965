import { getSamplePhotoSvg, SAMPLE_PHOTO_NAMES } from '../data/samplePhotos';

const SAMPLE_PHOTO_URLS = SAMPLE_PHOTO_NAMES.map(name =>
  URL.createObjectURL(
    new Blob([getSamplePhotoSvg(name)], { type: 'image/svg+xml' }),
  ),
);

/** `index` wraps around SAMPLE_PHOTO_NAMES. */
export function getSamplePhotoUrl(index: number): string {
  return SAMPLE_PHOTO_URLS[index % SAMPLE_PHOTO_URLS.length];
}
