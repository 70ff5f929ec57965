import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { JobSearchResult } from '../db/jobQueries';
import type { EarlierNote } from '../db/placeQueries';
import type { Place } from '../domain/geo/types';
import type { Job, JobSummary, Stop } from '../domain/job/types';
import { formatIsoDate } from '../domain/time/wallClock';
import { JOB_COLLECTIONS_KEY } from '../services/queryKeys';
import { useServices } from '../services/ServicesContext';
import { useCurrentMinute } from './useCurrentMinute';

export function useJobSearch(text: string): UseQueryResult<JobSearchResult[]> {
  const { jobQueries } = useServices();
  return useQuery({
    queryKey: [JOB_COLLECTIONS_KEY, 'search', text],
    queryFn: () => jobQueries.searchJobs(text),
    placeholderData: keepPreviousData,
    // A cached result could show a job that has been archived since.
    gcTime: 0,
  });
}

export function useJobInProgress(): UseQueryResult<JobSummary | null> {
  const { jobQueries } = useServices();
  const today = formatIsoDate(useCurrentMinute());
  return useQuery({
    queryKey: [JOB_COLLECTIONS_KEY, 'inProgress', today],
    queryFn: () => jobQueries.findJobInProgress(today),
  });
}

export function usePastPlaces(text: string): UseQueryResult<Place[]> {
  const { jobQueries } = useServices();
  return useQuery({
    queryKey: [JOB_COLLECTIONS_KEY, 'pastPlaces', text],
    queryFn: () => jobQueries.searchPastPlaces(text),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useEarlierNotes(
  { id, date }: Pick<Job, 'id' | 'date'>,
  { place }: Pick<Stop, 'place'>,
): UseQueryResult<EarlierNote[]> {
  const { jobQueries } = useServices();
  return useQuery({
    queryKey: [JOB_COLLECTIONS_KEY, 'earlierNotes', id, date, place],
    queryFn: () => jobQueries.listEarlierNotes({ id, date }, place),
    gcTime: 0,
  });
}
