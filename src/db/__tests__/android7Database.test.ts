import { createAndroid7Database } from '../../../testing/android7Database';

describe('the Android 7 database', () => {
  it('is SQLite 3.8.7', async () => {
    const rows = await createAndroid7Database().queryRows(
      'SELECT sqlite_version() AS version',
    );

    expect(rows).toEqual([{ version: expect.stringMatching(/^3\.8\.7/) }]);
  });

  it.each([
    ['UPSERT', 'INSERT INTO t VALUES (1) ON CONFLICT DO NOTHING'],
    ['RETURNING', 'DELETE FROM t RETURNING id'],
    ['a window function', 'SELECT row_number() OVER () FROM t'],
    ['JSON1', "SELECT json('{}')"],
    ['an unbound parameter', 'SELECT ?'],
  ])('rejects %s', async (_feature, sql) => {
    const database = createAndroid7Database();
    await database.executeBatch([{ sql: 'CREATE TABLE t (id)' }]);

    await expect(database.queryRows(sql)).rejects.toThrow();
  });
});
