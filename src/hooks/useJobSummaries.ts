import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { JobSection } from '../db/jobQueries';
import type { JobSummary } from '../domain/job/types';
import { formatIsoDate } from '../domain/time/wallClock';
import { JOB_COLLECTIONS_KEY } from '../services/queryKeys';
import { useServices } from '../services/ServicesContext';
import { useCurrentMinute } from './useCurrentMinute';

const PAGE_SIZE = 20;

function flattenPages({ pages }: { pages: JobSummary[][] }): JobSummary[] {
  return pages.flat();
}

/** `data` holds the loaded pages of one section of the job list. */
export function useJobSummaries(
  section: JobSection,
): UseInfiniteQueryResult<JobSummary[]> {
  const { jobQueries } = useServices();
  const today = formatIsoDate(useCurrentMinute());
  return useInfiniteQuery({
    queryKey: [JOB_COLLECTIONS_KEY, 'summaries', section, today],
    queryFn: ({ pageParam: offset }) =>
      jobQueries.listJobSummaries({ section, today, offset, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, offset) =>
      lastPage.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
    select: flattenPages,
    // The key changes at midnight.
    placeholderData: keepPreviousData,
  });
}
