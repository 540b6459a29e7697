import { isEstimate } from '@/features/measure/range';
import type {
  Report,
  ReportBlock,
  ReportCell,
  ReportColumn,
  TableBlock,
} from '@/features/reports/report';
import type { ReportFormat } from '@/features/reports/use-report-format';
import { groupByKey } from '@/utils/group-by-key';

import { type CountLine, sumLines } from './count-lines';
import type { FinishedCount } from './count-queries';
import { formatReelCaption } from './reel-caption';

function listLengthColumns({ t }: ReportFormat): ReportColumn[] {
  return (['expected', 'found', 'difference'] as const).map((key) => ({
    label: t(`reports.count.${key}`),
    weight: 16,
    isNumeric: true,
  }));
}

function createLengthCells(rows: CountLine[], format: ReportFormat): ReportCell[] {
  const { t, formatDelta, formatLength, lengthUnit } = format;
  const { expectedMm, foundMm, differenceMm } = sumLines(rows, lengthUnit);
  const hasEstimate = rows.some(
    ({ reel, status }) => reel && isEstimate(reel) && status !== 'missing',
  );
  return [
    formatLength(expectedMm),
    { text: formatLength(foundMm), detail: hasEstimate ? t('reports.estimate') : null },
    differenceMm === 0 ? null : formatDelta(differenceMm),
  ];
}

function createTypeTable(rows: CountLine[], format: ReportFormat): TableBlock {
  const { t } = format;
  const typeRows = [...groupByKey(rows, (row) => row.cableType)].map(([cableType, group]) => ({
    cells: [cableType ?? t('reels.detail.noCableType'), ...createLengthCells(group, format)],
  }));
  const totalCells = [t('reports.total'), ...createLengthCells(rows, format)];
  return {
    type: 'table',
    title: t('reports.totalsByType'),
    columns: [{ label: t('reels.fields.cableType'), weight: 52 }, ...listLengthColumns(format)],
    rows: [...typeRows, { cells: totalCells, style: 'total' }],
  };
}

function createReelTable(title: string, rows: CountLine[], format: ReportFormat): TableBlock {
  const { t } = format;
  return {
    type: 'table',
    title,
    columns: [
      { label: t('reports.reelNumber'), weight: 11 },
      { label: t('spreadsheets.headers.reel'), weight: 41 },
      ...listLengthColumns(format),
    ],
    rows: rows.map((row) => ({
      cells: [
        String(row.number ?? ''),
        {
          text: row.name,
          detail: formatReelCaption(row.name, [row.reel?.reference, row.cableType]),
        },
        ...createLengthCells([row], format),
      ],
    })),
  };
}

export function buildCountReport(count: FinishedCount, format: ReportFormat): Report {
  const { t, formatFullDate } = format;
  const rows = count.lines;
  const missingRows = rows.filter(({ status }) => status === 'missing');
  const foundRows = rows.filter(({ status }) => status !== 'missing');
  const title = count.location ?? t('reports.kinds.count.title');
  const figures = [
    { label: t('reports.count.foundReels'), value: String(foundRows.length) },
    { label: t('reports.count.missingReels'), value: String(missingRows.length) },
  ];
  const blocks: ReportBlock[] = [
    { type: 'title', text: title, detail: formatFullDate(count.finishedAt) },
    { type: 'figures', figures },
    createTypeTable(rows, format),
    createReelTable(t('reports.count.missingReels'), missingRows, format),
    createReelTable(t('reports.count.foundReels'), foundRows, format),
  ];
  return { kind: 'count', subject: count.location, blocks };
}
