import type { StorageWriter } from '../db/jobStorage';
import {
  buildRejectionUpdate,
  type QueuedItem,
  selectPayloads,
  selectQueuedItems,
} from '../db/outboxRows';
import { MAX_PAYLOAD_BYTES } from '../domain/sync/operations';
import type { OutboxItem } from '../domain/sync/types';

export const MAX_ITEMS_PER_REQUEST = 100;
export const INVALID_CHANGE = 'invalid_change';

export interface BatchItem extends QueuedItem {
  body: OutboxItem;
}

interface BatchOptions {
  includesFailedJobs: boolean;
  maxItemCount: number;
}

/**
 * Jobs that have not failed go first, together. The others go one per request,
 * fewest attempts first, so that an item that always fails blocks only its job.
 */
function selectCandidates(
  queue: QueuedItem[],
  includesFailedJobs: boolean,
): QueuedItem[] {
  const attemptsByJobId = new Map<string, number>();
  for (const { jobId, attempts } of queue) {
    attemptsByJobId.set(
      jobId,
      Math.max(attempts, attemptsByJobId.get(jobId) ?? 0),
    );
  }
  const untried = queue.filter(item => attemptsByJobId.get(item.jobId) === 0);
  if (untried.length > 0 || queue.length === 0 || !includesFailedJobs) {
    return untried;
  }
  const [[nextJobId]] = [...attemptsByJobId].sort((a, b) => a[1] - b[1]);
  return queue.filter(item => item.jobId === nextJobId);
}

function limitBatchSize(items: QueuedItem[]): QueuedItem[] {
  let byteCount = 0;
  return items.filter((item, index) => {
    byteCount += item.payloadBytes;
    return index === 0 || byteCount <= MAX_PAYLOAD_BYTES;
  });
}

/** Returns the items of the next request. An unreadable item is rejected. */
export async function loadNextBatch(
  writer: StorageWriter,
  options: BatchOptions,
): Promise<BatchItem[]> {
  const queue = await selectQueuedItems(writer.database);
  const candidates = selectCandidates(queue, options.includesFailedJobs);
  if (candidates.length === 0) {
    return [];
  }
  const rows = await selectPayloads(
    writer.database,
    limitBatchSize(candidates.slice(0, options.maxItemCount)),
  );
  const batch: BatchItem[] = [];
  for (const { payload, ...item } of rows) {
    try {
      const body = { id: item.id, op: item.op, payload: JSON.parse(payload) };
      batch.push({ ...item, body });
    } catch {
      await writer.saveRecords([buildRejectionUpdate(item.id, INVALID_CHANGE)]);
    }
  }
  return batch.length > 0 ? batch : loadNextBatch(writer, options);
}
