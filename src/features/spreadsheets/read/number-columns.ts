import type { Header } from '@/utils/spreadsheet/header';
import { parseLengthColumn, parseNumberCell } from '@/utils/spreadsheet/length-column';
import type { SheetUnit } from '@/utils/spreadsheet/sheet-units';
import {
  type Cell,
  formatCell,
  getCell,
  isFilled,
  isMajority,
  type TableRow,
} from '@/utils/spreadsheet/table';

import type { StockColumns } from './fields';
import {
  findLengthKind,
  type LengthKind,
  type MarkHeader,
  parseMarkHeader,
} from './length-headers';

/** One value for each sampled row, in mm. Null where the row has none. */
export type SampleLengths = (number | null)[];

/** A column whose header suggests lengths, marks or numbers of reels, and what its values show. */
export interface NumberColumn {
  index: number;
  kind: LengthKind | null;
  mark: MarkHeader | null;
  /** True when the header or a cell states a length unit. */
  hasUnit: boolean;
  /** False when the cells are blank, words, prices, weights or dates. */
  hasAmounts: boolean;
  /** The numbers as they are written. */
  values: number[];
  lengthsMm: SampleLengths;
}

const OTHER_AMOUNT_PATTERN =
  /[€$£]|(eur|usd|gbp|chf|kg|lbs?|\d ?(a|k?v))\b|^\d{1,4}([./-])\d{1,2}\3\d{2,4}\b/i;
/** Lengths within 1% or half a metre count as equal, because each column is rounded. */
const RELATIVE_TOLERANCE = 0.01;
const ABSOLUTE_TOLERANCE_MM = 500;

export function areLengthsClose(firstMm: number, secondMm: number): boolean {
  const toleranceMm = Math.max(ABSOLUTE_TOLERANCE_MM, firstMm * RELATIVE_TOLERANCE);
  return Math.abs(firstMm - secondMm) <= toleranceMm;
}

/** Combines the values of the rows that have one in both columns. */
export function combineLengths<Result>(
  first: SampleLengths,
  second: SampleLengths,
  combine: (firstMm: number, secondMm: number) => Result,
): (Result | null)[] {
  return first.map((firstMm, index) => {
    const secondMm = second[index] ?? null;
    return firstMm === null || secondMm === null ? null : combine(firstMm, secondMm);
  });
}

/** Returns the unit that all the length headers which state one agree on, or null. */
export function findSharedUnit(headers: Header[]): SheetUnit | null {
  const lengthHeaders = headers.filter(
    (header) => findLengthKind(header) ?? parseMarkHeader(header),
  );
  const [unit = null, otherUnit] = new Set(lengthHeaders.flatMap((header) => header.unit ?? []));
  return otherUnit ? null : unit;
}

function describeCells(
  cells: Cell[],
  unit: SheetUnit,
): Pick<NumberColumn, 'hasUnit' | 'hasAmounts' | 'values' | 'lengthsMm'> {
  const texts = cells.filter(isFilled).map(formatCell);
  const numberCells = cells.map(parseNumberCell).filter((cell) => typeof cell !== 'string');
  const { results } = parseLengthColumn(cells, {
    unit,
    // Where the column does not settle it, a mark before three digits is taken to group them.
    decimalMark: texts.some((text) => text.includes('.')) ? ',' : '.',
    maxLengthMm: Infinity,
  });
  return {
    hasUnit: numberCells.some((cell) => cell.unit !== null),
    hasAmounts:
      texts.some((text) => /\d/.test(text)) &&
      !isMajority(texts, (text) => OTHER_AMOUNT_PATTERN.test(text)),
    values: numberCells.map(({ values }) => Math.max(values['.'], values[','])),
    lengthsMm: results.map((result) => ('lengthMm' in result ? result.lengthMm : null)),
  };
}

/** Lists the number columns among those that `detailColumns` leaves free. */
export function listNumberColumns(
  headers: Header[],
  rows: TableRow[],
  detailColumns: StockColumns,
): NumberColumn[] {
  const takenIndexes = new Set(Object.values(detailColumns));
  const sharedUnit = findSharedUnit(headers) ?? 'm';
  return headers.flatMap((header, index) => {
    const kind = findLengthKind(header);
    const mark = parseMarkHeader(header);
    if (takenIndexes.has(index) || (kind === null && mark === null)) return [];
    const cells = rows.map((row) => getCell(row, index));
    const description = describeCells(cells, header.unit ?? sharedUnit);
    const filledCells = cells.filter(isFilled);
    if (kind === 'unknown' && description.values.length <= filledCells.length / 2) return [];
    const isPercentage = isMajority(filledCells, (cell) => formatCell(cell).includes('%'));
    return {
      ...description,
      index,
      mark,
      kind: isPercentage ? 'percentage' : kind,
      hasUnit: header.unit !== null || description.hasUnit,
    };
  });
}
