import fc from 'fast-check';
import type { RoutingProblem, Task } from '../types';

export const PROPERTY_SEED = 6;

export function runTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

export function sortNumbers(numbers: number[]) {
  return [...numbers].sort((a, b) => a - b);
}

export function buildEuclideanProblem(points: number[][]): RoutingProblem {
  return {
    durations: points.map(([x, y]) =>
      Float64Array.from(points, other =>
        Math.round(Math.hypot(x - other[0], y - other[1])),
      ),
    ),
    dwellTimes: points.map(() => 0),
    windowStarts: points.map(() => 0),
    windowEnds: points.map(() => Infinity),
    waitWeight: 0.5,
  };
}

/** Asymmetric problems, open or closed, whose windows can be one-sided or impossible. */
export function createProblemArbitrary(
  minStopCount: number,
  maxStopCount: number,
): fc.Arbitrary<RoutingProblem> {
  const rowLength = maxStopCount + 1;
  const row = fc.array(fc.nat(1800), {
    minLength: rowLength,
    maxLength: rowLength,
  });
  const stop = fc.record({
    row,
    dwellTime: fc.nat(1200),
    windowStart: fc.oneof(fc.constant(0), fc.nat(20_000)),
    windowLength: fc.oneof(fc.constant(Infinity), fc.nat(10_000)),
  });
  const stops = fc.array(stop, {
    minLength: minStopCount,
    maxLength: maxStopCount,
    size: 'max',
  });
  return fc
    .tuple(row, stops, fc.boolean())
    .map(([startRow, stopNodes, isOpen]) => {
      const nodes = [
        { row: startRow, dwellTime: 0, windowStart: 0, windowLength: Infinity },
        ...stopNodes,
      ];
      return {
        durations: nodes.map((node, origin) =>
          Float64Array.from(nodes, (_, destination) =>
            destination === origin || (isOpen && destination === 0)
              ? 0
              : node.row[destination],
          ),
        ),
        dwellTimes: nodes.map(node => node.dwellTime),
        windowStarts: nodes.map(node => node.windowStart),
        windowEnds: nodes.map(node => node.windowStart + node.windowLength),
        waitWeight: 0.5,
      };
    });
}
