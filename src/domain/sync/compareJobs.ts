import isEqual from 'fast-deep-equal';
import type { Job, Stop } from '../job/types';
import { getStatusFingerprint } from './baseline';
import { indexById } from './diffJob';
import type {
  JobAspect,
  JobDifferences,
  StopAspect,
  StopDifference,
} from './types';

type AspectSelectors<Aspect, Item> = [Aspect, (item: Item) => unknown][];

const JOB_ASPECTS: AspectSelectors<JobAspect, Job> = [
  ['name', job => job.name],
  ['date', job => job.date],
  ['departureTime', job => job.departureTime],
  ['start', job => job.start],
  ['end', job => [job.endMode, job.end]],
  ['defaultDwellMin', job => job.defaultDwellMin],
  ['manualOrder', job => job.manualOrder],
  ['archived', job => job.state === 'archived'],
];

const STOP_ASPECTS: AspectSelectors<StopAspect, Stop> = [
  ['place', stop => stop.place],
  ['window', stop => [stop.windowStart, stop.windowEnd]],
  ['status', getStatusFingerprint],
  ['entries', stop => stop.entries],
  ['media', stop => stop.media.map(item => item.id)],
];

function findDifferentAspects<Aspect, Item>(
  selectors: AspectSelectors<Aspect, Item>,
  first: Item,
  second: Item,
): Aspect[] {
  return selectors
    .filter(([, select]) => !isEqual(select(first), select(second)))
    .map(([aspect]) => aspect);
}

/** Returns what a member would see as different, so not legs or totals. */
export function compareJobs(phoneJob: Job, companyJob: Job): JobDifferences {
  const phoneStops = indexById(phoneJob.stops);
  const companyStops = indexById(companyJob.stops);
  const stops: StopDifference[] = [];
  for (const id of new Set([...phoneStops.keys(), ...companyStops.keys()])) {
    const phoneStop = phoneStops.get(id) ?? null;
    const companyStop = companyStops.get(id) ?? null;
    const aspects =
      phoneStop && companyStop
        ? findDifferentAspects(STOP_ASPECTS, phoneStop, companyStop)
        : [];
    if (!phoneStop || !companyStop || aspects.length > 0) {
      stops.push({ phoneStop, companyStop, aspects });
    }
  }
  return {
    fields: findDifferentAspects(JOB_ASPECTS, phoneJob, companyJob),
    isOrderDifferent: !isEqual(
      [...phoneStops.keys()].filter(id => companyStops.has(id)),
      [...companyStops.keys()].filter(id => phoneStops.has(id)),
    ),
    stops,
  };
}

export function areJobsEquivalent(phoneJob: Job, companyJob: Job): boolean {
  const { fields, isOrderDifferent, stops } = compareJobs(phoneJob, companyJob);
  return fields.length === 0 && !isOrderDifferent && stops.length === 0;
}
