import { createId } from '../createId';
import { updateRoute } from '../job/legs';
import { MAX_ENTRIES_PER_STOP } from '../job/limits';
import { isStopFinished } from '../job/stopQueries';
import type { Job, Media, Stop, StopEntry } from '../job/types';
import { sortByCreation } from '../job/visitEdits';
import {
  findUndisputedVersion,
  getEntryFingerprint,
  getStatusFingerprint,
} from './baseline';
import { indexById } from './diffJob';
import { markJobReturned } from './returnJob';
import type { Baseline, ConflictChoice } from './types';
import { applyWithdrawals } from './withdrawals';

type Versions<Item> = Record<ConflictChoice, Item>;

interface MergeOptions {
  choice: ConflictChoice;
  /** Null when it is unknown what the phone changed. */
  baseline: Baseline | null;
}

function orderByChoice<Item>(
  { phone, company }: Versions<Item>,
  choice: ConflictChoice,
): [chosen: Item, other: Item] {
  return choice === 'phone' ? [phone, company] : [company, phone];
}

/** Returns the items of both copies; `mergeItem` gets those that both have. */
function mergeById<Item extends { id: string }>(
  jobs: Versions<Job>,
  getItems: (stop: Stop) => Item[],
  mergeItem: (versions: Versions<Item>) => Item[],
): Item[] {
  const companyItems = indexById(jobs.company.stops.flatMap(getItems));
  const mergedItems = jobs.phone.stops.flatMap(getItems).flatMap(phone => {
    const company = companyItems.get(phone.id);
    companyItems.delete(phone.id);
    return company ? mergeItem({ phone, company }) : [phone];
  });
  return [...mergedItems, ...companyItems.values()];
}

/** Returns the version of a stop whose status the merged stop takes. */
function selectStatus(stops: Versions<Stop>, options: MergeOptions): Stop {
  const [chosen, other] = orderByChoice(stops, options.choice);
  const hasOtherLaterStatus =
    chosen.status === 'pending' ||
    (chosen.status === 'arrived' && isStopFinished(other));
  return (
    findUndisputedVersion(stops, options.baseline, getStatusFingerprint) ??
    (hasOtherLaterStatus ? other : chosen)
  );
}

/** When both sides rewrote a note, the other text becomes an entry of its own. */
function mergeEntry(
  entries: Versions<StopEntry>,
  { choice, baseline }: MergeOptions,
): StopEntry[] {
  const entry = findUndisputedVersion(entries, baseline, getEntryFingerprint);
  if (entry) {
    return [entry];
  }
  const [chosen, other] = orderByChoice(entries, choice);
  return other.note === '' || other.note === chosen.note
    ? [chosen]
    : [chosen, { ...other, id: createId(), dwellMin: 0 }];
}

/** Drops an item that was deleted before its upload: no copy of its file exists. */
function mergeMedia(jobs: Versions<Job>, { baseline }: MergeOptions): Media[] {
  const getMedia = (stop: Stop): Media[] => stop.media;
  const companyMedia = indexById(jobs.company.stops.flatMap(getMedia));
  return mergeById(jobs, getMedia, ({ company }) => [company]).flatMap(item => {
    const lacksFile = item.remoteKey === null && item.uploadState === 'done';
    if (companyMedia.has(item.id)) {
      return lacksFile && baseline?.[item.id] ? [] : item;
    }
    // The server may have purged the file of an item that only the phone has.
    return lacksFile
      ? []
      : { ...item, uploadState: 'queued', uploadErrorCode: null };
  });
}

function groupByStop<Item extends StopEntry | Media>(
  items: Item[],
): Map<string, Item[]> {
  const itemsByStopId = new Map<string, Item[]>();
  for (const item of sortByCreation(items)) {
    const siblings = itemsByStopId.get(item.stopId) ?? [];
    itemsByStopId.set(item.stopId, [...siblings, item]);
  }
  return itemsByStopId;
}

/** Moves the entries past the limit to further stops at the same place. */
function splitOverfullStop(stop: Stop): Stop[] {
  if (stop.entries.length <= MAX_ENTRIES_PER_STOP) {
    return [stop];
  }
  const id = createId();
  const excessEntries = stop.entries
    .slice(MAX_ENTRIES_PER_STOP)
    .map(entry => ({ ...entry, stopId: id }));
  return [
    { ...stop, entries: stop.entries.slice(0, MAX_ENTRIES_PER_STOP) },
    ...splitOverfullStop({ ...stop, id, entries: excessEntries, media: [] }),
  ];
}

function hasFieldWork({ status, entries, media }: Stop): boolean {
  return status !== 'pending' || entries.length > 0 || media.length > 0;
}

/**
 * Resolves a conflict. The chosen copy decides the plan and each status that
 * both sides changed. All other field work of both copies is kept.
 */
export function mergeJobs(jobs: Versions<Job>, options: MergeOptions): Job {
  const [chosenJob, otherJob] = orderByChoice(jobs, options.choice);
  const statusSources = indexById(
    mergeById(
      jobs,
      stop => [stop],
      stops => [selectStatus(stops, options)],
    ),
  );
  const entriesByStopId = groupByStop(
    mergeById(
      jobs,
      stop => stop.entries,
      entries => mergeEntry(entries, options),
    ),
  );
  const mediaByStopId = groupByStop(mergeMedia(jobs, options));

  function addFieldWork(stop: Stop): Stop {
    const source = statusSources.get(stop.id) ?? stop;
    return {
      ...stop,
      status: source.status,
      statusAt: source.statusAt,
      statusReason: source.statusReason,
      arrivedAt: source.arrivedAt,
      entries: entriesByStopId.get(stop.id) ?? [],
      media: mediaByStopId.get(stop.id) ?? [],
    };
  }

  const chosenStops = indexById(chosenJob.stops);
  const stops = chosenJob.stops.map(addFieldWork);
  otherJob.stops
    .filter(stop => !chosenStops.has(stop.id))
    .map(addFieldWork)
    .filter(hasFieldWork)
    .forEach(stop => stops.splice(stop.seq, 0, stop));

  const job = updateRoute(chosenJob, {
    stops: stops.flatMap(splitOverfullStop),
    revision: jobs.company.revision,
  });
  const returnedAt = job.returnedAt === null && otherJob.returnedAt;
  return applyWithdrawals(
    returnedAt ? markJobReturned(job, returnedAt) : job,
    jobs.company,
  );
}
