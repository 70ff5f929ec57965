import { ApiError } from '../api/client';
import { StorageFullError } from '../platform/files';
import type { SyncFailure } from '../store/appStore';
import { getRetryDelayMs } from './backoff';
import type { TaskRun } from './types';

interface RetryingTaskOptions {
  execute: (run: TaskRun) => Promise<void>;
  canRun: () => boolean;
  canScheduleRetry: () => boolean;
  onStatusChange: () => void;
}

export function getErrorCode(error: unknown): string {
  if (error instanceof ApiError) {
    return error.code;
  }
  return error instanceof StorageFullError ? 'storage_full' : 'unexpected';
}

/** Runs one attempt at a time, and retries a failure with backoff. */
export class RetryingTask {
  isRunning = false;
  /** Resolves when `isRunning` turns false. */
  completion = Promise.resolve();
  failure: SyncFailure | null = null;

  private failureCount = 0;
  private isRunRequested = false;
  private shouldSkipBackoff = false;
  private abortController = new AbortController();
  private retryAt: Date | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: RetryingTaskOptions) {}

  /** Resolves after an attempt that started after this call. Never rejects. */
  requestRun(): Promise<void> {
    this.isRunRequested = true;
    if (!this.isRunning && this.options.canRun()) {
      this.completion = this.runWhileRequested();
    }
    return this.completion;
  }

  /** Makes the next attempt a retry, whenever it starts. */
  skipBackoff(): void {
    this.shouldSkipBackoff = true;
  }

  runWithoutBackoff(): Promise<void> {
    this.skipBackoff();
    return this.requestRun();
  }

  /** Aborts the current attempt, and clears the failure state. */
  reset(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
    this.cancelRetry();
    this.isRunRequested = false;
    this.failureCount = 0;
    this.failure = null;
  }

  private async runWhileRequested(): Promise<void> {
    this.isRunning = true;
    while (this.isRunRequested && this.options.canRun()) {
      this.isRunRequested = false;
      this.options.onStatusChange();
      await this.runAttempt();
    }
    this.isRunning = false;
    this.options.onStatusChange();
  }

  private async runAttempt(): Promise<void> {
    if (this.shouldSkipBackoff) {
      this.shouldSkipBackoff = false;
      this.cancelRetry();
    }
    const { signal } = this.abortController;
    const isBackingOff = this.retryAt !== null;
    try {
      await this.options.execute({
        signal,
        isBackingOff,
        getNextTryAt: () => this.getNextTryAt(),
      });
      if (!isBackingOff) {
        this.failureCount = 0;
        this.failure = null;
      }
    } catch (error) {
      if (!signal.aborted) {
        const failedAt = new Date().toISOString();
        this.failure = { code: getErrorCode(error), failedAt };
        this.scheduleRetry();
      }
    }
  }

  private getNextTryAt(): Date {
    const delayMs = getRetryDelayMs(this.failureCount + 1);
    return this.retryAt ?? new Date(Date.now() + delayMs);
  }

  /** Only the timer ends a backoff, so a change of the clock has no effect. */
  private scheduleRetry(): void {
    if (this.retryAt) {
      return;
    }
    this.retryAt = this.getNextTryAt();
    this.failureCount++;
    if (this.options.canScheduleRetry()) {
      this.retryTimer = setTimeout(
        () => this.runWithoutBackoff(),
        getRetryDelayMs(this.failureCount),
      );
    }
  }

  private cancelRetry(): void {
    clearTimeout(this.retryTimer);
    this.retryAt = null;
  }
}
