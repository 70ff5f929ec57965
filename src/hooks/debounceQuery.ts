import type { QueryFunction } from '@tanstack/react-query';

/**
 * Delays a query function. TanStack Query aborts the signal when the query key
 * changes, so only the last key of a burst is fetched.
 */
export function debounceQuery<Data>(
  delayMs: number,
  fetchData: (signal: AbortSignal) => Promise<Data>,
): QueryFunction<Data> {
  return ({ signal }) =>
    new Promise(resolve => {
      const timer = setTimeout(() => resolve(fetchData(signal)), delayMs);
      signal.addEventListener('abort', () => clearTimeout(timer));
    });
}
