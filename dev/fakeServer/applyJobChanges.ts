import type { Schemas } from '../../src/api/client';
import { sortByCreation } from '../../src/domain/job/visitEdits';
import { indexById } from '../../src/domain/sync/diffJob';

type StopChild = Schemas['EntryDocument'] | Schemas['MediaDocument'];

/** A saved child replaces the one with its id, and can name another stop. */
function mergeChildren<Child extends StopChild>(
  children: Child[],
  savedChildren: Child[] = [],
  removedIds: string[] = [],
): Child[] {
  const childrenById = indexById([...children, ...savedChildren]);
  removedIds.forEach(id => childrenById.delete(id));
  return sortByCreation([...childrenById.values()]);
}

export function applyJobChanges(
  job: Schemas['JobDocument'],
  changes: Schemas['JobChanges'],
): Schemas['JobDocument'] {
  const { addedStops = [], changedStops = [], removedStopIds = [] } = changes;
  const changesByStopId = indexById(changedStops);
  const entries = mergeChildren(
    job.stops.flatMap(stop => stop.entries),
    changes.savedEntries,
    changes.removedEntryIds,
  );
  const media = mergeChildren(
    job.stops.flatMap(stop => stop.media),
    changes.savedMedia,
    changes.removedMediaIds,
  );
  const stops = [...job.stops, ...addedStops]
    .filter(stop => !removedStopIds.includes(stop.id))
    .map(stop => ({
      ...stop,
      ...changesByStopId.get(stop.id),
      entries: entries.filter(entry => entry.stopId === stop.id),
      media: media.filter(item => item.stopId === stop.id),
    }));
  return { ...job, ...changes.fields, stops };
}
