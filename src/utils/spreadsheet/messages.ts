import type { TFunction } from 'i18next';

import type { Formatters } from '../i18n/format';
import { truncateText } from '../text';
import {
  type ImportFileError,
  listColumnTexts,
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
  type RowPosition,
  type Table,
  type TableRow,
} from './table';

const MAX_QUOTED_LENGTH = 80;
const MAX_LISTED_NAME_COUNT = 12;
const SAMPLE_VALUE_COUNT = 3;

export interface MessageContext extends Pick<Formatters, 'formatNumber'> {
  t: TFunction;
}

/** Bounds a quoted cell, which can hold megabytes of text. */
export function shortenCellText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${truncateText(text, MAX_QUOTED_LENGTH)}…` : text;
}

export function formatFileError(
  { code, line }: ImportFileError,
  { t, formatNumber }: MessageContext,
): string {
  return t(`spreadsheets.fileErrors.${code}`, {
    line: line ?? '',
    megabytes: MAX_FILE_MEGABYTES,
    rowCount: formatNumber(MAX_ROW_COUNT),
  });
}

export function formatColumnLabel(header: string | undefined, index: number, t: TFunction): string {
  return header
    ? shortenCellText(header)
    : t('spreadsheets.columns.unnamed', { number: index + 1 });
}

export function formatSample(texts: string[]): string {
  return texts.slice(0, SAMPLE_VALUE_COUNT).map(shortenCellText).join(' · ');
}

export function formatColumnSample(rows: TableRow[], columnIndex: number): string {
  return formatSample(listColumnTexts(rows, columnIndex));
}

/** Joins the distinct `names`, up to `maxCount` of them. */
export function formatNames(names: string[], maxCount = MAX_LISTED_NAME_COUNT): string {
  const distinctNames = [...new Set(names)];
  const list = distinctNames.slice(0, maxCount).map(shortenCellText).join(', ');
  return distinctNames.length > maxCount ? `${list}, …` : list;
}

/** Adds the first line when the sheet is one of several tables in its worksheet. */
export function formatSheetName(
  sheet: Table,
  file: { name: string; sheets: Table[] },
  t: TFunction,
): string {
  const name = sheet.worksheetName ?? file.name;
  const hasSibling = file.sheets.some(
    (other) => other !== sheet && other.worksheetName === sheet.worksheetName,
  );
  const line = sheet.rows[0]?.line ?? 1;
  return hasSibling ? t('spreadsheets.preview.tableFromLine', { name, line }) : name;
}

export function formatRowPosition({ worksheetName, line }: RowPosition, t: TFunction): string {
  return worksheetName === null
    ? t('spreadsheets.preview.line', { line })
    : t('spreadsheets.preview.worksheetLine', { line, worksheet: worksheetName });
}
