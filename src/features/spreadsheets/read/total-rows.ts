import type { DecimalMark } from '@/utils/parse-number';
import { DECIMAL_MARKS, parseNumberCell } from '@/utils/spreadsheet/length-column';
import { getCell, getCellText, isFilled, type TableRow } from '@/utils/spreadsheet/table';
import { hasTotalWord, isTotalLabel } from '@/utils/spreadsheet/total-labels';

import { DETAIL_FIELDS, type StockColumns } from './fields';

/** `possibleTotal` is a row whose name could be a subtotal's label as well as a reel's name. */
export type RowKind = 'reel' | 'total' | 'possibleTotal';

/** A number under each decimal mark. */
type Readings = Record<DecimalMark, number>;

interface SumEvidence {
  /** True when the row's length is the sum of the rows above it. */
  isSum: boolean;
  /** False for the first row, and for one that is shorter than the reel above it. */
  canBeSum: boolean;
}

/** A total and the rows above it may each be rounded. */
const SUM_TOLERANCE = 0.51;

function isSumOf(readings: Readings, sum: Readings): boolean {
  return DECIMAL_MARKS.some(
    (mark) => sum[mark] > 0 && Math.abs(readings[mark] - sum[mark]) < SUM_TOLERANCE,
  );
}

function classifyRow(
  row: TableRow,
  columns: StockColumns,
  { isSum, canBeSum }: SumEvidence,
): RowKind {
  if (getCell(row, columns.id) !== '') return 'reel';
  const getOwnText = (columnIndex: number | undefined): string =>
    row.mergedColumnIndexes?.some((index) => index === columnIndex)
      ? ''
      : getCellText(row, columnIndex);
  const hasPlainText = (columnIndex: number | undefined): boolean =>
    getOwnText(columnIndex) !== '' && !hasTotalWord(getOwnText(columnIndex));
  const details = DETAIL_FIELDS.map((field) => getOwnText(columns[field])).filter(isFilled);
  const hasPlainDetail = details.some((text) => !hasTotalWord(text));
  const texts = row.cells.map((_, index) => (index === columns.note ? '' : getOwnText(index)));

  if (details.length === 0) {
    return texts.some(hasTotalWord) || (isSum && !row.mergedColumnIndexes) ? 'total' : 'reel';
  }
  if ([columns.reference, columns.cableType].every(hasPlainText)) return 'reel';
  if (texts.some(isTotalLabel)) return isSum || !hasPlainDetail ? 'total' : 'possibleTotal';
  if (!details.some(hasTotalWord)) return 'reel';
  if (isSum) return 'total';
  const isNamedReel = [columns.name, columns.reference].some(hasPlainText);
  return isNamedReel || (hasPlainDetail && !canBeSum) ? 'reel' : 'possibleTotal';
}

/** Classifies each row by its labels, and by whether its length is the sum of the rows above. */
export function classifyRows(rows: TableRow[], columns: StockColumns): RowKind[] {
  const grandTotal: Readings = { '.': 0, ',': 0 };
  let subtotal: Readings = { '.': 0, ',': 0 };
  let previousValue = Infinity;
  return rows.map((row) => {
    const cell = parseNumberCell(getCell(row, columns.length ?? columns.totalLength));
    const readings = typeof cell === 'string' ? { '.': 0, ',': 0 } : cell.values;
    const isSum = isSumOf(readings, subtotal) || isSumOf(readings, grandTotal);
    const canBeSum = Math.max(readings['.'], readings[',']) >= previousValue;
    const kind = classifyRow(row, columns, { isSum, canBeSum });
    if (kind !== 'reel') {
      subtotal = { '.': 0, ',': 0 };
      return kind;
    }
    previousValue = Math.min(readings['.'], readings[',']);
    for (const mark of DECIMAL_MARKS) {
      subtotal[mark] += readings[mark];
      grandTotal[mark] += readings[mark];
    }
    return kind;
  });
}
