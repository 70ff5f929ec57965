import { evaluateOrder, getInputOrder, isBetterObjective } from '../objective';
import type { RoutingProblem, Task } from '../types';
import { type Budget, finishStep, isStepOver } from './budget';

/** Seven stops have 5,040 orders, which is less work than the heuristics do. */
export const MAX_EXHAUSTIVE_STOPS = 7;
const WORK_PER_ORDER = 100;

/** Decodes `permutationIndex`: each digit selects one of the remaining stops. */
function getPermutation(stops: number[], permutationIndex: number): number[] {
  const remainingStops = [...stops];
  let digits = permutationIndex;
  return stops.map(() => {
    const index = digits % remainingStops.length;
    digits = Math.floor(digits / remainingStops.length);
    return remainingStops.splice(index, 1)[0];
  });
}

/** Returns the optimal order by trying every order. */
export function* searchExhaustively(
  problem: RoutingProblem,
  budget: Budget,
): Task<number[]> {
  const stops = getInputOrder(problem);
  const orderCount = stops.reduce(
    (product, _, index) => product * (index + 1),
    1,
  );
  let bestOrder = stops;
  let bestObjective = evaluateOrder(problem, stops);
  for (let index = 1; index < orderCount; index++) {
    const order = getPermutation(stops, index);
    const objective = evaluateOrder(problem, order);
    if (isBetterObjective(objective, bestObjective)) {
      bestOrder = order;
      bestObjective = objective;
    }
    budget.spent += WORK_PER_ORDER;
    if (isStepOver(budget)) {
      yield finishStep(budget);
    }
  }
  return bestOrder;
}
