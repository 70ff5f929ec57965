import { getCoordinates } from '../geo/coordinates';
import { getRoutePlaces } from '../job/legs';
import {
  findCurrentStop,
  isStopRouted,
  isStopWithdrawn,
} from '../job/stopQueries';
import type { Job, Stop } from '../job/types';
import type { Schedule } from '../schedule/types';
import type { MapLeg, MapPin, MapRoute } from './protocol';

interface MapRouteOptions {
  formatEta: (timeS: number) => string;
  /** Highlights the current stop and leg. Defaults to a job in progress. */
  isDriving?: boolean;
  color?: string;
}

function getPinStatus(stop: Stop, currentStop?: Stop): MapPin['status'] {
  if (stop === currentStop) {
    return 'current';
  }
  return stop.status === 'arrived' ? 'pending' : stop.status;
}

/** `destination` is undefined for the leg to the end point. */
function getLegPhase(destination?: Stop, currentStop?: Stop): MapLeg['phase'] {
  if (destination && destination.status !== 'pending') {
    return 'travelled';
  }
  if (!currentStop) {
    return 'planned';
  }
  return destination === currentStop ? 'current' : 'later';
}

function buildLegs(job: Job, currentStop?: Stop): MapLeg[] {
  const points = getRoutePlaces(job).map(getCoordinates);
  const routedStops = job.stops.filter(isStopRouted);
  return points.slice(1).map((destination, index) => {
    const stop: Stop | undefined = routedStops[index];
    return {
      origin: points[index],
      destination,
      polyline: (stop ?? job.endLeg)?.legPolyline ?? null,
      phase: getLegPhase(stop, currentStop),
    };
  });
}

/** Returns what the map shows for `job`. Withdrawn stops have no pin. */
export function buildMapRoute(
  job: Job,
  schedule: Schedule,
  options: MapRouteOptions,
): MapRoute {
  const { formatEta, isDriving = job.state === 'in_progress' } = options;
  const currentStop = isDriving ? findCurrentStop(job) : undefined;

  function buildPin(stop: Stop): MapPin {
    const { arrivalTimeS, late } = schedule.stops[stop.seq];
    const hasEta = stop.status === 'pending' && arrivalTimeS !== null;
    return {
      id: stop.id,
      lat: stop.place.lat,
      lng: stop.place.lng,
      number: stop.seq + 1,
      name: stop.place.label,
      status: getPinStatus(stop, currentStop),
      isLate: late,
      eta: hasEta ? formatEta(arrivalTimeS) : null,
    };
  }

  return {
    id: job.id,
    color: options.color ?? null,
    start: getCoordinates(job.start),
    end: job.end && getCoordinates(job.end),
    pins: job.stops.filter(stop => !isStopWithdrawn(stop)).map(buildPin),
    legs: buildLegs(job, currentStop),
  };
}
