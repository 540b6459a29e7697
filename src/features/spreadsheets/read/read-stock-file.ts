import type { ReadableFile } from '@/utils/files/file-service';

import { parseCsv } from './parse-csv';
import { parseWorkbook } from './parse-workbook';
import { buildStockSheet, type StockSheet } from './stock-sheet';
import { ImportFileError, MAX_FILE_BYTES, MAX_ROW_COUNT } from './table';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export interface StockFile {
  name: string;
  /** The worksheets that have data rows. A CSV file has one. */
  sheets: StockSheet[];
  /** The first sheet with a length column, or else the first sheet. */
  defaultSheet: StockSheet;
}

/** Reads a CSV or .xlsx file. Throws `ImportFileError` when the whole file is unusable. */
export async function readStockFile(file: ReadableFile): Promise<StockFile> {
  if (file.size > MAX_FILE_BYTES) throw new ImportFileError('tooLarge');
  const bytes = await file.read(0, file.size);
  const isWorkbook = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  const tables = isWorkbook
    ? await parseWorkbook(bytes)
    : [{ name: file.name, rows: parseCsv(bytes) }];

  const sheets = tables.map(buildStockSheet).filter(({ rows }) => rows.length > 0);
  if (sheets.some(({ rows }) => rows.length > MAX_ROW_COUNT)) {
    throw new ImportFileError('tooManyRows');
  }
  const defaultSheet = sheets.find(({ matchedColumns }) => 'length' in matchedColumns) ?? sheets[0];
  if (!defaultSheet) throw new ImportFileError('empty');
  return { name: file.name, sheets, defaultSheet };
}
