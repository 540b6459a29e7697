import type { Measurement } from '@/features/measure/measurement';
import { parseCount } from '@/utils/spreadsheet/count-cell';
import { parseHeader } from '@/utils/spreadsheet/header';
import type { NumberAmbiguities } from '@/utils/spreadsheet/number-questions';
import { hasShiftedCells } from '@/utils/spreadsheet/sheet';
import {
  getCell,
  getCellText,
  isFilled,
  MAX_ROW_COUNT,
  type RowPosition,
  type TableRow,
} from '@/utils/spreadsheet/table';
import { roundLengthMm } from '@/utils/units';

import { isProductHeader } from './columns';
import type { StockColumns } from './fields';
import { getColumns, type ReadOptions } from './read-options';
import type { StockSheet } from './read-stock-file';
import { parseRowDate, type TimeRange } from './row-dates';
import { parseRowDetails, type RowDetails } from './row-details';
import { parseRowLengths } from './row-lengths';
import { createRowProblem, type Problem, type RowProblem } from './row-problem';
import { classifyRows } from './total-rows';

const MAX_REELS_PER_ROW = 500;

/** One reel. A row of the file with a count yields several. */
export interface StockRow extends RowPosition, RowDetails {
  /** Null when the row states no length. */
  measurement: Measurement | null;
  /** True when the reference is an article or part number. */
  hasProductReference: boolean;
  /** The readings of the row's date. Empty when it has none. */
  dates: TimeRange[];
}

export interface ParsedStock extends NumberAmbiguities {
  rows: StockRow[];
  problems: RowProblem[];
  totalRowCount: number;
  /** The number of rows whose count of reels is 0. */
  zeroCountRowCount: number;
  /** The columns that have values and no field. */
  unusedColumns: { header: string; index: number }[];
}

/** Excludes a remark beside the table, and a prepared row whose formulas show 0. */
function hasValues(row: TableRow, columns: StockColumns): boolean {
  return Object.values(columns).some((index) => !/^(0([.,]0+)?)?$/.test(getCellText(row, index)));
}

function listUnusedColumns(sheet: StockSheet, columns: StockColumns): ParsedStock['unusedColumns'] {
  const usedIndexes = new Set(Object.values(columns));
  return sheet.headers
    .map((header, index) => ({ header, index }))
    .filter(
      ({ index }) =>
        !usedIndexes.has(index) && sheet.rows.some((row) => isFilled(getCell(row, index))),
    );
}

function parseReelCount(row: TableRow, columns: StockColumns): number | Problem {
  const text = getCellText(row, columns.count);
  const count = text === '' ? 1 : parseCount(text);
  return count === null || count > MAX_REELS_PER_ROW
    ? { code: 'invalidCount', field: 'count', text, limit: MAX_REELS_PER_ROW }
    : count;
}

function appendSheet(stock: ParsedStock, sheet: StockSheet, options: ReadOptions): void {
  const columns = getColumns(options, sheet.layout);
  const filledRows = sheet.rows.filter((row) => hasValues(row, columns));
  const kinds = classifyRows(filledRows, columns);
  const rows = filledRows.filter((_, index) => kinds[index] !== 'total');
  const possibleTotals = new Set(filledRows.filter((_, index) => kinds[index] === 'possibleTotal'));
  const lengths = parseRowLengths({ ...sheet, rows }, columns, options);
  const lengthIndex = columns.length ?? columns.totalLength ?? columns.outerMark;
  const referenceHeader = parseHeader(sheet.headers[columns.reference ?? -1] ?? '');
  const hasProductReference = isProductHeader(referenceHeader);

  function parseRow(row: TableRow, rowIndex: number): StockRow[] | Problem {
    if (hasShiftedCells(row, sheet, lengthIndex)) return { code: 'extraCells' };
    if (possibleTotals.has(row)) return { code: 'possibleTotal' };
    if (row.mergedColumnIndexes?.includes(lengthIndex ?? -1)) return { code: 'mergedLength' };
    const count = parseReelCount(row, columns);
    if (typeof count !== 'number') return count;
    if (stock.rows.length + count > MAX_ROW_COUNT) {
      return { code: 'tooManyReels', limit: MAX_ROW_COUNT };
    }
    const details = parseRowDetails(row, sheet, columns);
    if ('code' in details) return details;
    const result = lengths.results[rowIndex] ?? null;
    if (result && 'code' in result) return result;

    const isShared = getCell(row, columns.length) === '' && columns.totalLength !== undefined;
    const measurement = result && {
      ...result,
      lengthMm: roundLengthMm(isShared ? result.lengthMm / count : result.lengthMm),
    };
    const dates = parseRowDate(getCell(row, columns.date));
    return Array.from({ length: count }, (_, index) => ({
      worksheetName: sheet.worksheetName,
      line: row.line,
      ...details,
      id: index === 0 ? details.id : null,
      measurement,
      hasProductReference,
      dates,
    }));
  }

  rows.forEach((row, rowIndex) => {
    const position = { worksheetName: sheet.worksheetName, line: row.line };
    const result = parseRow(row, rowIndex);
    if ('code' in result) stock.problems.push(createRowProblem(position, result));
    else if (result.length === 0) stock.zeroCountRowCount += 1;
    else stock.rows.push(...result);
  });
  stock.totalRowCount += filledRows.length - rows.length;
  stock.unusedColumns.push(...listUnusedColumns(sheet, columns));
  stock.ambiguousCell ??= lengths.ambiguousCell;
  stock.isUnitAssumed ||= lengths.isUnitAssumed;
}

export function parseStockRows(options: ReadOptions): ParsedStock {
  const stock: ParsedStock = {
    rows: [],
    problems: [],
    totalRowCount: 0,
    zeroCountRowCount: 0,
    unusedColumns: [],
    ambiguousCell: null,
    isUnitAssumed: false,
  };
  for (const sheet of options.sheets) appendSheet(stock, sheet, options);
  return stock;
}
