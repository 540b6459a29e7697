import type { Database } from '@/utils/database/database';
import { yieldToEventLoop } from '@/utils/delay';
import {
  type FileService,
  removeFiles,
  type ShareOptions,
  type WritableFile,
} from '@/utils/files/file-service';

import { createFileStem } from '../file-name';
import { type CsvDialect, formatCsvRows } from './csv-format';
import type { ExportOptions, ExportTable } from './export-table';

/** Without it, Excel reads the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';

interface ExportRequest extends ExportOptions, Pick<ShareOptions, 'destination' | 'onSent'> {
  table: ExportTable;
  dialect: CsvDialect;
  /** Receives a fraction from 0 to 1 after each page. */
  onProgress: (fraction: number) => void;
}

/** Returns the number of data rows. */
async function writeCsv(
  database: Database,
  file: WritableFile,
  request: ExportRequest,
): Promise<number> {
  const { table, dialect, onProgress } = request;
  const { getHeaders, countPages, readPage } = table;
  const encoder = new TextEncoder();
  await file.write(encoder.encode(BYTE_ORDER_MARK + formatCsvRows([getHeaders(request)], dialect)));

  const pageCount = countPages ? await database.read(countPages) : 1;
  let rowCount = 0;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const rows = await database.read((session) => readPage(session, request, pageIndex));
    await file.write(encoder.encode(formatCsvRows(rows, dialect)));
    rowCount += rows.length;
    onProgress((pageIndex + 1) / pageCount);
    await yieldToEventLoop();
  }
  return rowCount;
}

/** Writes one export and sends it. Returns false, and sends nothing, if it is empty. */
export async function shareCsv(
  database: Database,
  files: FileService,
  request: ExportRequest,
): Promise<boolean> {
  const { t, table, job = null, dateRange } = request;
  const kindName = t(`spreadsheets.exports.${table.kind}.fileName`);
  const stem =
    table.kind === 'usage' ? createFileStem(kindName, job, dateRange) : createFileStem(kindName);
  const fileName = `${stem}.csv`;
  // The receiving app may read a file after the share sheet closes, so it stays until now.
  const earlierNames = (await files.exports.list()).filter(
    (name) => name.startsWith(`cabletally-${kindName}-`) && name.endsWith('.csv'),
  );
  await removeFiles(files.exports, earlierNames);

  const file = await files.exports.create(fileName);
  const rowCount = await writeCsv(database, file, request).finally(() => file.close());
  if (rowCount === 0) return false;
  const { destination, onSent } = request;
  await files.shareExport(fileName, { mimeType: 'text/csv', destination, onSent });
  return true;
}
