// A segment swap removes three arcs and exchanges two adjacent segments:
// a [b ... c] [d ... e] f  becomes  a [d ... e] [b ... c] f.  Nothing is
// reversed, which suits one-way streets and time windows. Or-opt, which moves a
// few consecutive stops elsewhere, is the case in which one segment is short.
//
// The arcs are replaced one after another, and a partial move is extended only
// while it has removed more travel than it has added (the gain criterion of Lin
// and Kernighan). That leaves few combinations to try.
import { EPSILON } from '../objective';
import { CALL_WORK } from './budget';
import type { TryMove } from './direction';
import type { Search } from './search';

/** Bounds the time between yields when many long segments need simulating. */
const MAX_WORK_PER_ARC = 4000;

export function createSegmentSwap(search: Search): TryMove {
  const { tour, editor, evaluator, activeTails, budget } = search;
  const { ranks } = tour;
  let workLimit = 0;

  /** The tails must be in the tour's order. */
  function trySwap(
    tail: number,
    middle: number,
    last: number,
    gain: number,
  ): boolean {
    if (budget.spent > workLimit) {
      return false;
    }
    const limit = tour.timeCost + gain - EPSILON;
    const timeCost = evaluator.evaluateSwap(tail, middle, last, limit);
    if (timeCost >= limit) {
      return false;
    }
    editor.swapSegments(tail, middle, last);
    tour.timeCost = timeCost;
    activeTails.pushNode(tail);
    activeTails.pushNode(middle);
    activeTails.pushNode(last);
    return true;
  }

  /** Tails that are not in cyclic order would split the tour into subtours. */
  function tryTails(a: number, b: number, c: number, gain: number): boolean {
    const rankA = ranks[a];
    const rankB = ranks[b];
    const rankC = ranks[c];
    if (rankA < rankB && rankB < rankC) {
      return trySwap(a, b, c, gain);
    }
    if (rankB < rankC && rankC < rankA) {
      return trySwap(b, c, a, gain);
    }
    return rankC < rankA && rankA < rankB && trySwap(c, a, b, gain);
  }

  // Nodes a, b and c each lose their arc, and link to afterB, afterC and afterA.
  return function trySegmentSwap(a, direction) {
    const { previous, arcDurations, durations, candidates } = direction;
    const afterA = direction.next[a];
    const closingDurations = direction.reverseDurations[afterA];
    const candidatesOfA = candidates[a];
    const candidateCount = candidatesOfA.length;
    workLimit = budget.spent + MAX_WORK_PER_ARC;
    budget.spent += CALL_WORK;

    for (let indexA = 0; indexA < candidateCount; indexA++) {
      const afterB = candidatesOfA[indexA];
      const firstGain = arcDurations[a] - durations[a][afterB];
      if (firstGain <= 0) {
        break;
      }
      const b = previous[afterB];
      const openGain = firstGain + arcDurations[b];
      const candidatesOfB = candidates[b];
      const durationsFromB = durations[b];
      let indexB = 0;
      for (; indexB < candidateCount; indexB++) {
        const afterC = candidatesOfB[indexB];
        const secondGain = openGain - durationsFromB[afterC];
        if (secondGain <= 0) {
          break;
        }
        const c = previous[afterC];
        const gain = secondGain + arcDurations[c] - closingDurations[c];
        if (
          gain > EPSILON &&
          (direction.isForward
            ? tryTails(a, b, c, gain)
            : tryTails(afterC, afterB, afterA, gain))
        ) {
          return true;
        }
      }
      budget.spent += 2 + indexB;
    }
    return false;
  };
}
