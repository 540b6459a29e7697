import type { TFunction } from 'i18next';

import type { Formatters } from '../i18n/format';
import { truncateText } from '../text';
import {
  type ImportFileError,
  listColumnTexts,
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
  type TableRow,
} from './table';

const MAX_QUOTED_LENGTH = 80;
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
