import { type ApiClient, getTransferTimeoutMs, type Schemas } from './client';

export const EPOCH_CHANGED = 'epoch_changed';

/** Sizes the timeout of a response that can hold a whole job. */
const LARGE_RESPONSE_BYTES = 360_000;

export type ItemResult = Schemas['SyncResponse']['results'][number];

export async function postOutboxItems(
  api: ApiClient,
  body: Schemas['SyncRequest'],
  byteCount: number,
  signal: AbortSignal,
): Promise<Schemas['SyncResponse']> {
  const timeout = getTransferTimeoutMs(byteCount);
  return (await api.post('/sync', body, { signal, timeout })).data;
}

export async function fetchJobIndex(
  api: ApiClient,
  signal: AbortSignal,
): Promise<Schemas['JobIndex']> {
  const timeout = getTransferTimeoutMs(LARGE_RESPONSE_BYTES);
  return (await api.get('/jobs', { signal, timeout })).data;
}

export async function fetchJobSnapshot(
  api: ApiClient,
  jobId: string,
  epoch: number | null,
  signal: AbortSignal,
): Promise<Schemas['JobSnapshot']> {
  const timeout = getTransferTimeoutMs(LARGE_RESPONSE_BYTES);
  const params = { epoch };
  return (await api.get(`/jobs/${jobId}`, { params, signal, timeout })).data;
}
