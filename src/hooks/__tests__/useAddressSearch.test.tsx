import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { advanceTime } from '../../../testing/advanceTime';
import { buildPlace } from '../../../testing/builders';
import { renderWithServices } from '../../../testing/renderWithServices';
import type { Schemas } from '../../api/client';
import { type AddressSearch, useAddressSearch } from '../useAddressSearch';

const NEAR = buildPlace({ lat: 60.17, lng: 24.94 });
const REGION = {
  name: 'Helsinki',
  bounds: { south: 60, west: 24, north: 61, east: 25 },
};

function SearchField({
  onRender,
}: {
  onRender: (search: AddressSearch) => void;
}) {
  const [text, setText] = useState('');
  onRender(useAddressSearch(text, NEAR));
  return <TextInput aria-label="Address" onChangeText={setText} />;
}

async function echoQuery({ queries }: Schemas['GeocodeRequest']) {
  const candidates = [buildPlace({ label: queries[0] })];
  return { results: [{ status: 'ok', candidates, reason: null }] };
}

async function renderSearch() {
  const handleGeocode = jest.fn(echoQuery);
  const onRender = jest.fn();
  const { platform } = await renderWithServices(
    <SearchField onRender={onRender} />,
    {
      apiHandlers: {
        'POST /geocode': handleGeocode,
        'POST /nearby': () => ({ region: REGION, places: [NEAR] }),
      },
    },
  );
  await advanceTime(500);
  const getSearch = (): AddressSearch => onRender.mock.lastCall[0];
  return { handleGeocode, platform, getSearch };
}

async function typeText(text: string, delayMs = 500) {
  fireEvent.changeText(screen.getByLabelText('Address'), text);
  await advanceTime(delayMs);
}

beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }),
);
afterEach(() => jest.useRealTimers());

it('offers the region and nearby addresses for empty text', async () => {
  const { getSearch } = await renderSearch();

  expect(getSearch()).toMatchObject({
    status: 'idle',
    result: null,
    region: REGION,
    nearbyPlaces: [NEAR],
  });
});

it('sends only the last text of a burst of keystrokes', async () => {
  const { handleGeocode } = await renderSearch();

  await typeText('B', 100);
  await typeText('Bu', 100);
  await typeText('Bul ');

  expect(handleGeocode.mock.calls).toEqual([
    [{ queries: ['Bul'], near: { lat: 60.17, lng: 24.94 } }],
  ]);
});

it('keeps the previous result while searching', async () => {
  const { getSearch } = await renderSearch();
  await typeText('Bul');

  await typeText('Bule', 50);

  expect(getSearch()).toMatchObject({
    status: 'searching',
    result: { candidates: [{ label: 'Bul' }] },
  });
});

it('drops the previous result when the text is cleared', async () => {
  const { getSearch } = await renderSearch();
  await typeText('Bul');
  await typeText('');

  await typeText('K', 50);

  expect(getSearch().result).toBeNull();
});

it('ignores a late response for earlier text', async () => {
  const { getSearch, handleGeocode } = await renderSearch();
  handleGeocode.mockImplementationOnce(
    body =>
      new Promise(resolve => setTimeout(() => resolve(echoQuery(body)), 2000)),
  );

  await typeText('Bul');
  await typeText('Kaivo', 3000);

  expect(getSearch().result?.candidates[0].label).toBe('Kaivo');
});

it('reports offline without a request', async () => {
  const { getSearch, handleGeocode, platform } = await renderSearch();
  act(() => platform.connectivity.setState({ isOnline: false }));

  await typeText('Bul');

  expect(getSearch().status).toBe('offline');
  expect(handleGeocode).not.toHaveBeenCalled();
});

it('recovers from a failed request on retry', async () => {
  const { getSearch, handleGeocode } = await renderSearch();
  handleGeocode.mockRejectedValueOnce(new Error('request failed'));
  await typeText('Bul');
  expect(getSearch().status).toBe('error');

  act(() => getSearch().retry());
  await advanceTime(500);

  expect(getSearch().status).toBe('done');
});
