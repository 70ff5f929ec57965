import { buildJob, buildPlace, buildStop } from '../../../../testing/builders';
import type { TravelMatrix } from '../../geo/types';
import type { Job, Stop } from '../../job/types';
import { computeSchedule } from '../../schedule/computeSchedule';
import { optimizeJob } from '../optimizeJob';
import { runTask } from './support';

const NOW = new Date(2027, 0, 8, 10, 0);

/** Each unit of `offset` is 1.1 km further north of the job's start. */
function buildPlaceAt(offset: number, label = String(offset)) {
  return buildPlace({ label, lat: buildPlace().lat + offset / 100 });
}

function buildStopAt(offset: number, overrides: Partial<Stop> = {}) {
  return buildStop({ place: buildPlaceAt(offset), ...overrides });
}

function buildDoneStopAt(offset: number, minutesAgo: number) {
  const instant = new Date(NOW.getTime() - minutesAgo * 60_000).toISOString();
  return buildStopAt(offset, {
    status: 'done',
    arrivedAt: instant,
    statusAt: instant,
  });
}

function optimizeStops(
  stops: Stop[],
  overrides: Partial<Job> = {},
  matrix: TravelMatrix | null = null,
) {
  const input = buildJob({
    stops,
    endMode: 'none',
    departureTime: '08:00',
    ...overrides,
  });
  const { job, result } = runTask(optimizeJob(input, matrix, NOW));
  const labels = job.stops.map(stop => stop.place.label);
  return { job, result, labels, schedule: computeSchedule(job, NOW) };
}

describe('order', () => {
  it('follows the cheaper direction of asymmetric roads', () => {
    const durations = [
      [0, 300, 600],
      [600, 0, 1800],
      [300, 60, 0],
    ];
    const stops = [
      buildStop({ place: buildPlaceAt(1, 'B') }),
      buildStop({ place: buildPlaceAt(2, 'A') }),
    ];

    const { labels, schedule } = optimizeStops(
      stops,
      { endMode: 'start', defaultDwellMin: 0 },
      { durations, distances: durations },
    );

    expect(labels).toEqual(['A', 'B']);
    expect(schedule.totalDurationS).toBe(21 * 60);
  });

  it('does not wait for an afternoon window before visiting the other stops', () => {
    const nearestStop = buildStopAt(1, {
      windowStart: '14:00',
      windowEnd: '15:00',
    });
    const otherStops = [2, 3, 4, 5, 6, 7, 8, 9, 10].map(offset =>
      buildStopAt(offset),
    );

    const { labels } = optimizeStops([nearestStop, ...otherStops]);

    expect(labels.at(-1)).toBe('1');
  });

  it('makes only one of two distant stops with the same window late', () => {
    const window = { windowStart: '09:00', windowEnd: '09:10' };

    const { schedule } = optimizeStops([
      buildStopAt(10, window),
      buildStopAt(-10, window),
      buildStopAt(1, { windowEnd: '08:10' }),
      buildStopAt(11, { windowStart: '09:10', windowEnd: '09:30' }),
    ]);

    expect(schedule.stops.map(stop => stop.late)).toEqual([
      false,
      false,
      false,
      true,
    ]);
  });

  it('finishes near a separate end point', () => {
    const { labels } = optimizeStops([buildStopAt(-1), buildStopAt(3)], {
      endMode: 'place',
      end: buildPlaceAt(-5),
    });

    expect(labels).toEqual(['3', '-1']);
  });

  it.each([0, 1, 12])(
    'keeps %i stops at one coordinate as they are',
    stopCount => {
      const stops = Array.from({ length: stopCount }, () => buildStop());

      const { job } = optimizeStops(stops);

      expect(job.stops.map(stop => stop.id)).toEqual(
        stops.map(stop => stop.id),
      );
    },
  );

  it('keeps a manual order', () => {
    const { labels } = optimizeStops([buildStopAt(2), buildStopAt(1)], {
      manualOrder: true,
    });

    expect(labels).toEqual(['2', '1']);
  });
});

describe('result', () => {
  it.each([false, true])(
    'moves draft to planned when manualOrder is %s',
    manualOrder => {
      const { job } = optimizeStops([buildStopAt(2), buildStopAt(1)], {
        manualOrder,
      });

      expect(job.state).toBe('planned');
    },
  );

  it('reports the time and distance saved', () => {
    const { result } = optimizeStops(
      [buildStopAt(2), buildStopAt(1)],
      {},
      {
        durations: [
          [0, 600, 300],
          [600, 0, 300],
          [300, 300, 0],
        ],
        distances: [
          [0, 4000, 2000],
          [4000, 0, 2000],
          [2000, 2000, 0],
        ],
      },
    );

    expect(result).toEqual({
      outcome: 'reordered',
      savedDurationS: 300,
      savedDistanceM: 2000,
      avoidedLateCount: 0,
    });
  });

  it('estimates only the legs that have no road route', () => {
    const durations = [
      [0, 600, null],
      [600, 0, null],
      [null, null, 0],
    ];

    const { job } = optimizeStops(
      [buildStopAt(1), buildStopAt(270)],
      {},
      { durations, distances: durations },
    );

    expect(job.stops.map(stop => stop.travelDurationS)).toEqual([600, null]);
  });

  it('keeps the road legs of an order that the estimate confirms', () => {
    const { job } = optimizeStops([
      buildStopAt(1, { travelDurationS: 900 }),
      buildStopAt(2, { travelDurationS: 800 }),
    ]);

    expect(job.stops.map(stop => stop.travelDurationS)).toEqual([900, 800]);
  });
});

describe('a started job', () => {
  const STARTED = { state: 'in_progress' } as const;

  it('continues from the last visited stop', () => {
    const stops = [buildDoneStopAt(5, 10), buildStopAt(1), buildStopAt(4)];

    expect(optimizeStops(stops, STARTED).labels).toEqual(['5', '4', '1']);
  });

  it('continues from the latest visit when stops were visited out of order', () => {
    const stops = [
      buildDoneStopAt(1, 10),
      buildStopAt(8),
      buildStopAt(2),
      buildDoneStopAt(9, 50),
    ];

    expect(optimizeStops(stops, STARTED).labels).toEqual(['9', '1', '2', '8']);
  });

  it('keeps the pinned stop next', () => {
    const stops = [
      buildDoneStopAt(1, 10),
      buildStopAt(9),
      buildStopAt(2),
      buildStopAt(7),
    ];

    const { labels } = optimizeStops(stops, {
      ...STARTED,
      pinnedStopId: stops[1].id,
    });

    expect(labels).toEqual(['1', '9', '7', '2']);
  });

  it('leaves a skipped stop at its index', () => {
    const stops = [
      buildStopAt(3),
      buildStopAt(9, { status: 'skipped' }),
      buildStopAt(2),
    ];

    expect(optimizeStops(stops, STARTED).labels).toEqual(['2', '9', '3']);
  });

  it('meets a window from the current time', () => {
    const stops = [
      buildDoneStopAt(1, 90),
      buildStopAt(2),
      buildStopAt(3, { windowEnd: '10:10' }),
    ];

    expect(optimizeStops(stops, STARTED).labels).toEqual(['1', '3', '2']);
  });
});
