import { createPhotoFileName } from '@/features/reels/photos/photo-files';
import { currentSnapshot } from '@/features/settings/restore-snapshot';
import type { Database } from '@/utils/database/database';
import { type FileService, type FileStore, removeFiles } from '@/utils/files/file-service';
import { createId } from '@/utils/ids';

import { clearStore } from './cleanup';
import type { BackupPhoto } from './format/open-backup';
import { writeBackup } from './format/write-backup';
import {
  type AdvanceProgress,
  getRowFraction,
  type ProgressListener,
  scaleProgress,
  trackProgress,
} from './progress';
import { detachSource, replaceRows } from './replace-rows';
import type { StagedBackup } from './stage-backup';

const SNAPSHOT_FRACTION = 0.3;

async function stagePhoto(
  photo: BackupPhoto,
  store: FileStore,
  fileName: string,
  advanceProgress: AdvanceProgress,
): Promise<void> {
  const output = await store.create(fileName);
  try {
    await photo.readChunks(async (chunk) => {
      await output.write(chunk);
      await advanceProgress({ photoByteCount: chunk.length });
    });
  } finally {
    await output.close();
  }
}

/**
 * Replaces the user's data with `backup`, and keeps the replaced data as the current snapshot.
 * Every file is written under a new name, so the commit is the only step that changes the data.
 */
export async function restoreBackup(
  database: Database,
  files: FileService,
  backup: StagedBackup,
  onProgress: ProgressListener,
): Promise<void> {
  const snapshot = { fileName: `${createId()}.zip`, createdAt: Date.now() };
  const stagedNamesByReelId = new Map<string, string>();
  const photosEndFraction = 1 - (1 - SNAPSHOT_FRACTION) * getRowFraction(backup.workload);
  const advanceProgress = trackProgress(
    { ...backup.workload, rowCount: 0 },
    scaleProgress(onProgress, SNAPSHOT_FRACTION, photosEndFraction),
  );
  const onRowProgress = scaleProgress(onProgress, photosEndFraction, 1);
  let replacedPhotoNames: string[];

  try {
    replacedPhotoNames = await database.write(async (transaction) => {
      const replacedPhotos = await writeBackup(transaction, {
        photoStore: files.photos,
        outputStore: files.snapshots,
        fileName: snapshot.fileName,
        onProgress: scaleProgress(onProgress, 0, SNAPSHOT_FRACTION),
      });
      for (const photo of backup.photos) {
        const fileName = createPhotoFileName();
        stagedNamesByReelId.set(photo.reelId, fileName);
        await stagePhoto(photo, files.photos, fileName, advanceProgress);
      }
      await replaceRows(transaction, backup.databasePath, stagedNamesByReelId, onRowProgress);
      await currentSnapshot.write(transaction, snapshot);
      return [...replacedPhotos.filesByReelId.values()].map(({ name }) => name);
    });
  } catch (error) {
    await removeFiles(files.photos, stagedNamesByReelId.values());
    await removeFiles(files.snapshots, [snapshot.fileName]);
    throw error;
  } finally {
    await detachSource(database);
  }

  await removeFiles(files.photos, replacedPhotoNames);
  await clearStore(files.snapshots, snapshot.fileName);
}
