import { shallow } from 'zustand/vanilla/shallow';
import type {
  Connectivity,
  ConnectivityState,
} from '../../src/platform/connectivity';
import { switchStore } from '../controls/stores';
import type { Switches } from '../controls/switches';

function getConnectivityState({
  isAirplaneMode,
  isWifi,
}: Switches): ConnectivityState {
  return { isOnline: !isAirplaneMode, isWifi: isWifi && !isAirplaneMode };
}

export const connectivity: Connectivity = {
  watchState(listener) {
    listener(getConnectivityState(switchStore.getState()));
    return switchStore.subscribe((switches, previousSwitches) => {
      const state = getConnectivityState(switches);
      if (!shallow(state, getConnectivityState(previousSwitches))) {
        listener(state);
      }
    });
  },
};
