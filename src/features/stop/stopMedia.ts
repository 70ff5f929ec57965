import type { Media, MediaKind, Stop } from '../../domain/job/types';
import type { Services } from '../../services/createServices';
import type { CapturedFile } from '../../sync/mediaService';

export function filterMedia(stop: Stop, kind: MediaKind): Media[] {
  return stop.media.filter(item => item.kind === kind);
}

/** Returns `m:ss`. */
export function formatClipTime(timeS: number): string {
  const seconds = String(Math.floor(timeS % 60)).padStart(2, '0');
  return `${Math.floor(timeS / 60)}:${seconds}`;
}

/** Adds temporary files to `stop` in order. A failure deletes the remaining ones. */
export async function saveCaptures(
  { media, platform }: Services,
  { jobId, id: stopId }: Pick<Stop, 'jobId' | 'id'>,
  captures: Pick<CapturedFile, 'kind' | 'path' | 'durationS'>[],
): Promise<void> {
  try {
    for (const capture of captures) {
      await media.addCapturedFile({ jobId, stopId, ...capture });
    }
  } catch (error) {
    await Promise.all(
      captures.map(({ path }) => platform.files.deletePath(path)),
    );
    throw error;
  }
}

export function savePhotos(
  services: Services,
  stop: Stop,
  paths: string[],
): Promise<void> {
  return saveCaptures(
    services,
    stop,
    paths.map(path => ({ kind: 'photo', path, durationS: null })),
  );
}
