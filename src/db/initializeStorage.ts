import type { Database } from '../platform/database';
import type { FileStore } from '../platform/files';
import { migrateDatabase } from './migrations';
import { deleteOrphanFiles, type OrphanFile } from './orphanFiles';

const RECOVERY_STATEMENTS = [
  "UPDATE media SET uploadState = 'queued' WHERE uploadState = 'uploading'",
  'DELETE FROM drafts WHERE stopId NOT IN (SELECT id FROM stops)',
  'DELETE FROM orphanFiles WHERE id IN (SELECT id FROM media)',
];

/** Migrates the schema at launch, and cleans up after the previous process. */
export async function initializeStorage(
  database: Database,
  files: FileStore,
): Promise<void> {
  // Without this pragma, deleted rows stay readable in the file's free pages.
  await database.queryRows('PRAGMA secure_delete = ON');
  await migrateDatabase(database);
  await database.executeBatch(RECOVERY_STATEMENTS.map(sql => ({ sql })));
  const orphans = await database.queryRows<OrphanFile>(
    'SELECT id, localUri FROM orphanFiles',
  );
  await deleteOrphanFiles(database, files, orphans);
}
