import type { TFunction } from 'i18next';

import type { Formatters } from '@/utils/i18n/format';
import { truncateText } from '@/utils/text';
import { convertFromMm, type LengthUnit, MAX_LENGTH_MM } from '@/utils/units';

import type { RowProblem } from '../read/row-problem';
import { type ImportFileError, MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../read/table';

const MAX_QUOTED_LENGTH = 80;

interface MessageContext extends Pick<Formatters, 'formatNumber'> {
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

export function formatRowProblem(
  problem: RowProblem,
  lengthUnit: LengthUnit,
  { t, formatNumber }: MessageContext,
): string {
  switch (problem.code) {
    case 'notNumber':
    case 'date':
    case 'outOfRange':
    case 'ambiguous':
      return t(`spreadsheets.rowProblems.${problem.code}`, {
        field: t(`spreadsheets.fields.${problem.field}`),
        text: shortenCellText(problem.text),
        maxLength: formatNumber(Math.floor(convertFromMm(MAX_LENGTH_MM, lengthUnit))),
        unit: lengthUnit,
      });
    case 'tooLong':
      return t('spreadsheets.rowProblems.tooLong', {
        field: t(`spreadsheets.fields.${problem.field}`),
        limit: problem.limit,
      });
    case 'missingValue':
      return t('spreadsheets.rowProblems.missingValue', {
        field: t(`spreadsheets.fields.${problem.field}`),
      });
    case 'severalReels':
      return t('spreadsheets.rowProblems.severalReels', problem);
    case 'sameReel':
      return t('spreadsheets.rowProblems.sameReel', problem);
    case 'referenceConflict':
      return t('spreadsheets.rowProblems.referenceConflict', problem);
    case 'extraCells':
    case 'possibleTotal':
    case 'deletedReel':
      return t(`spreadsheets.rowProblems.${problem.code}`);
  }
}
