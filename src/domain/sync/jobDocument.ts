import isEqual from 'fast-deep-equal';
import { updateDerivedFields } from '../job/derivedFields';
import { getMediaPath } from '../job/factories';
import { addRoadLegs, collectRoadLegs } from '../job/legs';
import type { Job, Media, Stop } from '../job/types';
import { indexById } from './diffJob';
import type {
  JobDocument,
  JobSnapshot,
  MediaDocument,
  StopFields,
} from './types';

export function encodeMediaDocument(item: Media): MediaDocument {
  const { id, stopId, kind, durationS, createdAt } = item;
  return { id, stopId, kind, durationS, createdAt };
}

export function encodeStopFields(stop: Stop): StopFields {
  const { jobId, entries, media, ...fields } = stop;
  return fields;
}

export function encodeJobDocument(job: Job): JobDocument {
  const { stops, updatedAt, revision, syncState, ...fields } = job;
  return {
    ...fields,
    stops: stops.map(stop => ({
      ...encodeStopFields(stop),
      entries: stop.entries,
      media: stop.media.map(encodeMediaDocument),
    })),
  };
}

function decodeMedia(
  document: MediaDocument,
  isUploaded: boolean,
  localItem: Media | undefined,
): Media {
  // `done` without a `remoteKey` is a file that another phone has yet to upload.
  const item: Media = {
    ...document,
    localUri: localItem?.localUri ?? getMediaPath(document),
    remoteKey: isUploaded ? document.id : null,
    uploadState: 'done',
    uploadErrorCode: null,
  };
  if (localItem && localItem.uploadState !== 'done') {
    const { uploadState, uploadErrorCode } = localItem;
    return { ...item, uploadState, uploadErrorCode };
  }
  const hasServerLostFile = !isUploaded && Boolean(localItem?.remoteKey);
  return hasServerLostFile ? { ...item, uploadState: 'queued' } : item;
}

/**
 * Returns the server's copy as a job. From `localJob` it keeps the cached road
 * legs, the upload states and the identity of unchanged stops.
 */
export function decodeSnapshot(
  snapshot: JobSnapshot,
  localJob: Job | null = null,
): Job {
  const localStops = localJob?.stops ?? [];
  const localMedia = indexById(localStops.flatMap(stop => stop.media));
  const uploadedIds = new Set(snapshot.uploadedMediaIds);
  const serverJob: Job = {
    ...snapshot.job,
    updatedAt: snapshot.changedAt,
    revision: snapshot.revision,
    syncState: 'synced',
    stops: snapshot.job.stops.map((stop, seq) => ({
      ...stop,
      seq,
      jobId: snapshot.job.id,
      media: stop.media.map(item =>
        decodeMedia(item, uploadedIds.has(item.id), localMedia.get(item.id)),
      ),
    })),
  };
  const job = localJob
    ? addRoadLegs(serverJob, collectRoadLegs(localJob))
    : serverJob;
  const stops = job.stops.map(stop =>
    isEqual(stop, localStops[stop.seq]) ? localStops[stop.seq] : stop,
  );
  return updateDerivedFields({ ...job, stops });
}
