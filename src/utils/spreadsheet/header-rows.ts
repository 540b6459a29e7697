import { type FieldFinder, isNumeric, parseHeader, scoreHeaderRow } from './header';
import { type Cell, formatCell, isFilled, type TableRow } from './table';

/** A header of one or more rows. */
export interface HeaderRows {
  labels: string[];
  startIndex: number;
  /** The index of the row after the header. */
  endIndex: number;
}

/** A `FieldFinder` names each kind of length column with this prefix. */
export const LENGTH_FIELD_PREFIX = 'length';

function isTextField(label: string, findField: FieldFinder): boolean {
  const field = findField(parseHeader(label));
  return field !== null && !field.startsWith(LENGTH_FIELD_PREFIX);
}

/** Joins two header rows. An upper label also spans the blank cells to its right. */
function joinLabels(upperCells: Cell[], lowerCells: Cell[], findField: FieldFinder): string[] {
  let groupLabel = '';
  return Array.from({ length: Math.max(upperCells.length, lowerCells.length) }, (_, index) => {
    const upperLabel = formatCell(upperCells[index] ?? '');
    const lowerLabel = formatCell(lowerCells[index] ?? '');
    if (lowerLabel === '' || lowerLabel === upperLabel) {
      groupLabel = '';
      return upperLabel;
    }
    groupLabel = upperLabel || groupLabel;
    const joinedLabel = `${groupLabel} ${lowerLabel}`.trim();
    const labels = parseHeader(lowerLabel).unit ? [upperLabel] : [lowerLabel, upperLabel];
    return [joinedLabel, ...labels].find((label) => isTextField(label, findField)) ?? joinedLabel;
  });
}

/** Recognizes the lower row of a header: units, or labels such as `Delivered` and `Remaining`. */
function isSubheader({ cells }: TableRow, labels: string[], findField: FieldFinder): boolean {
  if (cells.some(isNumeric)) return false;
  const joinedLabels = joinLabels(labels, cells, findField);
  const columns = cells
    .map((cell, index) => ({ upperLabel: labels[index] ?? '', text: formatCell(cell) }))
    .filter(({ text }) => text !== '');
  const unknownColumns = columns.filter(
    ({ upperLabel, text }) =>
      upperLabel !== '' &&
      findField(parseHeader(text)) === null &&
      !isTextField(`${upperLabel} ${text}`, findField),
  );
  return (
    unknownColumns.length <= columns.length / 2 &&
    // Unknown text under `Name` or `Location` is a value.
    !unknownColumns.some(({ upperLabel }) => isTextField(upperLabel, findField)) &&
    scoreHeaderRow(joinedLabels, findField) >= scoreHeaderRow(labels, findField)
  );
}

/** Tells the upper row of a header from a title, which is one text or pairs like `Site:`. */
function isGroupHeader({ cells }: TableRow, labels: string[], findField: FieldFinder): boolean {
  if (cells.some((cell) => isNumeric(cell) || formatCell(cell).includes(':'))) return false;
  const laterCells = cells.slice(labels.findIndex(isFilled) + 1);
  const joinedLabels = joinLabels(cells, labels, findField);
  return (
    scoreHeaderRow(laterCells, findField) > 0 &&
    scoreHeaderRow(joinedLabels, findField) >= scoreHeaderRow(labels, findField)
  );
}

/** Extends the header at `rowIndex` with the rows above and below that belong to it. */
export function readHeaderRows(
  rows: TableRow[],
  rowIndex: number,
  findField: FieldFinder,
): HeaderRows {
  const [rowAbove, row, rowBelow] = [rows[rowIndex - 1], rows[rowIndex], rows[rowIndex + 1]];
  const header = {
    labels: row?.cells.map(formatCell) ?? [],
    startIndex: rowIndex,
    endIndex: rowIndex + 1,
  };
  const isAdjacent = rowAbove !== undefined && rowAbove.line + 1 === row?.line;
  if (isAdjacent && isGroupHeader(rowAbove, header.labels, findField)) {
    header.labels = joinLabels(rowAbove.cells, header.labels, findField);
    header.startIndex -= 1;
  }
  if (rowBelow && isSubheader(rowBelow, header.labels, findField)) {
    header.labels = joinLabels(header.labels, rowBelow.cells, findField);
    header.endIndex += 1;
  }
  return header;
}
