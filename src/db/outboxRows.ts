import { Buffer } from 'buffer';
import { createId } from '../domain/createId';
import type { Job } from '../domain/job/types';
import { computeBaseline } from '../domain/sync/baseline';
import {
  buildEditOperations,
  buildPutOperations,
} from '../domain/sync/operations';
import type { Baseline, Operation } from '../domain/sync/types';
import type { Database, SqlStatement } from '../platform/database';
import { buildInsert, type Row } from './statements';

// A row with an `errorCode` was rejected, and is no longer part of the queue.

export const IS_EDIT_ITEM = "op IN ('job.put', 'job.patch')";

/** A rejected share is the only item that leaves both copies equal. */
export const IS_UNSENT_ITEM = "(errorCode IS NULL OR op <> 'job.share')";

export interface QueuedItem {
  id: string;
  jobId: string;
  op: Operation['op'];
  attempts: number;
  payloadBytes: number;
}

export function buildOutboxInsert(
  { op, payload }: Operation,
  baseline: Baseline | null = null,
): SqlStatement {
  const now = new Date().toISOString();
  const payloadJson = JSON.stringify(payload);
  return buildInsert('outbox', {
    id: createId(),
    jobId: payload.jobId,
    op,
    createdAt: now,
    attempts: 0,
    nextTryAt: now,
    payloadBytes: Buffer.byteLength(payloadJson),
    payload: payloadJson,
    baselineJson: baseline && JSON.stringify(baseline),
  });
}

export function buildPutInserts(job: Job): SqlStatement[] {
  return buildPutOperations(job).map(put => buildOutboxInsert(put));
}

/** Returns no statement when the edit changes nothing on the server. */
export function buildEditInserts(before: Job, after: Job): SqlStatement[] {
  return buildEditOperations(before, after).map(operation =>
    buildOutboxInsert(
      operation,
      operation.op === 'job.patch' ? computeBaseline(before, after) : null,
    ),
  );
}

export function buildEditsDelete(jobId: string): SqlStatement {
  return {
    sql: `DELETE FROM outbox WHERE jobId = ? AND ${IS_EDIT_ITEM}`,
    params: [jobId],
  };
}

export function buildRejectedItemsDelete(jobId: string): SqlStatement {
  return {
    sql: 'DELETE FROM outbox WHERE jobId = ? AND errorCode IS NOT NULL',
    params: [jobId],
  };
}

/** Replaces a job's edits by `inserts`, ahead of its queued share or return. */
export async function buildEditsReplacement(
  database: Database,
  jobId: string,
  inserts: SqlStatement[],
): Promise<SqlStatement[]> {
  const otherRows = await database.queryRows<Row>(
    `SELECT * FROM outbox WHERE jobId = ? AND NOT ${IS_EDIT_ITEM}
     ORDER BY sequence`,
    [jobId],
  );
  return [
    { sql: 'DELETE FROM outbox WHERE jobId = ?', params: [jobId] },
    ...inserts,
    ...otherRows.map(({ sequence, ...row }) => buildInsert('outbox', row)),
  ];
}

/** A null `errorCode` returns a rejected item to the queue. */
export function buildRejectionUpdate(
  id: string,
  errorCode: string | null,
): SqlStatement {
  return {
    sql: 'UPDATE outbox SET errorCode = ?, attempts = 0 WHERE id = ?',
    params: [errorCode, id],
  };
}

export function buildAttemptUpdate(id: string, nextTryAt: Date): SqlStatement {
  return {
    sql: 'UPDATE outbox SET attempts = attempts + 1, nextTryAt = ? WHERE id = ?',
    params: [nextTryAt.toISOString(), id],
  };
}

/** Returns the queue in order, without the items that a conflict blocks. */
export function selectQueuedItems(database: Database): Promise<QueuedItem[]> {
  return database.queryRows(
    `SELECT id, jobId, op, attempts, payloadBytes FROM outbox
     WHERE errorCode IS NULL AND jobId NOT IN (SELECT jobId FROM conflicts)
     ORDER BY sequence`,
  );
}

export function selectPayloads(
  database: Database,
  items: QueuedItem[],
): Promise<(QueuedItem & { payload: string })[]> {
  return database.queryRows(
    `SELECT id, jobId, op, attempts, payloadBytes, payload FROM outbox
     WHERE id IN (${items.map(() => '?').join()}) ORDER BY sequence`,
    items.map(item => item.id),
  );
}

export async function selectUnsentItemIds(
  database: Database,
  jobId: string,
): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(
    `SELECT id FROM outbox WHERE jobId = ? AND ${IS_UNSENT_ITEM}`,
    [jobId],
  );
  return rows.map(row => row.id);
}

/** Returns null if the job has a put, which does not say what it changed. */
export async function selectBaseline(
  database: Database,
  jobId: string,
): Promise<Baseline | null> {
  const rows = await database.queryRows<{ baselineJson: string | null }>(
    `SELECT baselineJson FROM outbox WHERE jobId = ? AND ${IS_EDIT_ITEM}
     ORDER BY sequence DESC`,
    [jobId],
  );
  const baseline: Baseline = {};
  // The earliest edit is assigned last, so its fingerprints win.
  for (const { baselineJson } of rows) {
    if (baselineJson === null) {
      return null;
    }
    Object.assign(baseline, JSON.parse(baselineJson));
  }
  return baseline;
}
