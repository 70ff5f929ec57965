import {
  buildEntry,
  buildJob,
  buildMedia,
  buildPlace,
  buildStop,
} from '../../../../testing/builders';
import { copyJobPlan } from '../copyJob';

const arrivedAt = '2027-01-08T09:00:00.000Z';

function copyStops(stops, selection = 'all') {
  const options = { name: 'Copy', date: '2027-01-11', now: new Date() };
  return copyJobPlan(buildJob({ stops }), { ...options, selection }).stops;
}

it('copies the window of a visited stop, but not its status or media', () => {
  const stop = buildStop({
    windowEnd: '10:00',
    status: 'done',
    arrivedAt,
    media: [buildMedia()],
  });

  expect(copyStops([stop])).toMatchObject([
    { windowEnd: '10:00', status: 'pending', arrivedAt: null, media: [] },
  ]);
});

it('copies planning entries, but not those written during the visit', () => {
  const entries = [
    buildEntry({ note: 'Side door', createdAt: '2027-01-07T12:00:00.000Z' }),
    buildEntry({ note: 'Lamp broken', createdAt: '2027-01-08T09:05:00.000Z' }),
  ];

  const [copy] = copyStops([buildStop({ status: 'done', arrivedAt, entries })]);

  expect(copy.entries).toMatchObject([{ note: 'Side door', stopId: copy.id }]);
});

it('gives stops and entries new ids', () => {
  const stop = buildStop({ entries: [buildEntry()] });

  const [copy] = copyStops([stop]);

  const ids = [stop.id, stop.entries[0].id, copy.id, copy.entries[0].id];
  expect(new Set(ids).size).toBe(4);
});

it('carries over the stops that are neither done nor withdrawn', () => {
  const stops = ['done', 'failed', 'skipped', 'pending'].map(status =>
    buildStop({ status, place: buildPlace({ label: status }) }),
  );

  const copies = copyStops(
    [...stops, buildStop({ withdrawnAt: arrivedAt })],
    'unfinished',
  );

  expect(copies.map(stop => stop.place.label)).toEqual([
    'failed',
    'skipped',
    'pending',
  ]);
});
