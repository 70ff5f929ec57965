/**
 * One vehicle's day. Every array has an element for each node. Node 0 is the
 * start when it is an origin and the end when it is a destination; the other
 * nodes are the stops, in their current order. The start is left at time 0.
 */
export interface RoutingProblem {
  /** `durations[origin][destination]`. An open route has zeros in column 0. */
  durations: Float64Array[];
  dwellTimes: number[];
  /** 0 where there is no earliest arrival. */
  windowStarts: number[];
  /** Infinity where there is no latest arrival. */
  windowEnds: number[];
  /** The cost of one unit of waiting, relative to one unit of travel. */
  waitWeight: number;
}

/** Orders are compared by these fields, most significant first. */
export interface Objective {
  lateCount: number;
  lateness: number;
  /** Travel plus `waitWeight` × waiting. */
  cost: number;
}

/** A long computation that yields its progress, in 0..1, after each short step. */
export type Task<Result> = Generator<number, Result, void>;

/** Each saving is negative when the new order spends more to be on time. */
export interface OptimizeResult {
  outcome: 'reordered' | 'unchanged' | 'locked';
  savedDurationS: number;
  savedDistanceM: number;
  avoidedLateCount: number;
}

export interface OptimizeProgress {
  phase: 'fetching' | 'searching';
  fraction: number;
}
