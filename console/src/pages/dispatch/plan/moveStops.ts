import type { ApiClient } from '../../../../../src/api/client';
import { fetchTravelMatrix } from '../../../../../src/api/geo';
import { fetchMissingRoadLegs } from '../../../../../src/api/roadLegs';
import {
  addRoadLegs,
  getRoutePlaces,
} from '../../../../../src/domain/job/legs';
import type { Job, Stop } from '../../../../../src/domain/job/types';
import { optimizeJob } from '../../../../../src/domain/optimizer/optimizeJob';
import { runInSlices } from '../../../../../src/domain/optimizer/timeSlicing';
import { replaceStops } from './createPlan';
import type { Assignment, Plan } from './types';

export interface Move {
  stopIds: ReadonlySet<string>;
  recipientId: string;
}

async function reorderJob(client: ApiClient, job: Job): Promise<Job> {
  const matrix = await fetchTravelMatrix(client, getRoutePlaces(job));
  const optimized = await runInSlices(
    optimizeJob(job, matrix, new Date()),
    new AbortController().signal,
    () => {},
  );
  const reorderedJob = optimized?.job ?? job;
  const roadLegs = await fetchMissingRoadLegs(client, reorderedJob);
  return addRoadLegs(reorderedJob, roadLegs);
}

/** Returns the stops that `assignment` has after `move`. */
export function listStopsAfterMove(
  plan: Plan,
  { memberId, job }: Assignment,
  { stopIds, recipientId }: Move,
): Stop[] {
  if (memberId !== recipientId) {
    return job.stops.filter(stop => !stopIds.has(stop.id));
  }
  const addedStops = plan.assignments
    .flatMap(assignment => assignment.job.stops)
    .concat(plan.unassignedStops.map(({ stop }) => stop))
    .filter(stop => stopIds.has(stop.id) && stop.jobId !== job.id);
  return [...job.stops, ...addedStops];
}

/** Reorders each job that gains or loses a stop. */
export async function moveStops(
  client: ApiClient,
  plan: Plan,
  move: Move,
): Promise<Plan> {
  const assignments = await Promise.all(
    plan.assignments.map(async assignment => {
      const stops = listStopsAfterMove(plan, assignment, move);
      if (stops.length === assignment.job.stops.length) {
        return assignment;
      }
      const job = await reorderJob(client, replaceStops(assignment.job, stops));
      return { ...assignment, job };
    }),
  );
  const unassignedStops = plan.unassignedStops.filter(
    ({ stop }) => !move.stopIds.has(stop.id),
  );
  return { ...plan, assignments, unassignedStops };
}
