import { useEffect } from 'react';

import { removeScratchDatabase, removeStaleFiles } from '@/features/backup/cleanup';
import { reopenSuspendedForm } from '@/features/reels/form/resume-form';
import { removeUnreferencedPhotos } from '@/features/reels/photos/photo-files';
import { useDatabase } from '@/utils/database/DatabaseProvider';
import { useScratchDatabase } from '@/utils/database/scratch-database';
import { useFileService } from '@/utils/files/file-service-context';

/** Recovers from a process that ended in the middle of something. Needs a mounted navigator. */
export function useStartupTasks(): void {
  const database = useDatabase();
  const files = useFileService();
  const scratchDatabase = useScratchDatabase();
  useEffect(() => {
    Promise.all([
      reopenSuspendedForm(database),
      removeUnreferencedPhotos(database, files.photos),
      removeStaleFiles(database, files),
      removeScratchDatabase(scratchDatabase),
    ]).catch((error: unknown) => console.warn('A startup task failed', error));
  }, [database, files, scratchDatabase]);
}
