// On a day that cannot be done on time, stop selection decides which stops to
// keep on time. It runs ruin and recreate on a tour that is never late: a stop
// that does not fit stays out, and is tried again when stops near it are removed.
import { getInputOrder } from '../objective';
import type { Task } from '../types';
import { finishStep, isStepOver, ITERATION_WORK } from './budget';
import { HARD_WINDOW_PENALTY } from './penalty';
import { createRuinAndRecreate } from './ruinAndRecreate';
import { refreshTimeCost, type Search } from './search';
import { copyTour, getTourOrder, UNROUTED } from './tour';

/** Above any cost of waiting, and below the hard penalty for any lateness. */
const MAX_ON_TIME_COST = 1e9;
const MAX_REMOVED_COUNT = 5;
const MAX_RETRIED_COUNT = 4;
const SELECTION_THRESHOLD_IN_ARCS = 1.5;

/** Returns `order` without the stops that would be reached late. */
function dropLateStops({ problem }: Search, order: number[]): number[] {
  const { durations, dwellTimes, windowStarts, windowEnds } = problem;
  const onTimeStops: number[] = [];
  let origin = 0;
  let departure = 0;
  for (const stop of order) {
    const arrival = departure + durations[origin][stop];
    if (arrival <= windowEnds[stop]) {
      onTimeStops.push(stop);
      departure = Math.max(arrival, windowStarts[stop]) + dwellTimes[stop];
      origin = stop;
    }
  }
  return onTimeStops;
}

/** The returned function reports the change in the number of routed stops. */
function createSelectionIteration(
  search: Search,
): (threshold: number) => number {
  const { problem, neighbors, tour, editor, evaluator, random } = search;
  const { dwellTimes } = problem;
  const { removeStopsAround, reinsertStop } = createRuinAndRecreate(
    search,
    MAX_REMOVED_COUNT,
  );
  const acceptedTour = copyTour(tour);
  const isUnrouted = (stop: number): boolean => tour.next[stop] === UNROUTED;
  const sumDwellTimes = (stops: number[]): number =>
    stops.reduce((sum, stop) => sum + dwellTimes[stop], 0);

  return function runIteration(threshold) {
    const centerStop = 1 + random.getInteger(dwellTimes.length - 1);
    const retriedStops = random
      .shuffleItems(
        [centerStop, ...neighbors.successors[centerStop].byScore].filter(
          isUnrouted,
        ),
      )
      .slice(0, MAX_RETRIED_COUNT);
    const stops = random.shuffleItems([
      ...retriedStops,
      ...removeStopsAround(centerStop),
    ]);
    const droppedStops: number[] = [];
    for (const stop of stops) {
      reinsertStop(stop);
      if (tour.timeCost > MAX_ON_TIME_COST) {
        editor.removeStop(stop);
        tour.timeCost = evaluator.evaluateTour();
        droppedStops.push(stop);
      }
    }
    search.budget.spent += 4 * ITERATION_WORK;

    // With equally many stops, the tour that takes less time has room for more.
    const addedCount = retriedStops.length - droppedStops.length;
    const addedTime =
      tour.travel -
      acceptedTour.travel +
      sumDwellTimes(retriedStops) -
      sumDwellTimes(droppedStops);
    if (addedCount > 0 || (addedCount === 0 && addedTime <= threshold)) {
      copyTour(tour, acceptedTour);
      return addedCount;
    }
    copyTour(acceptedTour, tour);
    return 0;
  };
}

/** Returns an on-time order of as many stops as possible. */
export function* selectOnTimeStops(
  search: Search,
  work: number,
): Task<number[]> {
  const { problem, tour, budget, random } = search;
  const order = getInputOrder(problem);
  const initialOrder = dropLateStops(search, order);
  Object.assign(search.penalty, HARD_WINDOW_PENALTY);
  search.editor.setOrder(initialOrder);
  refreshTimeCost(search);

  const runIteration = createSelectionIteration(search);
  const workLimit = budget.spent + work;
  let routedCount = initialOrder.length;
  while (budget.spent < workLimit && routedCount < order.length) {
    const remainingShare = (workLimit - budget.spent) / work;
    const meanArc = tour.travel / (routedCount + 1);
    routedCount += runIteration(
      SELECTION_THRESHOLD_IN_ARCS *
        meanArc *
        remainingShare *
        random.getFraction(),
    );
    if (isStepOver(budget)) {
      yield finishStep(budget);
    }
  }
  return getTourOrder(tour);
}
