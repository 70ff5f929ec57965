import type { Job, Media, Stop } from '../src/domain/job/types';
import { buildEntry, buildMedia, buildStop } from './builders';
import { buildCityJob } from './cityJob';

/** Harbour Dental: its window is 09:00–09:30, and its ETA is 08:49. */
export const LOGGED_STOP_INDEX = 1;

export function buildUploadedMedia(overrides: Partial<Media> = {}): Media {
  return buildMedia({
    uploadState: 'done',
    remoteKey: 'remote-key',
    ...overrides,
  });
}

export function buildFailedMedia(overrides: Partial<Media> = {}): Media {
  return buildMedia({
    uploadState: 'failed',
    uploadErrorCode: 'unreachable',
    ...overrides,
  });
}

/** Returns the city job with entries and media at LOGGED_STOP_INDEX. */
export function buildLoggedJob(stopOverrides: Partial<Stop> = {}): Job {
  const { stops } = buildCityJob();
  stops[LOGGED_STOP_INDEX] = buildStop({
    ...stops[LOGGED_STOP_INDEX],
    entries: [
      buildEntry({
        note: 'Checked both extinguishers. Ring at the side door.',
      }),
      buildEntry({ dwellMin: 5, note: 'Exit sign needs a new lamp.' }),
    ],
    media: [
      buildUploadedMedia(),
      buildUploadedMedia(),
      buildUploadedMedia({ kind: 'voice' }),
    ],
    ...stopOverrides,
  });
  return buildCityJob({ stops });
}
