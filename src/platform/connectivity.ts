import type { Unsubscribe } from './subscription';

export interface ConnectivityState {
  isOnline: boolean;
  isWifi: boolean;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  watchState(listener: (state: ConnectivityState) => void): Unsubscribe;
}
