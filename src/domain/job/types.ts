import type { Place } from '../geo/types';
import type { IsoDate, IsoInstant, WallClockTime } from '../time/types';

export const ACTIVE_JOB_STATES = [
  'draft',
  'planned',
  'in_progress',
  'completed',
] as const;
export type ActiveJobState = (typeof ACTIVE_JOB_STATES)[number];
export type JobState = ActiveJobState | 'archived';

export const STOP_STATUSES = [
  'pending',
  'arrived',
  'done',
  'skipped',
  'failed',
] as const;
export type StopStatus = (typeof STOP_STATUSES)[number];

export const STATUS_REASONS = [
  'nobody_there',
  'no_access',
  'wrong_address',
  'out_of_time',
  'cancelled',
  'other',
] as const;
export type StatusReason = (typeof STATUS_REASONS)[number];

export const END_MODES = ['start', 'place', 'none'] as const;
export type EndMode = (typeof END_MODES)[number];

export const MEDIA_KINDS = ['photo', 'voice'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export type SyncState = 'local' | 'pending' | 'synced' | 'conflict';
export type UploadState = 'queued' | 'uploading' | 'done' | 'failed';

export interface RoadLeg {
  travelDurationS: number;
  travelDistanceM: number;
  /** Encoded polyline with precision 5; null when only the matrix is known. */
  legPolyline: string | null;
}

export interface StopEntry {
  id: string;
  stopId: string;
  dwellMin: number;
  note: string;
  createdAt: IsoInstant;
}

export interface Media {
  id: string;
  stopId: string;
  kind: MediaKind;
  durationS: number | null;
  createdAt: IsoInstant;
  /** Relative to the data directory. The file is absent until downloaded. */
  localUri: string;
  /** The key for `/media/{key}`; null until the server holds the file. */
  remoteKey: string | null;
  uploadState: UploadState;
  /** The API error code of the last failed upload. */
  uploadErrorCode: string | null;
}

/** `eta` and `late` are not stored: `computeSchedule` derives them. */
export interface Stop {
  id: string;
  jobId: string;
  place: Place;
  /** Equals the stop's zero-based index in `Job.stops`. */
  seq: number;
  windowStart: WallClockTime | null;
  windowEnd: WallClockTime | null;
  status: StopStatus;
  statusAt: IsoInstant | null;
  statusReason: StatusReason | null;
  arrivedAt: IsoInstant | null;
  /** Set by the server when the console gives the stop to another member. */
  withdrawnAt: IsoInstant | null;
  /** The incoming road leg. Null selects the straight-line estimate. */
  travelDurationS: number | null;
  travelDistanceM: number | null;
  legPolyline: string | null;
  /** Ordered by `createdAt`, then `id`. */
  entries: StopEntry[];
  /** Ordered by `createdAt`, then `id`. */
  media: Media[];
}

export interface Job {
  id: string;
  name: string;
  date: IsoDate;
  departureTime: WallClockTime;
  start: Place;
  endMode: EndMode;
  /** Non-null exactly when `endMode` is `place`. */
  end: Place | null;
  endLeg: RoadLeg | null;
  defaultDwellMin: number;
  manualOrder: boolean;
  state: JobState;
  stateBeforeArchive: ActiveJobState | null;
  /** The stop chosen with "Make next", which Optimize keeps first. */
  pinnedStopId: string | null;
  shared: boolean;
  sharedFrom: string | null;
  returnedAt: IsoInstant | null;
  totalDistanceM: number | null;
  totalDurationS: number | null;
  updatedAt: IsoInstant;
  /** The last server revision that this copy includes; 0 before any sync. */
  revision: number;
  syncState: SyncState;
  stops: Stop[];
}

/** A job without its stops, as lists show it. */
export interface JobSummary extends Pick<
  Job,
  | 'id'
  | 'name'
  | 'date'
  | 'state'
  | 'shared'
  | 'sharedFrom'
  | 'returnedAt'
  | 'syncState'
> {
  stopCount: number;
  doneCount: number;
}

/** A pure edit. Stops that it does not change keep their object identity. */
export type JobEdit = (job: Job) => Job;
