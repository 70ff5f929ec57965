import {
  collectRoadLegs,
  getRoutePlaces,
  replaceRoadLegs,
  type RoadLegs,
} from '../job/legs';
import { reorderStops } from '../job/stopEdits';
import { getDisplayStatus, getDwellMin } from '../job/stopQueries';
import type { Job } from '../job/types';

/** What Optimize writes to a job, and what Undo writes back. */
export interface RoutePlan {
  stopIds: string[];
  roadLegs: RoadLegs;
  state: Job['state'];
}

export class StalePlanError extends Error {
  name = 'StalePlanError';
}

export function getRoutePlan(job: Job): RoutePlan {
  return {
    stopIds: job.stops.map(stop => stop.id),
    roadLegs: collectRoadLegs(job),
    state: job.state,
  };
}

/**
 * Serializes every field that the best order depends on. Names, notes, media
 * and cached legs are not among them.
 */
export function getRouteFingerprint(job: Job): string {
  return JSON.stringify([
    job.date,
    job.departureTime,
    job.state,
    job.manualOrder,
    job.pinnedStopId,
    getRoutePlaces(job).map(({ lat, lng }) => [lat, lng]),
    job.stops.map(stop => [
      stop.id,
      stop.windowStart,
      stop.windowEnd,
      getDisplayStatus(stop),
      getDwellMin(stop, job.defaultDwellMin),
    ]),
  ]);
}

/** Throws `StalePlanError` unless `job` still has `expectedFingerprint`. */
export function applyRoutePlan(
  job: Job,
  plan: RoutePlan,
  expectedFingerprint: string,
): Job {
  if (getRouteFingerprint(job) !== expectedFingerprint) {
    throw new StalePlanError(`job ${job.id} changed after it was planned`);
  }
  const reorderedJob = reorderStops(job, plan.stopIds);
  return { ...replaceRoadLegs(reorderedJob, plan.roadLegs), state: plan.state };
}
