// Time warp (Nagata et al. 2010; Vidal et al. 2013) lets the search pass through
// tours that are late. A late vehicle pays for each unit of lateness, then
// continues as if it had arrived at the window's end. One delay therefore does
// not make every later stop late, and three numbers summarize the rest of a tour
// from any stop: its lowest cost, and the earliest and the latest arrival that
// achieve that cost.
import type { RoutingProblem } from '../types';
import type { Budget } from './budget';
import type { Penalty } from './penalty';
import type { Tour } from './tour';

/** Returns the time cost from `first` to the end, given the arrival there. */
type GetSuffixCost = (first: number, arrival: number) => number;

export function createTimeWarpSuffixCost(
  { dwellTimes, windowStarts, windowEnds, waitWeight }: RoutingProblem,
  tour: Tour,
  penalty: Penalty,
  budget: Budget,
): GetSuffixCost {
  const { ranks, earliestArrivals, latestArrivals, suffixCosts } = tour;

  /** Extends the valid summaries backwards, to `first`. */
  function extendSuffix(first: number): void {
    const { previous, outgoingDurations } = tour;
    let stop = tour.suffixStart;
    let earliest = earliestArrivals[stop];
    let latest = stop === 0 ? windowEnds[0] : latestArrivals[stop];
    let cost = suffixCosts[stop];
    let stopCount = 0;
    while (stop !== first) {
      stop = previous[stop];
      const duration = dwellTimes[stop] + outgoingDurations[stop];
      const windowStart = windowStarts[stop];
      const windowEnd = windowEnds[stop];
      earliest -= duration;
      latest -= duration;
      if (earliest < windowStart) {
        earliest = windowStart;
        if (latest < windowStart) {
          cost += penalty.perTimeUnit * (windowStart - latest);
          latest = windowStart;
        }
      }
      if (latest > windowEnd) {
        latest = windowEnd;
        if (earliest > windowEnd) {
          cost += waitWeight * (earliest - windowEnd);
          earliest = windowEnd;
        }
      }
      earliestArrivals[stop] = earliest;
      latestArrivals[stop] = latest;
      suffixCosts[stop] = cost;
      stopCount += 1;
    }
    tour.suffixStart = first;
    budget.spent += stopCount;
  }

  return function getSuffixCost(first, arrival) {
    if (first === 0) {
      return penalty.perTimeUnit * Math.max(0, arrival - windowEnds[0]);
    }
    if (tour.suffixStart === 0 || ranks[first] < ranks[tour.suffixStart]) {
      extendSuffix(first);
    }
    const lateness = arrival - latestArrivals[first];
    if (lateness > 0) {
      return suffixCosts[first] + penalty.perTimeUnit * lateness;
    }
    const wait = earliestArrivals[first] - arrival;
    return suffixCosts[first] + (wait > 0 ? waitWeight * wait : 0);
  };
}
