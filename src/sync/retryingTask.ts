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
  failure: SyncFailure | null = null;

  private failureCount = 0;
  private isRunRequested = false;
  private shouldSkipBackoff = false;
  private completion = Promise.resolve();
  private abortController = new AbortController();
  private retry: { timer: ReturnType<typeof setTimeout>; dueAt: Date } | null =
    null;

  constructor(private readonly options: RetryingTaskOptions) {}

  /** Resolves after an attempt that started after this call. Never rejects. */
  requestRun(): Promise<void> {
    this.isRunRequested = true;
    if (!this.isRunning && this.options.canRun()) {
      this.completion = this.runWhileRequested();
    }
    return this.completion;
  }

  runWithoutBackoff(): Promise<void> {
    this.shouldSkipBackoff = true;
    return this.requestRun();
  }

  /** Aborts the current attempt, and forgets earlier failures. */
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
    const isBackingOff = this.retry !== null;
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
    return this.retry?.dueAt ?? new Date(Date.now() + delayMs);
  }

  /** A timer, unlike a comparison with `dueAt`, survives a change of the clock. */
  private scheduleRetry(): void {
    if (this.retry || !this.options.canScheduleRetry()) {
      return;
    }
    const dueAt = this.getNextTryAt();
    this.failureCount++;
    const timer = setTimeout(
      () => this.runWithoutBackoff(),
      getRetryDelayMs(this.failureCount),
    );
    this.retry = { timer, dueAt };
  }

  private cancelRetry(): void {
    if (this.retry) {
      clearTimeout(this.retry.timer);
      this.retry = null;
    }
  }
}
