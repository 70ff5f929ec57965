import type { JobSnapshot } from '../domain/sync/types';
import type { Database, SqlStatement } from '../platform/database';
import { buildInsert } from './statements';

export function buildConflictDelete(jobId: string): SqlStatement {
  return { sql: 'DELETE FROM conflicts WHERE jobId = ?', params: [jobId] };
}

/** Each stop has its own row, because Android cannot read a row over 2 MB. */
export function buildConflictWrites(snapshot: JobSnapshot): SqlStatement[] {
  const { stops, ...job } = snapshot.job;
  const snapshotJson = JSON.stringify({ ...snapshot, job });
  return [
    buildConflictDelete(job.id),
    buildInsert('conflicts', { jobId: job.id, snapshotJson }),
    ...stops.map((stop, seq) =>
      buildInsert('conflictStops', {
        jobId: job.id,
        seq,
        stopJson: JSON.stringify(stop),
      }),
    ),
  ];
}

export async function selectConflictSnapshot(
  database: Database,
  jobId: string,
): Promise<JobSnapshot | null> {
  const [row] = await database.queryRows<{ snapshotJson: string }>(
    'SELECT snapshotJson FROM conflicts WHERE jobId = ?',
    [jobId],
  );
  if (!row) {
    return null;
  }
  const stopRows = await database.queryRows<{ stopJson: string }>(
    'SELECT stopJson FROM conflictStops WHERE jobId = ? ORDER BY seq',
    [jobId],
  );
  const snapshot: JobSnapshot = JSON.parse(row.snapshotJson);
  snapshot.job.stops = stopRows.map(({ stopJson }) => JSON.parse(stopJson));
  return snapshot;
}
