import type { Column } from 'drizzle-orm';

import type { SqlValue } from './connection';

const ROWS_PER_STATEMENT = 500;

/**
 * Yields the SQL `VALUES` list of each batch of `rows`. It bypasses Drizzle's builder, which
 * allocates several objects per value.
 */
export function* buildValueLists(
  columns: [key: string, column: Column][],
  rows: readonly Record<string, unknown>[],
): Generator<{ placeholders: string; parameters: SqlValue[] }> {
  const rowPlaceholder = `(${columns.map(() => '?').join(',')})`;
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const batch = rows.slice(offset, offset + ROWS_PER_STATEMENT);
    const parameters: SqlValue[] = [];
    for (const row of batch) {
      for (const [key, column] of columns) {
        const value = row[key] ?? null;
        parameters.push(value === null ? null : (column.mapToDriverValue(value) as SqlValue));
      }
    }
    yield { placeholders: batch.map(() => rowPlaceholder).join(','), parameters };
  }
}
