import { type ColumnIndexes, countMatchedColumns, matchColumns, parseHeader } from './columns';
import { type Cell, getCell, HEADER_SEARCH_ROW_COUNT, type Table, type TableRow } from './table';

/** A table split into its header and its data rows. */
export interface StockSheet extends Table {
  /** One entry for each column. All are blank when the table has no header. */
  headers: string[];
  matchedColumns: ColumnIndexes;
}

function listFilledCells({ cells }: TableRow): Cell[] {
  return cells.filter((cell) => cell !== '');
}

function hasNumber({ cells }: TableRow): boolean {
  return cells.some((cell) => typeof cell !== 'string' || /^\d/.test(cell));
}

function isUnitRow(row: TableRow): boolean {
  return listFilledCells(row).every((cell) => parseHeader(cell).key === 'UNIT');
}

/** Returns the index of the first data row, and the header row above it if there is one. */
function findHeader(rows: TableRow[]): { headerRow?: TableRow; dataIndex: number } {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const matchCounts = candidates.map(({ cells }) => countMatchedColumns(cells));
  const maxMatchCount = Math.max(...matchCounts);
  if (maxMatchCount >= 2) {
    const headerIndex = matchCounts.indexOf(maxMatchCount);
    return { headerRow: rows[headerIndex], dataIndex: headerIndex + 1 };
  }
  // No known header: the table starts at the first row with several cells.
  const startIndex = Math.max(
    0,
    candidates.findIndex((row) => listFilledCells(row).length >= 2),
  );
  const startRow = rows[startIndex];
  return startRow && hasNumber(startRow)
    ? { dataIndex: startIndex }
    : { headerRow: startRow, dataIndex: startIndex + 1 };
}

/** Drops title rows and repeated headers, and merges a row of units into the header. */
export function buildStockSheet({ name, rows }: Table): StockSheet {
  const { headerRow, dataIndex } = findHeader(rows);
  const firstRow = rows[dataIndex];
  const labels = headerRow?.cells.map(String) ?? firstRow?.cells.map(() => '') ?? [];
  const unitRow = firstRow && isUnitRow(firstRow) ? firstRow : null;
  const headers = labels.map((label, index) => {
    const unit = unitRow && parseHeader(getCell(unitRow, index)).unit;
    return unit ? `${label} (${unit})` : label;
  });
  const isRepeatedHeader = (row: TableRow): boolean =>
    labels.every((label, index) => getCell(row, index) === label);

  return {
    name,
    headers,
    matchedColumns: matchColumns(headers),
    rows: rows.slice(dataIndex).filter((row) => row !== unitRow && !isRepeatedHeader(row)),
  };
}
