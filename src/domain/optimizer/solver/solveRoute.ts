import { evaluateOrder, isBetterObjective } from '../objective';
import type { RoutingProblem, Task } from '../types';

/** Returns the stop nodes in visit order. */
export function* solveRoute(problem: RoutingProblem): Task<number[]> {
  const selectBetter = (a: number[], b: number[]): number[] =>
    isBetterObjective(evaluateOrder(problem, b), evaluateOrder(problem, a))
      ? b
      : a;
  const inputOrder = problem.durations.slice(1).map((_, index) => index + 1);
  const gaps = Array.from(problem.durations[0]);
  let remaining = inputOrder;
  let order: number[] = [];
  while (remaining.length > 0) {
    const node = remaining.reduce((a, b) => (gaps[b] < gaps[a] ? b : a));
    remaining = remaining.filter(other => other !== node);
    for (const other of remaining) {
      gaps[other] = Math.min(gaps[other], problem.durations[node][other]);
    }
    let best = [...order, node];
    for (let index = 0; index < order.length; index++) {
      best = selectBetter(best, [
        ...order.slice(0, index),
        node,
        ...order.slice(index),
      ]);
    }
    order = best;
    yield order.length / inputOrder.length / 2;
  }
  for (let first = 0; first < order.length; first++) {
    for (let last = first + 2; last <= order.length; last++) {
      order = selectBetter(order, [
        ...order.slice(0, first),
        ...order.slice(first, last).reverse(),
        ...order.slice(last),
      ]);
    }
    yield 0.5 + first / order.length / 2;
  }
  return selectBetter(inputOrder, order);
}
