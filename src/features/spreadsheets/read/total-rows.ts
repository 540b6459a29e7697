import type { DecimalMark } from '@/utils/parse-number';
import { DECIMAL_MARKS, parseNumberCell } from '@/utils/spreadsheet/length-column';
import { getCell, getCellText, isFilled, type TableRow } from '@/utils/spreadsheet/table';
import { hasTotalWord, isTotalLabel } from '@/utils/spreadsheet/total-labels';

import { DETAIL_FIELDS, type StockColumns } from './fields';

/** `possibleTotal` is a row whose name could be a subtotal's label as well as a reel's name. */
export type RowKind = 'reel' | 'total' | 'possibleTotal';

/** A number under each decimal mark. */
type Readings = Record<DecimalMark, number>;

/** A total and the rows above it may each be rounded. */
const SUM_TOLERANCE = 0.51;

function isSumOf(readings: Readings, sum: Readings): boolean {
  return DECIMAL_MARKS.some(
    (mark) => sum[mark] > 0 && Math.abs(readings[mark] - sum[mark]) < SUM_TOLERANCE,
  );
}

function classifyRow(row: TableRow, columns: StockColumns, isSum: boolean): RowKind {
  if (getCell(row, columns.id) !== '') return 'reel';
  const getOwnText = (columnIndex: number | undefined): string =>
    row.mergedColumnIndexes?.some((index) => index === columnIndex)
      ? ''
      : getCellText(row, columnIndex);
  const details = DETAIL_FIELDS.map((field) => getOwnText(columns[field])).filter(isFilled);
  const hasPlainDetail = details.some((text) => !hasTotalWord(text));
  const texts = row.cells.map((_, index) => (index === columns.note ? '' : getOwnText(index)));

  if (details.length === 0) {
    return texts.some(hasTotalWord) || (isSum && !row.mergedColumnIndexes) ? 'total' : 'reel';
  }
  const isIdentified = [columns.reference, columns.cableType]
    .map(getOwnText)
    .every((text) => text !== '' && !hasTotalWord(text));
  if (isIdentified) return 'reel';
  if (texts.some(isTotalLabel)) return isSum || !hasPlainDetail ? 'total' : 'possibleTotal';
  if (!details.some(hasTotalWord)) return 'reel';
  if (isSum) return 'total';
  const reference = getOwnText(columns.reference);
  return reference !== '' && !hasTotalWord(reference) ? 'reel' : 'possibleTotal';
}

/** Classifies each row by its labels, and by whether its length is the sum of the rows above. */
export function classifyRows(rows: TableRow[], columns: StockColumns): RowKind[] {
  const grandTotal: Readings = { '.': 0, ',': 0 };
  let subtotal: Readings = { '.': 0, ',': 0 };
  return rows.map((row) => {
    const cell = parseNumberCell(getCell(row, columns.length ?? columns.totalLength));
    const readings = typeof cell === 'string' ? { '.': 0, ',': 0 } : cell.values;
    const isSum = isSumOf(readings, subtotal) || isSumOf(readings, grandTotal);
    const kind = classifyRow(row, columns, isSum);
    if (kind !== 'reel') {
      subtotal = { '.': 0, ',': 0 };
      return kind;
    }
    for (const mark of DECIMAL_MARKS) {
      subtotal[mark] += readings[mark];
      grandTotal[mark] += readings[mark];
    }
    return kind;
  });
}
