import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Company, Session } from '../domain/company/types';
import type { ConnectivityState } from '../platform/connectivity';

export interface AppState extends ConnectivityState {
  /** Null before linking, and after the server refuses the token. */
  session: Session | null;
  /** The last known profile. It stays after a 401, until the phone is wiped. */
  company: Company | null;
}

export type AppStore = StoreApi<AppState>;

export function createAppStore(): AppStore {
  return createStore<AppState>(() => ({
    session: null,
    company: null,
    isOnline: true,
    isWifi: false,
  }));
}
