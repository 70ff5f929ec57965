import { buildJob, buildPlace, buildStop } from '../../../../testing/builders';
import { buildCityJob, recordVisits } from '../../../../testing/cityJob';
import { computeSchedule } from '../../schedule/computeSchedule';
import { buildMapRoute } from '../buildMapRoute';

function buildRoute(job, options) {
  const formatEta = timeS => `${timeS / 60} min`;
  return buildMapRoute(job, computeSchedule(job), { formatEta, ...options });
}

it('gives a pending stop its number, ETA and lateness', () => {
  expect(buildRoute(buildCityJob()).pins[3]).toMatchObject({
    number: 4,
    name: 'Aurora Clinic',
    status: 'pending',
    eta: '574 min',
    isLate: true,
  });
});

it('marks the first unfinished stop of a job in progress as current', () => {
  const job = recordVisits(buildCityJob(), ['done', 'failed', 'skipped']);

  expect(buildRoute(job).pins.map(pin => pin.status)).toEqual([
    'done',
    'failed',
    'skipped',
    'current',
    'pending',
    'pending',
  ]);
});

it('gives a visited stop no ETA', () => {
  const job = recordVisits(buildCityJob(), ['arrived']);

  expect(buildRoute(job).pins[0].eta).toBeNull();
});

it.each([
  [[], undefined, ['planned', 'planned', 'planned']],
  [[], true, ['current', 'later', 'later']],
  [['done'], undefined, ['travelled', 'current', 'later']],
  [['done', 'done'], undefined, ['travelled', 'travelled', 'planned']],
])('phases the legs after %j, isDriving %s', (statuses, isDriving, phases) => {
  const job = buildJob({ stopCount: 2, endMode: 'start' });

  const route = buildRoute(recordVisits(job, statuses), { isDriving });

  expect(route.legs.map(leg => leg.phase)).toEqual(phases);
});

it('bypasses a skipped stop with a straight leg', () => {
  const job = recordVisits(buildCityJob(), ['done', 'skipped']);

  expect(buildRoute(job).legs[1]).toMatchObject({
    origin: { lat: 60.17196, lng: 24.94593 },
    destination: { lat: 60.16796, lng: 24.95029 },
    polyline: null,
  });
});

it('omits a withdrawn stop and keeps the other numbers', () => {
  const withdrawnStop = buildStop({ withdrawnAt: '2027-01-08T07:00:00.000Z' });
  const job = buildJob({ stops: [withdrawnStop, buildStop()] });

  expect(buildRoute(job).pins.map(pin => pin.number)).toEqual([2]);
});

it('has an end marker for a separate end point', () => {
  const end = buildPlace({ lat: 60.2, lng: 25 });

  const route = buildRoute(buildJob({ endMode: 'place', end }));

  expect(route.end).toEqual({ lat: 60.2, lng: 25 });
});

it.each([0, 1, 3])('has a leg for each of %i coincident stops', stopCount => {
  const stops = Array.from({ length: stopCount }, () => buildStop());

  const route = buildRoute(buildJob({ stops, endMode: 'none' }));

  expect(route.legs).toHaveLength(stopCount);
});
