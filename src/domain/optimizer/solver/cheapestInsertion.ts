import { EPSILON } from '../objective';
import { CALL_WORK } from './budget';
import type { Search } from './search';

/** Inserts `stop` into the cheapest of the first `tailCount` arcs of `tails`. */
type InsertCheapest = (
  stop: number,
  tails: Int32Array,
  tailCount: number,
) => void;

/**
 * The cost of an insertion is its detour plus the tour's new time cost. The time
 * cost is slower to compute, so the arc with the shortest detour is evaluated
 * first, and another arc only if its lower bound is cheaper still.
 */
export function createCheapestInsertion(search: Search): InsertCheapest {
  const { problem, neighbors, tour, editor, evaluator, budget } = search;
  const { durations, dwellTimes, waitWeight } = problem;
  const detours = new Float64Array(durations.length);

  return function insertCheapest(stop, tails, tailCount) {
    const { next, outgoingDurations } = tour;
    const durationsFromStop = durations[stop];
    const durationsToStop = neighbors.reverseDurations[stop];
    let bestTail = 0;
    let bestDetour = Infinity;
    for (let index = 0; index < tailCount; index++) {
      const tail = tails[index];
      const detour =
        durationsToStop[tail] +
        durationsFromStop[next[tail]] -
        outgoingDurations[tail];
      detours[tail] = detour;
      if (detour < bestDetour) {
        bestDetour = detour;
        bestTail = tail;
      }
    }
    budget.spent += CALL_WORK + tailCount;

    // At best, the detour and the dwell time replace waiting.
    const minTimeCost = tour.timeCost - waitWeight * dwellTimes[stop];
    let bestTimeCost = evaluator.evaluateInsertion(stop, bestTail, Infinity);
    // `tails` can repeat an arc. An infinite detour marks it as evaluated.
    detours[bestTail] = Infinity;
    for (let index = 0; index < tailCount && bestTimeCost > 0; index++) {
      const tail = tails[index];
      const detour = detours[tail];
      const limit = bestDetour + bestTimeCost - detour - EPSILON;
      if (limit > 0 && limit > minTimeCost - waitWeight * detour) {
        detours[tail] = Infinity;
        const timeCost = evaluator.evaluateInsertion(stop, tail, limit);
        if (timeCost < limit) {
          bestTail = tail;
          bestDetour = detour;
          bestTimeCost = timeCost;
        }
      }
    }
    editor.insertStop(stop, bestTail);
    tour.timeCost = bestTimeCost;
  };
}
