import {
  type CellObject,
  type DenseWorkSheet,
  type Range,
  read,
  utils,
} from '@e965/xlsx/dist/xlsx.mini.min.js';
import { type Unzipped, unzipSync, zipSync } from 'fflate';

import { unescapeCellText } from './cell-text';
import {
  type Cell,
  getCell,
  HEADER_SEARCH_ROW_COUNT,
  ImportFileError,
  isFilled,
  MAX_COLUMN_COUNT,
  MAX_FILE_BYTES,
  MAX_TABLE_ROW_COUNT,
  type Table,
  type TableRow,
} from './table';

/** Enough for the XML of `MAX_ROW_COUNT` rows of about 30 columns. */
const MAX_XML_BYTES = 3 * MAX_FILE_BYTES;
/** A cell takes four tags or more. */
const MAX_TAG_COUNT = 4_000_000;
const TAG_START_BYTE = '<'.charCodeAt(0);
const MAX_MERGED_CELL_COUNT = 1_000_000;
const ERROR_CELL_TEXT = '#ERROR';
/** Matches a displayed number that has more than digits and separators, or has leading zeros. */
const MEANINGFUL_FORMAT_PATTERN = /[^\d\s.,()E+-]|^0\d/;

/** Checks each declared size before inflating. fflate writes no more than the declared size. */
function unzipXmlEntries(bytes: Uint8Array): Unzipped {
  let totalBytes = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name) || /^xl\/(charts|drawings)\//.test(name)) return false;
      totalBytes += originalSize;
      if (totalBytes > MAX_XML_BYTES) throw new ImportFileError('tooLarge');
      return true;
    },
  });
}

function convertToCell(cell: CellObject | undefined): Cell {
  if (cell?.t === 'e') return ERROR_CELL_TEXT;
  if (cell?.v === undefined) return '';
  const { v: value, z: format = 'General' } = cell;
  if (value instanceof Date) return value;
  if (typeof value !== 'number') return unescapeCellText(String(value));
  if (format === 'General') return value;
  const text = unescapeCellText(utils.format_cell(cell));
  return MEANINGFUL_FORMAT_PATTERN.test(text) ? { value, text } : value;
}

/** Copies the value of each merged cell to the later rows that it spans. */
function fillMergedCells(rows: TableRow[], merges: Range[]): void {
  const cellCount = merges.reduce(
    (sum, { s: start, e: end }) => sum + Math.abs(end.r - start.r),
    0,
  );
  if (cellCount > MAX_MERGED_CELL_COUNT) throw new ImportFileError('tooLarge');

  const rowsByIndex = new Map(rows.map((row) => [row.line - 1, row]));
  for (const { s: start, e: end } of merges) {
    const firstRow = rowsByIndex.get(start.r);
    const cell = firstRow ? getCell(firstRow, start.c) : '';
    if (!isFilled(cell)) continue;
    for (let rowIndex = start.r + 1; rowIndex <= end.r; rowIndex += 1) {
      const row = rowsByIndex.get(rowIndex);
      if (!row) continue;
      while (row.cells.length < start.c) row.cells.push('');
      row.cells[start.c] = cell;
      (row.mergedColumnIndexes ??= []).push(start.c);
    }
  }
}

function convertToRows(worksheet: DenseWorkSheet): TableRow[] {
  const rows: TableRow[] = [];
  // The array is sparse, and `forEach` skips its holes.
  worksheet['!data'].forEach((cellObjects = [], rowIndex) => {
    const line = rowIndex + 1;
    if (cellObjects.length > MAX_COLUMN_COUNT) throw new ImportFileError('tooManyColumns', line);
    const cells = Array.from(cellObjects, convertToCell);
    if (!cells.some(isFilled)) return;
    if (line > MAX_TABLE_ROW_COUNT) throw new ImportFileError('tooManyRows');
    rows.push({ line, cells });
  });
  fillMergedCells(rows, (worksheet['!merges'] ?? []) as Range[]);
  return rows;
}

/** Reads the first `rowCount` rows of each visible worksheet, or all rows when it is undefined. */
function readTables(archive: Uint8Array, rowCount?: number): Table[] {
  const workbook = read(archive, {
    type: 'array',
    dense: true,
    sheetRows: rowCount,
    cellDates: true,
    cellNF: true,
    cellFormula: false,
    cellHTML: false,
    cellText: false,
  });
  return workbook.SheetNames.flatMap((worksheetName, index) => {
    if (workbook.Workbook?.Sheets?.[index]?.Hidden) return [];
    const worksheet = workbook.Sheets[worksheetName] as DenseWorkSheet | undefined;
    // SheetJS omits a worksheet that it cannot parse.
    if (!worksheet) throw new ImportFileError('invalidWorkbook');
    return worksheet['!type'] === 'chart' ? [] : { worksheetName, rows: convertToRows(worksheet) };
  });
}

/** Rejects an oversized workbook in a fraction of the time that a full read takes. */
function assertWithinLimits(archive: Uint8Array): void {
  let tagCount = 0;
  let offset = archive.indexOf(TAG_START_BYTE);
  while (offset >= 0) {
    tagCount += 1;
    if (tagCount > MAX_TAG_COUNT) throw new ImportFileError('tooLarge');
    offset = archive.indexOf(TAG_START_BYTE, offset + 1);
  }
  readTables(archive, MAX_TABLE_ROW_COUNT + HEADER_SEARCH_ROW_COUNT);
}

export function parseWorkbook(bytes: Uint8Array): Table[] {
  try {
    // SheetJS inflates without a size limit, so it is given an archive of uncompressed entries.
    const entries = unzipXmlEntries(bytes);
    if (!Object.keys(entries).some((name) => /^xl\/workbook.*\.xml$/.test(name))) {
      throw new ImportFileError('unsupportedFormat');
    }
    const archive = zipSync(entries, { level: 0 });
    if (archive.length > MAX_FILE_BYTES) assertWithinLimits(archive);
    return readTables(archive);
  } catch (error) {
    throw error instanceof ImportFileError ? error : new ImportFileError('invalidWorkbook');
  }
}
