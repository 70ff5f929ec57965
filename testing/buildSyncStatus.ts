import type { SyncStatus } from '../src/hooks/useSyncStatus';

export function buildSyncStatus(
  overrides: Partial<SyncStatus> = {},
): SyncStatus {
  return {
    isOnline: true,
    isSyncing: false,
    isUploading: false,
    isWaitingForWifi: false,
    lastSyncAt: new Date().toISOString(),
    failure: null,
    changeCount: 0,
    uploadCount: 0,
    rejectedCount: 0,
    conflictCount: 0,
    ...overrides,
  };
}
