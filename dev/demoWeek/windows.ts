import type { Job, Stop } from '../../src/domain/job/types';
import { computeSchedule } from '../../src/domain/schedule/computeSchedule';
import type { WallClockTime } from '../../src/domain/time/types';
import { formatWallClockTime } from '../../src/domain/time/wallClock';
import type { JobSeed, StopSeed } from '../data/demoSchema';

const STEP_MIN = 15;
const WINDOW_DURATION_MIN = 60;
const LATEST_END_MIN = 24 * 60 - STEP_MIN;

function formatMinuteOfDay(minute: number): WallClockTime {
  return formatWallClockTime(new Date(2001, 0, 1, 0, minute));
}

function roundDownToStep(minute: number): number {
  return Math.floor(minute / STEP_MIN) * STEP_MIN;
}

/** A window cannot cross midnight, so one that would end after it is omitted. */
function addWindow(stop: Stop, seed: StopSeed, arrivalMin: number): Stop {
  const endMin =
    seed.window === 'late'
      ? Math.min(roundDownToStep(arrivalMin - 5), LATEST_END_MIN)
      : roundDownToStep(arrivalMin - 5) + WINDOW_DURATION_MIN;
  if (!seed.window || endMin > LATEST_END_MIN) {
    return stop;
  }
  return {
    ...stop,
    windowStart: formatMinuteOfDay(Math.max(0, endMin - WINDOW_DURATION_MIN)),
    windowEnd: formatMinuteOfDay(endMin),
  };
}

/** Derives each window from its stop's planned arrival. */
export function addWindows(job: Job, seed: JobSeed): Job {
  const stops = computeSchedule(job).stops.map(({ arrivalTimeS }, index) =>
    addWindow(job.stops[index], seed.stops[index], (arrivalTimeS ?? 0) / 60),
  );
  return { ...job, stops };
}
