import { desc, eq } from 'drizzle-orm';

import { MOVEMENT_COLUMNS, type NamedMovement } from '@/features/ledger/corrections';
import { getReel } from '@/features/ledger/reel-records';
import { isEstimate } from '@/features/measure/range';
import { useMovementFormat } from '@/features/movements/history/use-movement-texts';
import type { ReportBlock, ReportRow } from '@/features/reports/report';
import { useReportFormat } from '@/features/reports/use-report-format';
import { useShareReport } from '@/features/reports/use-share-report';
import type { Session } from '@/utils/database/database';
import { movements } from '@/utils/database/schema/movements';
import type { FileStore } from '@/utils/files/file-service';
import { useFileService } from '@/utils/files/file-service-context';

import { useReelFacts } from './use-reel-facts';

function listAllMovements(session: Session, reelId: string): Promise<NamedMovement[]> {
  return session
    .select(MOVEMENT_COLUMNS)
    .from(movements)
    .where(eq(movements.reelId, reelId))
    .orderBy(desc(movements.position));
}

/** Returns null for a reel without a photo, or whose file is gone. */
async function readPhoto(photos: FileStore, fileName: string | null): Promise<Uint8Array | null> {
  if (fileName === null || !(await photos.list()).includes(fileName)) return null;
  const file = await photos.open(fileName);
  return file.read(0, file.size);
}

/** Returns a function that shares a reel's report. */
export function useShareReel(): (reelId: string) => Promise<void> {
  const { t, formatFullDate, formatLength } = useReportFormat();
  const { photos } = useFileService();
  const { listFigures, listFacts } = useReelFacts();
  const formatMovement = useMovementFormat(formatFullDate);
  const shareReport = useShareReport();

  function createRow(movement: NamedMovement): ReportRow {
    const { occurredAt, job, measurement, lengthAfterMm, removedAt } = movement;
    const { typeName, detailLines, change, result } = formatMovement(movement);
    const entry = { text: job ? `${typeName} · ${job}` : typeName, detail: detailLines.join('\n') };
    const cells = [formatFullDate(occurredAt), entry, change];
    if (removedAt !== null) {
      return { cells: [...cells, { text: '', detail: result }], style: 'removed' };
    }
    const detail = measurement && isEstimate(measurement) ? t('reports.estimate') : null;
    return { cells: [...cells, result && { text: formatLength(lengthAfterMm), detail }] };
  }

  function createHistoryTable(history: NamedMovement[]): ReportBlock {
    return {
      type: 'table',
      title: t('reports.reel.history'),
      columns: [
        { label: t('spreadsheets.headers.date'), weight: 17 },
        { label: t('spreadsheets.headers.movement'), weight: 51 },
        { label: t('spreadsheets.headers.change'), weight: 16, isNumeric: true },
        { label: t('spreadsheets.headers.lengthAfter'), weight: 16, isNumeric: true },
      ],
      rows: history.map(createRow),
    };
  }

  return (reelId) =>
    shareReport(async (database) => {
      const { reel, history } = await database.read(async (session) => ({
        reel: await getReel(session, reelId),
        history: await listAllMovements(session, reelId),
      }));
      const jpegPhoto = await readPhoto(photos, reel.photoFileName);
      const blocks: ReportBlock[] = [
        { type: 'title', text: reel.name, detail: null },
        { type: 'figures', figures: listFigures(reel) },
        { type: 'facts', facts: listFacts(reel), jpegPhoto },
      ];
      if (isEstimate(reel)) blocks.push({ type: 'note', text: t('reports.estimateNote') });
      blocks.push(createHistoryTable(history));
      return { kind: 'reel', subject: `${reel.number} · ${reel.name}`, blocks };
    });
}
