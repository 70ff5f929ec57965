import { useShallow } from 'zustand/react/shallow';
import type { UnsentWork } from '../domain/sync/types';
import type { IsoInstant } from '../domain/time/types';
import { useAppStore, useSetting } from '../services/ServicesContext';
import type { SyncFailure } from '../store/appStore';
import { useUnsentWork } from './useUnsentChanges';

export interface SyncStatus extends UnsentWork {
  isOnline: boolean;
  isSyncing: boolean;
  isUploading: boolean;
  isWaitingForWifi: boolean;
  lastSyncAt: IsoInstant | null;
  failure: SyncFailure | null;
}

const NO_UNSENT_WORK: UnsentWork = {
  changeCount: 0,
  uploadCount: 0,
  rejectedCount: 0,
  conflictCount: 0,
};

export function useSyncStatus(): SyncStatus {
  const { data: unsentWork = NO_UNSENT_WORK } = useUnsentWork();
  const uploadOnWifiOnly = useSetting('uploadOnWifiOnly');
  const hasUploads = unsentWork.uploadCount > 0;
  const status = useAppStore(
    useShallow(state => ({
      isOnline: state.isOnline,
      isSyncing: state.isSyncing,
      isUploading: hasUploads && state.isUploading,
      isWaitingForWifi: hasUploads && uploadOnWifiOnly && !state.isWifi,
      lastSyncAt: state.company?.lastSyncAt ?? null,
      failure: state.syncFailure,
    })),
  );
  return { ...status, ...unsentWork };
}
