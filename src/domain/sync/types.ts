import type { Job, Media, Stop, StopEntry } from '../job/types';

/** The fields of a job that a phone sends to the server. */
export type JobFields = Omit<
  Job,
  'id' | 'stops' | 'updatedAt' | 'revision' | 'syncState'
>;

export type StopFields = Omit<Stop, 'id' | 'jobId' | 'entries' | 'media'>;

export type MediaFields = Pick<
  Media,
  'id' | 'stopId' | 'kind' | 'durationS' | 'createdAt'
>;

/** The difference between two copies of one job. */
export interface JobChanges {
  fields: Partial<JobFields>;
  addedStops: ({ id: string } & StopFields)[];
  changedStops: ({ id: string } & Partial<StopFields>)[];
  /** Removing a stop also removes its entries and media. */
  removedStopIds: string[];
  /** Added or changed entries, including those of `addedStops`. */
  savedEntries: StopEntry[];
  removedEntryIds: string[];
  /** Added media, including that of `addedStops`. */
  savedMedia: MediaFields[];
  removedMediaIds: string[];
}
