/** The cost of being late, in units of travel time. */
export interface Penalty {
  /** See timeWarp.ts. When false, a delay carries over to the later stops. */
  usesTimeWarp: boolean;
  perLateStop: number;
  perTimeUnit: number;
}

export const TIME_WARP_PENALTY: Readonly<Penalty> = {
  usesTimeWarp: true,
  perLateStop: 0,
  perTimeUnit: 2,
};

export const HARD_WINDOW_PENALTY: Readonly<Penalty> = {
  ...TIME_WARP_PENALTY,
  perTimeUnit: 1e15,
};

/** Weights so far apart that one sum ranks tours as `Objective` does. */
export const EXACT_PENALTY: Readonly<Penalty> = {
  usesTimeWarp: false,
  perLateStop: 1e12,
  perTimeUnit: 1e5,
};

/** The number of iterations between calls of `adaptPenalty`. */
export const ADAPTATION_INTERVAL = 15;

const TARGET_ON_TIME_SHARE = 0.3;
const ADAPTATION_FACTOR = 1.3;
const MIN_PER_TIME_UNIT = 0.05;
const MAX_PER_TIME_UNIT = 1000;

/**
 * The best tours are only just on time. Raising the penalty while the search is
 * mostly late, and lowering it otherwise, keeps the search near that boundary.
 */
export function adaptPenalty(penalty: Penalty, onTimeShare: number): void {
  penalty.perTimeUnit =
    onTimeShare < TARGET_ON_TIME_SHARE
      ? Math.min(MAX_PER_TIME_UNIT, penalty.perTimeUnit * ADAPTATION_FACTOR)
      : Math.max(MIN_PER_TIME_UNIT, penalty.perTimeUnit / ADAPTATION_FACTOR);
}
