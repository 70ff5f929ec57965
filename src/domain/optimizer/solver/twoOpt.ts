// 2-opt removes two arcs and reverses the segment between them, which undoes a
// crossing:  a [b ... c] d  becomes  a [c ... b] d.
import { EPSILON } from '../objective';
import { CALL_WORK } from './budget';
import type { TryMove } from './direction';
import type { Search } from './search';

/** A reversal is abandoned once it has lost this many average arcs. */
const MAX_LOSS_IN_ARCS = 2;

export function createTwoOpt(search: Search): TryMove {
  const { problem, tour, editor, evaluator, activeTails, budget } = search;

  /** Adjusts `arcGain` for driving the segment in the opposite direction. */
  function getReversalGain(
    first: number,
    last: number,
    arcGain: number,
  ): number {
    const { durations } = problem;
    const { next, outgoingDurations } = tour;
    const minGain = (-MAX_LOSS_IN_ARCS * tour.travel) / durations.length;
    let gain = arcGain;
    let work = CALL_WORK;
    for (let stop = first; stop !== last && gain > minGain; work++) {
      const nextStop = next[stop];
      gain += outgoingDurations[stop] - durations[nextStop][stop];
      stop = nextStop;
    }
    budget.spent += work;
    return gain;
  }

  function tryReversal(tail: number, last: number, arcGain: number): boolean {
    const first = tour.next[tail];
    const gain = getReversalGain(first, last, arcGain);
    if (gain <= EPSILON) {
      return false;
    }
    const limit = tour.timeCost + gain - EPSILON;
    const timeCost = evaluator.evaluateReversal(tail, last, limit);
    if (timeCost >= limit) {
      return false;
    }
    editor.reverseSegment(tail, last);
    tour.timeCost = timeCost;
    activeTails.pushNode(tail);
    activeTails.pushNode(first);
    return true;
  }

  return function tryTwoOpt(node, direction) {
    const { durations } = problem;
    const { next, previous, ranks, outgoingDurations } = tour;
    const { isForward } = direction;
    const candidates = direction.candidates[node];
    const row = direction.durations[node];
    const ownTail = isForward ? node : previous[node];
    const arcDuration = outgoingDurations[ownTail];
    budget.spent += CALL_WORK;
    for (let index = 0; index < candidates.length; index++) {
      const neighbor = candidates[index];
      if (row[neighbor] >= arcDuration) {
        break;
      }
      const otherTail = isForward ? neighbor : previous[neighbor];
      const isOwnFirst = ranks[ownTail] < ranks[otherTail];
      const tail = isOwnFirst ? ownTail : otherTail;
      const last = isOwnFirst ? otherTail : ownTail;
      const arcGain =
        arcDuration +
        outgoingDurations[otherTail] -
        durations[tail][last] -
        durations[next[tail]][next[last]];
      budget.spent += 2;
      if (arcGain > EPSILON && tryReversal(tail, last, arcGain)) {
        return true;
      }
    }
    return false;
  };
}
