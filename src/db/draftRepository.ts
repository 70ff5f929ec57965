import type { SqlStatement } from '../platform/database';
import type { JobStorage } from './jobStorage';

/** The unsaved text of each stop. It is never synced. */
export interface DraftRepository {
  getDraft(stopId: string): Promise<string | null>;
  /** Stores nothing if the stop does not exist, such as after an unlink. */
  saveDraft(stopId: string, text: string): Promise<void>;
  deleteDraft(stopId: string): Promise<void>;
}

export function createDraftRepository(storage: JobStorage): DraftRepository {
  function executeStatement(statement: SqlStatement): Promise<void> {
    return storage.runExclusive(({ database }) =>
      database.executeBatch([statement]),
    );
  }

  return {
    getDraft: stopId =>
      storage.runExclusive(async ({ database }) => {
        const [row] = await database.queryRows<{ text: string }>(
          'SELECT text FROM drafts WHERE stopId = ?',
          [stopId],
        );
        return row?.text ?? null;
      }),

    saveDraft: (stopId, text) =>
      executeStatement({
        sql: `INSERT OR REPLACE INTO drafts (stopId, jobId, text)
              SELECT id, jobId, ? FROM stops WHERE id = ?`,
        params: [text, stopId],
      }),

    deleteDraft: stopId =>
      executeStatement({
        sql: 'DELETE FROM drafts WHERE stopId = ?',
        params: [stopId],
      }),
  };
}
