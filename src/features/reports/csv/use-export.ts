import { useRef, useState } from 'react';

import { useToast } from '@/components/overlays/Toast';
import { useDatabase } from '@/utils/database/DatabaseProvider';
import type { ShareDestination } from '@/utils/files/file-service';
import { useFileService } from '@/utils/files/file-service-context';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';

import { getCsvDialect } from './csv-format';
import type { ExportKind, ExportOptions, ExportTable } from './export-table';
import { shareCsv } from './share-csv';

export interface Exporter {
  /** The running export. */
  progress: { kind: ExportKind; fraction: number } | null;
  startExport: (table: ExportTable, destination: ShareDestination) => Promise<void>;
}

/** Runs one export at a time. */
export function useExport(
  usageFilter: Pick<ExportOptions, 'dateRange' | 'jobId' | 'job'>,
): Exporter {
  const { t } = useTranslation();
  const database = useDatabase();
  const files = useFileService();
  const dialect = getCsvDialect(useLocale());
  const { lengthUnit } = useLengthFormat();
  const showToast = useToast();
  const [progress, setProgress] = useState<Exporter['progress']>(null);
  const isRunningRef = useRef(false);

  function showSavedToast(): void {
    showToast({ message: t('common.savedToFolder') });
  }

  async function startExport(table: ExportTable, destination: ShareDestination): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    const { kind } = table;
    const onProgress = (fraction: number): void => setProgress({ kind, fraction });
    const onSent = destination === 'directory' ? showSavedToast : undefined;
    onProgress(0);
    try {
      const request = { table, t, lengthUnit, ...usageFilter, dialect, onProgress };
      const isShared = await shareCsv(database, files, { ...request, destination, onSent });
      if (!isShared) showToast({ message: t(`spreadsheets.exports.${kind}.empty`), isError: true });
    } catch (error) {
      console.warn(`Export of ${kind} failed`, error);
      showToast({ message: t('spreadsheets.exports.failed'), isError: true });
    } finally {
      isRunningRef.current = false;
      setProgress(null);
    }
  }

  return { progress, startExport };
}
