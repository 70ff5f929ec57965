import type { Database, SqlStatement } from '../platform/database';

type KeyValueTable = 'metadata' | 'drafts';

export async function selectValue(
  database: Database,
  table: KeyValueTable,
  key: string,
): Promise<string | null> {
  const [row] = await database.queryRows<{ value: string }>(
    `SELECT value FROM ${table} WHERE key = ?`,
    [key],
  );
  return row?.value ?? null;
}

/** A null `value` deletes the key. */
export function buildValueWrite(
  table: KeyValueTable,
  key: string,
  value: string | null,
): SqlStatement {
  return value === null
    ? { sql: `DELETE FROM ${table} WHERE key = ?`, params: [key] }
    : {
        sql: `INSERT OR REPLACE INTO ${table} (key, value) VALUES (?, ?)`,
        params: [key, value],
      };
}
