import type { Search } from './search';

/**
 * The tour and the matrix as seen when walking forwards or backwards. A move is
 * written once, and runs in both directions to search from both ends of an arc.
 */
export interface Direction {
  isForward: boolean;
  next: Float64Array;
  previous: Float64Array;
  /** The duration of the arc between a node and its `next`. */
  arcDurations: Float64Array;
  durations: Float64Array[];
  reverseDurations: Float64Array[];
  /** The candidates for each node's `next`, the shortest arc first. */
  candidates: number[][];
}

/** Applies an improving move that replaces the arc after `node`, if it finds one. */
export type TryMove = (node: number, direction: Direction) => boolean;

export function getDirections({ problem, neighbors, tour }: Search): {
  forward: Direction;
  backward: Direction;
} {
  return {
    forward: {
      isForward: true,
      next: tour.next,
      previous: tour.previous,
      arcDurations: tour.outgoingDurations,
      durations: problem.durations,
      reverseDurations: neighbors.reverseDurations,
      candidates: neighbors.successors.map(list => list.byDuration),
    },
    backward: {
      isForward: false,
      next: tour.previous,
      previous: tour.next,
      arcDurations: tour.incomingDurations,
      durations: neighbors.reverseDurations,
      reverseDurations: problem.durations,
      candidates: neighbors.predecessors.map(list => list.byDuration),
    },
  };
}
