import {
  DEMO_PLACES,
  getDemoPlace,
  SAMPLE_ADDRESSES,
} from '../../../dev/data/demo';
import { expect, test } from './support/fixtures';

const POINTS = ['Depot', 'Linden Bakery'].map(getDemoPlace);

test('every sample address has an exact match', async ({ device }) => {
  const { results } = await device.postJson('/geocode', {
    queries: SAMPLE_ADDRESSES,
  });

  expect(results).toMatchObject(
    SAMPLE_ADDRESSES.map(label => ({
      status: 'ok',
      candidates: [{ label }],
      reason: null,
    })),
  );
});

test('every demo place is at its address', async ({ device }) => {
  const queries = DEMO_PLACES.map(place => place.address);

  const { results } = await device.postJson('/geocode', { queries });

  expect(results).toMatchObject(
    DEMO_PLACES.map(({ lat, lng }) => ({
      candidates: [
        { lat: expect.closeTo(lat, 3), lng: expect.closeTo(lng, 3) },
      ],
    })),
  );
});

for (const [query, status] of [
  ['Bulev', 'ambiguous'],
  ['Xyzzy 1', 'failed'],
  ['60.1699, 24.9445', 'ok'],
]) {
  test(`the query "${query}" is ${status}`, async ({ device }) => {
    const { results } = await device.postJson('/geocode', { queries: [query] });

    expect(results).toMatchObject([{ status }]);
  });
}

test('/nearby lists the nearest address first', async ({ device }) => {
  const { places } = await device.postJson('/nearby', { near: POINTS[1] });

  expect(places[0].address).toBe('Bulevardi 8, Helsinki');
});

test('/matrix has a cell for each pair of points', async ({ device }) => {
  const cells = [
    [0, expect.any(Number)],
    [expect.any(Number), 0],
  ];

  const matrix = await device.postJson('/matrix', { points: POINTS });

  expect(matrix).toEqual({ durations: cells, distances: cells });
});

test('/route has a leg between consecutive points', async ({ device }) => {
  const { legs } = await device.postJson('/route', { points: POINTS });

  expect(legs).toEqual([
    {
      durationS: expect.any(Number),
      distanceM: expect.any(Number),
      polyline: expect.any(String),
    },
  ]);
});
