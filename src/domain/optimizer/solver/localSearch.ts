// Local search applies improving moves until none is left. It examines only the
// arcs that have changed since it last saw them (don't-look bits), so repairing
// a small change takes about the same time in a tour of any length.
import type { Task } from '../types';
import { finishStep, isStepOver } from './budget';
import { getDirections } from './direction';
import type { Search } from './search';
import { createSegmentSwap } from './segmentSwap';
import { createTwoOpt } from './twoOpt';

/** Applies an improving move that replaces the arc after `tail`, if it finds one. */
type ImproveArc = (tail: number) => boolean;

interface LocalSearch {
  improveByTwoOpt: ImproveArc;
  improveByAnyMove: ImproveArc;
}

export function createLocalSearch(search: Search): LocalSearch {
  const { next } = search.tour;
  const { forward, backward } = getDirections(search);
  const tryTwoOpt = createTwoOpt(search);
  const trySegmentSwap = createSegmentSwap(search);

  function improveByTwoOpt(tail: number): boolean {
    return tryTwoOpt(tail, forward) || tryTwoOpt(next[tail], backward);
  }

  function improveByAnyMove(tail: number): boolean {
    return (
      improveByTwoOpt(tail) ||
      trySegmentSwap(tail, forward) ||
      trySegmentSwap(next[tail], backward)
    );
  }

  return { improveByTwoOpt, improveByAnyMove };
}

/** Improves a new tour: with 2-opt first, then with every move. */
export function* runLocalSearch(search: Search): Task<void> {
  const { problem, activeTails, budget } = search;
  const { improveByTwoOpt, improveByAnyMove } = createLocalSearch(search);
  for (const improveArc of [improveByTwoOpt, improveByAnyMove]) {
    problem.durations.forEach((_, node) => activeTails.pushNode(node));
    let tail = activeTails.popNode();
    while (tail !== undefined) {
      improveArc(tail);
      if (isStepOver(budget)) {
        yield finishStep(budget);
      }
      tail = activeTails.popNode();
    }
  }
}
