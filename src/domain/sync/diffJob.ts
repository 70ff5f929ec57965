import isEqual from 'fast-deep-equal';
import type { Job, Media, Stop, StopEntry } from '../job/types';

export interface ListDiff<Item> {
  added: Item[];
  changed: { before: Item; after: Item }[];
  removed: Item[];
}

export interface StopsDiff {
  stops: ListDiff<Stop>;
  entries: ListDiff<StopEntry>;
  media: ListDiff<Media>;
}

export function indexById<Item extends { id: string }>(
  items: Item[],
): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

function diffById<Item extends { id: string }>(
  beforeItems: Item[],
  afterItems: Item[],
): ListDiff<Item> {
  const unmatchedById = indexById(beforeItems);
  const added: Item[] = [];
  const changed: ListDiff<Item>['changed'] = [];
  for (const after of afterItems) {
    const before = unmatchedById.get(after.id);
    unmatchedById.delete(after.id);
    if (!before) {
      added.push(after);
    } else if (!isEqual(before, after)) {
      changed.push({ before, after });
    }
  }
  return { added, changed, removed: [...unmatchedById.values()] };
}

/** Returns the properties of `after` whose values differ in `before`. */
export function diffFields<Fields extends object>(
  before: Fields,
  after: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const key in after) {
    if (!isEqual(before[key], after[key])) {
      changedFields[key] = after[key];
    }
  }
  return changedFields;
}

/** Compares the stops, entries and media of two copies of a job. */
export function diffStops(before: Job | null, after: Job): StopsDiff {
  const stops = diffById(before?.stops ?? [], after.stops);
  const beforeStops = [
    ...stops.removed,
    ...stops.changed.map(change => change.before),
  ];
  const afterStops = [
    ...stops.added,
    ...stops.changed.map(change => change.after),
  ];
  return {
    stops,
    entries: diffById(
      beforeStops.flatMap(stop => stop.entries),
      afterStops.flatMap(stop => stop.entries),
    ),
    media: diffById(
      beforeStops.flatMap(stop => stop.media),
      afterStops.flatMap(stop => stop.media),
    ),
  };
}
