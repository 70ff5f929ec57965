import { evaluateOrder, getInputOrder, isBetterObjective } from '../objective';
import type { RoutingProblem, Task } from '../types';
import { createBudget } from './budget';
import { coarsenProblem, expandCoarseOrder } from './coarsening';
import { runIteratedLocalSearch } from './iteratedLocalSearch';
import { deferLateStops } from './lateStops';
import { runLocalSearch } from './localSearch';
import { runMultiStart } from './multiStart';
import { EXACT_PENALTY } from './penalty';
import { createSearch, type Search } from './search';
import { copyTour, getTourOrder, type Tour } from './tour';

const MAX_STOPS_WITHOUT_COARSENING = 250;

// The progress at which each phase ends.
const COARSE_SEARCH_END = 0.38;
const EXPLORATION_END = 0.6;

/** Returns the first of the best orders. */
function selectBestOrder(
  problem: RoutingProblem,
  orders: number[][],
): number[] {
  return orders.reduce((best, order) =>
    isBetterObjective(
      evaluateOrder(problem, order),
      evaluateOrder(problem, best),
    )
      ? order
      : best,
  );
}

/** Runs the multi-start on a coarser problem, then refines its tour. */
function* runMultilevel(search: Search, workLimit: number): Task<Tour> {
  const { problem, budget } = search;
  const coarsening = yield* coarsenProblem(problem, budget);
  const coarseSearch = yield* createSearch(coarsening.problem, budget);
  const coarseTour = yield* runMultiStart(
    coarseSearch,
    budget.total * COARSE_SEARCH_END,
  );
  expandCoarseOrder(
    search,
    coarsening,
    getTourOrder(coarseSearch.bestTour ?? coarseTour),
  );
  yield* runLocalSearch(search);
  const tour = copyTour(search.tour);
  yield* runIteratedLocalSearch(search, tour, workLimit - budget.spent);
  return tour;
}

/**
 * Time warp minimizes the total delay. On a day that cannot be on time, the
 * number of late stops matters more, so the search changes its objective.
 */
function startLateDaySearch(search: Search, timeWarpTour: Tour): Tour {
  const { problem } = search;
  const order = getTourOrder(timeWarpTour);
  Object.assign(search.penalty, EXACT_PENALTY);
  search.editor.setOrder(
    selectBestOrder(problem, [
      order,
      deferLateStops(problem, order),
      getInputOrder(problem),
    ]),
  );
  return copyTour(search.tour);
}

/**
 * Returns the stop nodes in visit order. The result depends only on `problem`,
 * and is the input order unless another order is strictly better.
 */
export function* solveRoute(problem: RoutingProblem): Task<number[]> {
  const inputOrder = getInputOrder(problem);
  if (inputOrder.length < 2) {
    return inputOrder;
  }
  const budget = createBudget(inputOrder.length);
  const search = yield* createSearch(problem, budget);

  const exploreTours =
    inputOrder.length > MAX_STOPS_WITHOUT_COARSENING
      ? runMultilevel
      : runMultiStart;
  const exploredTour = yield* exploreTours(
    search,
    budget.total * EXPLORATION_END,
  );
  const tour = search.bestTour
    ? exploredTour
    : startLateDaySearch(search, exploredTour);
  yield* runIteratedLocalSearch(search, tour, budget.total - budget.spent);

  return selectBestOrder(problem, [
    inputOrder,
    getTourOrder(search.bestTour ?? tour),
  ]);
}
