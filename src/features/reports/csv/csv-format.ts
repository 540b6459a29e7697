import { formatISO9075 } from 'date-fns/formatISO9075';
import Papa from 'papaparse';

import type { AppLocale } from '@/utils/i18n/locale';
import type { DecimalMark } from '@/utils/parse-number';
import { roundHalfUp } from '@/utils/rounding';
import { escapeCellText } from '@/utils/spreadsheet/cell-text';

/** With three, `12.125` could be read as 12125. */
const MAX_FRACTION_DIGITS = 2;
const LINE_END = '\r\n';
/** Regions whose list separator is the semicolon although their decimal mark is the point. */
const SEMICOLON_REGION_PATTERN = /-(CH|LI)$/;

export type ExportCell = string | number | Date | null;

export interface CsvDialect {
  delimiter: ',' | ';';
  decimalMark: DecimalMark;
}

/** Returns what Excel expects in `locale`. A `sep=` line would make it ignore the encoding. */
export function getCsvDialect({ decimalMark, languageTag }: AppLocale): CsvDialect {
  const usesSemicolon = decimalMark === ',' || SEMICOLON_REGION_PATTERN.test(languageTag);
  return { delimiter: usesSemicolon ? ';' : ',', decimalMark };
}

function formatNumber(value: number, decimalMark: DecimalMark): string {
  return String(roundHalfUp(value, MAX_FRACTION_DIGITS)).replace('.', decimalMark);
}

/** Returns complete lines, so that the results of several calls can be concatenated. */
export function formatCsvRows(
  rows: ExportCell[][],
  { delimiter, decimalMark }: CsvDialect,
): string {
  if (rows.length === 0) return '';
  // Most texts, such as cable types and jobs, repeat.
  const escapedTexts = new Map<string, string>();

  function formatCell(cell: ExportCell): string {
    if (cell === null) return '';
    if (typeof cell === 'number') return formatNumber(cell, decimalMark);
    if (typeof cell !== 'string') return formatISO9075(cell);
    const escapedText = escapedTexts.get(cell) ?? escapeCellText(cell);
    escapedTexts.set(cell, escapedText);
    return escapedText;
  }

  const textRows = rows.map((row) => row.map(formatCell));
  // Other delimiters are quoted too, so that the file also opens in another locale.
  const needsQuotes = (text: string): boolean => /[\t;]/.test(text);
  return Papa.unparse(textRows, { delimiter, newline: LINE_END, quotes: needsQuotes }) + LINE_END;
}
