import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Transaction } from './database';
import { buildValueLists } from './value-lists';

/** Inserts any number of rows in a few statements. */
export async function insertRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const columnList = columns.map(([, column]) => `"${column.name}"`).join(',');
  for (const { placeholders, parameters } of buildValueLists(columns, rows)) {
    await transaction.execute(
      `INSERT INTO "${getTableName(table)}" (${columnList}) VALUES ${placeholders}`,
      parameters,
    );
  }
}
