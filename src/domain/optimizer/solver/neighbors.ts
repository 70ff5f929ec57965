// Neighbor lists. Good tours use almost only short arcs, so each move tries a
// node's few most promising successors and predecessors instead of every node.
import type { RoutingProblem, Task } from '../types';
import { type Budget, finishStep } from './budget';

const NEIGHBOR_COUNT = 14;
const FORCED_WAIT_WEIGHT = 0.2;
const FORCED_LATENESS_WEIGHT = 10;

/** The same nodes in two orders. */
interface NeighborList {
  byScore: number[];
  byDuration: number[];
}

export interface Neighbors {
  successors: NeighborList[];
  predecessors: NeighborList[];
  /** `reverseDurations[destination][origin]`. */
  reverseDurations: Float64Array[];
}

/** Weighs the waiting or lateness that the two windows force on an arc. */
function getWindowMismatch(
  { durations, dwellTimes, windowStarts, windowEnds }: RoutingProblem,
  tail: number,
  head: number,
): number {
  if (tail === 0 || head === 0) {
    return 0;
  }
  const duration = dwellTimes[tail] + durations[tail][head];
  const wait = windowStarts[head] - windowEnds[tail] - duration;
  const lateness = windowStarts[tail] + duration - windowEnds[head];
  return Math.max(
    0,
    FORCED_WAIT_WEIGHT * wait,
    FORCED_LATENESS_WEIGHT * lateness,
  );
}

function getShortestDuration(row: Float64Array, node: number): number {
  const nodeCount = row.length;
  let shortest = Infinity;
  for (let other = 1; other < nodeCount; other++) {
    if (row[other] < shortest && other !== node) {
      shortest = row[other];
    }
  }
  return shortest;
}

/**
 * Ranks arcs by how much longer they are than the other node's shortest arc, so
 * that a stop that is far from everything still appears in some lists.
 */
function selectNeighbors(
  node: number,
  row: Float64Array,
  shortestDurations: number[],
  getMismatch: (other: number) => number,
): NeighborList {
  const nodeCount = row.length;
  const neighbors: number[] = [];
  const scores: number[] = [];
  let scoreLimit = Infinity;
  for (let other = 0; other < nodeCount; other++) {
    const excess = row[other] - shortestDurations[other];
    if (excess >= scoreLimit || other === node) {
      continue;
    }
    const score = excess + getMismatch(other);
    let index = Math.min(neighbors.length, NEIGHBOR_COUNT);
    for (; index > 0 && scores[index - 1] > score; index--) {
      neighbors[index] = neighbors[index - 1];
      scores[index] = scores[index - 1];
    }
    neighbors[index] = other;
    scores[index] = score;
    scoreLimit = scores[NEIGHBOR_COUNT - 1] ?? Infinity;
  }
  const byScore = neighbors.slice(0, NEIGHBOR_COUNT);
  // The tie-break makes the order independent of the engine's sort algorithm.
  const byDuration = byScore.slice().sort((a, b) => row[a] - row[b] || a - b);
  return { byScore, byDuration };
}

function getColumn(rows: Float64Array[], columnIndex: number): Float64Array {
  const rowCount = rows.length;
  const column = new Float64Array(rowCount);
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    column[rowIndex] = rows[rowIndex][columnIndex];
  }
  return column;
}

export function* findNeighbors(
  problem: RoutingProblem,
  budget: Budget,
): Task<Neighbors> {
  const { durations } = problem;
  const reverseDurations: Float64Array[] = [];
  const shortestOutgoing: number[] = [];
  const shortestIncoming: number[] = [];
  for (let node = 0; node < durations.length; node++) {
    reverseDurations.push(getColumn(durations, node));
    shortestOutgoing.push(getShortestDuration(durations[node], node));
    shortestIncoming.push(getShortestDuration(reverseDurations[node], node));
    budget.spent += durations.length;
    yield finishStep(budget);
  }

  const successors: NeighborList[] = [];
  const predecessors: NeighborList[] = [];
  for (let node = 0; node < durations.length; node++) {
    successors.push(
      selectNeighbors(node, durations[node], shortestIncoming, head =>
        getWindowMismatch(problem, node, head),
      ),
    );
    predecessors.push(
      selectNeighbors(node, reverseDurations[node], shortestOutgoing, tail =>
        getWindowMismatch(problem, tail, node),
      ),
    );
    budget.spent += 3 * durations.length;
    yield finishStep(budget);
  }
  return { successors, predecessors, reverseDurations };
}
