import type { ColumnIndexes } from '@/utils/spreadsheet/header';

export const DETAIL_FIELDS = ['name', 'reference', 'cableType', 'location'] as const;

/** The fields from which a row's length and its number of reels follow. */
export const LENGTH_SOURCE_FIELDS = [
  'length',
  'totalLength',
  'used',
  'count',
  'innerMark',
  'outerMark',
] as const;

/** Every field, in the order in which the preview lists them. */
export const FIELDS = [
  ...DETAIL_FIELDS,
  ...LENGTH_SOURCE_FIELDS,
  'unit',
  'cores',
  'size',
  'color',
  'note',
  'marginBelow',
  'marginAbove',
  'marginBasis',
  'date',
  'archived',
  'id',
] as const;

export type Field = (typeof FIELDS)[number];

export type StockColumns = ColumnIndexes<Field>;

/** `used` comes off the length, and `totalLength` is shared by the row's `count` reels. */
export type LengthSource = ColumnIndexes<(typeof LENGTH_SOURCE_FIELDS)[number]>;

/** As the index of `location`, it stands for the name of the row's worksheet. */
export const WORKSHEET_NAME_INDEX = -1;

export function hasLengthSource(source: LengthSource): boolean {
  const hasMarks = source.innerMark !== undefined && source.outerMark !== undefined;
  return hasMarks || (source.length ?? source.totalLength) !== undefined;
}

export function replaceLengthSource(columns: StockColumns, source: LengthSource): StockColumns {
  const nextColumns = { ...columns };
  for (const field of LENGTH_SOURCE_FIELDS) delete nextColumns[field];
  return { ...nextColumns, ...source };
}

/** Assigns a column to `field`, and clears the parts of the length source that then conflict. */
export function setColumn(
  columns: StockColumns,
  field: Field,
  columnIndex: number | undefined,
): StockColumns {
  if (columns[field] === columnIndex) return columns;
  const nextColumns = { ...columns };
  const isNewLength = (field === 'length' || field === 'totalLength') && columnIndex !== undefined;
  for (const otherField of LENGTH_SOURCE_FIELDS) {
    const isOfOldLength = isNewLength && ['length', 'totalLength', 'used'].includes(otherField);
    if (isOfOldLength || columns[otherField] === columnIndex) delete nextColumns[otherField];
  }
  return { ...nextColumns, [field]: columnIndex };
}
