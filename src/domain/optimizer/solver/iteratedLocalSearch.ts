// Iterated local search escapes local optima. Each iteration perturbs the tour,
// repairs it with the local search, and then keeps or discards the result. A
// slightly worse result is kept too (threshold accepting), within a threshold
// that falls as the work runs out.
import type { Task } from '../types';
import { finishStep, isStepOver, ITERATION_WORK } from './budget';
import { applyDoubleBridge } from './doubleBridge';
import { findLateStops } from './lateStops';
import { createLocalSearch } from './localSearch';
import { ADAPTATION_INTERVAL, adaptPenalty } from './penalty';
import { createRuinAndRecreate } from './ruinAndRecreate';
import { refreshTimeCost, type Search } from './search';
import { copyTour, getTourCost, type Tour } from './tour';

const INITIAL_THRESHOLD_IN_ARCS = 1.3;
/** A double bridge ignores windows, so it succeeds less often with them. */
const DOUBLE_BRIDGE_SHARE_WITH_WINDOWS = 0.35;
const DOUBLE_BRIDGE_SHARE_WITHOUT_WINDOWS = 0.8;
const LATE_STOP_RUIN_SHARE = 0.5;
const MAX_REMOVED_WITH_TIME_WARP = 18;
/** Without time warp, each insertion simulates the rest of the tour. */
const MAX_REMOVED_WITHOUT_TIME_WARP = 5;

interface Iteration {
  perturbTour(): void;
  /** Does one short part of the repair. Returns false once it is complete. */
  continueRepair(): boolean;
  /** Keeps the repaired tour if it costs less than `threshold` more. */
  finishIteration(threshold: number): void;
}

function createIteration(search: Search, acceptedTour: Tour): Iteration {
  const { problem, tour, penalty, activeTails, random, budget } = search;
  const { improveByAnyMove } = createLocalSearch(search);
  const { removeStopsAround, reinsertStop } = createRuinAndRecreate(
    search,
    penalty.usesTimeWarp
      ? MAX_REMOVED_WITH_TIME_WARP
      : MAX_REMOVED_WITHOUT_TIME_WARP,
  );
  const stopCount = problem.durations.length - 1;
  const doubleBridgeShare = search.hasWindows
    ? DOUBLE_BRIDGE_SHARE_WITH_WINDOWS
    : DOUBLE_BRIDGE_SHARE_WITHOUT_WINDOWS;
  let removedStops: number[] = [];
  let lateStops = findLateStops(search);
  let iterationCount = 0;
  let onTimeCount = 0;

  function acceptTour(): void {
    const { bestTour } = search;
    const isEligible = lateStops.length === 0 || !penalty.usesTimeWarp;
    if (
      isEligible &&
      (!bestTour || getTourCost(tour) < getTourCost(bestTour))
    ) {
      search.bestTour = copyTour(tour, bestTour);
    }
    copyTour(tour, acceptedTour);
  }

  function updatePenalty(): void {
    iterationCount += 1;
    onTimeCount += lateStops.length === 0 ? 1 : 0;
    if (iterationCount === ADAPTATION_INTERVAL) {
      adaptPenalty(penalty, onTimeCount / iterationCount);
      iterationCount = 0;
      onTimeCount = 0;
      if (lateStops.length > 0) {
        refreshTimeCost(search);
        acceptTour();
      }
    }
  }

  acceptTour();
  return {
    perturbTour() {
      budget.spent += ITERATION_WORK;
      if (random.getFraction() < doubleBridgeShare) {
        applyDoubleBridge(search);
      } else if (
        lateStops.length > 0 &&
        random.getFraction() < LATE_STOP_RUIN_SHARE
      ) {
        removedStops = removeStopsAround(
          lateStops[random.getInteger(lateStops.length)],
        );
      } else {
        removedStops = removeStopsAround(1 + random.getInteger(stopCount));
      }
    },

    continueRepair() {
      const stop = removedStops.pop();
      if (stop !== undefined) {
        reinsertStop(stop);
        return true;
      }
      let tail = activeTails.popNode();
      // The arcs of the accepted tour have already been examined.
      while (
        tail !== undefined &&
        tour.next[tail] === acceptedTour.next[tail]
      ) {
        tail = activeTails.popNode();
      }
      if (tail === undefined) {
        return false;
      }
      improveByAnyMove(tail);
      return true;
    },

    finishIteration(threshold) {
      if (getTourCost(tour) <= getTourCost(acceptedTour) + threshold) {
        if (
          tour.timeCost !== acceptedTour.timeCost ||
          tour.travel !== acceptedTour.travel
        ) {
          lateStops = findLateStops(search);
        }
        acceptTour();
      } else {
        copyTour(acceptedTour, tour);
      }
      if (penalty.usesTimeWarp) {
        updatePenalty();
      }
    },
  };
}

/** Improves `candidate` in place for `work` units, and updates `search.bestTour`. */
export function* runIteratedLocalSearch(
  search: Search,
  candidate: Tour,
  work: number,
): Task<void> {
  const { problem, tour, random, budget } = search;
  copyTour(candidate, tour);
  refreshTimeCost(search);
  const iteration = createIteration(search, candidate);
  const workLimit = budget.spent + work;
  const initialThreshold =
    (INITIAL_THRESHOLD_IN_ARCS * tour.travel) / problem.durations.length;

  while (budget.spent < workLimit) {
    const remainingShare = (workLimit - budget.spent) / work;
    iteration.perturbTour();
    do {
      if (isStepOver(budget)) {
        yield finishStep(budget);
      }
    } while (iteration.continueRepair());
    iteration.finishIteration(
      initialThreshold * remainingShare * random.getFraction(),
    );
  }
}
