import { REEL_COLUMNS } from '@/features/ledger/reel-records';
import { getCsvDialect } from '@/features/spreadsheets/export/csv-format';
import { shareCsv } from '@/features/spreadsheets/export/share-csv';
import { applyImport, selectChanges } from '@/features/spreadsheets/import/apply-import';
import { planImport } from '@/features/spreadsheets/import/plan-import';
import { readSavedStock } from '@/features/spreadsheets/import/saved-reels';
import { readStockFile } from '@/features/spreadsheets/read/read-stock-file';
import { parseStockRows } from '@/features/spreadsheets/read/stock-rows';
import { reels } from '@/utils/database/schema/reels';
import { createI18n } from '@/utils/i18n/i18n';

import { createMemoryFile, createMemoryFileService } from './memory-file-service';

/** `content` is the text or the bytes of a file. */
export function readContent(content) {
  return readStockFile(createMemoryFile('stock', new Uint8Array(Buffer.from(content))));
}

export async function parseContent(content, options = {}) {
  const { defaultSheet } = await readContent(content);
  return parseStockRows(defaultSheet, {
    columns: defaultSheet.matchedColumns,
    assumedUnit: 'm',
    decimalMark: null,
    ...options,
  });
}

export async function planContent(database, content, lengthUnit = 'm') {
  return planImport(await parseContent(content), await database.read(readSavedStock), lengthUnit);
}

export async function importContent(database, content, selectedReelIds = []) {
  const changes = selectChanges(await planContent(database, content), new Set(selectedReelIds));
  await database.write((transaction) => applyImport(transaction, changes));
}

export function listAllReels(database) {
  return database.read((session) =>
    session.select(REEL_COLUMNS).from(reels).orderBy(reels.nameKey, reels.id),
  );
}

/** Returns the shared file's name and text, or null when nothing was shared. */
export async function exportCsv(
  database,
  kind,
  { language = 'en', files = createMemoryFileService(), ...request } = {},
) {
  const decimalMark = language === 'en' ? '.' : ',';
  await shareCsv(database, files, {
    kind,
    t: createI18n(language).t,
    dialect: getCsvDialect({ languageTag: language, decimalMark }),
    lengthUnit: 'm',
    dateRange: null,
    onProgress: () => undefined,
    ...request,
  });
  const file = files.sharedFiles.at(-1);
  return file ? { name: file.name, text: Buffer.from(file.bytes).toString() } : null;
}
