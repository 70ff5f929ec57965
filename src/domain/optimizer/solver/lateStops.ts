import type { Search } from './search';

/** Returns the tour's late stops. A late return counts for the last stop. */
export function findLateStops({
  problem,
  tour,
  penalty,
  budget,
}: Search): number[] {
  const { dwellTimes, windowStarts, windowEnds } = problem;
  const { next, previous, incomingDurations } = tour;
  const lateStops: number[] = [];
  if (tour.timeCost === 0) {
    return lateStops;
  }
  let node = 0;
  let time = 0;
  do {
    node = next[node];
    time += incomingDurations[node];
    if (time < windowStarts[node]) {
      time = windowStarts[node];
    } else if (time > windowEnds[node]) {
      lateStops.push(node === 0 ? previous[0] : node);
      time = penalty.usesTimeWarp ? windowEnds[node] : time;
    }
    time += dwellTimes[node];
  } while (node !== 0);
  budget.spent += dwellTimes.length;
  return lateStops;
}
