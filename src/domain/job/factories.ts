import { createId } from '../createId';
import type { Place } from '../geo/types';
import type { Job, Media, MediaKind, Stop, StopEntry } from './types';
import { jobNameSchema, placeSchema } from './validation';

export const DEFAULT_DEPARTURE_TIME = '08:30';
export const DEFAULT_DWELL_MIN = 15;
export const MEDIA_DIRECTORY = 'media';

export const MEDIA_FORMATS = {
  photo: { extension: 'jpg', mimeType: 'image/jpeg' },
  voice: { extension: 'm4a', mimeType: 'audio/mp4' },
} satisfies Record<MediaKind, unknown>;

export function createJob(
  fields: Pick<Job, 'name' | 'date' | 'start'> & Partial<Job>,
  now: Date,
): Job {
  return {
    id: createId(),
    departureTime: DEFAULT_DEPARTURE_TIME,
    endMode: 'start',
    end: null,
    endLeg: null,
    defaultDwellMin: DEFAULT_DWELL_MIN,
    manualOrder: false,
    state: 'draft',
    stateBeforeArchive: null,
    pinnedStopId: null,
    shared: false,
    sharedFrom: null,
    returnedAt: null,
    totalDistanceM: null,
    totalDurationS: null,
    updatedAt: now.toISOString(),
    revision: 0,
    syncState: 'local',
    stops: [],
    ...fields,
    name: jobNameSchema.parse(fields.name),
    start: placeSchema.parse(fields.start),
  };
}

/** `addStops` assigns the stop's `seq`. */
export function createStop(jobId: string, place: Place): Stop {
  return {
    id: createId(),
    jobId,
    place: placeSchema.parse(place),
    seq: 0,
    windowStart: null,
    windowEnd: null,
    status: 'pending',
    statusAt: null,
    statusReason: null,
    arrivedAt: null,
    withdrawnAt: null,
    travelDurationS: null,
    travelDistanceM: null,
    legPolyline: null,
    entries: [],
    media: [],
  };
}

export function createEntry(
  fields: Pick<StopEntry, 'stopId' | 'dwellMin' | 'note'>,
  now: Date,
): StopEntry {
  return { id: createId(), createdAt: now.toISOString(), ...fields };
}

/** Returns the `localUri` of a media item, which is the same on every phone. */
export function getMediaPath({ id, kind }: Pick<Media, 'id' | 'kind'>): string {
  return `${MEDIA_DIRECTORY}/${id}.${MEDIA_FORMATS[kind].extension}`;
}

export function createMedia(
  fields: Pick<Media, 'stopId' | 'kind' | 'durationS'>,
  now: Date,
): Media {
  const id = createId();
  return {
    id,
    createdAt: now.toISOString(),
    localUri: getMediaPath({ id, kind: fields.kind }),
    remoteKey: null,
    uploadState: 'queued',
    uploadErrorCode: null,
    ...fields,
  };
}
