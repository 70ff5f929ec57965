import { QueryClient } from '@tanstack/react-query';
import type { StorageChange } from '../db/jobStorage';
import { getJobQueryKey, JOB_COLLECTIONS_KEY } from './queryKeys';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Queries read SQLite, which works offline and reports its own changes.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function updateQueries(
  queryClient: QueryClient,
  change: StorageChange,
): void {
  if (change.type === 'wipe') {
    queryClient.clear();
    return;
  }
  if (change.type === 'job') {
    const queryKey = getJobQueryKey(change.jobId);
    // A first pull must not load thousands of jobs that no screen has opened.
    if (queryClient.getQueryState(queryKey)) {
      queryClient.setQueryData(queryKey, change.job);
    }
  }
  // Invalidation alone does not restart a first fetch, which predates the write.
  const filters = { queryKey: [JOB_COLLECTIONS_KEY] };
  void queryClient
    .cancelQueries(filters)
    .then(() => queryClient.invalidateQueries(filters));
}
