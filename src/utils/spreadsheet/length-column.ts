import { type DecimalMark, MAX_NUMBER_TEXT_LENGTH, parseNumber } from '../parse-number';
import { foldText } from '../text';
import { MAX_LENGTH_MM, roundLengthMm } from '../units';
import { convertSheetValueToMm, findUnit, type SheetUnit } from './sheet-units';
import type { Cell } from './table';

export type LengthErrorCode = 'notNumber' | 'twoNumbers' | 'date' | 'outOfRange' | 'ambiguous';

/** `lengthMm` is null for a blank cell. */
export type LengthResult = { lengthMm: number | null } | { errorCode: LengthErrorCode };

/** The value of a cell under each decimal mark. The two differ only for text like `1,250`. */
export interface NumberCell {
  text: string;
  values: Record<DecimalMark, number>;
  unit: SheetUnit | null;
}

interface LengthColumnOptions {
  /** The unit of the cells that state none. */
  unit: SheetUnit;
  /** The unit of each cell, from a unit column. It takes precedence over `unit`. */
  rowUnits?: (SheetUnit | null)[];
  /** Defaults to the longest length that can be stored. */
  maxLengthMm?: number;
  /** The user's answer. It applies only when the column's values do not settle the mark. */
  decimalMark: DecimalMark | null;
}

export interface LengthColumn {
  /** One result for each cell. */
  results: LengthResult[];
  /** The first cell whose value depends on the user's answer. */
  ambiguousCell: NumberCell | null;
  hasNumberWithoutUnit: boolean;
}

/** The most by which a length that is written with two decimals differs from the stored one. */
export const ROUNDING_TOLERANCE_MM = 5.01;
export const DECIMAL_MARKS = ['.', ','] as const;
const UNIT_SUFFIX_PATTERN = /^(.*?) ?([a-zßè]+|['’′])\.?$/i;
/** `12-May`, `12. Mai`, `janv-25`: what a spreadsheet program makes of `12/5` or `1.25`. */
export const MONTH_DATE_PATTERN =
  /^(?=.*\d)(\d{1,2}[-./ ]+)?(jan|f[eé][bv]|m[aä]r|mrz|a[pv]r|ma[iy]|jui?[nl]|aug|ao[uû]|sep|o[ck]t|nov|d[eé][cz])[a-z]*[-./ \d]*$/i;
const DATE_PATTERNS = [
  // 12/05/2026, 2026-05-12, 12.05.
  /^\d{1,4}([./-])\d{1,2}\1(\d{2}|\d{4})?( .*)?$/,
  // 3/8 and 01.05, which would otherwise parse as a fraction and a decimal.
  /^([0-3]?\d\/([0-3]?\d|20[1-4]\d)|0[1-9]\.(0[1-9]|1[0-2]))$/,
  MONTH_DATE_PATTERN,
];
/** `120/305`, `85 of 100` or `½`: a share of a reel, whose quotient is no length. */
const TWO_NUMBERS_PATTERN = /\d ?[a-z']* ?(\/| of | sur | von ) ?\d|^[¼-¾⅐-⅞]/i;
const MIXED_FRACTION_PATTERN = /^\d+[ -]\d{1,2}\/\d{1,2}(?!\d)/;

function parseText(text: string): NumberCell | LengthErrorCode {
  if (text.length > MAX_NUMBER_TEXT_LENGTH) return 'notNumber';
  if (DATE_PATTERNS.some((pattern) => pattern.test(text))) return 'date';
  if (TWO_NUMBERS_PATTERN.test(text) && !MIXED_FRACTION_PATTERN.test(text)) return 'twoNumbers';
  if (/^[-−]\d/.test(text)) return 'outOfRange';
  const [, numberText = text, suffix] = UNIT_SUFFIX_PATTERN.exec(text) ?? [];
  const unit = suffix === undefined ? null : findUnit(foldText(suffix));
  if (suffix !== undefined && unit === null) return 'notNumber';

  const [pointValue, commaValue] = DECIMAL_MARKS.map((decimalMark) => {
    const parsed = parseNumber(numberText, { decimalMark });
    if (parsed.status === 'ambiguous') return parsed.groupedValue;
    return parsed.status === 'valid' ? parsed.value : undefined;
  });
  if (pointValue === undefined || commaValue === undefined) return 'notNumber';
  return { text: numberText, values: { '.': pointValue, ',': commaValue }, unit };
}

/** A typed number has no text, so it says nothing about the decimal mark of the text cells. */
function createTypedNumber(value: number, unit: SheetUnit | null): NumberCell {
  return { text: '', values: { '.': value, ',': value }, unit };
}

export function parseNumberCell(cell: Cell): NumberCell | LengthErrorCode | 'blank' {
  if (cell instanceof Date) return 'date';
  if (typeof cell === 'number') return createTypedNumber(cell, null);
  if (typeof cell === 'string') return cell === '' ? 'blank' : parseText(cell);
  const unitText = cell.text.replace(/[\d\s.,-]/g, '');
  const unit = findUnit(foldText(unitText));
  return unitText !== '' && unit === null ? 'notNumber' : createTypedNumber(cell.value, unit);
}

/** `12,5` and `1.250,5` show a decimal comma, and so does `1.250.000`. `1,250` shows neither. */
function findCellDecimalMark({ text, values }: NumberCell): DecimalMark | null {
  const marks = text.replace(/[^.,]/g, '');
  if (marks === '' || values['.'] !== values[',']) return null;
  if (marks.endsWith('..')) return ',';
  if (marks.endsWith(',,')) return '.';
  return marks.endsWith(',') ? ',' : '.';
}

/** Returns null when the cells show no decimal mark, or both. */
function findColumnDecimalMark(numberCells: NumberCell[]): DecimalMark | null {
  const marks = new Set(numberCells.map(findCellDecimalMark));
  if (marks.has('.') === marks.has(',')) return null;
  return marks.has('.') ? '.' : ',';
}

export function parseLengthColumn(cells: Cell[], options: LengthColumnOptions): LengthColumn {
  const { maxLengthMm = MAX_LENGTH_MM } = options;
  const parsedCells = cells.map((cell, index) => {
    const parsedCell = parseNumberCell(cell);
    if (typeof parsedCell === 'string') return parsedCell;
    return { ...parsedCell, unit: parsedCell.unit ?? options.rowUnits?.[index] ?? null };
  });
  const numberCells = parsedCells.filter((cell) => typeof cell !== 'string');
  const columnMark = findColumnDecimalMark(numberCells);

  /** Lists the distinct lengths in range, under `decimalMark` or, when it is null, either mark. */
  function listLengthsMm({ values, unit }: NumberCell, decimalMark: DecimalMark | null): number[] {
    const candidates = decimalMark ? [values[decimalMark]] : [...new Set(Object.values(values))];
    return candidates
      .map((value) => roundLengthMm(convertSheetValueToMm(value, unit ?? options.unit)))
      .filter((lengthMm) => lengthMm >= 0 && lengthMm <= maxLengthMm + ROUNDING_TOLERANCE_MM)
      .map((lengthMm) => Math.min(lengthMm, maxLengthMm));
  }

  const results = parsedCells.map((cell): LengthResult => {
    if (cell === 'blank') return { lengthMm: null };
    if (typeof cell === 'string') return { errorCode: cell };
    const [lengthMm, otherLengthMm] = listLengthsMm(cell, columnMark ?? options.decimalMark);
    if (lengthMm === undefined) return { errorCode: 'outOfRange' };
    return otherLengthMm === undefined ? { lengthMm } : { errorCode: 'ambiguous' };
  });
  return {
    results,
    ambiguousCell: numberCells.find((cell) => listLengthsMm(cell, columnMark).length > 1) ?? null,
    hasNumberWithoutUnit: numberCells.some(({ unit }) => unit === null),
  };
}
