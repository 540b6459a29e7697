export const MAX_ROW_COUNT = 20_000;
export const MAX_FILE_MEGABYTES = 10;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
/** The header is searched for in this many non-blank rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;

/** CSV yields only strings. A workbook also has typed numbers and dates. Blank is `''`. */
export type Cell = string | number | Date;

export interface TableRow {
  /** The 1-based line of a CSV file, or the row number of a worksheet. */
  line: number;
  cells: Cell[];
}

/** The non-blank rows of a CSV file or of one worksheet. */
export interface Table {
  name: string;
  rows: TableRow[];
}

type FileErrorCode =
  'tooLarge' | 'tooManyRows' | 'notUtf8' | 'invalidQuotes' | 'invalidWorkbook' | 'empty';

/** The whole file is rejected. */
export class ImportFileError extends Error {
  constructor(
    readonly code: FileErrorCode,
    readonly line?: number,
  ) {
    super(`Import file rejected with code ${code}${line === undefined ? '' : ` at line ${line}`}`);
  }
}

export function hasContent({ cells }: TableRow): boolean {
  return cells.some((cell) => cell !== '');
}

/** Returns a blank cell when `columnIndex` is undefined or past the end of `row`. */
export function getCell(row: TableRow, columnIndex: number | undefined): Cell {
  return columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
}
