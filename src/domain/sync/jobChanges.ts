import type { Job, Stop } from '../job/types';
import { diffFields, diffStops } from './diffJob';
import {
  encodeJobDocument,
  encodeMediaDocument,
  encodeStopFields,
} from './jobDocument';
import type { JobChanges, JobFields, StopChanges } from './types';

function getJobFields(job: Job): JobFields {
  const document = encodeJobDocument({ ...job, stops: [] });
  const { id, stops, shared, sharedFrom, returnedAt, ...fields } = document;
  return fields;
}

function getStopChanges(before: Stop, after: Stop): StopChanges {
  const changes = diffFields(encodeStopFields(before), encodeStopFields(after));
  const { travelDurationS, travelDistanceM, legPolyline } = after;
  const leg = { travelDurationS, travelDistanceM, legPolyline };
  // The server may lack the cached leg of `before`, so a leg is sent whole.
  const hasNewLeg = Object.keys(leg).some(field => field in changes);
  return { id: after.id, ...changes, ...(hasNewLeg && leg) };
}

/** Returns null when the copies differ in nothing that the server stores. */
export function computeJobChanges(before: Job, after: Job): JobChanges | null {
  const { stops, entries, media } = diffStops(before, after);
  const movedMedia = media.changed
    .filter(change => change.before.stopId !== change.after.stopId)
    .map(change => change.after);
  const changes: JobChanges = {
    fields: diffFields(getJobFields(before), getJobFields(after)),
    addedStops: stops.added.map(encodeStopFields),
    changedStops: stops.changed
      .map(change => getStopChanges(change.before, change.after))
      .filter(stopChanges => Object.keys(stopChanges).length > 1),
    removedStopIds: stops.removed.map(stop => stop.id),
    savedEntries: [
      ...entries.added,
      ...entries.changed.map(change => change.after),
    ],
    removedEntryIds: entries.removed.map(entry => entry.id),
    savedMedia: [...media.added, ...movedMedia].map(encodeMediaDocument),
    removedMediaIds: media.removed.map(item => item.id),
  };
  const isEmpty = Object.values(changes).every(
    collection => Object.keys(collection).length === 0,
  );
  return isEmpty ? null : changes;
}
