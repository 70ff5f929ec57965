import {
  type ApiClient,
  ApiError,
  type Schemas,
} from '../../../src/api/client';
import type { ProgressOptions } from '../../../src/domain/files/byteSource';

const POLL_INTERVAL_MS = 400;
const SEND_TIMEOUT_MS = 120_000;

type DispatchStatus = Schemas['DispatchStatus'];

/** Waits for the worker's plan. An abort or a failure cancels the dispatch. */
export async function runDispatch(
  client: ApiClient,
  request: Schemas['DispatchRequest'],
  { signal, onProgress }: ProgressOptions,
): Promise<{ dispatchId: string } & Schemas['DispatchPlan']> {
  let { data: status } = await client.post<DispatchStatus>(
    '/dispatches',
    request,
  );
  const path = `/dispatches/${status.id}`;
  try {
    while (status.state === 'queued' || status.state === 'running') {
      if (status.state === 'running') {
        onProgress?.(status.progress);
      }
      await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
      status = (await client.get<DispatchStatus>(path, { signal })).data;
    }
  } catch (error) {
    await client.delete(path);
    throw error;
  }
  if (!status.plan) {
    const code = status.errorCode ?? status.state;
    throw new ApiError(code, `dispatch ${status.id} ended with ${code}`);
  }
  return { dispatchId: status.id, ...status.plan };
}

export async function sendDispatch(
  client: ApiClient,
  dispatchId: string,
  request: Schemas['SendRequest'],
): Promise<Schemas['SendReceipt']> {
  const path = `/dispatches/${dispatchId}/jobs`;
  return (await client.post(path, request, { timeout: SEND_TIMEOUT_MS })).data;
}
