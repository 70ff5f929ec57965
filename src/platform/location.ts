import type { Coordinates } from '../domain/geo/types';
import type { Unsubscribe } from './subscription';

/** Callers obtain the `location` permission first. */
export interface LocationProvider {
  /** Rejects when no position is available. */
  getCurrentPosition(): Promise<Coordinates>;
  watchPosition(listener: (position: Coordinates) => void): Unsubscribe;
}
