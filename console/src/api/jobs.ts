import {
  type QueryClient,
  type QueryKey,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { useState } from 'react';
import {
  type ApiClient,
  ApiError,
  type Schemas,
} from '../../../src/api/client';
import type { Job, Media } from '../../../src/domain/job/types';
import { decodeSnapshot } from '../../../src/domain/sync/jobDocument';
import type { IsoDate } from '../../../src/domain/time/types';
import { useAdminClient } from './client';
import { type ConnectionState, useJobEvents } from './events';
import { type Mutation, POLL_INTERVAL_MS, useAdminMutation } from './requests';

export interface CompanyJob extends Omit<Schemas['CompanyJob'], 'snapshot'> {
  job: Job;
  /** Names the job in the API and in the console. A job id alone is not unique. */
  path: string;
}

interface LiveQuery<Data> {
  query: UseQueryResult<Data>;
  connectionState: ConnectionState;
}

export function getJobPath(memberId: string, jobId: string): string {
  return `/members/${encodeURIComponent(memberId)}/jobs/${encodeURIComponent(jobId)}`;
}

export function getMediaUrl(memberId: string, { id }: Media): string {
  return `/admin/members/${memberId}/media/${id}`;
}

export function decodeCompanyJob({
  snapshot,
  ...fields
}: Schemas['CompanyJob']): CompanyJob {
  const path = getJobPath(fields.memberId, snapshot.job.id);
  return { ...fields, path, job: decodeSnapshot(snapshot) };
}

/** Returns null for a job that is deleted or unknown. */
async function fetchJob(
  client: ApiClient,
  path: string,
): Promise<CompanyJob | null> {
  try {
    return decodeCompanyJob((await client.get(path)).data);
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) {
      return null;
    }
    throw error;
  }
}

/** A request in flight may have been answered before the change. */
async function restartQuery(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Polls while no events arrive, and after a failure. */
function useLiveQuery<Data>(
  queryKey: QueryKey,
  queryFn: () => Promise<Data>,
  connectionState: ConnectionState,
): LiveQuery<Data> {
  const query = useQuery({
    queryKey,
    queryFn,
    refetchInterval: ({ state }) =>
      (connectionState !== 'live' || state.status === 'error') &&
      POLL_INTERVAL_MS,
  });
  return { query, connectionState };
}

export function useLiveJob(path: string): LiveQuery<CompanyJob | null> {
  const client = useAdminClient();
  const queryClient = useQueryClient();
  const connectionState = useJobEvents(event => {
    if (
      event.type === 'resync' ||
      getJobPath(event.memberId, event.jobId) === path
    ) {
      void restartQuery(queryClient, [path]);
    }
  });
  return useLiveQuery([path], () => fetchJob(client, path), connectionState);
}

/** An event fetches only the job that it names. */
export function useLiveJobs(date: IsoDate): LiveQuery<CompanyJob[]> {
  const client = useAdminClient();
  const queryClient = useQueryClient();
  // Serial requests keep an older response from replacing a newer one.
  const [mutex] = useState(() => new Mutex());
  const queryKey = ['/jobs', date];

  async function fetchJobs(): Promise<CompanyJob[]> {
    const response = await client.get<Schemas['CompanyJob'][]>('/jobs', {
      params: { date },
    });
    return response.data.map(decodeCompanyJob);
  }

  function reloadJobs(): Promise<void> {
    return restartQuery(queryClient, queryKey);
  }

  async function reloadJob(path: string): Promise<void> {
    const changedJob = await fetchJob(client, path);
    const jobs = queryClient.getQueryData<CompanyJob[]>(queryKey);
    if (!jobs || queryClient.isFetching({ queryKey })) {
      return reloadJobs();
    }
    const otherJobs = jobs.filter(job => job.path !== path);
    queryClient.setQueryData(
      queryKey,
      changedJob?.job.date === date ? [...otherJobs, changedJob] : otherJobs,
    );
  }

  const connectionState = useJobEvents(event => {
    if (event.type === 'resync') {
      void reloadJobs();
    } else {
      const path = getJobPath(event.memberId, event.jobId);
      mutex.runExclusive(() => reloadJob(path)).catch(reloadJobs);
    }
  });
  return useLiveQuery(queryKey, fetchJobs, connectionState);
}

export function useReassignJob(
  path: string,
): Mutation<Schemas['ReassignmentRequest'], Schemas['CompanyJob']> {
  return useAdminMutation((client, request) =>
    client.post(`${path}/reassignment`, request),
  );
}

export function useDeleteJob(
  path: string,
  onDeleted: () => void,
): Mutation<void> {
  return useAdminMutation(client => client.delete(path), onDeleted);
}
