import { estimateTravel } from '../geo/travelEstimate';
import { getIncomingRoadLeg, getRoutePlaces } from '../job/legs';
import { getDwellMin, isStopRouted } from '../job/stopQueries';
import type { Job, Stop } from '../job/types';
import {
  formatIsoDate,
  getWallClockSeconds,
  parseWallClockTime,
  SECONDS_PER_DAY,
} from '../time/wallClock';
import type { Schedule, StopSchedule, TravelSource } from './types';

interface Leg {
  travelDurationS: number;
  travelDistanceM: number;
  isRoad: boolean;
}

interface RecordedVisit {
  arrivalTimeS: number;
  departureTimeS: number;
}

/** A shift can run past midnight, until 06:00 on the following day. */
const MAX_RECORDED_TIME_S = SECONDS_PER_DAY + 6 * 3600;

const BYPASSED_STOP: StopSchedule = {
  arrivalTimeS: null,
  isEstimate: false,
  waitMin: 0,
  late: false,
  lateMin: 0,
};

/** Returns the incoming leg of each routed stop, then the end leg if any. */
function resolveLegs(job: Job, routedStops: Stop[]): Leg[] {
  const places = getRoutePlaces(job);
  const roadLegs = [...routedStops.map(getIncomingRoadLeg), job.endLeg];
  return places.slice(1).map((destination, index) => {
    const roadLeg = roadLegs[index];
    const { travelDurationS, travelDistanceM } =
      roadLeg ?? estimateTravel(places[index], destination);
    return { travelDurationS, travelDistanceM, isRoad: roadLeg !== null };
  });
}

function getTravelSource(legs: Leg[]): TravelSource {
  if (!legs.some(leg => leg.isRoad)) {
    return 'estimate';
  }
  return legs.every(leg => leg.isRoad) ? 'road' : 'mixed';
}

function getWaitS({ windowStart }: Stop, arrivalTimeS: number): number {
  return windowStart === null
    ? 0
    : Math.max(0, parseWallClockTime(windowStart) - arrivalTimeS);
}

function getLatenessS({ windowEnd }: Stop, arrivalTimeS: number): number {
  return windowEnd === null
    ? 0
    : Math.max(0, arrivalTimeS - parseWallClockTime(windowEnd));
}

function getDepartureTimeS(job: Job, stop: Stop, arrivalTimeS: number): number {
  const dwellS = getDwellMin(stop, job.defaultDwellMin) * 60;
  return arrivalTimeS + getWaitS(stop, arrivalTimeS) + dwellS;
}

/** Returns null for an event that was not recorded during the job's shift. */
function getRecordedTimeS(job: Job, instant: string | null): number | null {
  if (instant === null) {
    return null;
  }
  const timeS = getWallClockSeconds(new Date(instant), job.date);
  return timeS >= 0 && timeS < MAX_RECORDED_TIME_S ? timeS : null;
}

function getRecordedVisit(job: Job, stop: Stop): RecordedVisit | null {
  const arrivalTimeS = getRecordedTimeS(job, stop.arrivedAt);
  if (arrivalTimeS === null) {
    return null;
  }
  const finishedAt = stop.status === 'arrived' ? null : stop.statusAt;
  const departureTimeS =
    getRecordedTimeS(job, finishedAt) ??
    getDepartureTimeS(job, stop, arrivalTimeS);
  return { arrivalTimeS, departureTimeS };
}

/** Infers the departure from the recorded arrivals, when there are any. */
function getStartTimeS(
  job: Job,
  visits: (RecordedVisit | null)[],
  legs: Leg[],
): number {
  const timesS = visits.flatMap((visit, index) =>
    visit ? [visit.arrivalTimeS - legs[index].travelDurationS] : [],
  );
  return timesS.length > 0
    ? Math.min(...timesS)
    : parseWallClockTime(job.departureTime);
}

function getNextDepartureTimeS(
  job: Job,
  visits: (RecordedVisit | null)[],
  startTimeS: number,
  now: Date | undefined,
): number {
  const timesS = visits.map(visit => visit?.departureTimeS ?? startTimeS);
  if (now && job.state === 'in_progress' && formatIsoDate(now) === job.date) {
    timesS.push(getWallClockSeconds(now, job.date));
  }
  return Math.max(startTimeS, ...timesS);
}

/**
 * Computes the ETAs and totals of `job` in its current order. Given `now`, the
 * remaining ETAs of a job that is in progress today start no earlier than that.
 */
export function computeSchedule(job: Job, now?: Date): Schedule {
  const routedStops = job.stops.filter(isStopRouted);
  const legs = resolveLegs(job, routedStops);
  const visits = routedStops.map(stop => getRecordedVisit(job, stop));
  const startTimeS = getStartTimeS(job, visits, legs);
  const nextDepartureTimeS = getNextDepartureTimeS(
    job,
    visits,
    startTimeS,
    now,
  );

  const scheduleByStop = new Map<Stop, StopSchedule>();
  let departureTimeS = nextDepartureTimeS;
  routedStops.forEach((stop, index) => {
    const visit = visits[index];
    const arrivalTimeS =
      visit?.arrivalTimeS ?? departureTimeS + legs[index].travelDurationS;
    if (!visit) {
      departureTimeS = getDepartureTimeS(job, stop, arrivalTimeS);
    }
    const latenessS = getLatenessS(stop, arrivalTimeS);
    scheduleByStop.set(stop, {
      arrivalTimeS,
      isEstimate: !visit,
      waitMin: Math.floor(getWaitS(stop, arrivalTimeS) / 60),
      late: latenessS > 0,
      lateMin: Math.ceil(latenessS / 60),
    });
  });

  const endLegDurationS = legs[routedStops.length]?.travelDurationS ?? 0;
  const finishTimeS = departureTimeS + endLegDurationS;
  return {
    stops: job.stops.map(stop => scheduleByStop.get(stop) ?? BYPASSED_STOP),
    nextDepartureTimeS,
    finishTimeS,
    totalDistanceM: legs.reduce((sum, leg) => sum + leg.travelDistanceM, 0),
    totalDurationS: finishTimeS - startTimeS,
    travelSource: getTravelSource(legs),
  };
}
