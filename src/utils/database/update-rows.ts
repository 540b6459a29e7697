import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Transaction } from './database';
import { buildValueLists } from './value-lists';

/** Writes `keys` of each row to the row that has its primary key, in a few statements. */
export async function updateRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  keys: readonly (keyof Table['$inferSelect'])[],
  rows: readonly Partial<Table['$inferSelect']>[],
): Promise<void> {
  const tableName = getTableName(table);
  const columns = Object.entries(getTableColumns(table)).filter(
    ([key, column]) => column.primary || keys.includes(key),
  );
  const conditions: string[] = [];
  const assignments: string[] = [];
  columns.forEach(([, { name, primary }], index) => {
    (primary ? conditions : assignments).push(`"${name}" = source.column${index + 1}`);
  });

  for (const { placeholders, parameters } of buildValueLists(columns, rows)) {
    await transaction.execute(
      `UPDATE "${tableName}" SET ${assignments.join(',')}
      FROM (VALUES ${placeholders}) AS source WHERE ${conditions.join(' AND ')}`,
      parameters,
    );
  }
}
