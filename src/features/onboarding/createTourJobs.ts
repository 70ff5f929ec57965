import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { clamp } from 'date-fns/clamp';
import { endOfDay } from 'date-fns/endOfDay';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import type { TFunction } from 'i18next';
import { createEntry } from '../../domain/job/factories';
import type { Job } from '../../domain/job/types';
import { recordVisits } from '../../domain/sample/recordVisits';
import { createSampleJob } from '../../domain/sample/sampleJob';
import type { WallClockTime } from '../../domain/time/types';
import {
  formatIsoDate,
  formatWallClockTime,
} from '../../domain/time/wallClock';

const NOTE_KEYS = ['extinguishers', 'exitSign', 'sideDoor'] as const;
const CURRENT_STOP_INDEX = 2;

/** Returns a time about `offsetMin` from `now`, limited to the same date. */
function getRelativeTime(now: Date, offsetMin: number): WallClockTime {
  const time = roundToNearestMinutes(addMinutes(now, offsetMin), {
    nearestTo: 5,
  });
  return formatWallClockTime(
    clamp(time, { start: startOfDay(now), end: endOfDay(now) }),
  );
}

/** A started job's ETAs follow the clock, so its times are relative to `now`. */
function createJobInProgress(t: TFunction, now: Date): Job {
  const job = createSampleJob(
    { name: t('onboarding.tour.todayJobName'), date: formatIsoDate(now) },
    now,
  );
  const notes = NOTE_KEYS.map(key => t(`onboarding.tour.notes.${key}`));
  const stops = job.stops.map((stop, index) => {
    const hasWindow = index === CURRENT_STOP_INDEX;
    const entry = {
      stopId: stop.id,
      dwellMin: job.defaultDwellMin,
      note: notes[index],
    };
    return {
      ...stop,
      windowStart: hasWindow ? getRelativeTime(now, -15) : null,
      windowEnd: hasWindow ? getRelativeTime(now, 45) : null,
      entries: index < notes.length ? [createEntry(entry, now)] : [],
    };
  });
  const departureTime = getRelativeTime(now, -40);
  return recordVisits({ ...job, departureTime, stops }, ['done', 'done']);
}

/** Returns a job in progress today and a planned one for tomorrow. */
export function createTourJobs(t: TFunction, now: Date): Job[] {
  const name = t('onboarding.tour.tomorrowJobName');
  const date = formatIsoDate(addDays(now, 1));
  return [createJobInProgress(t, now), createSampleJob({ name, date }, now)];
}
