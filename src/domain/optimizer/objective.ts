import type { Objective, RoutingProblem } from './types';

/** Absorbs rounding errors in sums of fractional durations. */
export const EPSILON = 1e-6;

/** Returns the stop nodes in the order in which `problem` lists them. */
export function getInputOrder(problem: RoutingProblem): number[] {
  return problem.dwellTimes.map((_, node) => node).slice(1);
}

/** Simulates the day in `order`, which lists the stop nodes without node 0. */
export function evaluateOrder(
  problem: RoutingProblem,
  order: number[],
): Objective {
  const { durations, dwellTimes, windowStarts, windowEnds } = problem;
  const objective = { lateCount: 0, lateness: 0, cost: 0 };
  let origin = 0;
  let departure = 0;
  for (const node of [...order, 0]) {
    const travel = durations[origin][node];
    const arrival = departure + travel;
    const wait = Math.max(0, windowStarts[node] - arrival);
    if (arrival > windowEnds[node]) {
      objective.lateCount += 1;
      objective.lateness += arrival - windowEnds[node];
    }
    objective.cost += travel + problem.waitWeight * wait;
    departure = arrival + wait + dwellTimes[node];
    origin = node;
  }
  return objective;
}

export function isBetterObjective(a: Objective, b: Objective): boolean {
  if (a.lateCount !== b.lateCount) {
    return a.lateCount < b.lateCount;
  }
  if (Math.abs(a.lateness - b.lateness) > EPSILON) {
    return a.lateness < b.lateness;
  }
  return a.cost < b.cost - EPSILON;
}
