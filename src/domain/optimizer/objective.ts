import type { Objective, RoutingProblem } from './types';

/** Absorbs rounding errors in sums of fractional durations. */
export const EPSILON = 1e-6;

/** Returns the stop nodes in the order in which `problem` lists them. */
export function getInputOrder(problem: RoutingProblem): number[] {
  return problem.dwellTimes.map((_, node) => node).slice(1);
}

/**
 * Returns the arrival at each node; that of node 0 is the finish time. `order`
 * lists the stop nodes without node 0.
 */
export function computeArrivals(
  { durations, dwellTimes, windowStarts }: RoutingProblem,
  order: number[],
): Float64Array {
  const arrivals = new Float64Array(durations.length);
  let origin = 0;
  let departure = 0;
  for (const node of [...order, 0]) {
    arrivals[node] = departure + durations[origin][node];
    departure = Math.max(arrivals[node], windowStarts[node]) + dwellTimes[node];
    origin = node;
  }
  return arrivals;
}

export function evaluateOrder(
  problem: RoutingProblem,
  order: number[],
): Objective {
  const { durations, windowStarts, windowEnds, waitWeight } = problem;
  const arrivals = computeArrivals(problem, order);
  const objective = { lateCount: 0, lateness: 0, cost: 0 };
  let origin = 0;
  for (const node of [...order, 0]) {
    const arrival = arrivals[node];
    if (arrival > windowEnds[node]) {
      objective.lateCount += 1;
      objective.lateness += arrival - windowEnds[node];
    }
    const wait = Math.max(0, windowStarts[node] - arrival);
    objective.cost += durations[origin][node] + waitWeight * wait;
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

/** Returns the first of the best orders. */
export function selectBestOrder(
  problem: RoutingProblem,
  orders: number[][],
): number[] {
  return orders.reduce((best, order) =>
    isBetterObjective(
      evaluateOrder(problem, order),
      evaluateOrder(problem, best),
    )
      ? order
      : best,
  );
}
