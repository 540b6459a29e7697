import type { SqlConnection } from '@/utils/database/connection';
import { migrateDatabase, SCHEMA_VERSION } from '@/utils/database/migrate';

import { BackupError } from './backup-error';
import { getTableManifest } from './format/manifest';
import type { Backup } from './format/open-backup';
import { insertBatch } from './format/row-batches';
import { dropIndexes } from './indexes';
import {
  type AdvanceProgress,
  type ProgressListener,
  scaleProgress,
  trackProgress,
} from './progress';

/** The database is discarded after any failure, so it needs neither a journal nor durability. */
const SCRATCH_PRAGMAS = [
  'page_size = 32768',
  'temp_store = MEMORY',
  'journal_mode = OFF',
  'synchronous = OFF',
];
/** `validateHistories` pages through this index. */
const HISTORY_INDEX_NAME = 'movements_by_position';
/** The share of the time that passes before an older backup is migrated. */
const LOADED_FRACTION = 0.5;

async function loadTable(
  connection: SqlConnection,
  backup: Backup,
  tableName: string,
  advanceProgress: AdvanceProgress,
): Promise<void> {
  const { columns } = getTableManifest(backup.manifest, tableName);
  const schemaRows = await connection.execute('SELECT name FROM pragma_table_info(?)', [tableName]);
  const hasEveryColumn = schemaRows.every(([name]) => columns.includes(String(name)));
  if (!hasEveryColumn || columns.length !== schemaRows.length) {
    throw new BackupError('corrupt', `Columns of table "${tableName}" differ from the schema`);
  }
  await backup.readBatches(tableName, async ({ json, rowCount }) => {
    const insertedCount = await insertBatch(connection, tableName, columns, json);
    if (insertedCount !== rowCount) {
      throw new BackupError(
        'corrupt',
        `A batch of table "${tableName}" has ${insertedCount} complete rows, expected ${rowCount}`,
      );
    }
    await advanceProgress({ rowCount });
  });
}

/** Separates the errors that the rows cause from those of storage. Drivers expose no result code. */
function convertSqlError(error: unknown): unknown {
  const message = String(error);
  if (message.includes('malformed JSON')) return new BackupError('corrupt', message);
  const breaksConstraint = /constraint failed|cannot store|datatype mismatch/.test(message);
  return breaksConstraint ? new BackupError('invalidData', message) : error;
}

/** Fills an empty database with `backup` at its own schema version, and then migrates it. */
export async function loadRows(
  connection: SqlConnection,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<void> {
  const { schemaVersion } = backup.manifest;
  const loadedFraction = schemaVersion < SCHEMA_VERSION ? LOADED_FRACTION : 1;
  const advanceProgress = trackProgress(
    { ...backup.workload, photoByteCount: 0 },
    scaleProgress(onProgress, 0, loadedFraction),
  );

  for (const pragma of SCRATCH_PRAGMAS) await connection.execute(`PRAGMA ${pragma}`);
  await migrateDatabase(connection, { targetVersion: schemaVersion });
  await dropIndexes(connection, HISTORY_INDEX_NAME);
  const tableRows = await connection.execute(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name != 'device_state'",
  );
  try {
    for (const [tableName] of tableRows) {
      await loadTable(connection, backup, String(tableName), advanceProgress);
    }
    await migrateDatabase(connection, { onProgress: scaleProgress(onProgress, loadedFraction, 1) });
  } catch (error) {
    throw convertSqlError(error);
  }
}
