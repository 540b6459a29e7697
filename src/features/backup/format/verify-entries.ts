// Reading an entry verifies its size and CRC.
import { getRowFraction, type ProgressListener, scaleProgress, trackProgress } from '../progress';
import type { Backup } from './open-backup';

export async function verifyPhotos(backup: Backup, onProgress: ProgressListener): Promise<void> {
  const advanceProgress = trackProgress({ ...backup.workload, rowCount: 0 }, onProgress);
  for (const photo of backup.photos) {
    await photo.readChunks((chunk) => advanceProgress({ photoByteCount: chunk.length }));
  }
}

export async function verifyEntries(backup: Backup, onProgress: ProgressListener): Promise<void> {
  const advanceProgress = trackProgress(backup.workload, onProgress);
  for (const tableName of Object.keys(backup.manifest.tables)) {
    await backup.readBatches(tableName, ({ rowCount }) => advanceProgress({ rowCount }));
  }
  await verifyPhotos(backup, scaleProgress(onProgress, getRowFraction(backup.workload), 1));
}
