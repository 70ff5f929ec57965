import type { Database as SqlJsDatabase } from 'sql.js';
import type { Database } from '../src/platform/database';

/** Adapts a sql.js connection to the platform's database interface. */
export function createSqlJsDatabase(connection: SqlJsDatabase): Database {
  return {
    async queryRows<Row>(sql: string, params: string[] = []) {
      const statement = connection.prepare(sql, params);
      try {
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },

    async executeBatch(statements) {
      // sql.js resets this pragma on every export().
      connection.run('PRAGMA foreign_keys = ON');
      connection.run('BEGIN');
      try {
        for (const { sql, params } of statements) {
          connection.run(sql, params);
        }
        connection.run('COMMIT');
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
    },
  };
}
