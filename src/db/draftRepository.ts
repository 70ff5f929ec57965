import type { SqlStatement } from '../platform/database';
import type { JobStorage } from './jobStorage';
import { buildValueWrite, selectValue } from './keyValueRows';

/** Text that stays on this phone, such as a half-typed note. Unlink wipes it. */
export interface DraftRepository {
  getDraft(key: string): Promise<string | null>;
  saveDraft(key: string, text: string): Promise<void>;
  deleteDraft(key: string): Promise<void>;
}

/** A key that starts with `${jobId}/` belongs to that job. */
export function buildJobDraftsDelete(jobId: string): SqlStatement {
  return { sql: 'DELETE FROM drafts WHERE key LIKE ?', params: [`${jobId}/%`] };
}

export function createDraftRepository(
  storage: JobStorage,
  hasMember: () => boolean,
): DraftRepository {
  function writeDraft(key: string, text: string | null): Promise<void> {
    return storage.runExclusive(async ({ database }) => {
      // A screen that closes because of an unlink may still save its text.
      if (hasMember()) {
        await database.executeBatch([buildValueWrite('drafts', key, text)]);
      }
    });
  }

  return {
    getDraft: key =>
      storage.runExclusive(({ database }) =>
        selectValue(database, 'drafts', key),
      ),
    saveDraft: writeDraft,
    deleteDraft: key => writeDraft(key, null),
  };
}
