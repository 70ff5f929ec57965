import type { RoutingProblem, Task } from '../types';
import type { Budget } from './budget';
import { findNeighbors, type Neighbors } from './neighbors';
import { type Penalty, TIME_WARP_PENALTY } from './penalty';
import { createRandom, type Random } from './random';
import {
  createTimeCostEvaluator,
  type TimeCostEvaluator,
  ZERO_TIME_COST,
} from './timeCost';
import {
  createTour,
  createTourEditor,
  type Tour,
  type TourEditor,
} from './tour';

/** A stack that holds each node at most once. */
interface NodeStack {
  pushNode(node: number): void;
  popNode(): number | undefined;
}

/** The state that all techniques share. */
export interface Search {
  problem: RoutingProblem;
  hasWindows: boolean;
  neighbors: Neighbors;
  budget: Budget;
  random: Random;
  penalty: Penalty;
  /** The tour that `editor` changes and `evaluator` prices. */
  tour: Tour;
  editor: TourEditor;
  evaluator: TimeCostEvaluator;
  /** The tails of the arcs that the local search has yet to examine. */
  activeTails: NodeStack;
  /** The best tour so far. While time warp is in use, only on-time tours count. */
  bestTour?: Tour;
}

function createNodeStack(nodeCount: number): NodeStack {
  const nodes = new Int32Array(nodeCount);
  const isStacked = new Uint8Array(nodeCount);
  let size = 0;
  return {
    pushNode(node) {
      if (!isStacked[node]) {
        isStacked[node] = 1;
        nodes[size++] = node;
      }
    },
    popNode() {
      if (size === 0) {
        return undefined;
      }
      const node = nodes[--size];
      isStacked[node] = 0;
      return node;
    },
  };
}

export function* createSearch(
  problem: RoutingProblem,
  budget: Budget,
): Task<Search> {
  const { durations, windowStarts, windowEnds } = problem;
  const tour = createTour(durations.length);
  const penalty = { ...TIME_WARP_PENALTY };
  const hasWindows =
    windowStarts.some(start => start > 0) || windowEnds.some(Number.isFinite);
  return {
    problem,
    hasWindows,
    neighbors: yield* findNeighbors(problem, budget),
    budget,
    random: createRandom(),
    penalty,
    tour,
    editor: createTourEditor(tour, durations, budget),
    evaluator: hasWindows
      ? createTimeCostEvaluator(problem, tour, penalty, budget)
      : ZERO_TIME_COST,
    activeTails: createNodeStack(durations.length),
  };
}

/** Prices the tour from scratch, as is necessary after the penalty changes. */
export function refreshTimeCost({ tour, evaluator }: Search): void {
  tour.prefixEnd = 0;
  tour.suffixStart = 0;
  tour.timeCost = evaluator.evaluateTour();
}
