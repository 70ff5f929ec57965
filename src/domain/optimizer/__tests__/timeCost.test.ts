import fc from 'fast-check';
import { evaluateOrder, getInputOrder } from '../objective';
import { createBudget } from '../solver/budget';
import { EXACT_PENALTY, TIME_WARP_PENALTY } from '../solver/penalty';
import { createSearch, type Search } from '../solver/search';
import { getTourOrder } from '../solver/tour';
import {
  createProblemArbitrary,
  PROPERTY_SEED,
  runTask,
  sortNumbers,
} from './support';

const STOP_COUNT = 9;

/** Each move returns the time cost that was predicted before it was applied. */
const MOVES = {
  swap({ evaluator, editor }: Search, [tail, middle, last]: number[]) {
    const timeCost = evaluator.evaluateSwap(tail, middle, last, Infinity);
    editor.swapSegments(tail, middle, last);
    return timeCost;
  },
  reversal({ evaluator, editor }: Search, [tail, , last]: number[]) {
    const timeCost = evaluator.evaluateReversal(tail, last, Infinity);
    editor.reverseSegment(tail, last);
    return timeCost;
  },
  insertion({ evaluator, editor }: Search, [, stop, tail]: number[]) {
    editor.removeStop(stop);
    const timeCost = evaluator.evaluateInsertion(stop, tail, Infinity);
    editor.insertStop(stop, tail);
    return timeCost;
  },
};

const movesArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom('swap', 'reversal', 'insertion'),
    indexes: fc
      .uniqueArray(fc.nat(STOP_COUNT), { minLength: 3, maxLength: 3 })
      .map(sortNumbers),
  }),
  { minLength: 10 },
);

/** Prices the whole tour without any cache. */
function simulateCost({ problem, tour, penalty }: Search) {
  const order = getTourOrder(tour);
  if (!penalty.usesTimeWarp) {
    const { lateCount, lateness, cost } = evaluateOrder(problem, order);
    return (
      lateCount * penalty.perLateStop + lateness * penalty.perTimeUnit + cost
    );
  }
  let time = 0;
  let cost = 0;
  [...order, 0].forEach((node, index) => {
    const travel = problem.durations[order[index - 1] ?? 0][node];
    const wait = Math.max(0, problem.windowStarts[node] - time - travel);
    const warp = Math.max(0, time + travel - problem.windowEnds[node]);
    cost += travel + problem.waitWeight * wait + penalty.perTimeUnit * warp;
    time += travel + wait - warp + problem.dwellTimes[node];
  });
  return cost;
}

it.each([
  ['time warp', TIME_WARP_PENALTY],
  ['exact', EXACT_PENALTY],
])(
  'predicts the simulated cost of each move with the %s penalty',
  (_name, penalty) => {
    const problemArbitrary = createProblemArbitrary(STOP_COUNT, STOP_COUNT);
    const property = fc.property(
      problemArbitrary,
      movesArbitrary,
      (problem, moves) => {
        const search = runTask(createSearch(problem, createBudget(STOP_COUNT)));
        Object.assign(search.penalty, penalty);
        search.editor.setOrder(getInputOrder(problem));

        for (const { name, indexes } of moves) {
          const nodes = [0, ...getTourOrder(search.tour)];
          const timeCost = MOVES[name](
            search,
            indexes.map(index => nodes[index]),
          );

          expect(search.tour.travel + timeCost).toBe(simulateCost(search));
        }
      },
    );

    fc.assert(property, { seed: PROPERTY_SEED });
  },
);
