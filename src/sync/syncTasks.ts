import { Mutex } from 'async-mutex';
import { EPOCH_CHANGED } from '../api/jobs';
import type { Job } from '../domain/job/types';
import { selectPermissions } from '../store/appStore';
import { recordSyncTime, refreshAccount } from './companyProfile';
import { createJobPuller, type JobPuller } from './jobPuller';
import { pushOutbox } from './pushOutbox';
import { getErrorCode, RetryingTask } from './retryingTask';
import type { SyncContext, TaskRun } from './types';
import { createUploadQueue } from './uploadQueue';

interface SyncTasks {
  account: RetryingTask;
  push: RetryingTask;
  pull: RetryingTask;
  upload: RetryingTask;
  puller: JobPuller;
  resetTasks(): void;
}

interface SyncTaskOptions {
  canScheduleRetry: () => boolean;
  onJobAdded: (job: Job) => void;
}

/** Creates the four tasks, and connects each to those that must follow it. */
export function createSyncTasks(
  context: SyncContext,
  { canScheduleRetry, onJobAdded }: SyncTaskOptions,
): SyncTasks {
  const { store, settings } = context;

  function canRequest(): boolean {
    const { session, isOnline } = store.getState();
    return session !== null && isOnline;
  }

  function canSync(): boolean {
    return canRequest() && selectPermissions(store.getState()).canEdit;
  }

  function canUpload(): boolean {
    const { uploadOnWifiOnly } = settings.getState();
    return canSync() && (store.getState().isWifi || !uploadOnWifiOnly);
  }

  function publishStatus(): void {
    store.setState({
      isSyncing: account.isRunning || push.isRunning || pull.isRunning,
      isUploading: upload.isRunning,
      syncFailure: push.failure ?? pull.failure ?? account.failure,
    });
  }

  function createTask(
    canRun: () => boolean,
    execute: (run: TaskRun) => Promise<void>,
  ): RetryingTask {
    return new RetryingTask({
      canRun,
      canScheduleRetry,
      onStatusChange: publishStatus,
      execute: run => execute(run).catch(handleTaskError),
    });
  }

  /** Starts the task that removes the cause of `error`, if there is one. */
  function handleTaskError(error: unknown): never {
    const code = getErrorCode(error);
    if (code === 'contract_inactive') {
      void account.runWithoutBackoff();
    } else if (code === EPOCH_CHANGED) {
      puller.invalidateIndex();
      void pull.runWithoutBackoff();
    }
    throw error;
  }

  const requestMutex = new Mutex();
  const puller = createJobPuller(context, {
    requestMutex,
    onJobAdded,
    onServerRestored: () => push.runWithoutBackoff(),
  });
  const uploadFiles = createUploadQueue(context, {
    canUpload,
    onJobResent: () => push.requestRun(),
  });

  const account = new RetryingTask({
    canRun: canRequest,
    canScheduleRetry,
    onStatusChange: publishStatus,
    execute: ({ signal }) => refreshAccount(context, signal),
  });

  const push = createTask(canSync, async run => {
    try {
      const sentItemCount = await requestMutex.runExclusive(() =>
        pushOutbox(context, run),
      );
      if (sentItemCount > 0 && !run.isBackingOff) {
        await recordSyncTime(context, run.signal);
      }
    } finally {
      // Accepted items release their uploads and their deferred fetches.
      if (!run.signal.aborted) {
        void upload.requestRun();
        void pull.requestRun();
      }
    }
  });

  const pull = createTask(canSync, async ({ signal, isBackingOff }) => {
    if (!isBackingOff && (await puller.pullJobs(signal)) && !push.failure) {
      await recordSyncTime(context, signal);
    }
  });

  const upload = createTask(canUpload, async run => {
    await uploadFiles(run);
    if (!run.signal.aborted) {
      void pull.requestRun();
    }
  });

  return {
    account,
    push,
    pull,
    upload,
    puller,
    resetTasks() {
      [account, push, pull, upload].forEach(task => task.reset());
      publishStatus();
    },
  };
}
