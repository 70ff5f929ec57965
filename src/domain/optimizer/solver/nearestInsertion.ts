// Nearest insertion builds a first tour. It repeatedly takes the stop nearest to
// those already routed, and inserts it where it adds the least travel, waiting
// and lateness.
import { getInputOrder } from '../objective';
import type { Task } from '../types';
import { finishStep, isStepOver } from './budget';
import { createCheapestInsertion } from './cheapestInsertion';
import { refreshTimeCost, type Search } from './search';

/** Lowers `gaps` to `row`, then removes the stop with the smallest gap. */
function takeNearestStop(
  stops: number[],
  gaps: Float64Array,
  row: Float64Array,
): number {
  const stopCount = stops.length;
  let nearestIndex = 0;
  for (let index = 0; index < stopCount; index++) {
    const stop = stops[index];
    if (row[stop] < gaps[stop]) {
      gaps[stop] = row[stop];
    }
    if (gaps[stop] < gaps[stops[nearestIndex]]) {
      nearestIndex = index;
    }
  }
  return stops.splice(nearestIndex, 1)[0];
}

/** Returns the sequence in which nearest insertion takes the stops. */
export function* getNearestFirstSequence({
  problem,
  budget,
}: Search): Task<number[]> {
  const { durations } = problem;
  const remainingStops = getInputOrder(problem);
  const gaps = durations[0].slice();
  const sequence: number[] = [];
  let stop = 0;
  while (remainingStops.length > 0) {
    stop = takeNearestStop(remainingStops, gaps, durations[stop]);
    sequence.push(stop);
    budget.spent += remainingStops.length;
    yield finishStep(budget);
  }
  return sequence;
}

/** Builds a tour from `initialOrder` by inserting the stops of `sequence`. */
export function* buildTourByInsertion(
  search: Search,
  sequence: number[],
  initialOrder: number[] = [],
): Task<void> {
  const insertCheapest = createCheapestInsertion(search);
  const tails = new Int32Array([0, ...initialOrder, ...sequence]);
  search.editor.setOrder(initialOrder);
  refreshTimeCost(search);
  for (let index = initialOrder.length + 1; index < tails.length; index++) {
    insertCheapest(tails[index], tails, index);
    if (isStepOver(search.budget)) {
      yield finishStep(search.budget);
    }
  }
}
