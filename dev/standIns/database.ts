import { Mutex } from 'async-mutex';
import { get, set } from 'idb-keyval';
import type { Database } from '../../src/platform/database';
import { createSqlJsDatabase } from '../../testing/sqlJsDatabase';
import { loadSqlJs } from '../browser/loadSqlJs';
import { checkFreeSpace } from './files';

const STORAGE_KEY = 'database';

/** SQLite in memory. A batch resolves after its result is in IndexedDB. */
export async function openDatabase(): Promise<Database> {
  const sqlJs = await loadSqlJs();
  const mutex = new Mutex();
  let connection = new sqlJs.Database(await get(STORAGE_KEY));

  async function saveOrRollBack(): Promise<void> {
    try {
      checkFreeSpace();
      await set(STORAGE_KEY, connection.export());
    } catch (error) {
      connection.close();
      connection = new sqlJs.Database(await get(STORAGE_KEY));
      throw error;
    }
  }

  return {
    queryRows: (sql, params) =>
      mutex.runExclusive(() =>
        createSqlJsDatabase(connection).queryRows(sql, params),
      ),
    executeBatch: statements =>
      mutex.runExclusive(async () => {
        await createSqlJsDatabase(connection).executeBatch(statements);
        await saveOrRollBack();
      }),
  };
}
