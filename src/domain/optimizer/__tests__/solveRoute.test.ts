import fc from 'fast-check';
import {
  evaluateOrder,
  getInputOrder,
  isBetterObjective,
  selectBestOrder,
} from '../objective';
import { createRandom } from '../solver/random';
import { solveRoute } from '../solver/solveRoute';
import {
  buildEuclideanProblem,
  createProblemArbitrary,
  PROPERTY_SEED,
  runTask,
  sortNumbers,
} from './support';

function listPermutations(items: number[]): number[][] {
  if (items.length === 0) {
    return [[]];
  }
  return items.flatMap(first =>
    listPermutations(items.filter(item => item !== first)).map(rest => [
      first,
      ...rest,
    ]),
  );
}

/** The shortest tour of a grid with an even side takes 100 per point. */
function buildGridProblem(side: number) {
  const indexes = createRandom().shuffleItems([...Array(side * side).keys()]);
  return buildEuclideanProblem(
    indexes.map(index => [
      100 * (index % side),
      100 * Math.floor(index / side),
    ]),
  );
}

it('returns a permutation of the stops', () => {
  const property = fc.property(createProblemArbitrary(0, 24), problem => {
    const order = runTask(solveRoute(problem));

    expect(sortNumbers(order)).toEqual(getInputOrder(problem));
  });

  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 25 });
});

it('never returns a worse order than it was given', () => {
  const property = fc.property(createProblemArbitrary(0, 24), problem => {
    const before = evaluateOrder(problem, getInputOrder(problem));

    const after = evaluateOrder(problem, runTask(solveRoute(problem)));

    expect(isBetterObjective(before, after)).toBe(false);
  });

  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 25 });
});

it('agrees with brute force up to 7 stops', () => {
  const property = fc.property(createProblemArbitrary(0, 7), problem => {
    const bestOrder = selectBestOrder(
      problem,
      listPermutations(getInputOrder(problem)),
    );

    const order = runTask(solveRoute(problem));

    expect(evaluateOrder(problem, order)).toEqual(
      evaluateOrder(problem, bestOrder),
    );
  });

  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 40 });
});

it('returns the same order for the same input', () => {
  const problem = buildGridProblem(6);

  expect(runTask(solveRoute(problem))).toEqual(runTask(solveRoute(problem)));
});

it('keeps the input order when no order is better', () => {
  const problem = buildEuclideanProblem(Array(10).fill([0, 0]));

  expect(runTask(solveRoute(problem))).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
});

it('finds the shortest tour of 35 stops', () => {
  const problem = buildGridProblem(6);

  const order = runTask(solveRoute(problem));

  expect(evaluateOrder(problem, order).cost).toBe(3600);
});

it('finds the shortest tour of 255 stops through coarsening', () => {
  const problem = buildGridProblem(16);

  const order = runTask(solveRoute(problem));

  expect(new Set(order).size).toBe(255);
  expect(evaluateOrder(problem, order).cost).toBe(25_600);
});

it('makes one long visit very late rather than many short ones slightly late', () => {
  // Visiting stop 1 first would make only the last 5 stops late, by 150 in total.
  const problem = {
    ...buildEuclideanProblem(Array(32).fill([0, 0])),
    dwellTimes: [0, 50, ...Array(30).fill(10)],
    windowEnds: [Infinity, 0, ...Array(30).fill(290)],
  };

  const order = runTask(solveRoute(problem));

  expect(evaluateOrder(problem, order)).toMatchObject({
    lateCount: 1,
    lateness: 300,
  });
});

it('visits a stop whose window has passed before the stops with no deadline', () => {
  const problem = buildEuclideanProblem(
    [...Array(10).keys()].map(x => [100 * x, 0]),
  );
  problem.dwellTimes.fill(60, 1);
  problem.windowEnds[5] = -600;

  expect(runTask(solveRoute(problem))[0]).toBe(5);
});

it('reports progress that rises to 1', () => {
  const fractions = [...solveRoute(buildGridProblem(4))];

  expect(fractions).toEqual(sortNumbers(fractions));
  expect(fractions.at(-1)).toBeCloseTo(1, 1);
});
