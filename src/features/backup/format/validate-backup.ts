import { getTableColumns } from 'drizzle-orm';
import * as v from 'valibot';

import { BackupError } from '../backup-error';
import { type ProgressListener, trackProgress } from '../progress';
import { createConsistencyCheck } from './consistency-check';
import type { Backup } from './open-backup';
import { createRowSchema } from './row-schemas';
import { BACKUP_TABLES, type BackupTable, type Row } from './tables';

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
    await backup.readRows(table, (rows) => {
      for (const row of rows) {
        validateRow(row);
        consistencyCheck.addRow(table, row);
      }
      return advanceProgress({ rowCount: rows.length });
    });
  }
  consistencyCheck.assertConsistent();
  for (const photo of backup.photos) {
    await photo.readChunks((chunk) => advanceProgress({ photoByteCount: chunk.length }));
  }
}
