import { REEL_COLUMNS } from '@/features/ledger/reel-records';
import { getCsvDialect } from '@/features/reports/csv/csv-format';
import { shareCsv } from '@/features/reports/csv/share-csv';
import { EXPORT_TABLES } from '@/features/spreadsheets/export/export-tables';
import { applyImport } from '@/features/spreadsheets/import/apply-import';
import { planImport } from '@/features/spreadsheets/import/plan-import';
import { isSelectedByDefault } from '@/features/spreadsheets/import/reel-changes';
import { readSavedStock } from '@/features/spreadsheets/import/saved-reels';
import { createReadOptions } from '@/features/spreadsheets/read/read-options';
import { readStockFile } from '@/features/spreadsheets/read/read-stock-file';
import { parseStockRows } from '@/features/spreadsheets/read/stock-rows';
import { reels } from '@/utils/database/schema/reels';
import { createI18n } from '@/utils/i18n/i18n';

import { createMemoryFile, createMemoryFileService } from './memory-file-service';

/** `content` is the text or the bytes of a file. */
export function readContent(content) {
  return readStockFile(createMemoryFile('stock', new Uint8Array(Buffer.from(content))));
}

/** `columns` replaces the matched columns of the first sheet. */
export async function parseContent(content, { columns = null, ...options } = {}) {
  const file = await readContent(content);
  const columnsByLayout = new Map(columns ? [[file.sheets[0].layout, columns]] : []);
  return parseStockRows({ ...createReadOptions(file, 'm'), columnsByLayout, ...options });
}

export async function parseLengthsM(content, options = {}) {
  const { rows } = await parseContent(content, options);
  return rows.map(({ measurement }) => measurement && measurement.lengthMm / 1000);
}

export async function planContent(database, content, nameMatchAnswer = null) {
  const savedStock = await database.read(readSavedStock);
  return planImport(await parseContent(content), savedStock, { lengthUnit: 'm', nameMatchAnswer });
}

/** Applies the changes that start selected, or all of them. Returns the batch id. */
export async function importContent(
  database,
  content,
  { selectsAll = false, nameMatchAnswer = null, updatesPastUses = false } = {},
) {
  const plan = await planContent(database, content, nameMatchAnswer);
  const changes = selectsAll ? plan.changes : plan.changes.filter(isSelectedByDefault);
  return database.write((transaction) =>
    applyImport(transaction, { ...plan, changes, updatesPastUses }),
  );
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
    table: EXPORT_TABLES[kind],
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
