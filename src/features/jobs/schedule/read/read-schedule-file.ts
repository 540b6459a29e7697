import type { ReadableFile } from '@/utils/files/file-service';
import { groupByKey } from '@/utils/group-by-key';
import { readSheets } from '@/utils/spreadsheet/read-sheets';
import type { Sheet } from '@/utils/spreadsheet/sheet';
import type { TableRow } from '@/utils/spreadsheet/table';

import { type ColumnMatch, findScheduleField, matchScheduleColumns } from './columns';

const SAMPLE_ROW_COUNT = 200;

/** How the sheets that have the same headers are read. */
export interface ScheduleLayout extends ColumnMatch {
  headers: string[];
  sampleRows: TableRow[];
}

export interface ScheduleSheet extends Sheet {
  layout: ScheduleLayout;
}

export interface ScheduleFile {
  name: string;
  sheets: ScheduleSheet[];
  /** The sheets that appear to list runs. There is at least one. */
  defaultSheets: ScheduleSheet[];
}

/** Reads a CSV or .xlsx file. Throws `ImportFileError` when the whole file is unusable. */
export async function readScheduleFile(
  file: ReadableFile,
  delimiter?: string,
): Promise<ScheduleFile> {
  const plainSheets = await readSheets(file, findScheduleField, delimiter);
  const groups = groupByKey(plainSheets, ({ headers }) => headers.join('\n'));
  const sheets = [...groups.values()].flatMap((group) => {
    const { headers } = group[0];
    const rows = group.flatMap((sheet) => sheet.rows);
    const sampleInterval = Math.ceil(rows.length / SAMPLE_ROW_COUNT);
    const sampleRows = rows.filter((_, index) => index % sampleInterval === 0);
    const layout = { headers, sampleRows, ...matchScheduleColumns({ headers, rows: sampleRows }) };
    return group.map((sheet) => ({ ...sheet, layout }));
  });
  const runSheets = sheets.filter(({ layout }) => layout.hasLengthHeader);
  return { name: file.name, sheets, defaultSheets: runSheets.length > 0 ? runSheets : sheets };
}

/** A spreadsheet program separates copied cells with tabs, and does not quote a decimal comma. */
export function readPastedRows(name: string, text: string): Promise<ScheduleFile> {
  const bytes = new TextEncoder().encode(text);
  const file: ReadableFile = {
    name,
    size: bytes.length,
    read: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
  };
  return readScheduleFile(file, text.includes('\t') ? '\t' : undefined);
}
