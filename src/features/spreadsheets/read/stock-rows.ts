import type { Margins } from '@/features/measure/range';
import type { DecimalMark } from '@/utils/parse-number';
import { MAX_TEXT_LENGTHS } from '@/utils/text-fields';
import type { LengthUnit } from '@/utils/units';

import {
  type ColumnIndexes,
  DETAIL_FIELDS,
  type DetailField,
  type Field,
  parseHeader,
} from './columns';
import { type LengthColumn, type NumberCell, parseLengthColumn } from './length-column';
import type { RowProblem } from './row-problem';
import type { SheetUnit } from './sheet-units';
import type { StockSheet } from './stock-sheet';
import { type Cell, getCell, type TableRow } from './table';
import { classifyRow } from './total-rows';

const LENGTH_FIELDS = ['length', 'marginBelow', 'marginAbove'] as const;
type LengthField = (typeof LENGTH_FIELDS)[number];

const YES_PATTERN = /^(yes|oui|ja|true|vrai|wahr|x|1)$/i;

/** The choices that the user can change in the preview. */
export interface ReadOptions {
  columns: ColumnIndexes;
  /** Applies where neither the header nor the cell states a unit. */
  assumedUnit: LengthUnit;
  /** Applies where a column's own values do not settle its decimal mark. */
  decimalMark: DecimalMark | null;
}

/** A valid row. Null stands for a blank cell or a missing column. */
export interface StockRow extends Record<DetailField, string | null>, Margins {
  line: number;
  id: string | null;
  lengthMm: number | null;
  isArchived: boolean;
}

export interface ParsedStock {
  rows: StockRow[];
  problems: RowProblem[];
  skippedTotalCount: number;
  /** Set when a value depends on `ReadOptions.decimalMark`. */
  ambiguousCell: NumberCell | null;
  /** True when a value depends on `ReadOptions.assumedUnit`. */
  isUnitAssumed: boolean;
}

export function formatCell(cell: Cell): string {
  if (!(cell instanceof Date)) return String(cell);
  // A workbook's dates are read as UTC.
  return cell.toJSON()?.slice(0, 10) ?? '';
}

/** An unquoted `212,5` in a comma-separated file is two cells, and would read as 212. */
function hasShiftedCells(row: TableRow, columnCount: number, { length }: ColumnIndexes): boolean {
  if (row.cells.length <= columnCount) return false;
  const isLengthSplit = length !== undefined && /^\d/.test(String(getCell(row, length + 1)));
  return isLengthSplit || row.cells.slice(columnCount).some((cell) => cell !== '');
}

function findTextProblem(row: TableRow, columns: ColumnIndexes): RowProblem | null {
  const { line } = row;
  for (const field of DETAIL_FIELDS) {
    const cell = getCell(row, columns[field]);
    const limit = MAX_TEXT_LENGTHS[field];
    if (cell instanceof Date) return { line, code: 'date', field, text: formatCell(cell) };
    if (String(cell).length > limit) return { line, code: 'tooLong', field, limit };
  }
  return null;
}

export function parseStockRows(sheet: StockSheet, options: ReadOptions): ParsedStock {
  const { columns, assumedUnit, decimalMark } = options;
  const tableRows = sheet.rows.filter((row) => classifyRow(row, columns) !== 'total');

  function findHeaderUnit(field: LengthField): SheetUnit | null {
    const columnIndex = columns[field];
    return columnIndex === undefined ? null : parseHeader(sheet.headers[columnIndex] ?? '').unit;
  }

  function parseColumn(field: LengthField): LengthColumn {
    const cells = tableRows.map((row) => getCell(row, columns[field]));
    const unit = findHeaderUnit(field) ?? findHeaderUnit('length') ?? assumedUnit;
    return parseLengthColumn(cells, { unit, decimalMark });
  }

  const lengthColumns = {
    length: parseColumn('length'),
    marginBelow: parseColumn('marginBelow'),
    marginAbove: parseColumn('marginAbove'),
  };

  function parseRow(row: TableRow, rowIndex: number): StockRow | RowProblem {
    const { line } = row;
    if (hasShiftedCells(row, sheet.headers.length, columns)) return { line, code: 'extraCells' };
    if (classifyRow(row, columns) === 'possibleTotal') return { line, code: 'possibleTotal' };
    const textProblem = findTextProblem(row, columns);
    if (textProblem) return textProblem;

    const getText = (field: Field): string => formatCell(getCell(row, columns[field]));
    const lengthsMm: Partial<Record<LengthField, number | null>> = {};
    for (const field of LENGTH_FIELDS) {
      const result = lengthColumns[field].results[rowIndex];
      if (result && 'errorCode' in result) {
        return { line, code: result.errorCode, field, text: getText(field) };
      }
      lengthsMm[field] = result?.lengthMm;
    }
    return {
      line,
      id: getText('id') || null,
      name: getText('name') || null,
      reference: getText('reference') || null,
      cableType: getText('cableType') || null,
      location: getText('location') || null,
      lengthMm: lengthsMm.length ?? null,
      marginBelowMm: lengthsMm.marginBelow ?? 0,
      marginAboveMm: lengthsMm.marginAbove ?? 0,
      isArchived: YES_PATTERN.test(getText('archived')),
    };
  }

  const results = tableRows.map(parseRow);
  const ambiguousCells = LENGTH_FIELDS.flatMap((field) => lengthColumns[field].ambiguousCell ?? []);
  return {
    rows: results.filter((result): result is StockRow => !('code' in result)),
    problems: results.filter((result) => 'code' in result),
    skippedTotalCount: sheet.rows.length - tableRows.length,
    ambiguousCell: ambiguousCells[0] ?? null,
    isUnitAssumed: findHeaderUnit('length') === null && lengthColumns.length.hasNumberWithoutUnit,
  };
}
