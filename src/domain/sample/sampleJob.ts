import { createJob, createStop } from '../job/factories';
import type { Job, Stop } from '../job/types';

// Addresses and road geometry © OpenStreetMap contributors. Names are invented.

type SampleStop = Pick<Stop, 'place'> & Partial<Stop>;

function defineStop(
  [label, street, lat, lng]: [string, string, number, number],
  fields: Partial<Stop>,
): SampleStop {
  const place = { label, address: `${street}, Helsinki`, lat, lng };
  return { place, travelDurationS: 120, travelDistanceM: 520, ...fields };
}

const SAMPLE_STOPS = [
  defineStop(['Northwind Pharmacy', 'Vilhonkatu 6', 60.17196, 24.94593], {
    legPolyline: '_fgnJckfwCAuBXC@bALAC}DtBKAwAGa@GqEOg@{EZOJOkCEaD',
  }),
  defineStop(['Harbour Dental', 'Kirkkokatu 20', 60.17061, 24.94972], {
    legPolyline: 'ijgnJ_ggwCD`DNjCNKzE[FQdAwAjBQF_AQaVgDPAmB',
    windowStart: '09:00',
    windowEnd: '09:30',
  }),
  defineStop(['Esplanade Books', 'Pohjoisesplanadi 23', 60.16796, 24.95029], {
    legPolyline: 'abgnJs~gwC@lB~Lo@z@?r@I?UDGCmC',
  }),
  defineStop(['Aurora Clinic', 'Rikhardinkatu 2', 60.16601, 24.94727], {
    legPolyline: 'mpfnJkbhwCBlCzBCCTNrVPGtEUGgHFA@P',
    windowEnd: '09:30',
  }),
  defineStop(['Linden Bakery', 'Bulevardi 8', 60.16572, 24.94151], {
    legPolyline: 'wdfnJmogwCAQG@FfHuETQF?^F\\?jAF\\jAtEb@N^~A@POVGAbBbHXa@T`A',
  }),
  defineStop(['Studio Kide', 'Yrjönkatu 25', 60.16795, 24.93796], {
    legPolyline: 'ccfnJ}jfwCUaAiLnQAVn@nCAZYb@EO',
  }),
];

const SAMPLE_START = {
  label: 'Kaivokatu 1',
  address: 'Kaivokatu 1, Helsinki',
  lat: 60.17132,
  lng: 24.94146,
};

const SAMPLE_END_LEG = {
  travelDurationS: 120,
  travelDistanceM: 750,
  legPolyline:
    'wpfnJwsewCDN_CrD}@gDe@z@Cb@Cc@\\q@Qo@P_@B]a@QYeA[l@eBM{@sA_@sBKuD[@CgFK@?Wi@B?s@mAFAcAYB@tB',
};

/** Returns a planned round trip of six stops on real roads. Stop 4 is late. */
export function createSampleJob(
  fields: Pick<Job, 'name' | 'date'>,
  now: Date,
): Job {
  const job = createJob(
    {
      ...fields,
      state: 'planned',
      start: SAMPLE_START,
      endLeg: SAMPLE_END_LEG,
    },
    now,
  );
  const stops = SAMPLE_STOPS.map((stop, seq) => ({
    ...createStop(job.id, stop.place),
    ...stop,
    seq,
  }));
  return { ...job, stops };
}
