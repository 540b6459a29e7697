// The cells that describe a reel or a run, and that do not always mean what they contain.
import type { ColumnIndexes } from './header';
import { MONTH_DATE_PATTERN } from './length-column';
import { getCell, getCellText, type TableRow } from './table';

/** Returns `''` for a text that stands for a blank cell. */
export function removePlaceholder(text: string): string {
  return text.replace(/^([-–—]|n\/a)$/i, '');
}

/** A spreadsheet program turns the size `12/2` or the reference `3-4` into a date. */
export function findDateField<Field extends string>(
  row: TableRow,
  columns: ColumnIndexes<NoInfer<Field>>,
  fields: readonly Field[],
): Field | undefined {
  return fields.find((field) => {
    const isDateText =
      field === 'size' && MONTH_DATE_PATTERN.test(getCellText(row, columns[field]));
    return isDateText || getCell(row, columns[field]) instanceof Date;
  });
}
