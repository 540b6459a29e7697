// SQLite builds and parses each batch itself. Passing one JSON text through the driver is several
// times faster than passing each value.
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { SqlConnection } from '@/utils/database/connection';
import type { Session } from '@/utils/database/database';

import type { BackupTable } from './tables';

export const ROWS_PER_BATCH = 1000;

export interface RowBatch {
  /** A JSON array that holds one array of column values for each row. */
  json: string;
  rowCount: number;
}

export type BatchListener = (batch: RowBatch, batchIndex: number) => Promise<void>;

export function buildJsonExpression({ name, columnType }: SQLiteColumn): string {
  switch (columnType) {
    case 'SQLiteTextJson':
      // Only an object is embedded. An embedded string would be read back without its quotes.
      return `CASE WHEN "${name}" IS NOT NULL AND "${name}" LIKE '{%'
        THEN json("${name}") ELSE "${name}" END`;
    case 'SQLiteBoolean':
      return `json(CASE "${name}" WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`;
    case 'SQLiteReal':
      // json_array() rounds a real to 15 digits. quote() is exact but slow, so integers skip it.
      return `CASE WHEN "${name}" IS CAST("${name}" AS INTEGER)
        THEN CAST("${name}" AS INTEGER) ELSE json(quote("${name}")) END`;
    default:
      return `"${name}"`;
  }
}

/** Passes every row of `table` to `onBatch`, in insertion order. */
export async function selectBatches(
  session: Session,
  table: BackupTable,
  onBatch: BatchListener,
): Promise<void> {
  const expressions = table.columns.map((column) => buildJsonExpression(column));
  const batchSql = `
    SELECT json_group_array(json_array(${expressions.join(',')})), count(*), max(row_id)
    FROM (
      SELECT rowid AS row_id, * FROM "${table.name}"
      WHERE rowid > ? ORDER BY rowid LIMIT ${ROWS_PER_BATCH}
    )`;

  let lastRowId = Number.MIN_SAFE_INTEGER;
  for (let batchIndex = 0; ; batchIndex += 1) {
    const [json, rowCount, maxRowId] = (await session.execute(batchSql, [lastRowId])).flat();
    if (rowCount === 0) return;
    await onBatch({ json: String(json), rowCount: Number(rowCount) }, batchIndex);
    lastRowId = Number(maxRowId);
  }
}

/**
 * Inserts the rows of `json` that have one value for each of `columnNames`, and returns their count.
 * The names become SQL, so they must have been checked against the schema.
 */
export async function insertBatch(
  connection: SqlConnection,
  tableName: string,
  columnNames: string[],
  json: string,
): Promise<number> {
  const targets = columnNames.map((name) => `"${name}"`);
  const sources = columnNames.map((_, index) => `json_extract(row_values, '$[${index}]')`);
  // MATERIALIZED parses each row once, and not once for each column.
  await connection.execute(
    `WITH batch (row_values) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(?))
    INSERT INTO "${tableName}" (${targets.join(',')}) SELECT ${sources.join(',')} FROM batch
    WHERE json_array_length(row_values) = ${columnNames.length}`,
    [json],
  );
  const [insertedCount] = (await connection.execute('SELECT changes()')).flat();
  return Number(insertedCount);
}
