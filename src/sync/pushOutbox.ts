import { ApiError, UNREACHABLE } from '../api/client';
import { postOutboxItems } from '../api/jobs';
import { buildMetadataWrite, selectMetadata } from '../db/metadata';
import { buildAttemptUpdate, buildRejectionUpdate } from '../db/outboxRows';
import {
  type BatchItem,
  INVALID_CHANGE,
  loadNextBatch,
  MAX_ITEMS_PER_REQUEST,
} from './outboxBatch';
import { applyPushOutcomes } from './pushResults';
import type { SyncContext, TaskRun } from './types';

/** The server will refuse the same body again. */
function isBodyRefused(error: unknown): boolean {
  return (
    error instanceof ApiError && [400, 413, 422].includes(error.status ?? 0)
  );
}

async function sendBatch(
  { api, storage, installationId }: SyncContext,
  batch: BatchItem[],
  signal: AbortSignal,
): Promise<void> {
  const storedEpoch = await selectMetadata(storage.database, 'epoch');
  const items = batch.map(item => item.body);
  const { epoch, results } = await postOutboxItems(
    api,
    { installationId, epoch: storedEpoch, items },
    batch.reduce((sum, item) => sum + item.payloadBytes, 0),
    signal,
  );
  if (batch.some((item, index) => results?.[index]?.id !== item.id)) {
    throw new ApiError(UNREACHABLE, 'results do not match the sent items');
  }
  const outcomes = batch.map((item, index) => ({ ...item, ...results[index] }));
  await storage.runExclusive(async writer => {
    if (storedEpoch === null) {
      await writer.saveRecords([buildMetadataWrite('epoch', epoch)]);
    }
    await applyPushOutcomes(writer, outcomes, epoch);
  }, signal);
}

/** Sends batches until the queue is empty. Resolves with the item count. */
export async function pushOutbox(
  context: SyncContext,
  { signal, isBackingOff, getNextTryAt }: TaskRun,
): Promise<number> {
  const { storage } = context;
  const options = {
    includesFailedJobs: !isBackingOff,
    maxItemCount: MAX_ITEMS_PER_REQUEST,
  };
  let sentItemCount = 0;

  for (;;) {
    const batch = await storage.runExclusive(
      writer => loadNextBatch(writer, options),
      signal,
    );
    if (batch.length === 0) {
      return sentItemCount;
    }
    try {
      await sendBatch(context, batch, signal);
      sentItemCount += batch.length;
    } catch (error) {
      if (!isBodyRefused(error)) {
        const updates = batch.map(item =>
          buildAttemptUpdate(item.id, getNextTryAt()),
        );
        await storage.runExclusive(
          writer => writer.saveRecords(updates),
          signal,
        );
        throw error;
      }
      if (batch.length > 1) {
        // Sending the items one by one finds the one that is refused.
        options.maxItemCount = 1;
      } else {
        const updates = [buildRejectionUpdate(batch[0].id, INVALID_CHANGE)];
        await storage.runExclusive(
          writer => writer.saveRecords(updates),
          signal,
        );
      }
    }
  }
}
