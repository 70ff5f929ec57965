import type { SqlJsStatic } from 'sql.js';
import type { Database, SqlValue } from '../src/platform/database';
import { createSqlJsDatabase } from './sqlJsDatabase';

// SQLite 3.8.7, which is older than the 3.9 of Android 7. It has no types.
const sqlJs: SqlJsStatic = require('sql.js-android7');

const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

/** Android refuses a statement unless it binds exactly its parameters. */
function assertParameterCount(sql: string, params: SqlValue[] = []): void {
  const expectedCount = [...sql.matchAll(/\?(\d*)/g)].reduce(
    (count, [, index]) => (index ? Math.max(count, Number(index)) : count + 1),
    0,
  );
  if (params.length !== expectedCount) {
    throw new Error(
      `expected ${expectedCount} parameters, got ${params.length}: ${sql}`,
    );
  }
}

function assertRowSize(row: unknown): void {
  const byteCount = new TextEncoder().encode(
    Object.values(row as object).join(''),
  ).length;
  if (byteCount > CURSOR_WINDOW_BYTES) {
    throw new Error(`a row of ${byteCount} bytes exceeds the cursor window`);
  }
}

/** Returns a database that rejects what Android 7 would. */
export function createAndroid7Database(): Database {
  const database = createSqlJsDatabase(new sqlJs.Database());
  return {
    async queryRows<Row>(sql: string, params?: string[]) {
      assertParameterCount(sql, params);
      const rows = await database.queryRows<Row>(sql, params?.map(String));
      rows.forEach(assertRowSize);
      return rows;
    },

    async executeBatch(statements) {
      statements.forEach(({ sql, params }) =>
        assertParameterCount(sql, params),
      );
      await database.executeBatch(statements);
    },
  };
}
