// The arguments and the error handling of the commands that read a CSV or .xlsx file.
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';

import type { ReadableFile } from '@/utils/files/file-service';
import { createI18n } from '@/utils/i18n/i18n';
import { formatFileError } from '@/utils/spreadsheet/messages';
import type { NumberAmbiguities, NumberAnswers } from '@/utils/spreadsheet/number-questions';
import { ImportFileError } from '@/utils/spreadsheet/table';

export const { t } = createI18n('en');
export const messageContext = { t, formatNumber: (value: number) => value.toLocaleString('en') };

export interface Arguments extends NumberAnswers {
  path: string;
  lengthAnswer: string | undefined;
  worksheetNames: string[] | undefined;
}

function parseArguments(commandName: string): Arguments {
  const usage = `Usage: npm run ${commandName} -- FILE [--unit m|ft] [--decimal-mark .|,] [--length-column NUMBER|HEADER] [--worksheet NAME]...`;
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
  if (path === undefined || positionals.length > 1) throw new Error(usage);
  if (unit !== 'm' && unit !== 'ft') throw new Error(usage);
  if (decimalMark !== null && decimalMark !== '.' && decimalMark !== ',') throw new Error(usage);
  return {
    path,
    assumedUnit: unit,
    decimalMark,
    lengthAnswer: values['length-column'],
    worksheetNames: values.worksheet,
  };
}

export function selectSheets<Sheet extends { worksheetName: string | null }>(
  file: { sheets: Sheet[]; defaultSheets: Sheet[] },
  { worksheetNames }: Arguments,
): Sheet[] {
  if (!worksheetNames) return file.defaultSheets;
  return [...new Set(worksheetNames)].flatMap((worksheetName) => {
    const sheets = file.sheets.filter((sheet) => sheet.worksheetName === worksheetName);
    if (sheets.length === 0) throw new Error(`No visible worksheet is named "${worksheetName}".`);
    return sheets;
  });
}

export function formatLengthQuestion(
  question: string,
  options: string[],
  headers: string[],
): string {
  const hint =
    options.length > 0
      ? 'Pass --length-column with one of these numbers, or with a header.'
      : `Pass --length-column with one of its headers: ${headers.join(', ')}`;
  return [question, ...options.map((option, index) => `  ${index + 1}. ${option}`), hint].join(
    '\n',
  );
}

/** Returns null when the decimal mark is settled. */
export function formatMarkQuestion(
  { ambiguousCell }: NumberAmbiguities,
  { decimalMark }: Arguments,
): string | null {
  if (!ambiguousCell || decimalMark) return null;
  const question = t('spreadsheets.decimalMark.question', { text: ambiguousCell.text });
  return `${question}\nPass --decimal-mark with "." or ",".`;
}

async function openFile(path: string): Promise<ReadableFile> {
  return {
    name: basename(path),
    size: (await stat(path)).size,
    read: async (offset, length) => (await readFile(path)).subarray(offset, offset + length),
  };
}

/** Prints the message of an error that `printFile` throws, and sets the exit code to 1. */
export async function runSheetCommand(
  commandName: string,
  printFile: (file: ReadableFile, args: Arguments) => Promise<void>,
): Promise<void> {
  try {
    const args = parseArguments(commandName);
    await printFile(await openFile(args.path), args);
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    console.error(
      error instanceof ImportFileError ? formatFileError(error, messageContext) : error.message,
    );
    process.exitCode = 1;
  }
}
