import type { ApiClient } from '../api/client';
import type { MediaClient } from '../api/media';
import type { JobStorage } from '../db/jobStorage';
import type { Platform } from '../platform/types';
import type { AppStore } from '../store/appStore';
import type { SettingsStore } from '../store/settingsStore';

export interface SyncContext {
  platform: Pick<Platform, 'files' | 'secureStorage'>;
  apiUrl: string;
  api: ApiClient;
  mediaClient: MediaClient;
  storage: JobStorage;
  store: AppStore;
  settings: SettingsStore;
  installationId: string;
}

/** One attempt of a `RetryingTask`. */
export interface TaskRun {
  /** Aborts when the session ends. Every request and write must pass it on. */
  signal: AbortSignal;
  /** True while a retry is scheduled: work that has failed must wait for it. */
  isBackingOff: boolean;
  /** When the task runs again if this attempt fails. */
  getNextTryAt(): Date;
}
