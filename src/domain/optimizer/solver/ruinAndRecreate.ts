// Ruin and recreate removes a few strings of consecutive stops around one stop,
// then inserts them again in random order, each where it is cheapest. Strings
// that are close on the map but hours apart in the tour can exchange stops.
import { CALL_WORK } from './budget';
import { createCheapestInsertion } from './cheapestInsertion';
import type { Search } from './search';
import { UNROUTED } from './tour';

const MIN_REMOVED_COUNT = 2;
const MAX_STRING_LENGTH = 15;
const INSERTION_NEIGHBOR_COUNT = 8;

interface RuinAndRecreate {
  /** Returns the removed stops in random order. */
  removeStopsAround(centerStop: number): number[];
  reinsertStop(stop: number): void;
}

export function createRuinAndRecreate(
  search: Search,
  maxRemovedCount: number,
): RuinAndRecreate {
  const { tour, editor, evaluator, activeTails, random, budget } = search;
  const { successors, predecessors } = search.neighbors;
  const { next, previous } = tour;
  const insertCheapest = createCheapestInsertion(search);
  const tails = new Int32Array(2 * INSERTION_NEIGHBOR_COUNT + 1);

  /** Moves up to `length` consecutive stops, with `member`, to `removedStops`. */
  function removeString(
    member: number,
    length: number,
    removedStops: number[],
  ): void {
    let tail = previous[member];
    for (
      let shift = random.getInteger(length);
      shift > 0 && tail !== 0;
      shift--
    ) {
      tail = previous[tail];
    }
    for (let count = 0; count < length && next[tail] !== 0; count++) {
      removedStops.push(next[tail]);
      editor.removeStop(next[tail]);
    }
    activeTails.pushNode(tail);
  }

  function removeStopsAround(centerStop: number): number[] {
    const removedStops: number[] = [];
    const targetCount =
      MIN_REMOVED_COUNT +
      random.getInteger(maxRemovedCount - MIN_REMOVED_COUNT + 1);
    const nearbyNodes = successors[centerStop].byDuration;
    let node = centerStop;
    for (
      let index = 0;
      index < nearbyNodes.length && removedStops.length < targetCount;
      index++
    ) {
      if (node !== 0 && next[node] !== UNROUTED) {
        const maxLength = Math.min(
          MAX_STRING_LENGTH,
          targetCount - removedStops.length,
        );
        removeString(node, 1 + random.getInteger(maxLength), removedStops);
      }
      node = nearbyNodes[index];
    }
    tour.timeCost = evaluator.evaluateTour();
    return random.shuffleItems(removedStops);
  }

  /** Fills `tails` with the last arc and the arcs beside the stop's neighbors. */
  function collectTails(stop: number): number {
    const origins = predecessors[stop].byScore;
    const destinations = successors[stop].byScore;
    let tailCount = 0;
    for (let index = 0; index < INSERTION_NEIGHBOR_COUNT; index++) {
      const origin = origins[index];
      const destination = destinations[index];
      if (next[origin] !== UNROUTED) {
        tails[tailCount++] = origin;
      }
      if (next[destination] !== UNROUTED) {
        tails[tailCount++] = previous[destination];
      }
    }
    tails[tailCount++] = previous[0];
    budget.spent += 4 * CALL_WORK + INSERTION_NEIGHBOR_COUNT;
    return tailCount;
  }

  function reinsertStop(stop: number): void {
    insertCheapest(stop, tails, collectTails(stop));
    activeTails.pushNode(previous[stop]);
    activeTails.pushNode(stop);
  }

  return { removeStopsAround, reinsertStop };
}
