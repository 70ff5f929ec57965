import { Platform } from 'react-native';
import { createLocationProvider } from '../location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

const geolocation = jest.requireMock('@react-native-community/geolocation');
const getCurrentPosition: jest.Mock = geolocation.getCurrentPosition;
const position = { coords: { latitude: 60.17, longitude: 24.94 } };

beforeEach(() => jest.clearAllMocks());

it('uses the network position when GPS has no fix', async () => {
  getCurrentPosition.mockImplementation((onSuccess, onError, options) =>
    options.enableHighAccuracy
      ? onError({ message: 'timeout' })
      : onSuccess(position),
  );

  expect(await createLocationProvider().getCurrentPosition()).toEqual({
    lat: 60.17,
    lng: 24.94,
  });
});

it('rejects when the permission is denied', async () => {
  getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ message: 'denied' }),
  );

  await expect(createLocationProvider().getCurrentPosition()).rejects.toThrow(
    'no position available: denied',
  );
});

it('watches the network position on Android when GPS is unavailable', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  createLocationProvider().watchPosition(jest.fn());
  const [, emitError] = geolocation.watchPosition.mock.lastCall;

  emitError({ message: 'No location provider available.' });

  const [, , options] = geolocation.watchPosition.mock.lastCall;
  expect(options.enableHighAccuracy).toBe(false);
});

it('keeps the watch until its last listener unsubscribes', () => {
  const location = createLocationProvider();
  const unsubscribeFirst = location.watchPosition(jest.fn());
  const unsubscribeSecond = location.watchPosition(jest.fn());

  unsubscribeFirst();
  expect(geolocation.clearWatch).not.toHaveBeenCalled();

  unsubscribeSecond();
  expect(geolocation.clearWatch).toHaveBeenCalledTimes(1);
});
