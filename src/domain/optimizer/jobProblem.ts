import { estimateTravel } from '../geo/travelEstimate';
import type { Place, TravelMatrix } from '../geo/types';
import { getEndPlace, getRoutePlaces } from '../job/legs';
import { getDwellMin, isStopPending, isStopRouted } from '../job/stopQueries';
import type { Job, Stop } from '../job/types';
import { computeSchedule } from '../schedule/computeSchedule';
import { parseWallClockTime } from '../time/wallClock';
import type { RoutingProblem, Task } from './types';

const WAIT_WEIGHT = 0.5;

/** Road travel between the places of a job. */
export interface PlaceMatrix extends TravelMatrix {
  indexByPlace: Map<Place, number>;
}

/** Returns the route's places in order. A round trip lists its start once. */
export function getMatrixPlaces(job: Job): Place[] {
  return [...new Set(getRoutePlaces(job))];
}

/** `roadMatrix` covers `getMatrixPlaces(job)`. Null gives a matrix with no cells. */
export function createPlaceMatrix(
  job: Job,
  roadMatrix: TravelMatrix | null,
): PlaceMatrix {
  return {
    ...(roadMatrix ?? { durations: [], distances: [] }),
    indexByPlace: new Map(
      getMatrixPlaces(job).map((place, index) => [place, index]),
    ),
  };
}

/** Returns the stops whose order Optimize may change. */
export function getMovableStops(job: Job): Stop[] {
  return job.manualOrder
    ? []
    : job.stops.filter(
        stop => isStopPending(stop) && stop.id !== job.pinnedStopId,
      );
}

/**
 * Returns the visited stops, then the pinned stop. Visits are in order of
 * arrival, so that the rest of the route continues from the latest one.
 */
export function getLeadingStops({ stops, pinnedStopId }: Job): Stop[] {
  const getTimestamp = (stop: Stop): number =>
    new Date(stop.arrivedAt ?? 0).getTime();
  return [
    ...stops
      .filter(stop => isStopRouted(stop) && !isStopPending(stop))
      .sort((a, b) => getTimestamp(a) - getTimestamp(b) || a.seq - b.seq),
    ...stops.filter(stop => isStopPending(stop) && stop.id === pinnedStopId),
  ];
}

/** A null `end` is an open route, whose last leg costs nothing. */
function* buildDurations(
  places: Place[],
  end: Place | null,
  matrix: PlaceMatrix,
): Task<Float64Array[]> {
  const getIndex = (place: Place): number =>
    matrix.indexByPlace.get(place) ?? -1;
  const indexes = places.map(getIndex);
  const roadRows = indexes.map(index => matrix.durations[index] ?? []);
  const durations: Float64Array[] = [];

  /** Fills both directions at once, because the estimate is symmetric and slow. */
  function addNode(node: number): void {
    const row = new Float64Array(places.length);
    for (let other = 0; other < node; other++) {
      const outgoing = roadRows[node][indexes[other]] ?? null;
      const incoming = roadRows[other][indexes[node]] ?? null;
      const estimate =
        outgoing === null || incoming === null
          ? estimateTravel(places[node], places[other]).travelDurationS
          : 0;
      row[other] = outgoing ?? estimate;
      durations[other][node] = incoming ?? estimate;
    }
    row[0] = end
      ? (roadRows[node][getIndex(end)] ??
        estimateTravel(places[node], end).travelDurationS)
      : 0;
    durations.push(row);
  }

  for (let node = 0; node < places.length; node++) {
    addNode(node);
    yield 0;
  }
  return durations;
}

/**
 * Builds the problem of ordering the movable stops. It starts where and when
 * the last leading stop is left.
 */
export function* buildJobProblem(
  job: Job,
  matrix: PlaceMatrix,
  now: Date,
): Task<RoutingProblem> {
  const leadingJob: Job = {
    ...job,
    stops: getLeadingStops(job),
    endMode: 'none',
    end: null,
  };
  const startTimeS = computeSchedule(leadingJob, now).finishTimeS;
  const stops = getMovableStops(job);
  const places = stops.map(stop => stop.place);
  const dwellTimes = stops.map(
    stop => getDwellMin(stop, job.defaultDwellMin) * 60,
  );
  const windowStarts = stops.map(({ windowStart }) =>
    windowStart ? Math.max(0, parseWallClockTime(windowStart) - startTimeS) : 0,
  );
  const windowEnds = stops.map(({ windowEnd }) =>
    windowEnd ? parseWallClockTime(windowEnd) - startTimeS : Infinity,
  );
  return {
    durations: yield* buildDurations(
      [...getRoutePlaces(leadingJob).slice(-1), ...places],
      getEndPlace(job),
      matrix,
    ),
    dwellTimes: [0, ...dwellTimes],
    windowStarts: [0, ...windowStarts],
    windowEnds: [Infinity, ...windowEnds],
    waitWeight: WAIT_WEIGHT,
  };
}
