// Time warp minimizes the total delay, which can leave many stops slightly late.
// When it finds no on-time tour, three phases follow the objective instead: the
// number of late stops, then their lateness, then the cost. The first two omit
// the stops that have no deadline, because those can always go last.
import { computeArrivals, getInputOrder, selectBestOrder } from '../objective';
import type { RoutingProblem, Task } from '../types';
import { type Budget, getRemainingWork } from './budget';
import { MAX_EXHAUSTIVE_STOPS, searchExhaustively } from './exhaustiveSearch';
import { runIteratedLocalSearch } from './iteratedLocalSearch';
import { runLocalSearch } from './localSearch';
import { buildTourByInsertion } from './nearestInsertion';
import {
  EXACT_PENALTY,
  HARD_WINDOW_PENALTY,
  TIME_WARP_PENALTY,
} from './penalty';
import { createSearch, type Search } from './search';
import { selectOnTimeStops } from './stopSelection';
import { createSubproblem } from './subproblem';
import { copyTour, getTourOrder, UNROUTED } from './tour';

// Shares of the work that remains when the phase starts.
const LATE_COUNT_SHARE = 0.3;
const LATENESS_SHARE = 0.6;

function* improveTour(search: Search, workShare: number): Task<number[]> {
  const tour = copyTour(search.tour);
  const work = getRemainingWork(search.budget) * workShare;
  yield* runIteratedLocalSearch(search, tour, work);
  return getTourOrder(search.bestTour ?? tour);
}

function* minimizeLateness(
  problem: RoutingProblem,
  budget: Budget,
): Task<number[]> {
  const inputOrder = getInputOrder(problem);
  if (inputOrder.length <= MAX_EXHAUSTIVE_STOPS) {
    return yield* searchExhaustively(problem, budget);
  }
  const search = yield* createSearch(problem, budget);
  const onTimeOrder = yield* selectOnTimeStops(
    search,
    getRemainingWork(budget) * LATE_COUNT_SHARE,
  );
  const lateStops = inputOrder.filter(
    stop => search.tour.next[stop] === UNROUTED,
  );

  Object.assign(search.penalty, EXACT_PENALTY);
  search.editor.setOrder(
    selectBestOrder(problem, [inputOrder, [...onTimeOrder, ...lateStops]]),
  );
  return yield* improveTour(search, LATENESS_SHARE);
}

/** Each late stop's arrival becomes its deadline, so no stop gets any later. */
function* minimizeCost(
  { problem, budget }: Search,
  deadlineOrder: number[],
  otherStops: number[],
): Task<number[]> {
  const arrivals = computeArrivals(problem, deadlineOrder);
  const windowEnds = problem.windowEnds.map((end, node) =>
    Math.max(end, arrivals[node]),
  );
  const search = yield* createSearch({ ...problem, windowEnds }, budget);

  Object.assign(search.penalty, HARD_WINDOW_PENALTY);
  yield* buildTourByInsertion(search, otherStops, deadlineOrder);
  yield* runLocalSearch(search);
  Object.assign(search.penalty, TIME_WARP_PENALTY);
  return yield* improveTour(search, 1);
}

export function* solveInfeasibleProblem(
  search: Search,
  order: number[],
): Task<number[]> {
  const { problem, budget } = search;
  const hasDeadline = (stop: number): boolean =>
    problem.windowEnds[stop] < problem.windowEnds[0];
  const nodes = [0, ...order.filter(hasDeadline)];
  const subproblem = yield* createSubproblem(problem, nodes, budget);
  const suborder = yield* minimizeLateness(subproblem, budget);
  return yield* minimizeCost(
    search,
    suborder.map(node => nodes[node]),
    order.filter(stop => !hasDeadline(stop)),
  );
}
