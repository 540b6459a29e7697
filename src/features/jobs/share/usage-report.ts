import { and, eq, gte, isNull, lt, sql } from 'drizzle-orm';

import { buildNameCondition, selectName } from '@/features/catalog/names';
import { RETURNED_MM } from '@/features/ledger/returns';
import type { DateRange } from '@/features/movements/filters/date-range';
import { type JobUsage, sumJobUsage } from '@/features/movements/usage';
import { removeEmptyColumns } from '@/features/reports/empty-columns';
import type { Report, ReportRow, TableBlock } from '@/features/reports/report';
import type { ReportFormat } from '@/features/reports/use-report-format';
import type { Session } from '@/utils/database/database';
import { type Movement, movements } from '@/utils/database/schema/movements';
import type { JacketColor } from '@/utils/database/schema/reels';
import { convertFromMm, getDisplayedLengthMm } from '@/utils/units';

const EXACT_FRACTION_DIGITS = 2;

interface BilledUse extends Pick<Movement, 'occurredAt' | 'reelNumber' | 'marks'> {
  cableType: string | null;
  color: JacketColor | null;
  reference: string | null;
  usedMm: number;
  returnedMm: number;
}

export interface UsageScope extends Pick<JobUsage, 'jobId' | 'job'> {
  dateRange: DateRange | null;
}

function listUses(session: Session, { jobId, dateRange }: UsageScope): Promise<BilledUse[]> {
  const { occurredAt, reelNumber, marks } = movements;
  return session
    .select({
      occurredAt,
      reelNumber,
      marks,
      cableType: selectName('cableType', movements.cableTypeId),
      color: sql<JacketColor | null>`(SELECT color FROM reels WHERE id = reel_id)`,
      // A reel may get its reference only after its first uses.
      reference: sql<
        string | null
      >`coalesce(reel_reference, (SELECT reference FROM reels WHERE id = reel_id))`,
      usedMm: sql<number>`${movements.enteredMm}`,
      returnedMm: RETURNED_MM,
    })
    .from(movements)
    .where(
      and(
        buildNameCondition(movements.jobId, jobId),
        eq(movements.type, sql`'used'`),
        isNull(movements.removedAt),
        dateRange ? and(gte(occurredAt, dateRange.from), lt(occurredAt, dateRange.to)) : undefined,
      ),
    )
    .orderBy(occurredAt, movements.position);
}

/** Shows a second decimal if a length needs one, so that the rows add up to the totals. */
function refineLengthFormat(format: ReportFormat, uses: BilledUse[]): ReportFormat {
  const { formatNumber, lengthUnit } = format;
  const isExact = (lengthMm: number): boolean =>
    getDisplayedLengthMm(lengthMm, lengthUnit) === lengthMm;
  if (uses.every(({ usedMm, returnedMm }) => isExact(usedMm) && isExact(returnedMm))) return format;
  const formatLength = (lengthMm: number): string =>
    `${formatNumber(convertFromMm(lengthMm, lengthUnit), EXACT_FRACTION_DIGITS)}\u00a0${lengthUnit}`;
  return { ...format, formatLength };
}

function createTotalsTable(usage: JobUsage, { t, formatLength }: ReportFormat): TableBlock {
  const rows = usage.cableTypes.map(({ cableType, useCount, usedMm }) => ({
    cells: [cableType ?? t('reels.detail.noCableType'), String(useCount), formatLength(usedMm)],
  }));
  const totalCells = [t('reports.total'), String(usage.useCount), formatLength(usage.usedMm)];
  return {
    type: 'table',
    title: t('reports.totalsByType'),
    columns: [
      { label: t('reels.fields.cableType'), weight: 64 },
      { label: t('spreadsheets.headers.useCount'), weight: 18, isNumeric: true },
      { label: t('spreadsheets.headers.used'), weight: 18, isNumeric: true },
    ],
    rows: [...rows, { cells: totalCells, style: 'total' }],
  };
}

function createUsesTable(uses: BilledUse[], format: ReportFormat): TableBlock {
  const { t, formatFullDate, formatInput, formatLength } = format;

  function createRows(use: BilledUse): ReportRow[] {
    const { occurredAt, reelNumber, cableType, color, reference, marks, usedMm, returnedMm } = use;
    const markCells = marks
      ? [marks.start, marks.end].map((mark) => `${formatInput(mark)}\u00a0${marks.unit}`)
      : [null, null];
    const cable = [cableType, color && t(`reels.colors.${color}`)].filter(Boolean).join(' · ');
    const reelCells = [String(reelNumber ?? ''), cable || null, reference, ...markCells];
    const row = { cells: [formatFullDate(occurredAt), ...reelCells, formatLength(usedMm)] };
    if (returnedMm === 0) return [row];
    const cells = [null, null, t('offcuts.entry'), null, null, null, formatLength(-returnedMm)];
    return [row, { cells, style: 'continued' }];
  }

  return {
    type: 'table',
    title: t('reports.job.uses'),
    columns: [
      { label: t('spreadsheets.headers.date'), weight: 15 },
      { label: t('reports.reelNumber'), weight: 10 },
      { label: t('reels.fields.cableType'), weight: 22 },
      { label: t('reels.fields.reference'), weight: 16 },
      { label: t('movements.marks.start'), weight: 12, isNumeric: true },
      { label: t('movements.marks.end'), weight: 12, isNumeric: true },
      { label: t('spreadsheets.headers.used'), weight: 13, isNumeric: true },
    ],
    rows: uses.flatMap(createRows),
  };
}

/** A job's totals by cable type, then each of its uses. */
export async function buildUsageReport(
  session: Session,
  scope: UsageScope,
  baseFormat: ReportFormat,
): Promise<Report> {
  const { dateRange } = scope;
  const usage = await sumJobUsage(session, scope, dateRange);
  const uses = await listUses(session, scope);
  const format = refineLengthFormat(baseFormat, uses);
  const { t, formatFullDate } = format;
  const subject = scope.job ?? t('movements.filters.noJob');
  const first = formatFullDate(dateRange?.from ?? uses[0]?.occurredAt ?? Date.now());
  const last = formatFullDate(
    dateRange ? dateRange.to - 1 : (uses.at(-1)?.occurredAt ?? Date.now()),
  );
  const period = first === last ? first : t('movements.dates.span', { first, last });
  return {
    kind: 'usage',
    subject,
    dateRange,
    blocks: [
      { type: 'title', text: subject, detail: period },
      createTotalsTable(usage, format),
      removeEmptyColumns(createUsesTable(uses, format)),
    ],
  };
}
