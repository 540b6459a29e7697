import type { TFunction } from 'i18next';

import {
  formatColumnLabel,
  formatNames,
  formatRowPosition,
  type MessageContext,
  shortenCellText,
} from '@/utils/spreadsheet/messages';
import { listColumnTexts } from '@/utils/spreadsheet/table';
import { convertFromMm, type LengthUnit, MAX_LENGTH_MM } from '@/utils/units';

import { type ExceededLimit, MAX_RUN_TEXT_LENGTH } from '../../plan/run-limits';
import { getColumns, type Schedule, type ScheduleOptions, type SkippedRow } from './schedule-rows';

export function formatSkippedTitle(row: SkippedRow, t: TFunction): string {
  return [formatRowPosition(row, t), shortenCellText(row.label)].filter(Boolean).join(' · ');
}

export function formatSkipReason(
  { code, field, text }: SkippedRow,
  unit: LengthUnit,
  { t, formatNumber }: MessageContext,
): string {
  const values = {
    field: t(`schedule.fields.${field}`),
    text: shortenCellText(text),
    limit: MAX_RUN_TEXT_LENGTH,
    maxLength: formatNumber(Math.floor(convertFromMm(MAX_LENGTH_MM, unit))),
    unit,
  };
  switch (code) {
    case 'missingLength':
    case 'invalidQuantity':
    case 'twoNumbers':
    case 'total':
      return t(`schedule.rowProblems.${code}`, values);
    default:
      return t(`spreadsheets.rowProblems.${code}`, values);
  }
}

/** Names the columns that have values and are not read. Null when there are none. */
function describeOmittedColumns(options: ScheduleOptions, t: TFunction): string | null {
  const names = options.sheets.flatMap(({ layout }) => {
    const readIndexes = Object.values(getColumns(options, layout));
    return layout.headers.flatMap((header, index) =>
      readIndexes.includes(index) || listColumnTexts(layout.sampleRows, index).length === 0
        ? []
        : formatColumnLabel(header, index, t),
    );
  });
  if (names.length === 0) return null;
  return t('spreadsheets.omissions.columns', { names: formatNames(names) });
}

/** Describes what is in the file and is not read, apart from the skipped rows. */
export function describeOmissions(
  options: ScheduleOptions,
  { unknownColors }: Schedule,
  t: TFunction,
): string[] {
  const colorMessage =
    unknownColors.length > 0
      ? t('spreadsheets.omissions.colors', { names: formatNames(unknownColors) })
      : null;
  return [describeOmittedColumns(options, t), colorMessage].filter((message) => message !== null);
}

export function formatExceededLimit(limit: ExceededLimit, t: TFunction): string {
  const cableType = limit.cableType || t('reels.detail.noCableType');
  return t(`jobs.limits.${limit.scope}`, { ...limit, cableType });
}
