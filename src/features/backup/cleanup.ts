// These functions never reject: a file that remains is removed at a later start.
import { currentSnapshot } from '@/features/settings/restore-snapshot';
import type { Database } from '@/utils/database/database';
import type { ScratchDatabase } from '@/utils/database/scratch-database';
import { type FileService, type FileStore, removeFiles } from '@/utils/files/file-service';

function logCleanupFailure(error: unknown): void {
  console.warn('File cleanup failed', error);
}

export async function clearStore(store: FileStore, retainedFileName?: string): Promise<void> {
  try {
    const staleNames = (await store.list()).filter((name) => name !== retainedFileName);
    await removeFiles(store, staleNames);
  } catch (error) {
    logCleanupFailure(error);
  }
}

export function removeScratchDatabase(scratchDatabase: ScratchDatabase): Promise<void> {
  return scratchDatabase.remove().catch(logCleanupFailure);
}

/** Removes earlier exports, and the snapshot of an interrupted restore. Call at startup. */
export async function removeStaleFiles(database: Database, files: FileService): Promise<void> {
  await clearStore(files.exports);
  // Holding the session keeps a restore from writing its snapshot in the meantime.
  await database
    .read(async (session) => {
      const snapshot = await currentSnapshot.read(session);
      await clearStore(files.snapshots, snapshot?.fileName);
    })
    .catch(logCleanupFailure);
}
