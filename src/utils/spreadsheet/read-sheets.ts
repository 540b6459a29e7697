import type { ReadableFile } from '../files/file-service';
import type { FieldFinder } from './header';
import { parseCsv } from './parse-csv';
import { parseWorkbook } from './parse-workbook';
import { type Sheet, splitIntoSheets } from './sheet';
import { ImportFileError, MAX_FILE_BYTES, MAX_ROW_COUNT } from './table';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const MAX_SHEET_COUNT = 500;

/**
 * Reads the non-empty sheets of a CSV or .xlsx file, of which there is at least one.
 * Throws `ImportFileError` when the whole file is unusable.
 */
export async function readSheets(
  file: ReadableFile,
  findField: FieldFinder,
  knownDelimiter?: string,
): Promise<Sheet[]> {
  if (file.size > MAX_FILE_BYTES) throw new ImportFileError('tooLarge');
  const bytes = await file.read(0, file.size);
  const isWorkbook = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  const tables = isWorkbook ? parseWorkbook(bytes) : [parseCsv(bytes, findField, knownDelimiter)];

  const sheets = tables.flatMap((table) => splitIntoSheets(table, findField));
  const rowCount = sheets.reduce((sum, { rows }) => sum + rows.length, 0);
  if (rowCount > MAX_ROW_COUNT) throw new ImportFileError('tooManyRows');
  if (sheets.length > MAX_SHEET_COUNT) throw new ImportFileError('tooLarge');
  if (rowCount === 0) throw new ImportFileError('empty');
  return sheets;
}
