// Prints the runs that the app would import from a cable schedule into a job that has none.
import { findExceededLimit } from '@/features/jobs/plan/run-limits';
import type { ScheduleColumns } from '@/features/jobs/schedule/read/columns';
import {
  describeOmissions,
  formatExceededLimit,
  formatSkippedTitle,
  formatSkipReason,
} from '@/features/jobs/schedule/read/messages';
import {
  readScheduleFile,
  type ScheduleLayout,
} from '@/features/jobs/schedule/read/read-schedule-file';
import { parseSchedule } from '@/features/jobs/schedule/read/schedule-rows';
import type { ReadableFile } from '@/utils/files/file-service';
import { formatColumnLabel, formatColumnSample } from '@/utils/spreadsheet/messages';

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
function selectColumns(layout: ScheduleLayout, answer: string | undefined): ScheduleColumns {
  const { columns, headers, lengthOptions, sampleRows } = layout;
  const length =
    answer === undefined
      ? columns.length
      : (lengthOptions[Number(answer) - 1] ?? headers.indexOf(answer));
  if (length !== undefined && length >= 0) {
    return {
      ...columns,
      length,
      quantity: columns.quantity === length ? undefined : columns.quantity,
    };
  }
  const options = lengthOptions.map(
    (index) =>
      `${formatColumnLabel(headers[index], index, t)}: ${formatColumnSample(sampleRows, index)}`,
  );
  throw new Error(formatLengthQuestion(t('schedule.lengthQuestion'), options, headers));
}

async function printRuns(source: ReadableFile, args: Arguments): Promise<void> {
  const sheets = selectSheets(await readScheduleFile(source), args);
  const columnsByLayout = new Map(
    sheets.map(({ layout }) => [layout, selectColumns(layout, args.lengthAnswer)]),
  );
  const options = { ...args, sheets, columnsByLayout };
  const schedule = parseSchedule(options);
  const markQuestion = formatMarkQuestion(schedule, args);
  if (markQuestion) throw new Error(markQuestion);
  const exceededLimit = findExceededLimit([], schedule.runs);
  if (exceededLimit) throw new Error(formatExceededLimit(exceededLimit, t));

  for (const row of schedule.skippedRows) {
    const reason = formatSkipReason(row, args.assumedUnit, messageContext);
    console.warn(`${formatSkippedTitle(row, t)}: ${reason}`);
  }
  for (const message of describeOmissions(options, schedule, t)) console.warn(message);
  if (schedule.isUnitAssumed)
    console.warn(`Lengths without a unit were read as ${args.assumedUnit}.`);
  console.log(JSON.stringify(schedule.runs, ['label', 'cableType', 'lengthMm', 'quantity'], 2));
}

void runSheetCommand('read-runs', printRuns);
