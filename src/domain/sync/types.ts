import type { Job, Media, Stop, StopEntry } from '../job/types';
import type { IsoInstant } from '../time/types';

export type MediaDocument = Pick<
  Media,
  'id' | 'stopId' | 'kind' | 'durationS' | 'createdAt'
>;

export type StopFields = Omit<Stop, 'jobId' | 'entries' | 'media'>;

export interface StopDocument extends StopFields {
  entries: StopEntry[];
  media: MediaDocument[];
}

/** A job as the API carries it, without the state of any one phone. */
export interface JobDocument extends Omit<
  Job,
  'stops' | 'updatedAt' | 'revision' | 'syncState'
> {
  stops: StopDocument[];
}

export interface Writer {
  kind: 'phone' | 'console';
  /** The name of the device, or of the admin. */
  name: string;
}

/** The server's copy of a job. */
export interface JobSnapshot {
  job: JobDocument;
  revision: number;
  changedAt: IsoInstant;
  changedBy: Writer;
  uploadedMediaIds: string[];
}

/** The fields of a job that a patch can change. */
export type JobFields = Omit<
  JobDocument,
  'id' | 'stops' | 'shared' | 'sharedFrom' | 'returnedAt'
>;

export type StopChanges = Pick<Stop, 'id'> & Partial<StopFields>;

/** The difference between two copies of one job. */
export interface JobChanges {
  fields: Partial<JobFields>;
  addedStops: StopFields[];
  changedStops: StopChanges[];
  /** Removing a stop also removes its entries and media. */
  removedStopIds: string[];
  /** Added or changed entries, including those of `addedStops`. */
  savedEntries: StopEntry[];
  removedEntryIds: string[];
  /** Added or moved media, including that of `addedStops`. */
  savedMedia: MediaDocument[];
  removedMediaIds: string[];
}

interface EditPayload {
  jobId: string;
  baseRevision: number;
}

export type Operation =
  | {
      op: 'job.put';
      payload: EditPayload & { job: JobDocument; retainedStopIds: string[] };
    }
  | { op: 'job.patch'; payload: EditPayload & { changes: JobChanges } }
  | { op: 'job.share'; payload: { jobId: string; recipientId: string } }
  | { op: 'job.return'; payload: { jobId: string } }
  | { op: 'job.delete'; payload: { jobId: string } };

export type OutboxItem = Operation & { id: string };

/**
 * By stop or entry id, the fingerprint that a status or an entry had before
 * this phone's unsent edits. An absent id was not edited on this phone. A media
 * id is present when this phone deleted the file before uploading it.
 */
export type Baseline = Record<string, string>;

export type ConflictChoice = 'phone' | 'company';

export type StopAspect = 'place' | 'window' | 'status' | 'entries' | 'media';

export interface StopDifference {
  /** Null when that copy lacks the stop; `aspects` is then empty. */
  phoneStop: Stop | null;
  companyStop: Stop | null;
  aspects: StopAspect[];
}

export type JobAspect =
  | 'name'
  | 'date'
  | 'departureTime'
  | 'start'
  | 'end'
  | 'defaultDwellMin'
  | 'manualOrder'
  | 'archived';

export interface JobDifferences {
  fields: JobAspect[];
  /** Whether the stops that both copies have are in a different order. */
  isOrderDifferent: boolean;
  stops: StopDifference[];
}

export interface JobConflict {
  phoneJob: Job;
  companyJob: Job;
  /** The last writer of `companyJob`. */
  changedBy: Writer;
  differences: JobDifferences;
}

export interface RejectedChange {
  id: string;
  jobId: string;
  /** Null when the job is deleted, or hidden in the Archive. */
  jobName: string | null;
  op: Operation['op'];
  errorCode: string;
  createdAt: IsoInstant;
}

export interface UnsentWork {
  changeCount: number;
  uploadCount: number;
  rejectedCount: number;
  conflictCount: number;
}
