import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import * as v from 'valibot';

import { findOverReturnedUse } from '@/features/ledger/returns';
import type { SqlConnection } from '@/utils/database/connection';
import { findForeignKeyViolation } from '@/utils/database/migrate';

import { BackupError } from '../backup-error';
import { ROWS_PER_BATCH } from '../format/row-batches';
import { BACKUP_TABLES, type BackupTable } from '../format/tables';
import type { ProgressListener } from '../progress';
import { buildColumnCondition } from './column-rules';
import { getJsonSchema } from './json-schemas';
import { validateHistories } from './validate-histories';

async function validateColumns(connection: SqlConnection, table: BackupTable): Promise<void> {
  const branches = table.columns.map(
    (column) => `WHEN NOT (${buildColumnCondition(column)}) THEN '${column.name}'`,
  );
  const [invalidRow] = await connection.execute(
    `SELECT rowid, CASE ${branches.join(' ')} END AS invalid_column
    FROM "${table.name}" WHERE invalid_column IS NOT NULL LIMIT 1`,
  );
  if (!invalidRow) return;
  const [rowId, columnName] = invalidRow;
  throw new BackupError('invalidData', `${table.name}.${columnName} is invalid in row ${rowId}`);
}

async function validateJsonColumn(
  connection: SqlConnection,
  table: BackupTable,
  column: SQLiteColumn,
): Promise<void> {
  const schema = v.array(getJsonSchema(column));
  const pageSql = `
    SELECT '[' || group_concat(DISTINCT value) || ']', max(row_id)
    FROM (
      SELECT rowid AS row_id, "${column.name}" AS value FROM "${table.name}"
      WHERE rowid > ? AND value IS NOT NULL ORDER BY rowid LIMIT ${ROWS_PER_BATCH}
    )`;

  let lastRowId = Number.MIN_SAFE_INTEGER;
  for (;;) {
    const [json, maxRowId] = (await connection.execute(pageSql, [lastRowId])).flat();
    if (json === null) return;
    const { issues } = v.safeParse(schema, JSON.parse(String(json)), { abortEarly: true });
    if (issues) {
      throw new BackupError('invalidData', `${table.name}.${column.name}: ${issues[0].message}`);
    }
    lastRowId = Number(maxRowId);
  }
}

/** Checks a database of the current schema, and rejects with a `BackupError` at the first defect. */
export async function validateData(
  connection: SqlConnection,
  onProgress: ProgressListener,
): Promise<void> {
  for (const table of BACKUP_TABLES) {
    await validateColumns(connection, table);
    const jsonColumns = table.columns.filter(({ dataType }) => dataType === 'json');
    for (const column of jsonColumns) await validateJsonColumn(connection, table, column);
  }
  const violation = await findForeignKeyViolation(connection);
  if (violation) throw new BackupError('invalidData', violation);
  const sequence = await findOverReturnedUse(connection);
  if (sequence !== null) {
    throw new BackupError('invalidData', `The returns of use ${sequence} exceed its length`);
  }
  await validateHistories(connection, onProgress);
}
