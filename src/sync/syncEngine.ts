import type { ChangeEvent } from '../api/events';
import type { Job } from '../domain/job/types';
import { canReturnJob } from '../domain/sync/returnJob';
import type { Unsubscribe } from '../platform/subscription';
import { type AppState, selectPermissions } from '../store/appStore';
import { createEventConnection } from './changeEvents';
import { createSyncTasks } from './syncTasks';
import type { SyncContext } from './types';

/** Until it is started, the engine sends nothing by itself and sets no timer. */
export interface SyncEngine {
  start(): void;
  stop(): void;
  /**
   * Refreshes the company, pushes and pulls, skipping any backoff. Resolves with
   * whether all three succeeded. Uploads continue afterwards.
   */
  syncNow(): Promise<boolean>;
  /** Syncs, and replaces the socket, which may have disconnected in the background. */
  handleForeground(): void;
  /** Sends new outbox items and files. Those that failed keep their backoff. */
  requestPush(): void;
  /** Reports each shared or assigned job that arrives after the first sync. */
  watchJobArrivals(listener: (job: Job) => void): Unsubscribe;
}

export function createSyncEngine(context: SyncContext): SyncEngine {
  const { store, settings } = context;
  const arrivalListeners = new Set<(job: Job) => void>();
  let isStarted = false;
  // Incremented by each reset, which ends a `syncNow` between its steps.
  let generation = 0;

  const events = createEventConnection(context, handleEvent);
  const { account, push, pull, upload, puller, resetTasks } = createSyncTasks(
    context,
    { canScheduleRetry: () => isStarted, onJobAdded: handleJobAdded },
  );

  function handleJobAdded(job: Job): void {
    if (canReturnJob(job) && store.getState().company?.lastSyncAt) {
      arrivalListeners.forEach(listener => listener(job));
    }
  }

  async function syncNow(): Promise<boolean> {
    const initialGeneration = generation;
    if (isStarted) {
      events.connect();
    }
    await account.runWithoutBackoff();
    if (generation === initialGeneration) {
      // The push starts the pull and the uploads when it ends.
      puller.invalidateIndex();
      pull.skipBackoff();
      upload.skipBackoff();
      await push.runWithoutBackoff();
      await pull.completion;
    }
    const state = store.getState();
    return (
      state.isOnline && selectPermissions(state).canEdit && !state.syncFailure
    );
  }

  function handleEvent(event: ChangeEvent): void {
    if (event.type === 'resync') {
      void syncNow();
    } else if (event.type === 'company') {
      void account.runWithoutBackoff();
    } else {
      puller.invalidateJob(event.jobId);
      void pull.runWithoutBackoff();
    }
  }

  function resetEngine(): void {
    generation++;
    events.disconnect();
    resetTasks();
  }

  function reconnectAndSync(): void {
    if (isStarted) {
      events.disconnect();
      void syncNow();
    }
  }

  function handleStateChange(state: AppState, previous: AppState): void {
    const hasGained = (permission: 'canEdit' | 'canAddMedia'): boolean =>
      selectPermissions(state)[permission] &&
      !selectPermissions(previous)[permission];

    if (state.session?.memberId !== previous.session?.memberId) {
      resetEngine();
      reconnectAndSync();
    } else if (
      state.isOnline !== previous.isOnline ||
      state.isWifi !== previous.isWifi
    ) {
      reconnectAndSync();
    } else if (
      isStarted &&
      (hasGained('canEdit') || hasGained('canAddMedia'))
    ) {
      void syncNow();
    }
  }

  store.subscribe(handleStateChange);
  settings.subscribe((current, previous) => {
    if (isStarted && previous.uploadOnWifiOnly && !current.uploadOnWifiOnly) {
      void upload.runWithoutBackoff();
    }
  });

  return {
    syncNow,
    handleForeground: reconnectAndSync,

    start() {
      isStarted = true;
      reconnectAndSync();
    },

    stop() {
      isStarted = false;
      resetEngine();
    },

    requestPush() {
      if (isStarted) {
        void push.requestRun();
      }
    },

    watchJobArrivals(listener) {
      arrivalListeners.add(listener);
      return () => arrivalListeners.delete(listener);
    },
  };
}
