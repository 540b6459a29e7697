import { isTable } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/sqlite-core';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { createTestConnection, createTestDatabase } from '@test/database';

import { openDatabase } from './database';
import { NewerDatabaseError, readSchemaVersion, SCHEMA_VERSION } from './migrate';

const tableConfigs = readdirSync(path.join(__dirname, 'schema'))
  .flatMap((fileName) => Object.values(jest.requireActual(`./schema/${fileName}`)))
  .filter(isTable)
  .map(getTableConfig);

test('a new database is migrated to the latest version', async () => {
  const { connection } = await createTestDatabase();
  expect(await readSchemaVersion(connection)).toBe(SCHEMA_VERSION);
});

test('reopening a migrated database keeps its rows', async () => {
  const { connection } = await createTestDatabase();
  await connection.execute("INSERT INTO device_state VALUES ('key', '1')");
  const reopened = await createTestDatabase(connection.exportBytes());
  expect(await reopened.connection.execute('SELECT * FROM device_state')).toEqual([['key', '1']]);
});

test('a failure in any migration leaves the database empty', async () => {
  for (const failingSql of ['CREATE TABLE movements', 'DROP TABLE movements', 'COMMIT']) {
    const connection = await createTestConnection();
    const execute = (sql, parameters) =>
      sql.startsWith(failingSql)
        ? Promise.reject(new Error('Injected failure'))
        : connection.execute(sql, parameters);

    await expect(openDatabase({ execute })).rejects.toThrow('Injected failure');

    expect(await connection.execute('SELECT name FROM sqlite_schema')).toEqual([]);
    expect(await readSchemaVersion(connection)).toBe(0);
  }
});

test('a database from a newer release is refused with its bytes unchanged', async () => {
  const connection = await createTestConnection();
  await connection.execute('CREATE TABLE future_reels (name TEXT)');
  await connection.execute(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  const initialBytes = connection.exportBytes();

  await expect(openDatabase(connection)).rejects.toBeInstanceOf(NewerDatabaseError);

  expect(connection.exportBytes()).toEqual(initialBytes);
});

test('every migrated table is STRICT and has a Drizzle definition', async () => {
  const { connection } = await createTestDatabase();
  const rows = await connection.execute(
    "SELECT name, strict FROM pragma_table_list WHERE name NOT LIKE 'sqlite%' ORDER BY name",
  );
  const tableNames = [...tableConfigs.map(({ name }) => name), 'device_state'].sort();
  expect(rows).toEqual(tableNames.map((name) => [name, 1]));
});

test.each(tableConfigs)('Drizzle table $name has the migrated columns', async (table) => {
  const { connection } = await createTestDatabase();
  const migratedColumns = await connection.execute(
    'SELECT name, lower(type), "notnull" FROM pragma_table_info(?)',
    [table.name],
  );
  const declaredColumns = table.columns.map((column) => [
    column.name,
    column.getSQLType(),
    Number(column.notNull),
  ]);
  expect(declaredColumns.sort()).toEqual(migratedColumns.sort());
});
