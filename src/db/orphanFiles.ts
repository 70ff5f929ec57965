import type { Media } from '../domain/job/types';
import type { Database, SqlStatement } from '../platform/database';
import type { FileStore } from '../platform/files';
import { buildDelete } from './statements';

// A media row and its file cannot be written in one transaction. The table
// orphanFiles lists each file that may have no row, so that the next launch
// deletes it if the app is killed between the two writes.

export type OrphanFile = Pick<Media, 'id' | 'localUri'>;

export function buildOrphanInsert({ id, localUri }: OrphanFile): SqlStatement {
  return {
    sql: 'INSERT OR REPLACE INTO orphanFiles (id, localUri) VALUES (?, ?)',
    params: [id, localUri],
  };
}

/** Never rejects: the media rows have already been deleted. */
export async function deleteOrphanFiles(
  database: Database,
  files: FileStore,
  orphans: OrphanFile[],
): Promise<void> {
  if (orphans.length === 0) {
    return;
  }
  try {
    await Promise.all(
      orphans.map(({ localUri }) => files.deletePath(localUri)),
    );
    await database.executeBatch(
      orphans.map(({ id }) => buildDelete('orphanFiles', id)),
    );
  } catch {
    // The files stay listed, so the next launch retries.
  }
}
