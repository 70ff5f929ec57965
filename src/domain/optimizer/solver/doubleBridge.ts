// A double bridge exchanges the first and the last of three adjacent segments:
// a [B] [C] [D] e  becomes  a [D] [C] [B] e.  It replaces four arcs, so no single
// move of the local search can undo it.
import type { Search } from './search';

const MAX_SEGMENT_LENGTH = 12;
const CUT_COUNT = 4;

export function applyDoubleBridge(search: Search): void {
  const { problem, tour, editor, evaluator, activeTails, random } = search;
  const { next, ranks } = tour;
  const nodeCount = problem.durations.length;
  // The limit keeps the cuts distinct in a short tour.
  const maxLength = Math.min(
    MAX_SEGMENT_LENGTH,
    Math.floor((nodeCount - 1) / 3),
  );

  const tails: number[] = [];
  let node = random.getInteger(nodeCount);
  for (let index = 0; index < CUT_COUNT; index++) {
    for (let offset = random.getInteger(maxLength); offset >= 0; offset--) {
      node = next[node];
    }
    tails[index] = node;
    activeTails.pushNode(node);
  }
  tails.sort((a, b) => ranks[a] - ranks[b]);
  editor.swapSegments(tails[0], tails[1], tails[2]);
  editor.swapSegments(tails[0], tails[1], tails[3]);
  tour.timeCost = evaluator.evaluateTour();
}
