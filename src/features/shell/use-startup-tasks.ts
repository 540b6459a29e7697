import BottomSheet from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent } from 'react';
import Svg from 'react-native-svg';

import { removeScratchDatabase, removeStaleFiles } from '@/features/backup/cleanup';
import { reopenSuspendedForm } from '@/features/reels/form/resume-form';
import { removeUnreferencedPhotos } from '@/features/reels/photos/photo-files';
import { useDatabase } from '@/utils/database/DatabaseProvider';
import { useScratchDatabase } from '@/utils/database/scratch-database';
import type { FileService } from '@/utils/files/file-service';
import { useFileService } from '@/utils/files/file-service-context';
import type { Formatters } from '@/utils/i18n/format';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { createId } from '@/utils/ids';

const cleanedFileServices = new WeakSet<FileService>();

function logTaskFailure(error: unknown): void {
  console.warn('A startup task failed', error);
}

/**
 * A module is evaluated at its first reference, and a date formatter is built at its first call.
 * These would delay the first list, sheet, diagram, history and save.
 */
function preloadLibraries({ formatDateTime, formatWeekday }: Formatters): unknown[] {
  const now = Date.now();
  return [FlashList, BottomSheet, Svg, formatDateTime(now), formatWeekday(now), createId()];
}

/** Recovers from a process that ended in the middle of something. Needs a mounted navigator. */
export function useStartupTasks(): void {
  const database = useDatabase();
  const files = useFileService();
  const scratchDatabase = useScratchDatabase();
  const formatters = useLocale();
  const onCleanedUp = useEffectEvent(() => preloadLibraries(formatters));
  useEffect(() => {
    reopenSuspendedForm(database).catch(logTaskFailure);
    // After a root remount the files can be in use, by a restore or by an app they were sent to.
    if (cleanedFileServices.has(files)) return;
    cleanedFileServices.add(files);
    Promise.all([
      removeUnreferencedPhotos(database, files.photos),
      removeStaleFiles(database, files),
      removeScratchDatabase(scratchDatabase),
    ])
      .then(() => onCleanedUp())
      .catch(logTaskFailure);
  }, [database, files, scratchDatabase]);
}
