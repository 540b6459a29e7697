import type { Reel } from '@/utils/database/schema/reels';
import { joinCableType } from '@/utils/spreadsheet/cable-type';
import { findDateField, removePlaceholder } from '@/utils/spreadsheet/detail-cells';
import { parseJacketColor } from '@/utils/spreadsheet/jacket-color';
import type { Sheet } from '@/utils/spreadsheet/sheet';
import { getCellText, type TableRow } from '@/utils/spreadsheet/table';
import { truncateText } from '@/utils/text';
import { MAX_TEXT_LENGTHS } from '@/utils/text-fields';

import { DETAIL_FIELDS, type Field, type StockColumns, WORKSHEET_NAME_INDEX } from './fields';
import type { Problem } from './row-problem';

/** Null stands for a blank cell or a missing column. */
export interface RowDetails extends Pick<
  Reel,
  'reference' | 'cableType' | 'location' | 'color' | 'note'
> {
  id: string | null;
  name: string | null;
  /** The text of a colour that no reel can have. */
  unknownColor: string | null;
  isNoteShortened: boolean;
  isArchived: boolean | null;
}

const YES_PATTERN = /^(yes|y|oui|ja|true|vrai|wahr|x|1|archived|archivé|archiviert)$/i;
/** An export leaves the cell blank for a reel that is not archived. */
const NO_PATTERN = /^(no|n|non|nein|false|faux|falsch|0|)$/i;

function parseYesNo(text: string): boolean | null {
  if (YES_PATTERN.test(text)) return true;
  return NO_PATTERN.test(text) ? false : null;
}

export function parseRowDetails(
  row: TableRow,
  sheet: Sheet,
  columns: StockColumns,
): RowDetails | Problem {
  const dateField = findDateField(row, columns, [...DETAIL_FIELDS, 'cores', 'size']);
  if (dateField)
    return { code: 'date', field: dateField, text: getCellText(row, columns[dateField]) };

  const getText = (field: Field): string =>
    columns[field] === WORKSHEET_NAME_INDEX
      ? (sheet.worksheetName?.trim() ?? '')
      : getCellText(row, columns[field]);
  const getValue = (field: Field): string => removePlaceholder(getText(field));
  const [cores, size, colorText] = [getValue('cores'), getValue('size'), getValue('color')];
  // A size alone would make one cable type of every 2.5 mm² cable.
  const type = getValue('cableType') || (cores || size ? getText('name') : '');
  const sizeHeader = sheet.headers[columns.size ?? -1] ?? '';
  const texts = {
    name: getText('name') || null,
    reference: getValue('reference') || null,
    cableType: joinCableType({ type, cores, size, sizeHeader }) || null,
    location: getValue('location') || null,
  };
  for (const field of DETAIL_FIELDS) {
    const limit = MAX_TEXT_LENGTHS[field];
    if ((texts[field]?.length ?? 0) > limit) return { code: 'tooLong', field, limit };
  }

  const color = parseJacketColor(colorText);
  const note = getText('note');
  const isNoteShortened = note.length > MAX_TEXT_LENGTHS.note;
  return {
    ...texts,
    id: getText('id') || null,
    color,
    unknownColor: color ? null : colorText || null,
    note: isNoteShortened ? `${truncateText(note, MAX_TEXT_LENGTHS.note - 1)}…` : note || null,
    isNoteShortened,
    isArchived: columns.archived === undefined ? null : parseYesNo(getText('archived')),
  };
}

/** Returns the name that a new reel gets from `details`, or null when nothing can name it. */
export function findReelName({ name, cableType, reference }: RowDetails): string | null {
  return name ?? cableType ?? reference;
}
