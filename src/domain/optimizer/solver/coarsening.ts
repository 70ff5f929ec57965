// Multilevel coarsening finds the overall shape of a very long tour. It merges
// close pairs of stops until about a quarter are left. That smaller problem is solved,
// and each merged stop is then put back beside the stop that absorbed it.
import { getInputOrder } from '../objective';
import type { RoutingProblem, Task } from '../types';
import { type Budget, finishStep } from './budget';
import { refreshTimeCost, type Search } from './search';
import { createSubproblem } from './subproblem';

const ROUND_COUNT = 5;
/** Merging only the closest pairs in each round keeps the groups compact. */
const MERGED_SHARE_PER_ROUND = 0.25;
/** The share of a pair's round trip that the merged stop adds to its dwell time. */
const INTERNAL_TRAVEL_SHARE = 0.25;

interface Merge {
  stop: number;
  representative: number;
  roundTrip: number;
}

interface Coarsening {
  problem: RoutingProblem;
  /** The original node of each node of `problem`. */
  originalNodes: number[];
  merges: Merge[];
}

/** Pairs `stop` with the closest of `stops` whose window overlaps its own. */
function findClosestMerge(
  { durations, windowStarts, windowEnds }: RoutingProblem,
  stop: number,
  stops: number[],
): Merge | null {
  const row = durations[stop];
  const stopCount = stops.length;
  let representative = stop;
  let roundTrip = Infinity;
  for (let index = 0; index < stopCount; index++) {
    const other = stops[index];
    if (
      row[other] + durations[other][stop] < roundTrip &&
      other !== stop &&
      windowStarts[stop] <= windowEnds[other] &&
      windowStarts[other] <= windowEnds[stop]
    ) {
      representative = other;
      roundTrip = row[other] + durations[other][stop];
    }
  }
  return representative === stop ? null : { stop, representative, roundTrip };
}

/** Returns the closest of `candidates` that share no stop. */
function selectDisjointMerges(candidates: Merge[], maxCount: number): Merge[] {
  const usedStops = new Set<number>();
  const merges: Merge[] = [];
  candidates.sort((a, b) => a.roundTrip - b.roundTrip || a.stop - b.stop);
  for (const merge of candidates) {
    if (!usedStops.has(merge.stop) && !usedStops.has(merge.representative)) {
      usedStops.add(merge.stop).add(merge.representative);
      merges.push(merge);
    }
  }
  return merges.slice(0, maxCount);
}

function applyMerge(
  { dwellTimes, windowStarts, windowEnds }: RoutingProblem,
  { stop, representative, roundTrip }: Merge,
): void {
  dwellTimes[representative] +=
    dwellTimes[stop] + INTERNAL_TRAVEL_SHARE * roundTrip;
  windowStarts[representative] = Math.max(
    windowStarts[representative],
    windowStarts[stop],
  );
  windowEnds[representative] = Math.min(
    windowEnds[representative],
    windowEnds[stop],
  );
}

export function* coarsenProblem(
  original: RoutingProblem,
  budget: Budget,
): Task<Coarsening> {
  const merged = {
    ...original,
    dwellTimes: [...original.dwellTimes],
    windowStarts: [...original.windowStarts],
    windowEnds: [...original.windowEnds],
  };
  const merges: Merge[] = [];
  let stops = getInputOrder(original);
  for (let round = 0; round < ROUND_COUNT; round++) {
    const candidates: Merge[] = [];
    for (const stop of stops) {
      const merge = findClosestMerge(merged, stop, stops);
      if (merge) {
        candidates.push(merge);
      }
      budget.spent += stops.length / 2;
      yield finishStep(budget);
    }
    const roundMerges = selectDisjointMerges(
      candidates,
      Math.ceil(stops.length * MERGED_SHARE_PER_ROUND),
    );
    yield finishStep(budget);
    roundMerges.forEach(merge => applyMerge(merged, merge));
    merges.push(...roundMerges);
    const mergedStops = new Set(roundMerges.map(merge => merge.stop));
    stops = stops.filter(stop => !mergedStops.has(stop));
  }
  const originalNodes = [0, ...stops];
  const problem = yield* createSubproblem(merged, originalNodes, budget);
  return { problem, originalNodes, merges };
}

/** Sets the tour of `search` from an order of the coarse problem. */
export function expandCoarseOrder(
  search: Search,
  { originalNodes, merges }: Coarsening,
  coarseOrder: number[],
): void {
  const { durations } = search.problem;
  const { next, previous, outgoingDurations } = search.tour;
  const getDetour = (stop: number, tail: number): number =>
    durations[tail][stop] +
    durations[stop][next[tail]] -
    outgoingDurations[tail];

  search.editor.setOrder(coarseOrder.map(node => originalNodes[node]));
  for (const { stop, representative } of [...merges].reverse()) {
    const before = previous[representative];
    const isCheaperBefore =
      getDetour(stop, before) < getDetour(stop, representative);
    search.editor.insertStop(stop, isCheaperBefore ? before : representative);
  }
  refreshTimeCost(search);
}
