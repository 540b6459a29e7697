import { foldText } from '../text';
import { type FieldFinder, isNumeric, MIN_HEADER_SCORE, scoreHeaderRow } from './header';
import { type HeaderRows, readHeaderRows } from './header-rows';
import { findUnit, type SheetUnit } from './sheet-units';
import {
  type Cell,
  formatCell,
  getCellText,
  HEADER_SEARCH_ROW_COUNT,
  isFilled,
  type Table,
  type TableRow,
} from './table';

/** The data rows under one header. */
export interface Sheet extends Table {
  /** One entry for each column. All are blank when the table has no header. */
  headers: string[];
  /** The unit that a title row states, as in `All lengths in feet`. */
  titleUnit: SheetUnit | null;
}

const TITLE_UNIT_PATTERN = /(?:\b(?:in|en) |\()([a-z]+)\b/g;

function findTitleUnit(titleRows: TableRow[]): SheetUnit | null {
  const title = foldText(titleRows.flatMap(({ cells }) => cells.map(formatCell)).join(' '));
  const units = [...title.matchAll(TITLE_UNIT_PATTERN)].map(([, word = '']) => findUnit(word));
  return units.find((unit) => unit === 'm' || unit === 'ft') ?? null;
}

/** Without a known header, the table starts at the first row that has several cells. */
function findUnknownHeader(rows: TableRow[]): HeaderRows {
  const startIndex = Math.max(
    0,
    rows.findIndex(({ cells }) => cells.filter(isFilled).length >= 2),
  );
  const cells = rows[startIndex]?.cells ?? [];
  return cells.some(isNumeric)
    ? { labels: cells.map(() => ''), startIndex, endIndex: startIndex }
    : { labels: cells.map(formatCell), startIndex, endIndex: startIndex + 1 };
}

/** Lists the row that names the most fields, and the rows that resemble it. */
function listHeaders(rows: TableRow[], findField: FieldFinder): HeaderRows[] {
  const leadingRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const scores = leadingRows.map(({ cells }) => scoreHeaderRow(cells, findField));
  const maxScore = Math.max(0, ...scores);
  if (maxScore < MIN_HEADER_SCORE) return [findUnknownHeader(leadingRows)];

  const minScore = Math.max(MIN_HEADER_SCORE, Math.ceil(maxScore / 2));
  const bestIndex = scores.indexOf(maxScore);
  const bestLabels = new Set(rows[bestIndex]?.cells.filter(isFilled));
  const isSimilarHeader = (cells: Cell[]): boolean =>
    cells.some((cell) => bestLabels.has(cell)) &&
    !cells.some(isNumeric) &&
    scoreHeaderRow(cells, findField) >= minScore;

  const headers: HeaderRows[] = [];
  rows.forEach(({ cells }, rowIndex) => {
    if (rowIndex < (headers.at(-1)?.endIndex ?? 0)) return;
    if (rowIndex === bestIndex || isSimilarHeader(cells))
      headers.push(readHeaderRows(rows, rowIndex, findField));
  });
  return headers;
}

/**
 * Drops the title rows of `table` and splits it at its headers. The result has one sheet unless a
 * later header differs from the first.
 */
export function splitIntoSheets({ worksheetName, rows }: Table, findField: FieldFinder): Sheet[] {
  const headers = listHeaders(rows, findField);
  const titleUnit = findTitleUnit(rows.slice(0, headers[0]?.startIndex));
  const sheetsByHeader = new Map<string, Sheet>();
  headers.forEach(({ labels, endIndex }, index) => {
    const key = labels.join('\n').trimEnd();
    const sheet = sheetsByHeader.get(key) ?? {
      worksheetName,
      headers: labels,
      titleUnit,
      rows: [],
    };
    sheetsByHeader.set(key, sheet);
    for (const row of rows.slice(endIndex, headers[index + 1]?.startIndex)) {
      sheet.rows.push(row);
      // In a CSV file, a row that is longer than its header is malformed.
      while (worksheetName !== null && sheet.headers.length < row.cells.length) {
        sheet.headers.push('');
      }
    }
  });
  return [...sheetsByHeader.values()].filter((sheet) => sheet.rows.length > 0);
}

/** An unquoted `212,5` in a comma-separated file is two cells, and would read as 212. */
export function hasShiftedCells(
  row: TableRow,
  { headers }: Sheet,
  lengthIndex: number | undefined,
): boolean {
  if (row.cells.length <= headers.length) return false;
  const isLengthSplit = lengthIndex !== undefined && /^\d/.test(getCellText(row, lengthIndex + 1));
  return isLengthSplit || row.cells.slice(headers.length).some(isFilled);
}
