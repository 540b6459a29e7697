// Prints the reels that the app would import from a CSV or .xlsx file into an empty database.
import type { NewReel } from '@/features/ledger/reel-writes';
import {
  formatSourceLabel,
  formatSourceSample,
} from '@/features/spreadsheets/import/length-source-format';
import { describeOmissions } from '@/features/spreadsheets/import/omissions';
import { planImport } from '@/features/spreadsheets/import/plan-import';
import { formatProblem } from '@/features/spreadsheets/import/problem-messages';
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
} from '@/features/spreadsheets/read/read-stock-file';
import { parseStockRows } from '@/features/spreadsheets/read/stock-rows';
import type { ReadableFile } from '@/utils/files/file-service';
import { formatRowPosition } from '@/utils/spreadsheet/messages';

import {
  type Arguments,
  formatLengthQuestion,
  formatMarkQuestion,
  messageContext,
  runSheetCommand,
  selectSheets,
  t,
} from './sheet-command';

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
  const options = lengthOptions.map(
    (source) => `${formatSourceLabel(source, layout, t)}: ${formatSourceSample(source, layout)}`,
  );
  throw new Error(formatLengthQuestion(t('spreadsheets.lengthQuestion'), options, headers));
}

function createOptions(file: StockFile, args: Arguments): ReadOptions {
  const { assumedUnit, decimalMark, lengthAnswer } = args;
  const sheets = selectSheets(file, args);
  const isAnswerUsed = sheets.some(
    ({ layout }) => layout.lengthOptions.length > 0 || layout.headers.includes(lengthAnswer ?? ''),
  );
  if (lengthAnswer !== undefined && !isAnswerUsed) {
    throw new Error(`No column is headed "${lengthAnswer}".`);
  }
  const columnsByLayout = new Map(
    sheets.map(({ layout }) => [layout, selectColumns(layout, lengthAnswer)]),
  );
  return { sheets, columnsByLayout, assumedUnit, decimalMark };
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

async function printStock(source: ReadableFile, args: Arguments): Promise<void> {
  const { assumedUnit } = args;
  const file = await readStockFile(source);
  const options = createOptions(file, args);
  const stock = parseStockRows(options);
  const { additions, problems } = planImport(
    stock,
    { reels: [], deletedReelIds: [], nameKeys: [] },
    { lengthUnit: assumedUnit, nameMatchAnswer: null },
  );

  const errors = problems.map(
    (problem) =>
      `${formatRowPosition(problem, t)}: ${formatProblem(problem, assumedUnit, messageContext)}`,
  );
  const markQuestion = formatMarkQuestion(stock, args);
  if (markQuestion) errors.push(markQuestion);
  if (errors.length > 0) throw new Error(errors.join('\n'));

  for (const omission of describeOmissions({ file, options, stock }, t)) console.warn(omission);
  if (stock.isUnitAssumed) console.warn(`Lengths without a unit were read as ${assumedUnit}.`);
  console.log(JSON.stringify(additions.map(buildEntry), null, 2));
}

void runSheetCommand('read-stock', printStock);
