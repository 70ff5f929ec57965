import { buildJob, buildPlace, buildStop } from '../../../../testing/builders';
import { updateDerivedFields } from '../derivedFields';
import { updateJobDetails } from '../jobEdits';
import {
  makeStopNext,
  moveStop,
  moveStopToEnd,
  removeStop,
  reorderStops,
  updateStopDetails,
} from '../stopEdits';
import { setStopStatus } from '../visitEdits';

const getStopIds = job => job.stops.map(stop => stop.id);
const getLegDurations = job => job.stops.map(stop => stop.travelDurationS);

function buildRoutedJob() {
  return buildJob({
    stops: ['a', 'b', 'c', 'd'].map((id, index) =>
      buildStop({ id, place: buildPlace({ lat: index }), travelDurationS: 60 }),
    ),
  });
}

describe('order', () => {
  it('renumbers the stops after a move', () => {
    const job = moveStop(buildRoutedJob(), 'd', 1);

    expect(job.stops.map(stop => stop.id + stop.seq).join()).toBe(
      'a0,d1,b2,c3',
    );
  });

  it('keeps the stops that a new order omits', () => {
    const job = reorderStops(buildRoutedJob(), ['c', 'a']);

    expect(getStopIds(job)).toEqual(['c', 'a', 'b', 'd']);
  });

  it('moves a "Make next" stop behind the visited stops', () => {
    const change = { status: 'done', now: new Date() };
    const job = setStopStatus(buildRoutedJob(), 'a', change);

    expect(getStopIds(makeStopNext(job, 'd'))).toEqual(['a', 'd', 'b', 'c']);
  });

  it('unpins a stop that is no longer next', () => {
    const job = moveStopToEnd(makeStopNext(buildRoutedJob(), 'c'), 'c');

    expect(updateDerivedFields(job).pinnedStopId).toBeNull();
  });
});

describe('road legs', () => {
  it('clears only the leg that follows a removed stop', () => {
    const job = removeStop(buildRoutedJob(), 'b');

    expect(getLegDurations(job)).toEqual([60, null, 60]);
  });

  it('clears both legs of a stop whose coordinates change', () => {
    const place = buildPlace({ lat: 50 });

    const job = updateStopDetails(buildRoutedJob(), 'b', { place });

    expect(getLegDurations(job)).toEqual([60, null, null, 60]);
  });

  it('clears the first leg when the start changes', () => {
    const start = buildPlace({ lat: 50 });

    const job = updateJobDetails(buildRoutedJob(), { start });

    expect(getLegDurations(job)).toEqual([null, 60, 60, 60]);
  });

  it('keeps every leg when a window changes', () => {
    const job = updateStopDetails(buildRoutedJob(), 'b', {
      windowEnd: '10:00',
    });

    expect(getLegDurations(job)).toEqual([60, 60, 60, 60]);
  });
});

it.each(['09:00', '08:59'])('rejects the window 09:00–%s', windowEnd => {
  const changes = { windowStart: '09:00', windowEnd };

  expect(() => updateStopDetails(buildRoutedJob(), 'a', changes)).toThrow(
    `windowEnd must be after windowStart 09:00, got ${windowEnd}`,
  );
});

it('replaces an unpaired surrogate in a label, which no URL can hold', () => {
  const place = buildPlace({ label: 'Cafe \ud83d' });

  const job = updateStopDetails(buildRoutedJob(), 'a', { place });

  expect(job.stops[0].place.label).toBe('Cafe \ufffd');
});
