import * as v from 'valibot';

import { BackupError } from '../backup-error';
import { type ProgressListener, trackProgress } from '../progress';
import { createColumnSchema } from './column-schemas';
import { createConsistencyCheck } from './consistency-check';
import { getTableManifest } from './manifest';
import type { Backup } from './open-backup';
import { parseJson } from './parse-json';
import type { RowBatch } from './row-batches';
import { BACKUP_TABLES, type BackupTable, type Row } from './tables';

function requireArray(value: unknown, expectedLength: number): unknown[] {
  if (Array.isArray(value) && value.length === expectedLength) return value;
  throw new BackupError('corrupt', `Expected an array of ${expectedLength} items in a row batch`);
}

/** `columnNames` gives the order of the values in each row of `batch`. */
function parseBatch(table: BackupTable, columnNames: string[], batch: RowBatch): Row[] {
  const indexesByColumn = new Map(
    table.columns.map((column) => [column, columnNames.indexOf(column.name)]),
  );
  if (columnNames.length !== indexesByColumn.size || [...indexesByColumn.values()].includes(-1)) {
    throw new BackupError('corrupt', `Columns of table "${table.name}" differ from the schema`);
  }
  return requireArray(parseJson(batch.json), batch.rowCount).map((item) => {
    const values = requireArray(item, columnNames.length);
    return { getValue: (column) => values[indexesByColumn.get(column) as number] };
  });
}

/** Most columns repeat a few values, so each distinct value is validated once. */
function validateValues(table: BackupTable, rows: Row[]): void {
  for (const column of table.columns) {
    const distinctValues = [...new Set(rows.map((row) => row.getValue(column)))];
    const schema = v.array(createColumnSchema(column));
    const { issues } = v.safeParse(schema, distinctValues, { abortEarly: true });
    if (issues) {
      throw new BackupError('invalidData', `${table.name}.${column.name}: ${issues[0].message}`);
    }
  }
}

/** Returns a function that throws when a row repeats the primary key of an earlier row. */
function createUniquenessCheck(table: BackupTable): (row: Row) => void {
  const primaryColumn = table.columns.find((column) => column.primary);
  if (!primaryColumn) throw new Error(`Table "${table.name}" has no primary key column`);
  const keys = new Set<unknown>();
  return (row) => {
    const key = row.getValue(primaryColumn);
    if (keys.has(key)) {
      throw new BackupError('invalidData', `Table "${table.name}" repeats key ${String(key)}`);
    }
    keys.add(key);
  };
}

/** Reads every row and photo, and rejects with a `BackupError` at the first defect. */
export async function validateBackup(backup: Backup, onProgress: ProgressListener): Promise<void> {
  const advanceProgress = trackProgress(backup.workload, onProgress);
  const consistencyCheck = createConsistencyCheck(backup.manifest.photoReelIds);
  for (const table of BACKUP_TABLES) {
    const assertUniqueKey = createUniquenessCheck(table);
    const columnNames = getTableManifest(backup.manifest, table.name).columns;
    await backup.readBatches(table.name, (batch) => {
      const rows = parseBatch(table, columnNames, batch);
      validateValues(table, rows);
      for (const row of rows) {
        assertUniqueKey(row);
        consistencyCheck.addRow(table, row);
      }
      return advanceProgress({ rowCount: batch.rowCount });
    });
  }
  consistencyCheck.assertConsistent();
  for (const photo of backup.photos) {
    await photo.readChunks((chunk) => advanceProgress({ photoByteCount: chunk.length }));
  }
}
