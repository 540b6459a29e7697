import { type ColumnIndexes, DETAIL_FIELDS } from './columns';
import { getCell, type TableRow } from './table';

const TOTAL_WORD =
  '(grand |sub[ -]?|sous[ -])?totals?|totaux|sum|somme|(gesamt|zwischen)?(summe|ergebnis)|(ins)?gesamt(länge)?';
/** `Total`, `Total length (m):`, `Total général` */
const TOTAL_LABEL_PATTERN = new RegExp(
  `^(${TOTAL_WORD})( length| stock| g[eé]n[eé]ral)?( ?\\(.*\\))? ?:?$`,
  'i',
);
/** `Total Van 2`, `Van 2 total` */
const SUBTOTAL_LABEL_PATTERN = new RegExp(`^(${TOTAL_WORD})\\b|\\b(${TOTAL_WORD}) ?:?$`, 'i');

/** `possibleTotal` is a row whose name could be a subtotal's label as well as a reel's name. */
export function classifyRow(
  row: TableRow,
  columns: ColumnIndexes,
): 'reel' | 'total' | 'possibleTotal' {
  if (getCell(row, columns.id) !== '') return 'reel';
  const name = String(getCell(row, columns.name));
  const detailCount = DETAIL_FIELDS.filter((field) => getCell(row, columns[field]) !== '').length;

  if (name === '') {
    const hasLabel = row.cells.some((cell) => SUBTOTAL_LABEL_PATTERN.test(String(cell)));
    return hasLabel && detailCount <= 1 ? 'total' : 'reel';
  }
  if (TOTAL_LABEL_PATTERN.test(name) && detailCount <= 2) {
    return detailCount === 1 ? 'total' : 'possibleTotal';
  }
  return SUBTOTAL_LABEL_PATTERN.test(name) && detailCount === 1 ? 'possibleTotal' : 'reel';
}
