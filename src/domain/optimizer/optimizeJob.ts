import type { TravelMatrix } from '../geo/types';
import { markJobPlanned } from '../job/jobEdits';
import {
  collectRoadLegs,
  getIncomingRoadLeg,
  getLegKey,
  getRoutePlaces,
  replaceRoadLegs,
  type RoadLegs,
} from '../job/legs';
import { reorderStops } from '../job/stopEdits';
import { isStopRouted } from '../job/stopQueries';
import type { Job, RoadLeg, Stop } from '../job/types';
import { computeSchedule } from '../schedule/computeSchedule';
import type { Schedule } from '../schedule/types';
import {
  buildJobProblem,
  createPlaceMatrix,
  getLeadingStops,
  getMovableStops,
  type PlaceMatrix,
} from './jobProblem';
import { solveRoute } from './solver/solveRoute';
import type { OptimizeResult, Task } from './types';

export interface OptimizedJob {
  job: Job;
  result: OptimizeResult;
}

const NO_SAVINGS = {
  savedDurationS: 0,
  savedDistanceM: 0,
  avoidedLateCount: 0,
};

/** Whether optimizing without a matrix could replace a road-timed order. */
export function hasRoadTimedOrder(job: Job): boolean {
  const stops = getMovableStops(job);
  return (
    job.state !== 'draft' && stops.length > 1 && stops.some(getIncomingRoadLeg)
  );
}

/** Returns the legs of `job` that `matrix` has, with any known polylines. */
function collectMatrixLegs(job: Job, matrix: PlaceMatrix): RoadLegs {
  const knownLegs = collectRoadLegs(job);
  const places = getRoutePlaces(job);
  const indexes = places.map(place => matrix.indexByPlace.get(place) ?? -1);
  const roadLegs = new Map<string, RoadLeg>();
  places.slice(1).forEach((destination, legIndex) => {
    const row = indexes[legIndex];
    const column = indexes[legIndex + 1];
    const travelDurationS = matrix.durations[row]?.[column] ?? null;
    const travelDistanceM = matrix.distances[row]?.[column] ?? null;
    if (travelDurationS !== null && travelDistanceM !== null) {
      const key = getLegKey(places[legIndex], destination);
      const legPolyline = knownLegs.get(key)?.legPolyline ?? null;
      roadLegs.set(key, { travelDurationS, travelDistanceM, legPolyline });
    }
  });
  return roadLegs;
}

/** Puts `movableStops` after the leading stops. Bypassed stops keep their index. */
function arrangeStops(job: Job, movableStops: Stop[]): Job {
  const routedStops = [...getLeadingStops(job), ...movableStops];
  let routedIndex = 0;
  const stopIds = job.stops.map(stop =>
    isStopRouted(stop) ? routedStops[routedIndex++].id : stop.id,
  );
  return reorderStops(job, stopIds);
}

/**
 * Arranges the stops and gives them the travel times that the solver uses. Each
 * statement takes a few milliseconds at 1,000 stops, so it is a step of its own.
 */
function* scheduleStops(
  job: Job,
  movableStops: Stop[],
  {
    matrix,
    now,
    progress,
  }: { matrix: PlaceMatrix; now: Date; progress: number },
): Task<{ job: Job; schedule: Schedule }> {
  const arrangedJob = arrangeStops(job, movableStops);
  yield progress;
  const roadLegs = collectMatrixLegs(arrangedJob, matrix);
  yield progress;
  const timedJob = replaceRoadLegs(arrangedJob, roadLegs);
  yield progress;
  const schedule = computeSchedule(timedJob, now);
  yield progress;
  return { job: timedJob, schedule };
}

function countLateStops(schedule: Schedule): number {
  return schedule.stops.filter(stop => stop.late).length;
}

function computeSavings(before: Schedule, after: Schedule): typeof NO_SAVINGS {
  return {
    savedDurationS: before.totalDurationS - after.totalDurationS,
    savedDistanceM: before.totalDistanceM - after.totalDistanceM,
    avoidedLateCount: countLateStops(before) - countLateStops(after),
  };
}

/** Returns null when the best order is the current one. */
function* findBetterOrder(
  job: Job,
  matrix: PlaceMatrix,
  now: Date,
): Task<OptimizedJob | null> {
  const stops = getMovableStops(job);
  if (stops.length === 0) {
    return null;
  }
  const before = yield* scheduleStops(job, stops, { matrix, now, progress: 0 });
  const problem = yield* buildJobProblem(before.job, matrix, now);
  const order = yield* solveRoute(problem);
  const orderedStops = order.map(node => stops[node - 1]);
  const after = yield* scheduleStops(job, orderedStops, {
    matrix,
    now,
    progress: 1,
  });
  if (after.job.stops.every(stop => stop.id === job.stops[stop.seq].id)) {
    return null;
  }
  return {
    job: after.job,
    result: {
      outcome: 'reordered',
      ...computeSavings(before.schedule, after.schedule),
    },
  };
}

/**
 * Returns `job` in its best order. `roadMatrix` covers `getMatrixPlaces(job)`;
 * without it, and for its null cells, the straight-line estimate applies.
 */
export function* optimizeJob(
  job: Job,
  roadMatrix: TravelMatrix | null,
  now: Date,
): Task<OptimizedJob> {
  const matrix = createPlaceMatrix(job, roadMatrix);
  const optimized = (yield* findBetterOrder(job, matrix, now)) ?? {
    job: roadMatrix
      ? replaceRoadLegs(job, collectMatrixLegs(job, matrix))
      : job,
    result: {
      outcome: job.manualOrder ? 'locked' : 'unchanged',
      ...NO_SAVINGS,
    },
  };
  return { ...optimized, job: markJobPlanned(optimized.job) };
}
