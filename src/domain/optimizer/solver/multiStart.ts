// Small perturbations rarely change the overall shape of a tour, such as which
// district comes first. Multi-start builds several different tours. Successive
// halving then improves each one briefly, drops the worse half, and repeats.
import { getInputOrder } from '../objective';
import type { Task } from '../types';
import { runIteratedLocalSearch } from './iteratedLocalSearch';
import { runLocalSearch } from './localSearch';
import {
  buildTourByInsertion,
  getNearestFirstSequence,
} from './nearestInsertion';
import type { Search } from './search';
import { copyTour, getTourCost, type Tour } from './tour';

const START_COUNT = 6;

/** The first tour is by nearest insertion; the others insert in random order. */
function* buildStartTours(search: Search): Task<Tour[]> {
  const tours: Tour[] = [];
  while (tours.length < START_COUNT) {
    const sequence =
      tours.length === 0
        ? yield* getNearestFirstSequence(search)
        : search.random.shuffleItems(getInputOrder(search.problem));
    yield* buildTourByInsertion(search, sequence);
    yield* runLocalSearch(search);
    tours.push(copyTour(search.tour));
  }
  return tours;
}

function selectBetterHalf(tours: Tour[]): Tour[] {
  return [...tours]
    .sort(
      (a, b) =>
        getTourCost(a) - getTourCost(b) || tours.indexOf(a) - tours.indexOf(b),
    )
    .slice(0, Math.ceil(tours.length / 2));
}

/**
 * Returns the most promising tour once `budget.spent` reaches `workLimit`, or
 * after the first round if that finds no on-time tour.
 */
export function* runMultiStart(search: Search, workLimit: number): Task<Tour> {
  let tours = yield* buildStartTours(search);
  const roundCount = Math.ceil(Math.log2(START_COUNT));
  const roundWork = (workLimit - search.budget.spent) / roundCount;
  do {
    for (const tour of tours) {
      yield* runIteratedLocalSearch(search, tour, roundWork / tours.length);
    }
    tours = selectBetterHalf(tours);
  } while (tours.length > 1 && search.bestTour);
  return tours[0];
}
