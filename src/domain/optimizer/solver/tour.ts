import { type Budget, LINK_WORK } from './budget';

/** The value of `next` for a stop that is not in the tour. */
export const UNROUTED = -1;

const MAX_RANK = 2 ** 50;
const COLUMN_COUNT = 10;

/**
 * A cycle through node 0, as a doubly linked list. An arc is identified by its
 * tail, the node that it leaves; the node that it enters is its head. Each
 * array is indexed by node and is a view of `buffer`, so a copy is one call.
 */
export interface Tour {
  buffer: Float64Array;
  next: Float64Array;
  previous: Float64Array;
  /** Increases along the tour, with gaps, so an insertion shifts no other node. */
  ranks: Float64Array;
  outgoingDurations: Float64Array;
  incomingDurations: Float64Array;
  travel: number;
  /** The cost of waiting and lateness. The caller of an edit updates it. */
  timeCost: number;

  /** Cached by timeCost.ts; valid from the start up to `prefixEnd`. */
  departures: Float64Array;
  prefixCosts: Float64Array;
  prefixEnd: number;

  /** Cached by timeWarp.ts; valid from `suffixStart` to the end. */
  earliestArrivals: Float64Array;
  latestArrivals: Float64Array;
  suffixCosts: Float64Array;
  suffixStart: number;
}

export interface TourEditor {
  /** Replaces the tour with the stops of `order`. */
  setOrder(order: number[]): void;
  insertStop(stop: number, tail: number): void;
  removeStop(stop: number): void;
  /** Reverses the stops after `tail`, up to `last`. */
  reverseSegment(tail: number, last: number): void;
  /** Exchanges the stops after `tail`, up to `middle`, with those up to `last`. */
  swapSegments(tail: number, middle: number, last: number): void;
}

export function createTour(nodeCount: number): Tour {
  const buffer = new Float64Array(nodeCount * COLUMN_COUNT);
  const getColumn = (index: number): Float64Array =>
    buffer.subarray(index * nodeCount, (index + 1) * nodeCount);
  return {
    buffer,
    next: getColumn(0).fill(UNROUTED),
    previous: getColumn(1),
    ranks: getColumn(2),
    outgoingDurations: getColumn(3),
    incomingDurations: getColumn(4),
    departures: getColumn(5),
    prefixCosts: getColumn(6),
    earliestArrivals: getColumn(7),
    latestArrivals: getColumn(8),
    suffixCosts: getColumn(9),
    travel: 0,
    timeCost: 0,
    prefixEnd: 0,
    suffixStart: 0,
  };
}

export function copyTour(
  source: Tour,
  target: Tour = createTour(source.next.length),
): Tour {
  target.buffer.set(source.buffer);
  target.travel = source.travel;
  target.timeCost = source.timeCost;
  target.prefixEnd = source.prefixEnd;
  target.suffixStart = source.suffixStart;
  return target;
}

export function getTourCost(tour: Tour): number {
  return tour.travel + tour.timeCost;
}

export function getTourOrder({ next }: Tour): number[] {
  const order: number[] = [];
  for (let stop = next[0]; stop !== 0; stop = next[stop]) {
    order.push(stop);
  }
  return order;
}

export function createTourEditor(
  tour: Tour,
  durations: Float64Array[],
  budget: Budget,
): TourEditor {
  const { next, previous, ranks, outgoingDurations, incomingDurations } = tour;

  function linkNodes(tail: number, head: number): void {
    const duration = durations[tail][head];
    tour.travel += duration - outgoingDurations[tail];
    next[tail] = head;
    previous[head] = tail;
    outgoingDurations[tail] = duration;
    incomingDurations[head] = duration;
    budget.spent += LINK_WORK;
  }

  /** Call before changing the stops between `before` and `after`. */
  function invalidateCaches(before: number, after: number): void {
    const { prefixEnd, suffixStart } = tour;
    if (ranks[before] < ranks[prefixEnd]) {
      tour.prefixEnd = before;
    }
    if (
      after === 0 ||
      (suffixStart !== 0 && ranks[after] > ranks[suffixStart])
    ) {
      tour.suffixStart = after;
    }
  }

  /** Spaces the ranks evenly between `before` and `after`. */
  function assignRanks(before: number, after: number): void {
    let arcCount = 1;
    for (let stop = next[before]; stop !== after; stop = next[stop]) {
      arcCount += 1;
    }
    let rank = ranks[before];
    const spacing = ((after === 0 ? MAX_RANK : ranks[after]) - rank) / arcCount;
    if (spacing < 1) {
      assignRanks(0, 0);
      return;
    }
    for (let stop = next[before]; stop !== after; stop = next[stop]) {
      rank += spacing;
      ranks[stop] = rank;
    }
    budget.spent += arcCount / 2;
  }

  return {
    setOrder(order) {
      copyTour(createTour(next.length), tour);
      [...order, 0].forEach((head, index) =>
        linkNodes(order[index - 1] ?? 0, head),
      );
      assignRanks(0, 0);
    },

    insertStop(stop, tail) {
      const head = next[tail];
      invalidateCaches(tail, head);
      linkNodes(tail, stop);
      linkNodes(stop, head);
      assignRanks(tail, head);
    },

    removeStop(stop) {
      invalidateCaches(previous[stop], next[stop]);
      linkNodes(previous[stop], next[stop]);
      tour.travel -= outgoingDurations[stop];
      outgoingDurations[stop] = 0;
      next[stop] = UNROUTED;
    },

    reverseSegment(tail, last) {
      const after = next[last];
      invalidateCaches(tail, after);
      let origin = tail;
      let stop = last;
      while (stop !== tail) {
        const earlierStop = previous[stop];
        linkNodes(origin, stop);
        origin = stop;
        stop = earlierStop;
      }
      linkNodes(origin, after);
      assignRanks(tail, after);
    },

    swapSegments(tail, middle, last) {
      const first = next[tail];
      const after = next[last];
      invalidateCaches(tail, after);
      linkNodes(tail, next[middle]);
      linkNodes(last, first);
      linkNodes(middle, after);
      // Only the shorter segment needs new ranks.
      if (ranks[middle] - ranks[tail] < ranks[last] - ranks[middle]) {
        assignRanks(last, after);
      } else {
        assignRanks(tail, first);
      }
    },
  };
}
