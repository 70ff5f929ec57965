import { diffFields } from '../domain/sync/diffJob';
import type { SqlStatement, SqlValue } from '../platform/database';

// Table and column names come from this program, never from user input.

export type Row = Record<string, SqlValue> & { id: string };

export function buildInsert(
  table: string,
  row: Record<string, SqlValue>,
): SqlStatement {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  return {
    sql: `INSERT INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})`,
    params: Object.values(row),
  };
}

/** Returns no statement when the rows are equal. */
export function buildUpdates(
  table: string,
  before: Row,
  after: Row,
): SqlStatement[] {
  const columns = Object.keys(diffFields(before, after));
  if (columns.length === 0) {
    return [];
  }
  const assignments = columns.map(column => `${column} = ?`);
  return [
    {
      sql: `UPDATE ${table} SET ${assignments.join()} WHERE id = ?`,
      params: [...columns.map(column => after[column]), after.id],
    },
  ];
}

export function buildDelete(table: string, id: string): SqlStatement {
  return { sql: `DELETE FROM ${table} WHERE id = ?`, params: [id] };
}
