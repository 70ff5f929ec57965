import type { TravelMatrix } from '../geo/types';
import { markJobPlanned } from '../job/jobEdits';
import {
  collectRoadLegs,
  getIncomingRoadLeg,
  getLegKey,
  getRoutePlaces,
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
import { replaceRoadLegs } from './routePlan';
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

/** Sets every leg from `matrix`, so that the schedule uses the solver's times. */
function assignMatrixLegs(job: Job, matrix: PlaceMatrix): Job {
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
  return replaceRoadLegs(job, roadLegs);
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

function countLateStops(schedule: Schedule): number {
  return schedule.stops.filter(stop => stop.late).length;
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
  const originalJob = assignMatrixLegs(job, matrix);
  const unchanged: OptimizedJob = {
    job: markJobPlanned(roadMatrix ? originalJob : job),
    result: {
      outcome: job.manualOrder ? 'locked' : 'unchanged',
      ...NO_SAVINGS,
    },
  };
  const stops = getMovableStops(job);
  if (stops.length === 0) {
    return unchanged;
  }
  yield 0;

  const baselineJob = assignMatrixLegs(arrangeStops(job, stops), matrix);
  const before = computeSchedule(baselineJob, now);
  const problem = yield* buildJobProblem(baselineJob, matrix, now);
  const order = yield* solveRoute(problem);
  const orderedStops = order.map(node => stops[node - 1]);
  const optimizedJob = assignMatrixLegs(
    arrangeStops(job, orderedStops),
    matrix,
  );
  if (optimizedJob.stops.every(stop => stop.id === job.stops[stop.seq].id)) {
    return unchanged;
  }
  yield 1;

  const after = computeSchedule(optimizedJob, now);
  return {
    job: markJobPlanned(optimizedJob),
    result: {
      outcome: 'reordered',
      savedDurationS: before.totalDurationS - after.totalDurationS,
      savedDistanceM: before.totalDistanceM - after.totalDistanceM,
      avoidedLateCount: countLateStops(before) - countLateStops(after),
    },
  };
}
