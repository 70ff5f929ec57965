import { evaluateOrder, isBetterObjective } from '../objective';
import { buildEuclideanProblem } from './support';

const LINE = buildEuclideanProblem([
  [0, 0],
  [100, 0],
  [300, 0],
]);

it('counts waiting at half the cost of travel', () => {
  const problem = { ...LINE, windowStarts: [0, 500, 0] };

  expect(evaluateOrder(problem, [1, 2]).cost).toBe(800);
});

it('carries a delay over to the later stops', () => {
  const problem = { ...LINE, windowEnds: [Infinity, 90, 290] };

  expect(evaluateOrder(problem, [1, 2])).toMatchObject({
    lateCount: 2,
    lateness: 20,
  });
});

it.each([
  ['fewer late stops', { lateCount: 1, lateness: 900, cost: 900 }],
  ['less lateness', { lateCount: 2, lateness: 59, cost: 900 }],
  ['a lower cost', { lateCount: 2, lateness: 60, cost: 99 }],
])('prefers %s over every less significant field', (_name, objective) => {
  expect(
    isBetterObjective(objective, { lateCount: 2, lateness: 60, cost: 100 }),
  ).toBe(true);
});
