import type { QueryClient } from '@tanstack/react-query';
import {
  type ApiClient,
  type ApiClientOptions,
  createApiClient,
} from '../api/client';
import { createMediaClient } from '../api/media';
import {
  createDraftRepository,
  type DraftRepository,
} from '../db/draftRepository';
import { initializeStorage } from '../db/initializeStorage';
import { createJobQueries, type JobQueries } from '../db/jobQueries';
import { createJobRepository, type JobRepository } from '../db/jobRepository';
import { createJobStorage } from '../db/jobStorage';
import { createMemberWriteRunner } from '../db/memberWrites';
import { getOrCreateId } from '../db/metadata';
import { createUnsentChanges, type UnsentChanges } from '../db/unsentChanges';
import { TEMPORARY_DIRECTORY } from '../platform/files';
import type { Platform } from '../platform/types';
import {
  type AppStore,
  createAppStore,
  selectPermissions,
} from '../store/appStore';
import {
  createSettingsStore,
  persistSettings,
  type SettingsStore,
} from '../store/settingsStore';
import {
  type AccountService,
  createAccountService,
  restoreAccount,
} from '../sync/accountService';
import { createMediaService, type MediaService } from '../sync/mediaService';
import { createSyncEngine, type SyncEngine } from '../sync/syncEngine';
import type { SyncContext } from '../sync/types';
import { createQueryClient, updateQueries } from './createQueryClient';

export interface Services {
  platform: Platform;
  api: ApiClient;
  store: AppStore;
  settings: SettingsStore;
  queryClient: QueryClient;
  jobs: JobRepository;
  jobQueries: JobQueries;
  drafts: DraftRepository;
  media: MediaService;
  account: AccountService;
  sync: SyncEngine;
  unsentChanges: UnsentChanges;
}

/** The composition root. It makes no request and starts no timer. */
export async function createServices(
  platform: Platform,
  apiUrl: string,
): Promise<Services> {
  const { database, files } = platform;
  const store = createAppStore();
  const settings = createSettingsStore();
  const queryClient = createQueryClient();

  await Promise.all([
    initializeStorage(database, files),
    persistSettings(settings, platform.settingsStorage),
    files.deletePath(TEMPORARY_DIRECTORY),
  ]);
  const installationId = await getOrCreateId(database, 'installationId');

  const apiOptions: ApiClientOptions = {
    baseUrl: apiUrl.replace(/\/$/, ''),
    getAccessToken: () => store.getState().session?.accessToken ?? null,
    onUnauthorized() {
      store.setState({ session: null });
      void platform.secureStorage.clearAccessToken();
    },
  };
  const api = createApiClient(apiOptions);
  const storage = createJobStorage(database, files, change =>
    updateQueries(queryClient, change),
  );
  const context: SyncContext = {
    platform,
    apiUrl: apiOptions.baseUrl,
    api,
    mediaClient: createMediaClient(
      platform.fileTransfer,
      installationId,
      apiOptions,
    ),
    storage,
    store,
    settings,
    installationId,
  };
  await restoreAccount(context);
  platform.connectivity.watchState(state => store.setState(state));

  const sync = createSyncEngine(context);
  const runMemberWrite = createMemberWriteRunner(
    storage,
    () => selectPermissions(store.getState()),
    sync.requestPush,
  );
  const jobs = createJobRepository(storage, runMemberWrite);

  return {
    platform,
    api,
    store,
    settings,
    queryClient,
    jobs,
    jobQueries: createJobQueries(database),
    drafts: createDraftRepository(storage),
    media: createMediaService(context, jobs, runMemberWrite),
    account: createAccountService(context),
    sync,
    unsentChanges: createUnsentChanges(storage, runMemberWrite),
  };
}
