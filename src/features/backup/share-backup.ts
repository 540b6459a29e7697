import { lightFormat } from 'date-fns/lightFormat';

import { lastBackupTime } from '@/features/settings/last-backup';
import type { Database } from '@/utils/database/database';
import { type FileService, removeFiles, type ShareDestination } from '@/utils/files/file-service';

import { clearStore } from './cleanup';
import { openBackup } from './format/open-backup';
import { verifyEntries } from './format/verify-entries';
import { writeBackup } from './format/write-backup';
import { type ProgressListener, scaleProgress } from './progress';
import { validateData } from './validation/validate-data';

const VALIDATED_FRACTION = 0.25;
const WRITTEN_FRACTION = 0.75;

interface ShareBackupOptions {
  destination?: ShareDestination;
  /** See `ShareOptions.onSent`. */
  onSent?: (missingPhotoCount: number) => void;
}

async function recordBackupTime(database: Database, backupTime: number): Promise<void> {
  await database
    .write((transaction) => lastBackupTime.write(transaction, backupTime))
    .catch((error: unknown) => console.warn('Backup was sent, but its time was not saved', error));
}

/** Validates the data as a restore would, writes a backup, reads it back and sends it. */
export async function shareBackup(
  database: Database,
  files: FileService,
  onProgress: ProgressListener,
  { destination, onSent }: ShareBackupOptions = {},
): Promise<void> {
  const startTime = Date.now();
  const fileName = `cabletally-backup-${lightFormat(startTime, 'yyyy-MM-dd-HHmm')}.zip`;
  // An export outlives its share sheet, because the receiving app may read it later.
  await clearStore(files.exports);
  try {
    const photos = await database.read(async (session) => {
      await validateData(session, scaleProgress(onProgress, 0, VALIDATED_FRACTION));
      return writeBackup(session, {
        photoStore: files.photos,
        outputStore: files.exports,
        fileName,
        onProgress: scaleProgress(onProgress, VALIDATED_FRACTION, WRITTEN_FRACTION),
      });
    });
    const backup = await openBackup(await files.exports.open(fileName));
    await verifyEntries(backup, scaleProgress(onProgress, WRITTEN_FRACTION, 1));
    onProgress(1);
    await files.shareExport(fileName, {
      mimeType: 'application/zip',
      destination,
      async onSent() {
        await recordBackupTime(database, startTime);
        onSent?.(photos.missingCount);
      },
    });
  } catch (error) {
    await removeFiles(files.exports, [fileName]);
    throw error;
  }
}
