import { redeemLinkCode } from '../../src/api/account';
import {
  type ApiClient,
  ApiError,
  createApiClient,
  type Schemas,
} from '../../src/api/client';
import { fetchMissingRoadLegs } from '../../src/api/roadLegs';
import { createId } from '../../src/domain/createId';
import { addRoadLegs } from '../../src/domain/job/legs';
import type { Job } from '../../src/domain/job/types';
import { buildPutOperations } from '../../src/domain/sync/operations';
import { noop } from '../../testing/noop';
import { DEMO_WEEK } from '../data/demo';
import type { DeviceSeed, JobSeed, SampleName } from '../data/demoSchema';
import { buildJobPlan } from './jobPlan';
import { advanceJob } from './jobProgress';

/** Returns the JPEG or M4A file of a sample. */
type SampleLoader = (name: SampleName) => Promise<Blob>;

async function linkDevice(
  baseUrl: string,
  { linkCode: code, deviceName }: DeviceSeed,
): Promise<ApiClient> {
  let accessToken: string | null = null;
  const api = createApiClient({
    baseUrl,
    getAccessToken: () => accessToken,
    onUnauthorized: noop,
  });
  // In Node, axios would send loopback requests to HTTP_PROXY.
  api.defaults.proxy = false;
  const link = await redeemLinkCode(api, { code, deviceName }, createId());
  accessToken = link.accessToken;
  return api;
}

async function addAvailableRoadLegs(api: ApiClient, job: Job): Promise<Job> {
  try {
    return addRoadLegs(job, await fetchMissingRoadLegs(api, job));
  } catch (error) {
    if (error instanceof ApiError && error.code === 'routing_unavailable') {
      return job;
    }
    throw error;
  }
}

async function putJob(api: ApiClient, job: Job): Promise<void> {
  const body: Schemas['SyncRequest'] = {
    items: buildPutOperations(job).map(put => ({ id: createId(), ...put })),
  };
  const { data } = await api.post<Schemas['SyncResponse']>('/sync', body);
  const rejection = data.results.find(result => result.status === 'rejected');
  if (rejection) {
    throw new Error(`job "${job.name}" was rejected: ${rejection.message}`);
  }
}

async function uploadMedia(
  api: ApiClient,
  job: Job,
  seed: JobSeed,
  loadSample: SampleLoader,
): Promise<void> {
  const uploads = job.stops.flatMap(stop =>
    stop.media.map(async (item, index) => {
      const body = new FormData();
      body.append('file', await loadSample(seed.stops[stop.seq].media[index]));
      await api.put(`/media/${item.id}`, body);
    }),
  );
  await Promise.all(uploads);
}

/** Links a device and sends its jobs through the device API, as a phone would. */
export async function seedDevice(
  apiUrl: string,
  device: DeviceSeed,
  loadSample: SampleLoader,
  now: Date,
): Promise<void> {
  const api = await linkDevice(apiUrl, device);
  await Promise.all(
    device.jobs.map(async seed => {
      const plan = await addAvailableRoadLegs(api, buildJobPlan(seed, now));
      const job = advanceJob(plan, seed, now);
      await putJob(api, job);
      await uploadMedia(api, job, seed, loadSample);
    }),
  );
}

/** Runs in Node and in a browser, against the real or the fake server. */
export async function seedDemoWeek(
  apiUrl: string,
  loadSample: SampleLoader,
): Promise<void> {
  const now = new Date();
  await Promise.all(
    DEMO_WEEK.map(device => seedDevice(apiUrl, device, loadSample, now)),
  );
}
