import { useRef } from 'react';

import { useOverlaySetters } from '@/components/overlays/OverlayProvider';
import type { Database } from '@/utils/database/database';
import { useDatabase } from '@/utils/database/DatabaseProvider';
import { writeFile } from '@/utils/files/file-service';
import { useFileService } from '@/utils/files/file-service-context';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';
import { getPaperSize } from '@/utils/printing/paper-size';
import { usePrintService } from '@/utils/printing/print-service';

import boldFont from '../../../assets/fonts/Barlow-Bold.ttf';
import regularFont from '../../../assets/fonts/Barlow-Medium.ttf';
import numberFont from '../../../assets/fonts/BarlowSemiCondensed-Bold.ttf';
import { createFileStem } from './file-name';
import { renderReport } from './layout/render-report';
import type { Report } from './report';

type ReportBuilder = (database: Database) => Report | Promise<Report>;

/**
 * Returns a function that builds a report, prints it and opens the share sheet. It reports a
 * failure itself, and ignores a call while the previous one is pending.
 */
export function useShareReport(): (buildReport: ReportBuilder) => Promise<void> {
  const { t } = useTranslation();
  const locale = useLocale();
  const database = useDatabase();
  const files = useFileService();
  const { readAsset, printToFile } = usePrintService();
  const { setToast } = useOverlaySetters();
  const isPendingRef = useRef(false);
  const pendingToast = { message: t('reports.preparing') };

  async function printAndShare(report: Report): Promise<void> {
    const paper = getPaperSize(locale.languageTag);
    const fonts = {
      regular: await readAsset(regularFont),
      bold: await readAsset(boldFont),
      number: await readAsset(numberFont),
    };
    const html = await renderReport(report, { t, locale, paper, fonts });
    const { bytes, extension, mimeType } = await printToFile(html, paper);
    const kindName = t(`reports.kinds.${report.kind}.fileName`);
    const fileName = `${createFileStem(kindName, report.subject, report.dateRange)}.${extension}`;
    await writeFile(files.exports, fileName, bytes);
    setToast((toast) => (toast === pendingToast ? null : toast));
    await files.shareExport(fileName, { mimeType });
  }

  return async (buildReport) => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setToast(pendingToast);
    try {
      await printAndShare(await buildReport(database));
    } catch (error) {
      console.warn('Sharing a report failed', error);
      setToast({ message: t('reports.failed'), isError: true });
    } finally {
      isPendingRef.current = false;
    }
  };
}
