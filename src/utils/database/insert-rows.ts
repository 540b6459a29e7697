import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { SqlValue } from './connection';
import type { Transaction } from './database';

const ROWS_PER_STATEMENT = 500;

/** Inserts in batches, bypassing Drizzle's builder, which allocates several objects per value. */
export async function insertRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const columnList = columns.map(([, column]) => `"${column.name}"`).join(',');
  const rowPlaceholder = `(${columns.map(() => '?').join(',')})`;

  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const batch: Record<string, unknown>[] = rows.slice(offset, offset + ROWS_PER_STATEMENT);
    const parameters: SqlValue[] = [];
    for (const row of batch) {
      for (const [key, column] of columns) {
        const value = row[key] ?? null;
        parameters.push(value === null ? null : (column.mapToDriverValue(value) as SqlValue));
      }
    }
    const placeholders = batch.map(() => rowPlaceholder).join(',');
    await transaction.execute(
      `INSERT INTO "${getTableName(table)}" (${columnList}) VALUES ${placeholders}`,
      parameters,
    );
  }
}
