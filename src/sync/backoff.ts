const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 600_000];

/** `failureCount` counts consecutive failures, including the latest. */
export function getRetryDelayMs(failureCount: number): number {
  return RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length) - 1];
}
