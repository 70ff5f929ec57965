import { buildJob, buildPlace } from '../../../../testing/builders';
import {
  geocodeSampleAddress,
  SAMPLE_STOP_LIST,
} from '../../../../testing/stopLists';
import { parseRows } from '../parseRows';
import { createImportedStops } from '../preview/createStops';
import { createImportPreview } from '../preview/importPreview';
import { formatNumberRanges } from '../preview/numberRanges';
import { createStopPlace } from '../preview/places';
import { parseStopText } from '../stopTable';

const LONG_LIST = Array.from(
  { length: 500 },
  (_, index) => `Katu ${index}`,
).join('\n');

function createPreview(text, target) {
  const table = parseStopText(text);
  const geocode = jest.fn(async queries => queries.map(geocodeSampleAddress));
  const preview = createImportPreview(
    parseRows(table, table.defaultMapping),
    { start: buildPlace(), existingPlaces: [], maxStopCount: 200, ...target },
    geocode,
  );
  const getRows = () => preview.store.getState().rows;
  const getStatuses = () => getRows().map(row => row.status);
  return { ...preview, geocode, getRows, getStatuses };
}

async function createGeocodedPreview(text, target) {
  const preview = createPreview(text, target);
  await preview.geocodeRows();
  return preview;
}

it('accounts for every row', async () => {
  const { store } = await createGeocodedPreview(
    `${SAMPLE_STOP_LIST}\nKaivokatu 1,Gym,999,,,`,
  );

  expect(store.getState().counts).toEqual({
    ok: 5,
    ambiguous: 1,
    failed: 1,
    skipped: 1,
    invalid: 1,
    pending: 0,
    dropped: 0,
    added: 0,
  });
});

it('uses the picked candidate of an ambiguous row', async () => {
  const preview = await createGeocodedPreview('Esplanadi 2');

  preview.pickCandidate(1, 1);

  expect(preview.getRows()[0].place.address).toBe(
    'Pohjoisesplanadi 2, Helsinki',
  );
});

it('clears the picked candidate when the address is edited', async () => {
  const preview = await createGeocodedPreview('Esplanadi 2');
  preview.pickCandidate(1, 0);

  await preview.editRow(1, {
    ...preview.getRows()[0].row.draft,
    address: 'Annankatu 902',
  });

  expect(preview.getStatuses()).toEqual(['failed']);
});

it('ignores the late result for a row that has been edited', async () => {
  const preview = createPreview('Bulevardi 8');

  await Promise.all([
    preview.geocodeRows(),
    preview.editRow(1, {
      ...preview.getRows()[0].row.draft,
      address: 'Bulevardi 3',
    }),
  ]);

  expect(preview.getRows()[0].place.label).toBe('Bulevardi 3');
});

describe('stop limit', () => {
  it('counts the stops that the job has, and no unresolved row', async () => {
    const preview = await createGeocodedPreview('Esplanadi 2\nKatu 1\nKatu 2', {
      existingPlaces: [buildPlace()],
      maxStopCount: 2,
    });

    expect(preview.getStatuses()).toEqual(['ambiguous', 'ok', 'dropped']);
  });

  it('accepts the first dropped row when an ok row is discarded', async () => {
    const preview = await createGeocodedPreview('Katu 1\nKatu 2', {
      maxStopCount: 1,
    });

    preview.setOutcome([1], 'discarded');

    expect(preview.getStatuses()).toEqual(['skipped', 'ok']);
  });

  it('ends geocoding once the job is full', async () => {
    const { geocode } = await createGeocodedPreview(LONG_LIST, {
      maxStopCount: 60,
    });

    expect(geocode.mock.calls.flatMap(([queries]) => queries)).toHaveLength(
      100,
    );
  });
});

describe('geocoding', () => {
  it('marks all remaining rows unreachable after one failed request', async () => {
    const preview = createPreview(LONG_LIST);
    preview.geocode.mockRejectedValueOnce(new Error('network is unavailable'));

    await preview.geocodeRows();

    expect(preview.getRows()[499].lookup.reason.code).toBe('unreachable');
  });

  it('retries the unreachable rows', async () => {
    const preview = createPreview('Katu 1');
    preview.geocode.mockRejectedValueOnce(new Error('network is unavailable'));
    await preview.geocodeRows();

    await preview.geocodeRows();

    expect(preview.getStatuses()).toEqual(['ok']);
  });

  it('uses no result of a response that lacks one', async () => {
    const preview = createPreview('Katu 1\nKatu 2');
    preview.geocode.mockResolvedValueOnce([geocodeSampleAddress('Katu 2')]);

    await preview.geocodeRows();

    expect(preview.getStatuses()).toEqual(['failed', 'failed']);
  });

  it('leaves the rows pending when it is cancelled', async () => {
    const preview = createPreview('Katu 1');
    const geocoding = preview.geocodeRows();

    preview.cancelGeocoding();
    await geocoding;

    expect(preview.getStatuses()).toEqual(['pending']);
  });

  it('is skipped for a row with coordinates', async () => {
    const { geocode } = await createGeocodedPreview(
      'address,lat,lng\nKatu 1,60.17,24.94',
    );

    expect(geocode).not.toHaveBeenCalled();
  });
});

it('offers the correction for swapped coordinates that are in range', () => {
  const preview = createPreview('lat,lng\n24.94,60.17');

  expect(preview.getRows()[0]).toMatchObject({
    status: 'ambiguous',
    lookup: { candidates: [{ lat: 60.17 }, { lat: 24.94 }] },
  });
});

it('flags a row at the position of an earlier row or of a stop', async () => {
  const preview = await createGeocodedPreview(
    'Katu 1\nKatu 1, Helsinki\nKatu 2',
    {
      existingPlaces: geocodeSampleAddress('Katu 2').candidates,
    },
  );

  expect(preview.getRows().map(row => row.duplicate)).toEqual([
    undefined,
    { kind: 'row', number: 1 },
    { kind: 'stop', number: 1 },
  ]);
});

it.each([
  ['kaivokatu 1', true, 'Kaivokatu 1, Helsinki'],
  ['Kaivokatu 1 B, 2nd floor', true, 'Kaivokatu 1 B, 2nd floor'],
  ['Kaivokatu 1, rear entrance', true, 'Kaivokatu 1, rear entrance'],
  ['Kaivoktu 1', false, 'Kaivokatu 1, Helsinki'],
  ['Kaivoktu 1 B', false, 'Kaivokatu 1, Helsinki (Kaivoktu 1 B)'],
])('keeps the floor and unit of %s', (address, isExactMatch, expected) => {
  expect(
    createStopPlace({ address, name: '' }, buildPlace(), isExactMatch).address,
  ).toBe(expected);
});

it.each([
  ['10,Side door', [{ dwellMin: 10, note: 'Side door' }]],
  [',Side door', [{ dwellMin: 25, note: 'Side door' }]],
  ['0,', [{ dwellMin: 0, note: '' }]],
  [',', []],
])(
  'makes the first entry from the dwell and note %j',
  async (cells, expected) => {
    const preview = await createGeocodedPreview(
      `address,dwell,note\nKatu 1,${cells}`,
    );

    const [stop] = createImportedStops(
      preview.getRows(),
      buildJob({ defaultDwellMin: 25 }),
      new Date(),
    );

    expect(stop.entries).toMatchObject(expected);
  },
);

it('names consecutive rows as a range', () => {
  expect(formatNumberRanges([4, 5, 6, 9])).toBe('4–6, 9');
});
