import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { clamp } from 'date-fns/clamp';
import { endOfDay } from 'date-fns/endOfDay';
import { min } from 'date-fns/min';
import { parse } from 'date-fns/parse';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import {
  createEntry,
  createJob,
  createStop,
} from '../../src/domain/job/factories';
import { addStops } from '../../src/domain/job/stopEdits';
import type { Job, Stop } from '../../src/domain/job/types';
import {
  formatIsoDate,
  formatWallClockTime,
} from '../../src/domain/time/wallClock';
import { getDemoPlace } from '../data/demo';
import type { JobSeed, StopSeed } from '../data/demoSchema';

/** A departure with a `minuteOffset` stays on the date of `now`. */
function computeDeparture({ departure }: JobSeed, now: Date): Date {
  if ('dayOffset' in departure) {
    return parse(departure.time, 'HH:mm', addDays(now, departure.dayOffset));
  }
  const today = { start: startOfDay(now), end: endOfDay(now) };
  return roundToNearestMinutes(
    clamp(addMinutes(now, departure.minuteOffset), today),
    { nearestTo: 5, roundingMethod: 'floor' },
  );
}

function buildStop(seed: StopSeed, job: Job, plannedAt: Date): Stop {
  const { place, planNote: note, dwellMin = job.defaultDwellMin } = seed;
  const stop = createStop(job.id, getDemoPlace(place));
  const entries = note
    ? [createEntry({ stopId: stop.id, dwellMin, note }, plannedAt)]
    : [];
  return { ...stop, entries };
}

/** Returns the job without windows and visits, which depend on its road legs. */
export function buildJobPlan(seed: JobSeed, now: Date): Job {
  const departure = computeDeparture(seed, now);
  const plannedAt = addDays(min([departure, now]), -1);
  const job = createJob(
    {
      name: seed.name,
      date: formatIsoDate(departure),
      departureTime: formatWallClockTime(departure),
      start: getDemoPlace('Depot'),
      endMode: seed.endMode,
      state: seed.stage === 'draft' ? 'draft' : 'planned',
      shared: seed.sharedFrom !== null,
      sharedFrom: seed.sharedFrom,
    },
    plannedAt,
  );
  return addStops(
    job,
    seed.stops.map(stopSeed => buildStop(stopSeed, job, plannedAt)),
  );
}
