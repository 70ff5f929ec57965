import { NativeModules } from 'react-native';
import SQLite from 'react-native-sqlite-storage';
import { StorageFullError } from '../../files';
import { createDatabase } from '../database';

jest.mock('react-native-fs', () => require('./fakeFileSystem'));

// Only the native module is replaced; the library's JavaScript runs as shipped.
let executedSql: string[];
let errorBySql: Record<string, string>;
const nativeModule = {
  open: jest.fn((_options, onSuccess, _onError) => onSuccess()),
  delete: jest.fn((_options, onSuccess) => onSuccess()),
  backgroundExecuteSqlBatch: jest.fn(({ executes }, onSuccess) =>
    onSuccess(executes.map(executeStatement)),
  ),
};

function executeStatement({ sql, params }: { sql: string; params: unknown[] }) {
  executedSql.push(sql);
  return sql in errorBySql
    ? { type: 'error', result: { message: errorBySql[sql] } }
    : { type: 'success', result: { rows: params.map(value => ({ value })) } };
}

beforeEach(() => {
  executedSql = [];
  errorBySql = {};
  NativeModules.SQLite = nativeModule;
  SQLite.deleteDatabase({ name: 'siteround.db' });
});

it('returns the rows of a query', async () => {
  expect(await createDatabase().queryRows('SELECT ?', ['a'])).toEqual([
    { value: 'a' },
  ]);
});

it('enables foreign keys before the first transaction', async () => {
  await createDatabase().executeBatch([{ sql: 'PRAGMA user_version = 1' }]);

  expect(executedSql.slice(-4)).toEqual([
    'PRAGMA foreign_keys = ON',
    'BEGIN',
    'PRAGMA user_version = 1',
    'COMMIT',
  ]);
});

it('rejects a failed query', async () => {
  errorBySql = { 'SELECT x': 'no such column: x' };

  await expect(createDatabase().queryRows('SELECT x')).rejects.toThrow(
    'no such column: x',
  );
});

it('rolls back a batch whose statement fails', async () => {
  errorBySql = { INSERT: 'constraint failed' };

  await expect(
    createDatabase().executeBatch([{ sql: 'INSERT' }]),
  ).rejects.toThrow('constraint failed');
  expect(executedSql.at(-1)).toBe('ROLLBACK');
});

it('reports a full disk after SQLite has rolled back by itself', async () => {
  errorBySql = {
    INSERT: 'database or disk is full',
    ROLLBACK: 'no transaction is active',
  };

  await expect(
    createDatabase().executeBatch([{ sql: 'INSERT' }]),
  ).rejects.toThrow(StorageFullError);
});

it('reports a full disk at the commit', async () => {
  errorBySql = { COMMIT: 'database or disk is full' };

  await expect(
    createDatabase().executeBatch([{ sql: 'INSERT' }]),
  ).rejects.toThrow(StorageFullError);
});

it('opens the database again after a failure to open it', async () => {
  nativeModule.open.mockImplementationOnce((_options, _onSuccess, onError) =>
    onError(),
  );
  const database = createDatabase();

  await expect(database.queryRows('SELECT 2')).rejects.toThrow(
    'Could not open database',
  );
  await expect(database.queryRows('SELECT 2')).resolves.toEqual([]);
});
