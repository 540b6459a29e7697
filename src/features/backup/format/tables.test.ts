import { createTestDatabase } from '@test/database';

import { BACKUP_TABLES } from './tables';

test('the backup covers every column of every table but device_state', async () => {
  const { connection } = await createTestDatabase();
  const schemaColumns = await connection.execute(`
    SELECT tables.name || '.' || columns.name
    FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
    WHERE tables.type = 'table' AND tables.name <> 'device_state'`);

  const backupColumns = BACKUP_TABLES.flatMap(({ name, columns }) =>
    columns.map((column) => `${name}.${column.name}`),
  );

  expect(backupColumns.sort()).toEqual(schemaColumns.flat().sort());
});
