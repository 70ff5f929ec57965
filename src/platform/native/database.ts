import SQLite from 'react-native-sqlite-storage';
import type { Database, SqlStatement, SqlValue } from '../database';
import { rethrowWriteError } from './storageErrors';

type ErrorCallback = (error: { message: string }) => void;

/**
 * The callback API as the library implements it. Its published types omit
 * `sqlBatch` and give the callbacks of `executeSql` an extra first argument.
 */
interface Connection {
  executeSql<Row>(
    sql: string,
    params: string[],
    onSuccess: (result: { rows: { raw(): Row[] } }) => void,
    onError: ErrorCallback,
  ): void;
  sqlBatch(
    statements: [string, SqlValue[]][],
    onSuccess: () => void,
    onError: ErrorCallback,
  ): void;
}

function runQuery<Row>(
  connection: Connection,
  sql: string,
  params: string[] = [],
): Promise<Row[]> {
  return new Promise((resolve, reject) => {
    connection.executeSql<Row>(
      sql,
      params,
      result => resolve(result.rows.raw()),
      error => reject(new Error(error.message)),
    );
  });
}

function runBatch(
  connection: Connection,
  statements: SqlStatement[],
): Promise<void> {
  return new Promise((resolve, reject) => {
    connection.sqlBatch(
      statements.map(({ sql, params = [] }) => [sql, params]),
      resolve,
      error => reject(new Error(error.message)),
    );
  });
}

async function openConnection(): Promise<Connection> {
  // The library's promise API resolves even when opening fails.
  const connection = await new Promise<Connection>((resolve, reject) => {
    SQLite.openDatabase(
      // On iOS, the default location is excluded from backups.
      { name: 'siteround.db', location: 'default' },
      database => resolve(database as unknown as Connection),
      reject,
    );
  });
  // This pragma has no effect inside a transaction, so it cannot be in a batch.
  await runQuery(connection, 'PRAGMA foreign_keys = ON');
  return connection;
}

/** Opens the database on first use, and again after a failure to open it. */
export function createDatabase(): Database {
  let connection: Promise<Connection> | null = null;

  function getConnection(): Promise<Connection> {
    connection ??= openConnection().catch(error => {
      connection = null;
      throw error;
    });
    return connection;
  }

  return {
    queryRows: async (sql, params) =>
      runQuery(await getConnection(), sql, params),
    executeBatch: async statements =>
      runBatch(await getConnection(), statements).catch(rethrowWriteError),
  };
}
