// Prices the waiting and lateness of a tour before it is changed. A candidate is
// the tour's unchanged prefix, then the segments that move, then its unchanged
// suffix. Only the segments are simulated: the prefix and the suffix are cached,
// and each cache is extended only as far as a query needs.
import type { RoutingProblem } from '../types';
import { type Budget, CALL_WORK } from './budget';
import type { Penalty } from './penalty';
import { createTimeWarpSuffixCost } from './timeWarp';
import type { Tour } from './tour';

/**
 * The arguments match those of `TourEditor`. A simulation stops once its cost
 * reaches `limit`, so only a result below `limit` is exact.
 */
export interface TimeCostEvaluator {
  evaluateTour(): number;
  evaluateInsertion(stop: number, tail: number, limit: number): number;
  evaluateReversal(tail: number, last: number, limit: number): number;
  evaluateSwap(
    tail: number,
    middle: number,
    last: number,
    limit: number,
  ): number;
}

/** For a problem with no time window. */
export const ZERO_TIME_COST: TimeCostEvaluator = {
  evaluateTour: () => 0,
  evaluateInsertion: () => 0,
  evaluateReversal: () => 0,
  evaluateSwap: () => 0,
};

export function createTimeCostEvaluator(
  problem: RoutingProblem,
  tour: Tour,
  penalty: Penalty,
  budget: Budget,
): TimeCostEvaluator {
  const { next, previous, ranks, departures, prefixCosts } = tour;
  const getSuffixCost = createTimeWarpSuffixCost(
    problem,
    tour,
    penalty,
    budget,
  );

  // The path simulated so far.
  let pathEnd = 0;
  let pathDeparture = 0;
  let pathCost = 0;

  /** Appends the nodes from `first` to `last`, following `links`. */
  function appendSegment(
    first: number,
    last: number,
    links: Float64Array,
    limit: number,
    updatesCache?: boolean,
  ): void {
    // Hermes reads local variables faster than captured ones.
    const { durations, dwellTimes, windowStarts, windowEnds } = problem;
    let origin = pathEnd;
    let time = pathDeparture;
    let cost = pathCost;
    let work = CALL_WORK;
    for (let node = first; cost < limit; node = links[node]) {
      time += durations[origin][node];
      if (time < windowStarts[node]) {
        cost += problem.waitWeight * (windowStarts[node] - time);
        time = windowStarts[node];
      } else if (time > windowEnds[node]) {
        const lateness = time - windowEnds[node];
        cost += penalty.perLateStop + penalty.perTimeUnit * lateness;
        time -= penalty.usesTimeWarp ? lateness : 0;
      }
      time += dwellTimes[node];
      if (updatesCache) {
        departures[node] = time;
        prefixCosts[node] = cost;
      }
      if (node === last) {
        break;
      }
      origin = node;
      work += 1;
    }
    pathEnd = last;
    pathDeparture = time;
    pathCost = cost;
    budget.spent += work;
  }

  /** Starts the path with the tour's prefix up to `last`. */
  function startPath(last: number): void {
    const isCached = ranks[last] <= ranks[tour.prefixEnd];
    pathEnd = isCached ? last : tour.prefixEnd;
    pathDeparture = departures[pathEnd];
    pathCost = prefixCosts[pathEnd];
    if (!isCached) {
      appendSegment(next[pathEnd], last, next, Infinity, true);
      tour.prefixEnd = last;
    }
  }

  /** Ends the path with the tour's suffix from `first`, and returns its cost. */
  function finishPath(first: number, limit: number): number {
    if (pathCost >= limit) {
      return pathCost;
    }
    if (penalty.usesTimeWarp) {
      const arrival = pathDeparture + problem.durations[pathEnd][first];
      return pathCost + getSuffixCost(first, arrival);
    }
    appendSegment(first, 0, next, limit);
    return pathCost;
  }

  return {
    evaluateTour() {
      startPath(tour.prefixEnd);
      return finishPath(next[tour.prefixEnd], Infinity);
    },

    evaluateInsertion(stop, tail, limit) {
      startPath(tail);
      appendSegment(stop, stop, next, limit);
      return finishPath(next[tail], limit);
    },

    evaluateReversal(tail, last, limit) {
      startPath(tail);
      appendSegment(last, next[tail], previous, limit);
      return finishPath(next[last], limit);
    },

    evaluateSwap(tail, middle, last, limit) {
      startPath(tail);
      appendSegment(next[middle], last, next, limit);
      appendSegment(next[tail], middle, next, limit);
      return finishPath(next[last], limit);
    },
  };
}
