// Prepares a restore in the scratch database. The live data is not involved.
import type { SqlConnection } from '@/utils/database/connection';
import type { ScratchDatabase } from '@/utils/database/scratch-database';
import type { ReadableFile } from '@/utils/files/file-service';

import { BackupError } from './backup-error';
import { removeScratchDatabase } from './cleanup';
import { type Backup, openBackup } from './format/open-backup';
import { verifyPhotos } from './format/verify-entries';
import { loadRows } from './load-rows';
import { getRowFraction, type ProgressListener, scaleProgress } from './progress';
import { validateData } from './validation/validate-data';

/** The share of the rows' time that passes before they are validated. */
const LOADED_FRACTION = 0.6;

/** A backup whose rows are in the scratch database, at the current schema version. */
export interface StagedBackup extends Omit<Backup, 'readBatches'> {
  databasePath: string;
}

interface StageOptions {
  /** False for a snapshot: whatever was on this device can always return to it. */
  validatesRows: boolean;
  onProgress: ProgressListener;
}

async function validatePhotoReelIds(connection: SqlConnection, reelIds: string[]): Promise<void> {
  const [[reelCount] = []] = await connection.execute(
    'SELECT count(*) FROM reels WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(reelIds)],
  );
  if (reelCount !== reelIds.length) {
    throw new BackupError('invalidData', 'photoReelIds holds a repeated or unknown reel id');
  }
}

/** On success, the caller removes the scratch database once it has restored or discarded the result. */
export async function stageBackup(
  scratchDatabase: ScratchDatabase,
  file: ReadableFile,
  { validatesRows, onProgress }: StageOptions,
): Promise<StagedBackup> {
  const backup = await openBackup(file);
  const rowFraction = getRowFraction(backup.workload);
  const onRowProgress = scaleProgress(onProgress, 0, rowFraction);
  try {
    const connection = await scratchDatabase.create();
    await loadRows(connection, backup, scaleProgress(onRowProgress, 0, LOADED_FRACTION));
    if (validatesRows) {
      await validateData(connection, scaleProgress(onRowProgress, LOADED_FRACTION, 1));
      await validatePhotoReelIds(connection, backup.manifest.photoReelIds);
    }
    await verifyPhotos(backup, scaleProgress(onProgress, rowFraction, 1));
    const [[databasePath] = []] = await connection.execute(
      "SELECT file FROM pragma_database_list WHERE name = 'main'",
    );
    return { ...backup, databasePath: String(databasePath) };
  } catch (error) {
    await removeScratchDatabase(scratchDatabase);
    throw error;
  }
}
