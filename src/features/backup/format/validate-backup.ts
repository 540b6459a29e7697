import { getTableColumns } from 'drizzle-orm';
import * as v from 'valibot';

import { BackupError } from '../backup-error';
import { type ProgressListener, trackProgress } from '../progress';
import { createConsistencyCheck } from './consistency-check';
import { getTableManifest } from './manifest';
import type { Backup } from './open-backup';
import { parseJson } from './parse-json';
import type { RowBatch } from './row-batches';
import { createRowSchema } from './row-schemas';
import { BACKUP_TABLES, type BackupTable, type Row } from './tables';

function requireArray(value: unknown, expectedLength: number): unknown[] {
  if (Array.isArray(value) && value.length === expectedLength) return value;
  throw new BackupError('corrupt', `Expected an array of ${expectedLength} items in a row batch`);
}

/** `columnNames` gives the order of the values in each row of `batch`. */
function decodeBatch(table: BackupTable, columnNames: string[], batch: RowBatch): Row[] {
  const fields = table.fields.map(({ key, column }) => ({
    key,
    valueIndex: columnNames.indexOf(column.name),
  }));
  if (columnNames.length !== fields.length || fields.some(({ valueIndex }) => valueIndex < 0)) {
    throw new BackupError('corrupt', `Columns of table "${table.name}" differ from the schema`);
  }
  return requireArray(parseJson(batch.json), batch.rowCount).map((item) => {
    const values = requireArray(item, fields.length);
    const row: Row = {};
    for (const { key, valueIndex } of fields) row[key] = values[valueIndex];
    return row;
  });
}

/** Returns a function that checks a row's values, and that its primary key is unique. */
function createRowValidator({ name, definition, fields }: BackupTable): (row: Row) => void {
  const parseRow = v.safeParser(createRowSchema(getTableColumns(definition)));
  const primaryField = fields.find(({ column }) => column.primary);
  if (!primaryField) throw new Error(`Table "${name}" has no primary key column`);
  const primaryKeys = new Set<unknown>();

  return (row) => {
    const { issues } = parseRow(row);
    if (issues) throw new BackupError('invalidData', `Table "${name}": ${v.summarize(issues)}`);
    const primaryKey = row[primaryField.key];
    if (primaryKeys.has(primaryKey)) {
      throw new BackupError('invalidData', `Table "${name}" repeats key ${String(primaryKey)}`);
    }
    primaryKeys.add(primaryKey);
  };
}

/** Reads every row and photo, and rejects with a `BackupError` at the first defect. */
export async function validateBackup(backup: Backup, onProgress: ProgressListener): Promise<void> {
  const advanceProgress = trackProgress(backup.workload, onProgress);
  const consistencyCheck = createConsistencyCheck(backup.manifest.photoReelIds);
  for (const table of BACKUP_TABLES) {
    const validateRow = createRowValidator(table);
    const { columns } = getTableManifest(backup.manifest, table.name);
    await backup.readBatches(table.name, (batch) => {
      for (const row of decodeBatch(table, columns, batch)) {
        validateRow(row);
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
