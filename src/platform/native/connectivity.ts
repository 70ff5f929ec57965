import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../connectivity';

export function createConnectivity(): Connectivity {
  // The default probe polls a Google host, which says nothing about whether the
  // company's server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    watchState: listener =>
      NetInfo.addEventListener(({ isConnected, type }) =>
        // `isConnected` is null while unknown; that counts as online.
        listener({ isOnline: isConnected !== false, isWifi: type === 'wifi' }),
      ),
  };
}
