import { useJobSummaries } from '../../../hooks/useJobSummaries';
import type { JobListSection } from '../jobListItems';

export interface JobSections {
  status: 'pending' | 'error' | 'success';
  sections: JobListSection[];
  loadNextPage: () => void;
  refetchSections: () => void;
}

/** Pages through the three sections as one list. */
export function useJobSections(): JobSections {
  const sources = [
    { name: 'today', query: useJobSummaries('today') },
    { name: 'upcoming', query: useJobSummaries('upcoming') },
    { name: 'earlier', query: useJobSummaries('earlier') },
  ] as const;
  const queries = sources.map(({ query }) => query);
  const unsettledQuery =
    queries.find(query => query.isError) ??
    queries.find(query => query.isPending);
  const partialIndex = queries.findIndex(query => query.hasNextPage);
  const visibleSources =
    partialIndex < 0 ? sources : sources.slice(0, partialIndex + 1);

  return {
    status: unsettledQuery?.status ?? 'success',
    sections: visibleSources.map(({ name, query }) => ({
      name,
      jobs: query.data ?? [],
      hasMore: query.hasNextPage,
    })),
    loadNextPage: () =>
      queries[partialIndex]?.fetchNextPage({ cancelRefetch: false }),
    refetchSections: () => queries.forEach(query => query.refetch()),
  };
}
