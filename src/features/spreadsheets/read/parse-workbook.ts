import { strFromU8, type Unzipped, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { unescapeCellText } from '../cell-text';
import {
  type Cell,
  hasContent,
  HEADER_SEARCH_ROW_COUNT,
  ImportFileError,
  MAX_FILE_BYTES,
  MAX_ROW_COUNT,
  type Table,
} from './table';

/** Enough for the XML of `MAX_ROW_COUNT` rows of about 30 columns. */
const MAX_XML_BYTES = 3 * MAX_FILE_BYTES;
const MAX_COLUMN_LETTER_COUNT = 2;
/** The opening tag of a cell that has a value. The groups are its column letters and row number. */
const CELL_TAG_PATTERN = /<(?:\w+:)?c [^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>/g;

/** Checks each declared size before inflating. fflate writes no more than the declared size. */
function unzipXmlEntries(bytes: Uint8Array): Unzipped {
  let totalBytes = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      totalBytes += originalSize;
      if (totalBytes > MAX_XML_BYTES) throw new ImportFileError('tooLarge');
      return true;
    },
  });
}

/** read-excel-file allocates the whole rectangle up to the last used cell, and has no row limit. */
function assertCellsInRange(xml: string): void {
  for (const [, columnLetters = '', rowNumber] of xml.matchAll(CELL_TAG_PATTERN)) {
    if (columnLetters.length > MAX_COLUMN_LETTER_COUNT) throw new ImportFileError('tooLarge');
    if (Number(rowNumber) > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) {
      throw new ImportFileError('tooManyRows');
    }
  }
}

function convertToCell(value: unknown): Cell {
  if (typeof value === 'number' || value instanceof Date) return value;
  if (typeof value === 'boolean') return String(value);
  return typeof value === 'string' ? unescapeCellText(value) : '';
}

export async function parseWorkbook(bytes: Uint8Array): Promise<Table[]> {
  try {
    const entries = unzipXmlEntries(bytes);
    for (const [name, entry] of Object.entries(entries)) {
      if (name.includes('worksheets/')) assertCellsInRange(strFromU8(entry));
    }
    // read-excel-file inflates a large entry in a Worker, which Hermes lacks.
    // An archive of uncompressed entries needs no inflating.
    const worksheets = await readXlsxFile(zipSync(entries, { level: 0 }));
    return worksheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((values, index) => ({ line: index + 1, cells: values.map(convertToCell) }))
        .filter(hasContent),
    }));
  } catch (error) {
    throw error instanceof ImportFileError ? error : new ImportFileError('invalidWorkbook');
  }
}
