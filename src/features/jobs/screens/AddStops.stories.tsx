import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { buildCityJob } from '../../../../testing/cityJob';
import { noop } from '../../../../testing/noop';
import type { AddressSearch } from '../../../hooks/useAddressSearch';
import { PinPicker } from '../components/PinPicker';
import { PlacePickerView } from '../components/PlacePicker.view';
import { AddedStopBar, StopLimitView } from './AddStopsScreen.view';

const { stops, start } = buildCityJob();
const addresses = [8, 10, 12].map(number => ({
  ...start,
  label: `Bulevardi ${number}`,
  address: `Bulevardi ${number}, Helsinki`,
}));
const search: AddressSearch = {
  status: 'idle',
  result: null,
  region: {
    name: 'Helsinki',
    bounds: { south: 60.16, west: 24.93, north: 60.18, east: 24.96 },
  },
  nearbyPlaces: addresses,
  retry: noop,
};

const meta = {
  title: 'Jobs/Address search',
  component: PlacePickerView,
  args: {
    purpose: 'stop',
    text: '',
    search,
    pastPlaces: [stops[0].place, stops[4].place],
    locationState: 'available',
    actions: {
      setText: noop,
      pickPlace: noop,
      pickCurrentLocation: noop,
      openPinPicker: noop,
      openSettings: noop,
      goBack: noop,
    },
  },
} satisfies Meta<typeof PlacePickerView>;
export default meta;

type Story = StoryObj<typeof meta>;

function buildSearchStory(
  text: string,
  overrides: Partial<AddressSearch>,
): Story {
  return {
    args: {
      text,
      search: { ...search, ...overrides },
      pastPlaces: [stops[4].place],
    },
  };
}

export const Idle: Story = {};
export const LocationDenied: Story = {
  args: { purpose: 'start', locationState: 'denied' },
};
export const Searching = buildSearchStory('Bule', { status: 'searching' });
export const Offline = buildSearchStory('60.1699, 24.9384', {
  status: 'offline',
});
export const Unreachable = buildSearchStory('Bule', {
  status: 'error',
  nearbyPlaces: [],
});

export const Results = buildSearchStory('Bule', {
  status: 'done',
  result: { status: 'ambiguous', candidates: addresses, reason: null },
});

export const NotFound = buildSearchStory('Bulevardi 902', {
  status: 'done',
  result: {
    status: 'failed',
    candidates: addresses,
    reason: {
      code: 'number_not_found',
      street: 'Bulevardi',
      houseNumber: '902',
    },
  },
});

export const StopAdded: Story = {
  args: {
    addedPlaces: [stops[4].place],
    footer: (
      <AddedStopBar
        stop={stops[4]}
        stopCount={5}
        onEditStop={noop}
        onDone={noop}
      />
    ),
  },
};

export const Pin: Story = {
  render: () => <PinPicker initialCenter={start} onPick={noop} onBack={noop} />,
};
export const StopLimit: Story = {
  render: () => <StopLimitView maxStopCount={200} onBack={noop} />,
};
