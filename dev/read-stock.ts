// Prints the reels that the app would import from a CSV or .xlsx file into an empty database.
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';

import type { NewReel } from '@/features/ledger/reel-writes';
import {
  formatSourceLabel,
  formatSourceSample,
} from '@/features/spreadsheets/import/length-source-format';
import { describeOmissions } from '@/features/spreadsheets/import/omissions';
import { planImport } from '@/features/spreadsheets/import/plan-import';
import { formatProblem, formatRowPosition } from '@/features/spreadsheets/import/problem-messages';
import {
  hasLengthSource,
  replaceLengthSource,
  type StockColumns,
} from '@/features/spreadsheets/read/fields';
import type { ReadOptions } from '@/features/spreadsheets/read/read-options';
import {
  readStockFile,
  type StockFile,
  type StockLayout,
  type StockSheet,
} from '@/features/spreadsheets/read/read-stock-file';
import { parseStockRows } from '@/features/spreadsheets/read/stock-rows';
import { createI18n } from '@/utils/i18n/i18n';
import { formatFileError } from '@/utils/spreadsheet/messages';
import type { NumberAnswers } from '@/utils/spreadsheet/number-questions';
import { ImportFileError } from '@/utils/spreadsheet/table';

const USAGE =
  'Usage: npm run read-stock -- FILE [--unit m|ft] [--decimal-mark .|,] [--length-column NUMBER|HEADER] [--worksheet NAME]...';

const { t } = createI18n('en');
const messageContext = { t, formatNumber: (value: number) => value.toLocaleString('en') };

interface Arguments extends NumberAnswers {
  path: string;
  lengthAnswer: string | undefined;
  worksheetNames: string[] | undefined;
}

function parseArguments(): Arguments {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      unit: { type: 'string' },
      'decimal-mark': { type: 'string' },
      'length-column': { type: 'string' },
      worksheet: { type: 'string', multiple: true },
    },
  });
  const [path] = positionals;
  const { unit = 'm', 'decimal-mark': decimalMark = null } = values;
  if (path === undefined || positionals.length > 1) throw new Error(USAGE);
  if (unit !== 'm' && unit !== 'ft') throw new Error(USAGE);
  if (decimalMark !== null && decimalMark !== '.' && decimalMark !== ',') throw new Error(USAGE);
  return {
    path,
    assumedUnit: unit,
    decimalMark,
    lengthAnswer: values['length-column'],
    worksheetNames: values.worksheet,
  };
}

function findSheets(file: StockFile, worksheetName: string): StockSheet[] {
  const sheets = file.sheets.filter((sheet) => sheet.worksheetName === worksheetName);
  if (sheets.length === 0) throw new Error(`No visible worksheet is named "${worksheetName}".`);
  return sheets;
}

function formatLengthQuestion(layout: StockLayout): string {
  const optionLines = layout.lengthOptions.map(
    (source, index) =>
      `  ${index + 1}. ${formatSourceLabel(source, layout, t)}: ${formatSourceSample(source, layout)}`,
  );
  const hint =
    optionLines.length > 0
      ? 'Pass --length-column with one of these numbers, or with a header.'
      : `Pass --length-column with one of its headers: ${layout.headers.join(', ')}`;
  return [t('spreadsheets.lengthQuestion'), ...optionLines, hint].join('\n');
}

/** Applies `answer`, an option's number or a header. Throws the question if it stays open. */
function selectColumns(layout: StockLayout, answer: string | undefined): StockColumns {
  const { headers, lengthOptions, matchedColumns } = layout;
  const option = lengthOptions[Number(answer) - 1];
  if (option) return replaceLengthSource(matchedColumns, option);
  if (answer !== undefined && headers.includes(answer)) {
    const length = headers.indexOf(answer);
    const count = matchedColumns.count === length ? undefined : matchedColumns.count;
    return replaceLengthSource(matchedColumns, { length, count });
  }
  if (hasLengthSource(matchedColumns)) return matchedColumns;
  throw new Error(formatLengthQuestion(layout));
}

function createOptions(file: StockFile, args: Arguments): ReadOptions {
  const { assumedUnit, decimalMark, lengthAnswer, worksheetNames } = args;
  const sheets = worksheetNames?.flatMap((name) => findSheets(file, name)) ?? file.defaultSheets;
  const isAnswerUsed = sheets.some(
    ({ layout }) => layout.lengthOptions.length > 0 || layout.headers.includes(lengthAnswer ?? ''),
  );
  if (lengthAnswer !== undefined && !isAnswerUsed) {
    throw new Error(`No column is headed "${lengthAnswer}".`);
  }
  const columnsByLayout = new Map(
    sheets.map(({ layout }) => [layout, selectColumns(layout, lengthAnswer)]),
  );
  return { sheets: [...new Set(sheets)], columnsByLayout, assumedUnit, decimalMark };
}

/** The fields after `lengthMm` are present only when they have a value. */
function buildEntry({ details: { color, note, ...details }, measurement }: NewReel): object {
  return {
    ...details,
    lengthMm: measurement.lengthMm,
    color: color ?? undefined,
    note: note ?? undefined,
    innerMark: measurement.innerMark?.value,
    outerMark: measurement.jacketMark?.value,
    markUnit: measurement.jacketMark?.unit,
  };
}

async function printStock(): Promise<void> {
  const args = parseArguments();
  const { path, assumedUnit, decimalMark } = args;
  const file = await readStockFile({
    name: basename(path),
    size: (await stat(path)).size,
    read: async (offset, length) => (await readFile(path)).subarray(offset, offset + length),
  });
  const options = createOptions(file, args);
  const stock = parseStockRows(options);
  const { additions, problems } = planImport(
    stock,
    { reels: [], deletedReelIds: [] },
    { lengthUnit: assumedUnit, nameMatchAnswer: null },
  );

  const errors = problems.map(
    (problem) =>
      `${formatRowPosition(problem, t)}: ${formatProblem(problem, assumedUnit, messageContext)}`,
  );
  if (stock.ambiguousCell && !decimalMark) {
    errors.push(
      t('spreadsheets.decimalMark.question', { text: stock.ambiguousCell.text }),
      'Pass --decimal-mark with "." or ",".',
    );
  }
  if (errors.length > 0) throw new Error(errors.join('\n'));

  for (const omission of describeOmissions({ file, options, stock }, t)) console.warn(omission);
  if (stock.isUnitAssumed) console.warn(`Lengths without a unit were read as ${assumedUnit}.`);
  console.log(JSON.stringify(additions.map(buildEntry), null, 2));
}

printStock().catch((error: Error) => {
  console.error(
    error instanceof ImportFileError ? formatFileError(error, messageContext) : error.message,
  );
  process.exitCode = 1;
});
