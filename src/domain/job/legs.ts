import type { Coordinates, Place } from '../geo/types';
import { isStopRouted } from './stopQueries';
import type { Job, RoadLeg, Stop } from './types';

/** Road legs by `getLegKey`. */
export type RoadLegs = ReadonlyMap<string, RoadLeg>;

const NO_ROAD_LEG = {
  travelDurationS: null,
  travelDistanceM: null,
  legPolyline: null,
};

export function getLegKey(
  origin: Coordinates,
  destination: Coordinates,
): string {
  return `${origin.lat},${origin.lng};${destination.lat},${destination.lng}`;
}

export function getEndPlace(job: Job): Place | null {
  return job.endMode === 'start' ? job.start : job.end;
}

/** Returns the start, the routed stops and the end, in driving order. */
export function getRoutePlaces(job: Job): Place[] {
  const stopPlaces = job.stops.filter(isStopRouted).map(stop => stop.place);
  const endPlace = getEndPlace(job);
  return [job.start, ...stopPlaces, ...(endPlace ? [endPlace] : [])];
}

export function getIncomingRoadLeg(stop: Stop): RoadLeg | null {
  const { travelDurationS, travelDistanceM, legPolyline } = stop;
  return travelDurationS === null || travelDistanceM === null
    ? null
    : { travelDurationS, travelDistanceM, legPolyline };
}

export function collectRoadLegs(job: Job): RoadLegs {
  const places = getRoutePlaces(job);
  const stopLegs = job.stops.filter(isStopRouted).map(getIncomingRoadLeg);
  const roadLegs = new Map<string, RoadLeg>();
  [...stopLegs, job.endLeg].forEach((leg, index) => {
    if (leg && index + 1 < places.length) {
      roadLegs.set(getLegKey(places[index], places[index + 1]), leg);
    }
  });
  return roadLegs;
}

function setIncomingLeg(stop: Stop, roadLeg: RoadLeg | undefined): Stop {
  const leg = roadLeg ?? NO_ROAD_LEG;
  const isUnchanged =
    stop.travelDurationS === leg.travelDurationS &&
    stop.travelDistanceM === leg.travelDistanceM &&
    stop.legPolyline === leg.legPolyline;
  return isUnchanged ? stop : { ...stop, ...leg };
}

/** Sets every leg from `roadLegs`, and clears the legs that it lacks. */
export function replaceRoadLegs(job: Job, roadLegs: RoadLegs): Job {
  let origin = job.start;
  const stops = job.stops.map(stop => {
    if (!isStopRouted(stop)) {
      return setIncomingLeg(stop, undefined);
    }
    const leg = roadLegs.get(getLegKey(origin, stop.place));
    origin = stop.place;
    return setIncomingLeg(stop, leg);
  });
  const endPlace = getEndPlace(job);
  const endLeg = endPlace && roadLegs.get(getLegKey(origin, endPlace));
  return { ...job, stops, endLeg: endLeg ?? null };
}

/**
 * Stores the legs whose end points are consecutive in `job`. It is safe to call
 * with legs that were fetched before the job was edited.
 */
export function addRoadLegs(job: Job, roadLegs: RoadLegs): Job {
  return replaceRoadLegs(job, new Map([...collectRoadLegs(job), ...roadLegs]));
}

/**
 * Applies changes that can alter the route. It renumbers the stops and keeps
 * only the road legs whose end points are still consecutive.
 */
export function updateRoute(job: Job, changes: Partial<Job>): Job {
  const stops = (changes.stops ?? job.stops).map((stop, seq) =>
    stop.seq === seq ? stop : { ...stop, seq },
  );
  return replaceRoadLegs({ ...job, ...changes, stops }, collectRoadLegs(job));
}
