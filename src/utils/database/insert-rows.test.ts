import { createTestDatabase } from '@test/database';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { insertRows } from './insert-rows';

const samples = sqliteTable('samples', {
  id: integer('id').primaryKey(),
  isEven: integer('is_even', { mode: 'boolean' }),
  payload: text('payload', { mode: 'json' }),
});

async function insertAndSelect(rows) {
  const database = await createTestDatabase();
  return database.write(async (transaction) => {
    await transaction.execute('CREATE TABLE samples (id INTEGER, is_even INTEGER, payload TEXT)');
    await insertRows(transaction, samples, rows);
    return transaction.select().from(samples);
  });
}

test.each([0, 1, 500, 1001])('%i rows read back unchanged', async (rowCount) => {
  const rows = Array.from({ length: rowCount }, (_, id) => ({
    id,
    isEven: id % 2 === 0,
    payload: { id },
  }));
  expect(await insertAndSelect(rows)).toEqual(rows);
});

test('an omitted column is stored as NULL', async () => {
  expect(await insertAndSelect([{ id: 1 }])).toEqual([{ id: 1, isEven: null, payload: null }]);
});
