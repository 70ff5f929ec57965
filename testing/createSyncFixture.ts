import { ApiError, type Schemas, UNREACHABLE } from '../src/api/client';
import type { ItemResult } from '../src/api/jobs';
import type { Company } from '../src/domain/company/types';
import type { Job } from '../src/domain/job/types';
import type { JobSnapshot, OutboxItem } from '../src/domain/sync/types';
import type { Services } from '../src/services/createServices';
import { buildCompany, buildJob } from './builders';
import type { FakePlatform } from './createFakePlatform';
import {
  type ApiHandlers,
  createTestServices,
  type TestServicesOptions,
} from './createTestServices';
import { createAndroid7Platform } from './sqliteVersions';
import { buildSnapshot } from './storeJobs';
import { waitUntilIdle } from './waitUntilIdle';

export interface SyncFixture extends Services {
  platform: FakePlatform;
  /** The first stored job; by default a synced one with three stops. */
  job: Job;
  /** A test replaces the handler whose behaviour it varies. */
  handlers: ApiHandlers;
  /** The items of each request to POST /sync. */
  pushedBatches: OutboxItem[][];
  /** Returns the result of one pushed item. A throw fails the whole request. */
  respondToItem: (item: OutboxItem) => ItemResult | Promise<ItemResult>;
  acceptItem: (item: OutboxItem) => ItemResult;
  /** Makes `job` the only job in the server's index. */
  serveJob(job: Job, overrides?: Partial<JobSnapshot>): void;
  syncAndUpload(): Promise<void>;
}

export function buildProfile(
  { lastSyncAt, ...company }: Company = buildCompany(),
): Schemas['CompanyProfile'] {
  return { ...company, memberName: 'Mika Virtanen', role: 'member' };
}

/** Returns real services on a scripted API, which accepts every item. */
export async function createSyncFixture({
  jobs = [buildJob({ stopCount: 3, syncState: 'synced' })],
  ...options
}: TestServicesOptions = {}): Promise<SyncFixture> {
  const revisionsByJobId = new Map(
    jobs.map(job => [job.id, job.syncState === 'local' ? 0 : 1]),
  );
  const handlers: ApiHandlers = {
    'GET /company': () => buildProfile(),
    'GET /jobs': () => ({ epoch: 0, jobs: [] }),
    'POST /sync': async ({ items }: { items: OutboxItem[] }) => {
      fixture.pushedBatches.push(items);
      return {
        epoch: 0,
        results: await Promise.all(items.map(fixture.respondToItem)),
      };
    },
  };

  function acceptItem({ id, payload: { jobId } }: OutboxItem): ItemResult {
    const revision = (revisionsByJobId.get(jobId) ?? 0) + 1;
    revisionsByJobId.set(jobId, revision);
    return { id, status: 'accepted', revision };
  }

  const platform = await createAndroid7Platform();
  const services = await createTestServices(platform, {
    ...options,
    jobs,
    apiHandlers: handlers,
  });
  const fixture: SyncFixture = {
    ...services,
    platform,
    job: jobs[0],
    handlers,
    pushedBatches: [],
    respondToItem: acceptItem,
    acceptItem,
    serveJob(job, overrides) {
      const snapshot = buildSnapshot(job, overrides);
      const version = {
        id: job.id,
        revision: snapshot.revision,
        deleted: false,
      };
      handlers['GET /jobs'] = () => ({ epoch: 0, jobs: [version] });
      handlers[`GET /jobs/${job.id}`] = () => snapshot;
    },
    async syncAndUpload() {
      await services.sync.syncNow();
      await waitUntilIdle(services.store);
    },
  };
  return fixture;
}

/** Returns a handler that fails as the API does, or as the network does. */
export function buildFailure(
  code = UNREACHABLE,
  status: number | null = null,
): () => never {
  return () => {
    throw new ApiError(code, 'scripted failure', status);
  };
}
