import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  computePermissions,
  type Permissions,
} from '../domain/company/permissions';
import type { Company, Member, Session } from '../domain/company/types';
import type { IsoInstant } from '../domain/time/types';
import type { ConnectivityState } from '../platform/connectivity';

export interface SyncFailure {
  /** An API error code, `unreachable`, `storage_full` or `unexpected`. */
  code: string;
  failedAt: IsoInstant;
}

export interface AppState extends ConnectivityState {
  /** Null before linking, and after the server refuses the token. */
  session: Session | null;
  /** The last known profile. It stays after a 401, until the phone is wiped. */
  company: Company | null;
  /** The owner of the local data. It stays as long as `company`. */
  member: Member | null;
  /** The last known members to share with. */
  colleagues: Member[];
  isSyncing: boolean;
  isUploading: boolean;
  /** Null once whatever failed has succeeded. */
  syncFailure: SyncFailure | null;
}

export type AppStore = StoreApi<AppState>;

export function createAppStore(): AppStore {
  return createStore<AppState>(() => ({
    session: null,
    company: null,
    member: null,
    colleagues: [],
    isOnline: true,
    isWifi: false,
    isSyncing: false,
    isUploading: false,
    syncFailure: null,
  }));
}

export function selectPermissions({ session, company }: AppState): Permissions {
  return computePermissions(session, company);
}
