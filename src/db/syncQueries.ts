import type { Job, Media } from '../domain/job/types';
import type { RejectedChange, UnsentWork } from '../domain/sync/types';
import type { Database } from '../platform/database';
import { IS_EDIT_ITEM, IS_UNSENT_ITEM } from './outboxRows';

// CROSS JOIN makes SQLite start from the index on uploadState.
const UNSENT_MEDIA = `
  SELECT media.*, stops.jobId FROM media
  CROSS JOIN stops ON stops.id = media.stopId
  WHERE uploadState IN ('queued', 'uploading', 'failed')`;

const JOBS_WITH_UNSENT_WORK = `
  SELECT jobId FROM outbox WHERE ${IS_UNSENT_ITEM}
  UNION SELECT jobId FROM conflicts
  UNION SELECT jobId FROM (${UNSENT_MEDIA})`;

export interface PendingUpload extends Media {
  jobId: string;
}

/** Counts the work of one job, or of all jobs when `jobId` is undefined. */
export async function selectUnsentWork(
  database: Database,
  jobId?: string,
): Promise<UnsentWork> {
  const isInScope = jobId === undefined ? '1' : 'jobId = ?1';
  const [row] = await database.queryRows<UnsentWork>(
    `SELECT
       (SELECT count(*) FROM outbox WHERE ${isInScope} AND errorCode IS NULL)
         AS changeCount,
       (SELECT count(errorCode) FROM outbox WHERE ${isInScope}) AS rejectedCount,
       (SELECT count(*) FROM (${UNSENT_MEDIA}) WHERE ${isInScope}) AS uploadCount,
       (SELECT count(*) FROM conflicts WHERE ${isInScope}) AS conflictCount`,
    jobId === undefined ? [] : [jobId],
  );
  return row;
}

export async function hasUnsentWork(
  database: Database,
  jobId: string,
): Promise<boolean> {
  const rows = await database.queryRows(
    `SELECT jobId FROM (${JOBS_WITH_UNSENT_WORK}) WHERE jobId = ?`,
    [jobId],
  );
  return rows.length > 0;
}

export async function selectJobIdsToFetch(
  database: Database,
): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(
    `SELECT id FROM jobs
     WHERE needsFetch = 1 AND id NOT IN (${JOBS_WITH_UNSENT_WORK})`,
  );
  return rows.map(row => row.id);
}

export function selectJobRevisions(
  database: Database,
): Promise<Pick<Job, 'id' | 'revision'>[]> {
  return database.queryRows('SELECT id, revision FROM jobs');
}

/** A file waits until the server has accepted every edit of its job. */
export function selectPendingUploads(
  database: Database,
): Promise<PendingUpload[]> {
  return database.queryRows(
    `${UNSENT_MEDIA}
     AND stops.jobId NOT IN (SELECT jobId FROM outbox WHERE ${IS_EDIT_ITEM})
     ORDER BY media.createdAt`,
  );
}

export function selectRejectedChanges(
  database: Database,
): Promise<RejectedChange[]> {
  return database.queryRows(
    `SELECT outbox.id AS id, jobId, jobs.name AS jobName, op, errorCode, createdAt
     FROM outbox LEFT JOIN jobs ON jobs.id = jobId AND isArchived = 0
     WHERE errorCode IS NOT NULL ORDER BY sequence`,
  );
}

export async function hasMediaRow(
  database: Database,
  mediaId: string,
): Promise<boolean> {
  const sql = 'SELECT id FROM media WHERE id = ?';
  return (await database.queryRows(sql, [mediaId])).length > 0;
}
