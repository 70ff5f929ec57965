import type { RoutingProblem, Task } from '../types';
import { type Budget, finishStep } from './budget';

/** Node `index` of the result is node `nodes[index]` of `problem`. */
export function* createSubproblem(
  problem: RoutingProblem,
  nodes: number[],
  budget: Budget,
): Task<RoutingProblem> {
  const selectValues = (values: ArrayLike<number>): number[] =>
    nodes.map(node => values[node]);
  const durations: Float64Array[] = [];
  for (const node of nodes) {
    durations.push(new Float64Array(selectValues(problem.durations[node])));
    budget.spent += nodes.length;
    yield finishStep(budget);
  }
  return {
    durations,
    dwellTimes: selectValues(problem.dwellTimes),
    windowStarts: selectValues(problem.windowStarts),
    windowEnds: selectValues(problem.windowEnds),
    waitWeight: problem.waitWeight,
  };
}
