export const MAX_ROW_COUNT = 20_000;
/** Columns A to ZZ. */
export const MAX_COLUMN_COUNT = 702;
export const MAX_FILE_MEGABYTES = 10;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
/** The header is searched for in this many non-blank rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;
/** The data rows, and the title and header rows above them. */
export const MAX_TABLE_ROW_COUNT = MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;

/** A workbook's number whose display format adds meaning: `500 ft`, `40%`, `00731`. */
export interface FormattedNumber {
  value: number;
  text: string;
}

/** CSV yields only strings. A workbook also has typed numbers and dates. Blank is `''`. */
export type Cell = string | number | Date | FormattedNumber;

export interface TableRow {
  /** The 1-based line of a CSV file, or the row number of a worksheet. */
  line: number;
  cells: Cell[];
  /** The columns whose value comes from a merged cell that starts in an earlier row. */
  mergedColumnIndexes?: number[];
}

/** The non-blank rows of a CSV file or of one worksheet. */
export interface Table {
  /** Null for a CSV file. */
  worksheetName: string | null;
  rows: TableRow[];
}

export interface RowPosition {
  /** Null for a CSV file. */
  worksheetName: string | null;
  line: number;
}

type FileErrorCode =
  | 'tooLarge'
  | 'tooManyRows'
  | 'tooManyColumns'
  | 'lineTooLong'
  | 'invalidQuotes'
  | 'invalidWorkbook'
  | 'unsupportedFormat'
  | 'empty';

/** The whole file is rejected. */
export class ImportFileError extends Error {
  constructor(
    readonly code: FileErrorCode,
    readonly line?: number,
  ) {
    super(`Import file rejected with code ${code}${line === undefined ? '' : ` at line ${line}`}`);
  }
}

export function isFilled(cell: Cell): boolean {
  return cell !== '';
}

/** Returns a blank cell when `columnIndex` is undefined or outside `row`. */
export function getCell(row: TableRow, columnIndex: number | undefined): Cell {
  return columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
}

export function formatCell(cell: Cell): string {
  // A workbook's dates are read as UTC.
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '';
  return typeof cell === 'object' ? cell.text : String(cell);
}

export function getCellText(row: TableRow, columnIndex: number | undefined): string {
  return formatCell(getCell(row, columnIndex));
}

/** Lists the texts of a column's non-blank cells. */
export function listColumnTexts(rows: TableRow[], columnIndex: number): string[] {
  return rows.map((row) => getCellText(row, columnIndex)).filter(isFilled);
}

/** Returns true when more than half of `items` satisfy `predicate`. */
export function isMajority<Item>(items: Item[], predicate: (item: Item) => boolean): boolean {
  return items.filter(predicate).length > items.length / 2;
}
