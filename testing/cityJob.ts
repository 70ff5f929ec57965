import { updateDerivedFields } from '../src/domain/job/derivedFields';
import type { Job, Stop, StopStatus } from '../src/domain/job/types';
import { setStopStatus } from '../src/domain/job/visitEdits';
import { computeSchedule } from '../src/domain/schedule/computeSchedule';
import { buildJob, buildPlace, buildStop } from './builders';

// Addresses and road geometry © OpenStreetMap contributors. Names are invented.

function buildCityStop(
  [label, street, lat, lng]: [string, string, number, number],
  overrides: Partial<Stop>,
): Stop {
  const place = { label, address: `${street}, Helsinki`, lat, lng };
  return buildStop({
    place,
    travelDurationS: 120,
    travelDistanceM: 520,
    ...overrides,
  });
}

function buildCityStops(): Stop[] {
  return [
    buildCityStop(['Northwind Pharmacy', 'Vilhonkatu 6', 60.17196, 24.94593], {
      legPolyline: '_fgnJckfwCAuBXC@bALAC}DtBKAwAGa@GqEOg@{EZOJOkCEaD',
    }),
    buildCityStop(['Harbour Dental', 'Kirkkokatu 20', 60.17061, 24.94972], {
      legPolyline: 'ijgnJ_ggwCD`DNjCNKzE[FQdAwAjBQF_AQaVgDPAmB',
      windowStart: '09:00',
      windowEnd: '09:30',
    }),
    buildCityStop(
      ['Esplanade Books', 'Pohjoisesplanadi 23', 60.16796, 24.95029],
      { legPolyline: 'abgnJs~gwC@lB~Lo@z@?r@I?UDGCmC' },
    ),
    buildCityStop(['Aurora Clinic', 'Rikhardinkatu 2', 60.16601, 24.94727], {
      legPolyline: 'mpfnJkbhwCBlCzBCCTNrVPGtEUGgHFA@P',
      windowEnd: '09:30',
    }),
    buildCityStop(['Linden Bakery', 'Bulevardi 8', 60.16572, 24.94151], {
      legPolyline:
        'wdfnJmogwCAQG@FfHuETQF?^F\\?jAF\\jAtEb@N^~A@POVGAbBbHXa@T`A',
    }),
    buildCityStop(['Studio Kide', 'Yrjönkatu 25', 60.16795, 24.93796], {
      legPolyline: 'ccfnJ}jfwCUaAiLnQAVn@nCAZYb@EO',
    }),
  ];
}

/** Returns a planned round trip of six stops on real roads. Stop 4 is late. */
export function buildCityJob(overrides: Partial<Job> = {}): Job {
  return buildJob({
    name: 'City centre inspections',
    state: 'planned',
    start: buildPlace({ lat: 60.17132, lng: 24.94146 }),
    endMode: 'start',
    endLeg: {
      travelDurationS: 120,
      travelDistanceM: 750,
      legPolyline:
        'wpfnJwsewCDN_CrD}@gDe@z@Cb@Cc@\\q@Qo@P_@B]a@QYeA[l@eBM{@sA_@sBKuD[@CgFK@?Wi@B?s@mAFAcAYB@tB',
    },
    stops: buildCityStops(),
    ...overrides,
  });
}

function getLocalDate({ date }: Job, timeS: number): Date {
  return new Date(new Date(`${date}T00:00`).getTime() + timeS * 1000);
}

function recordVisit(job: Job, status: StopStatus, stopIndex: number): Job {
  const stopId = job.stops[stopIndex].id;
  const { arrivalTimeS } = computeSchedule(job).stops[stopIndex];
  const arrivedJob = setStopStatus(job, stopId, {
    status: 'arrived',
    now: getLocalDate(job, arrivalTimeS ?? 0),
  });
  return setStopStatus(arrivedJob, stopId, {
    status,
    reason: status === 'failed' ? 'nobody_there' : null,
    now: getLocalDate(job, computeSchedule(arrivedJob).nextDepartureTimeS),
  });
}

/** Gives the first stops these statuses, each at its scheduled time. */
export function recordVisits(job: Job, statuses: StopStatus[]): Job {
  return updateDerivedFields(statuses.reduce(recordVisit, job));
}
