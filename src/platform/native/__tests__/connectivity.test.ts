import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createConnectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it.each([
  ['wifi', true, { isOnline: true, isWifi: true }],
  ['cellular', true, { isOnline: true, isWifi: false }],
  ['unknown', null, { isOnline: true, isWifi: false }],
  ['none', false, { isOnline: false, isWifi: false }],
])('reports the connection type %s', (type, isConnected, expected) => {
  const listener = jest.fn();
  createConnectivity().watchState(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

  emitState({ type, isConnected, isInternetReachable: false } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});
