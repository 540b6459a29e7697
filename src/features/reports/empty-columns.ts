import type { TableBlock } from './report';

/** Removes the columns in which every cell is null. */
export function removeEmptyColumns(table: TableBlock): TableBlock {
  const { columns, rows } = table;
  const isFilled = columns.map((_, index) => rows.some(({ cells }) => cells[index] !== null));
  return {
    ...table,
    columns: columns.filter((_, index) => isFilled[index]),
    rows: rows.map((row) => ({ ...row, cells: row.cells.filter((_, index) => isFilled[index]) })),
  };
}
