// Decides, from headers and values together, where a sheet states what is left on each reel.
import { parseCount } from '@/utils/spreadsheet/count-cell';
import type { Header } from '@/utils/spreadsheet/header';
import { parseUnitText } from '@/utils/spreadsheet/sheet-units';
import { getCellText, type TableRow } from '@/utils/spreadsheet/table';

import type { LengthSource, StockColumns } from './fields';
import {
  agreesWithMarks,
  canBeCount,
  type Candidate,
  coversLengths,
  getRank,
  isLikelyCount,
  listCandidates,
} from './length-candidates';
import type { LengthKind } from './length-headers';
import { combineLengths, listNumberColumns, type NumberColumn } from './number-columns';

export interface LengthChoice {
  /** The plausible sources. Empty when the sheet has no length. */
  sources: LengthSource[];
  /** True when the user must choose among `sources`, or confirm the only one. */
  needsAnswer: boolean;
  /** False when the numbers could as well be quantities of other goods. */
  hasLengthHeader: boolean;
}

interface Context {
  columns: NumberColumn[];
  candidates: Candidate[];
  countIndex: number | undefined;
  hasSeveralReelsInRow: boolean;
}

function findNonZeroColumn(columns: NumberColumn[], kind: LengthKind): NumberColumn | undefined {
  return columns.find((column) => column.kind === kind && column.values.some((value) => value > 0));
}

/** A `Qty` column counts reels when its numbers are small and another column has their length. */
function findCountColumn(columns: NumberColumn[]): NumberColumn | undefined {
  const isCount = (column: NumberColumn): boolean =>
    column.kind === 'quantity' &&
    isLikelyCount(column) &&
    listCandidates(columns).some(({ kind }) => kind !== 'quantity' && kind !== 'unknown');
  return (
    columns.find(({ kind, hasAmounts }) => kind === 'count' && hasAmounts) ?? columns.find(isCount)
  );
}

/** A unit column describes the quantity, unless a length column without a unit needs it. */
function applyUnitColumn(columns: NumberColumn[]): NumberColumn[] {
  const isNeeded = columns.some(
    ({ kind, hasUnit }) => !hasUnit && (kind === 'plain' || kind === 'remaining'),
  );
  return columns.map((column) =>
    isNeeded && canBeCount(column) ? column : { ...column, hasUnit: true },
  );
}

/** Drops each column that is another one multiplied by the number of reels. */
function removeRowTotals(candidates: Candidate[], counts: (number | null)[]): Candidate[] {
  const isTotalOf = (total: Candidate, { lengthsMm }: Candidate): boolean => {
    const totalsMm = combineLengths(lengthsMm, counts, (lengthMm, count) => lengthMm * count);
    return coversLengths(totalsMm, total.lengthsMm) && !coversLengths(lengthsMm, total.lengthsMm);
  };
  return candidates.filter((total) => !candidates.some((other) => isTotalOf(total, other)));
}

/** Keeps the candidates that no certain one outranks, and of equal ones the first. */
function listPlausibleCandidates(candidates: Candidate[]): Candidate[] {
  const certainCandidates = candidates.filter(({ isUncertain }) => !isUncertain);
  const minRank = Math.max(0, ...certainCandidates.map(getRank));
  const plausibleCandidates: Candidate[] = [];
  for (const candidate of new Set([...certainCandidates, ...candidates])) {
    const isRedundant = plausibleCandidates.some((other) =>
      candidate.kind === 'marks'
        ? agreesWithMarks(other, candidate)
        : coversLengths(other.lengthsMm, candidate.lengthsMm),
    );
    if (getRank(candidate) >= minRank && !isRedundant) plausibleCandidates.push(candidate);
  }
  return plausibleCandidates;
}

/** Beside a count, a stock or a total can be the length of each reel or of all of them. */
function listCountVariants({ kind, source }: Candidate, context: Context): LengthSource[] {
  const { candidates, countIndex: count, hasSeveralReelsInRow } = context;
  if (count === undefined) return [source];
  const canBeTotal =
    ['stock', 'quantity', 'total'].includes(kind) ||
    (kind === 'remaining' && candidates.length > 1);
  const perReelSource = { ...source, count };
  return canBeTotal && hasSeveralReelsInRow
    ? [perReelSource, { totalLength: source.length, count }]
    : [perReelSource];
}

/** What was used comes off a delivered length. A plain length may already be net of it. */
function listUsedVariants({ kind }: Candidate, { columns }: Context): LengthSource[] {
  const used = findNonZeroColumn(columns, 'used')?.index;
  if (used === undefined || ['remaining', 'stock', 'marks'].includes(kind)) return [{}];
  if (kind === 'delivered') return [{ used }];
  return findNonZeroColumn(columns, 'delivered') ? [{}] : [{ used }, {}];
}

function listSources(candidate: Candidate, context: Context): LengthSource[] {
  const markCandidates = context.candidates.filter(({ kind }) => kind === 'marks');
  // Beside what is left, each row keeps its marks only if they agree with it.
  const marks =
    markCandidates.find((other) => agreesWithMarks(candidate, other)) ??
    markCandidates.find((other) => !other.isUncertain && candidate.kind === 'remaining');
  return listCountVariants(candidate, context).flatMap((source) =>
    listUsedVariants(candidate, context).map((used) => ({ ...marks?.source, ...source, ...used })),
  );
}

/** Returns true when other columns show changes to the reels that `candidate` may not include. */
function canBeOutdated({ kind }: Candidate, columns: NumberColumn[]): boolean {
  if (kind !== 'delivered' && kind !== 'plain') return false;
  const usedColumns = columns.filter((column) => column.kind === 'used' && column.hasAmounts);
  if (usedColumns.length > 1 || findNonZeroColumn(columns, 'partialUse')) return true;
  const hasRemainder = columns.some((column) =>
    ['percentage', 'remaining'].includes(column.kind ?? ''),
  );
  return (
    kind === 'delivered' && (hasRemainder || findNonZeroColumn(columns, 'goodsIn') !== undefined)
  );
}

export function chooseLength(
  headers: Header[],
  rows: TableRow[],
  detailColumns: StockColumns,
): LengthChoice {
  const allColumns = listNumberColumns(headers, rows, detailColumns);
  const filledColumns = allColumns.filter(({ hasAmounts }) => hasAmounts);
  const hasUnitColumn = rows.some((row) => parseUnitText(getCellText(row, detailColumns.unit)));
  // Without any usable value the headers decide, so that each row can report its problem.
  const usableColumns = listCandidates(filledColumns).some(({ kind }) => kind !== 'unknown')
    ? filledColumns
    : allColumns;
  const columns = hasUnitColumn ? applyUnitColumn(usableColumns) : usableColumns;

  const countColumn = findCountColumn(columns);
  const counts = rows.map((row) => parseCount(getCellText(row, countColumn?.index)));
  const hasSeveralReelsInRow = counts.some((count) => (count ?? 0) > 1);
  const allCandidates = listCandidates(columns.filter((column) => column !== countColumn));
  const candidates = hasSeveralReelsInRow ? removeRowTotals(allCandidates, counts) : allCandidates;
  const plausibleCandidates = listPlausibleCandidates(candidates);

  const sources = plausibleCandidates.flatMap((candidate) => {
    // Of two plausible columns, the one that is not the length may count the reels.
    const rivalColumn = columns.find(
      (column) =>
        canBeCount(column) &&
        plausibleCandidates.some(
          (other) => other !== candidate && other.source.length === column.index,
        ),
    );
    const countIndex = (countColumn ?? rivalColumn)?.index;
    return listSources(candidate, { columns, candidates, countIndex, hasSeveralReelsInRow });
  });

  const needsConfirmation = plausibleCandidates.some(
    (candidate) => candidate.isUncertain || canBeOutdated(candidate, allColumns),
  );
  return {
    sources,
    needsAnswer: needsConfirmation || sources.length > 1,
    hasLengthHeader: candidates.some(
      ({ kind, isUncertain }) => !isUncertain || kind === 'partlyKnown',
    ),
  };
}
