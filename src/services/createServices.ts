import { QueryClient } from '@tanstack/react-query';
import { type ApiClient, createApiClient } from '../api/client';
import { createJobRepository, type JobRepository } from '../db/jobRepository';
import { migrateDatabase } from '../db/migrations';
import { TEMPORARY_DIRECTORY } from '../platform/files';
import type { Platform } from '../platform/types';
import { type AppStore, createAppStore } from '../store/appStore';
import {
  createSettingsStore,
  persistSettings,
  type SettingsStore,
} from '../store/settingsStore';
import { getJobQueryKey, JOB_COLLECTIONS_KEY } from './queryKeys';

export interface Services {
  platform: Platform;
  api: ApiClient;
  jobs: JobRepository;
  store: AppStore;
  settings: SettingsStore;
  queryClient: QueryClient;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Queries read SQLite, which works offline and reports its own changes.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** The composition root. It opens local storage and makes no request. */
export async function createServices(
  platform: Platform,
  apiUrl: string,
): Promise<Services> {
  const store = createAppStore();
  const settings = createSettingsStore();
  const queryClient = createQueryClient();

  await Promise.all([
    migrateDatabase(platform.database),
    persistSettings(settings, platform.settingsStorage),
    platform.files.deletePath(TEMPORARY_DIRECTORY),
  ]);
  platform.connectivity.watchState(state => store.setState(state));

  const api = createApiClient({
    baseUrl: apiUrl,
    getAccessToken: () => store.getState().session?.accessToken ?? null,
    onUnauthorized: () => store.setState({ session: null }),
  });

  const jobs = createJobRepository(platform.database, (jobId, job) => {
    queryClient.setQueryData(getJobQueryKey(jobId), job);
    void queryClient.invalidateQueries({ queryKey: [JOB_COLLECTIONS_KEY] });
  });

  return { platform, api, jobs, store, settings, queryClient };
}
