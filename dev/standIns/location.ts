import { shallow } from 'zustand/vanilla/shallow';
import type { LocationProvider } from '../../src/platform/location';
import { switchStore } from '../controls/stores';

export const locationProvider: LocationProvider = {
  async getCurrentPosition() {
    const { position } = switchStore.getState();
    if (!position) {
      throw new Error('the position switch is null');
    }
    return position;
  },

  watchPosition(listener) {
    const initialPosition = switchStore.getState().position;
    if (initialPosition) {
      listener(initialPosition);
    }
    return switchStore.subscribe(({ position }, previousSwitches) => {
      if (position && !shallow(position, previousSwitches.position)) {
        listener(position);
      }
    });
  },
};
