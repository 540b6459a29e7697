import type {
  Report,
  ReportBlock,
  ReportCell,
  ReportColumn,
  TableBlock,
} from '@/features/reports/report';
import type { ReportFormat } from '@/features/reports/use-report-format';
import { groupByKey } from '@/utils/group-by-key';
import { getDisplayedLengthMm, roundLengthMm } from '@/utils/units';

interface CountRow {
  number: number | null;
  name: string;
  cableType: string | null;
  expectedMm: number;
  /** Null for a reel that was not counted. */
  foundMm: number | null;
  isMissing: boolean;
  isEstimate: boolean;
}

export interface CountResult {
  location: string | null;
  countedAt: number;
  rows: CountRow[];
}

function listLengthColumns({ t }: ReportFormat): ReportColumn[] {
  return (['expected', 'found', 'difference'] as const).map((key) => ({
    label: t(`reports.count.${key}`),
    weight: 16,
    isNumeric: true,
  }));
}

/** Adds up the lengths as they are displayed, so that the table adds up too. */
function createLengthCells(rows: CountRow[], format: ReportFormat): ReportCell[] {
  const { t, formatDelta, formatLength, lengthUnit } = format;
  const sumLengthsMm = (getLengthMm: (row: CountRow) => number): number =>
    roundLengthMm(
      rows.reduce((sum, row) => sum + getDisplayedLengthMm(getLengthMm(row), lengthUnit), 0),
    );
  const expectedMm = sumLengthsMm((row) => row.expectedMm);
  const foundMm = sumLengthsMm((row) => (row.isMissing ? 0 : (row.foundMm ?? 0)));
  const hasEstimate = rows.some(({ isEstimate, isMissing }) => isEstimate && !isMissing);
  return [
    formatLength(expectedMm),
    { text: formatLength(foundMm), detail: hasEstimate ? t('reports.estimate') : null },
    foundMm === expectedMm ? null : formatDelta(foundMm - expectedMm),
  ];
}

function createTypeTable(rows: CountRow[], format: ReportFormat): TableBlock {
  const { t } = format;
  const typeRows = [...groupByKey(rows, (row) => row.cableType)].map(([cableType, group]) => ({
    cells: [cableType ?? t('reports.noCableType'), ...createLengthCells(group, format)],
  }));
  const totalCells = [t('reports.total'), ...createLengthCells(rows, format)];
  return {
    type: 'table',
    title: t('reports.totalsByType'),
    columns: [{ label: t('reels.fields.cableType'), weight: 52 }, ...listLengthColumns(format)],
    rows: [...typeRows, { cells: totalCells, style: 'total' }],
  };
}

function createReelTable(title: string, rows: CountRow[], format: ReportFormat): TableBlock {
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
        { text: row.name, detail: row.cableType === row.name ? null : row.cableType },
        ...createLengthCells([row], format),
      ],
    })),
  };
}

export function buildCountReport(count: CountResult, format: ReportFormat): Report {
  const { t, formatFullDate } = format;
  const rows = count.rows.filter(({ isMissing, foundMm }) => isMissing || foundMm !== null);
  const missingRows = rows.filter(({ isMissing }) => isMissing);
  const foundRows = rows.filter(({ isMissing }) => !isMissing);
  const title = count.location ?? t('reports.kinds.count.title');
  const figures = [
    { label: t('reports.count.foundReels'), value: String(foundRows.length) },
    { label: t('reports.count.missingReels'), value: String(missingRows.length) },
  ];
  const blocks: ReportBlock[] = [
    { type: 'title', text: title, detail: formatFullDate(count.countedAt) },
    { type: 'figures', figures },
    createTypeTable(rows, format),
    createReelTable(t('reports.count.missingReels'), missingRows, format),
    createReelTable(t('reports.count.foundReels'), foundRows, format),
  ];
  return { kind: 'count', subject: count.location, blocks };
}
