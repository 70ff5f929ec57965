// The search stops after a fixed amount of work, not after a fixed time, so the
// result does not depend on the phone's speed. Each operation is charged in
// proportion to its run time on Hermes; one unit is one pass of an inner loop.

/** Starting an operation: its calls and setup. */
export const CALL_WORK = 3;
/** Changing one arc of the tour. */
export const LINK_WORK = 2;
/** The random numbers and the tour copy of one perturbation. */
export const ITERATION_WORK = 40;

const WORK_PER_STOP = 30_000;
const MIN_TOTAL_WORK = 20 * WORK_PER_STOP;
/** About a millisecond. */
const WORK_PER_STEP = 8000;

export interface Budget {
  spent: number;
  total: number;
  /** The value of `spent` at which the current step ends. */
  stepEnd: number;
}

export function createBudget(stopCount: number): Budget {
  const total = Math.max(MIN_TOTAL_WORK, stopCount * WORK_PER_STOP);
  return { spent: 0, total, stepEnd: WORK_PER_STEP };
}

export function getRemainingWork(budget: Budget): number {
  return budget.total - budget.spent;
}

export function isStepOver(budget: Budget): boolean {
  return budget.spent >= budget.stepEnd;
}

/** Starts the next step, and returns the progress for the task to yield. */
export function finishStep(budget: Budget): number {
  budget.stepEnd = budget.spent + WORK_PER_STEP;
  return Math.min(1, budget.spent / budget.total);
}
