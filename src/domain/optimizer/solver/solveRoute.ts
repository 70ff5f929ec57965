import { getInputOrder, selectBestOrder } from '../objective';
import type { RoutingProblem, Task } from '../types';
import { createBudget, getRemainingWork } from './budget';
import { coarsenProblem, expandCoarseOrder } from './coarsening';
import { MAX_EXHAUSTIVE_STOPS, searchExhaustively } from './exhaustiveSearch';
import { solveInfeasibleProblem } from './infeasibleProblem';
import { runIteratedLocalSearch } from './iteratedLocalSearch';
import { runLocalSearch } from './localSearch';
import { runMultiStart } from './multiStart';
import { createSearch, type Search } from './search';
import { copyTour, getTourOrder, type Tour } from './tour';

const MAX_STOPS_WITHOUT_COARSENING = 250;

// The progress at which each phase ends.
const COARSE_SEARCH_END = 0.38;
const EXPLORATION_END = 0.6;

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
 * Returns the stop nodes in visit order. The result depends only on `problem`,
 * and is the input order unless another order is strictly better.
 */
export function* solveRoute(problem: RoutingProblem): Task<number[]> {
  const inputOrder = getInputOrder(problem);
  const budget = createBudget(inputOrder.length);
  if (inputOrder.length <= MAX_EXHAUSTIVE_STOPS) {
    return yield* searchExhaustively(problem, budget);
  }
  const search = yield* createSearch(problem, budget);

  const exploreTours =
    inputOrder.length > MAX_STOPS_WITHOUT_COARSENING
      ? runMultilevel
      : runMultiStart;
  const tour = yield* exploreTours(search, budget.total * EXPLORATION_END);
  if (!search.bestTour) {
    const order = yield* solveInfeasibleProblem(search, getTourOrder(tour));
    return selectBestOrder(problem, [inputOrder, order]);
  }
  yield* runIteratedLocalSearch(search, tour, getRemainingWork(budget));
  return selectBestOrder(problem, [inputOrder, getTourOrder(search.bestTour)]);
}
