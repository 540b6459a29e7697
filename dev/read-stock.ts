// Prints the reels that the app would import from a CSV or .xlsx file into an empty database.
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';

import { formatFileError, formatRowProblem } from '@/features/spreadsheets/import/error-messages';
import { planImport } from '@/features/spreadsheets/import/plan-import';
import { readStockFile } from '@/features/spreadsheets/read/read-stock-file';
import { parseStockRows, type ReadOptions } from '@/features/spreadsheets/read/stock-rows';
import { ImportFileError } from '@/features/spreadsheets/read/table';
import { createI18n } from '@/utils/i18n/i18n';

const USAGE = 'Usage: npm run read-stock -- FILE [--unit m|ft] [--decimal-mark .|,]';

const messageContext = {
  t: createI18n('en').t,
  formatNumber: (value: number) => value.toLocaleString('en'),
};

function parseArguments(): { path: string } & Omit<ReadOptions, 'columns'> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { unit: { type: 'string' }, 'decimal-mark': { type: 'string' } },
  });
  const [path] = positionals;
  const { unit = 'm', 'decimal-mark': decimalMark = null } = values;
  if (path === undefined || positionals.length > 1) throw new Error(USAGE);
  if (unit !== 'm' && unit !== 'ft') throw new Error(USAGE);
  if (decimalMark !== null && decimalMark !== '.' && decimalMark !== ',') throw new Error(USAGE);
  return { path, assumedUnit: unit, decimalMark };
}

async function printStock(): Promise<void> {
  const { path, assumedUnit, decimalMark } = parseArguments();
  const { defaultSheet: sheet } = await readStockFile({
    name: basename(path),
    size: (await stat(path)).size,
    read: async (offset, length) => (await readFile(path)).subarray(offset, offset + length),
  });
  const stock = parseStockRows(sheet, { columns: sheet.matchedColumns, assumedUnit, decimalMark });
  const { additions, problems } = planImport(stock, { reels: [], deletedReelIds: [] }, assumedUnit);

  if (problems.length > 0) {
    const messages = problems.map(
      (problem) =>
        `Line ${problem.line}: ${formatRowProblem(problem, assumedUnit, messageContext)}`,
    );
    if (stock.ambiguousCell && !decimalMark) messages.push('Pass --decimal-mark with "." or ",".');
    throw new Error(messages.join('\n'));
  }
  if (stock.isUnitAssumed) console.warn(`Lengths without a unit were read as ${assumedUnit}.`);
  const reels = additions.map(({ details, measurement: { lengthMm } }) => ({
    ...details,
    lengthMm,
  }));
  console.log(JSON.stringify(reels, null, 2));
}

printStock().catch((error: Error) => {
  console.error(
    error instanceof ImportFileError ? formatFileError(error, messageContext) : error.message,
  );
  process.exitCode = 1;
});
