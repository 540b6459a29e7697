import {
  formatRowPosition,
  type MessageContext,
  shortenCellText,
} from '@/utils/spreadsheet/messages';
import { convertFromMm, type LengthUnit, MAX_LENGTH_MM } from '@/utils/units';

import type { Problem } from '../read/row-problem';

export function formatProblem(
  problem: Problem,
  lengthUnit: LengthUnit,
  { t, formatNumber }: MessageContext,
): string {
  return t(`spreadsheets.rowProblems.${problem.code}`, {
    field: 'field' in problem ? t(`spreadsheets.fields.${problem.field}`) : '',
    text: 'text' in problem ? shortenCellText(problem.text) : '',
    limit: 'limit' in problem ? formatNumber(problem.limit) : '',
    otherRow: 'otherRow' in problem ? formatRowPosition(problem.otherRow, t) : '',
    savedReference: 'savedReference' in problem ? problem.savedReference : '',
    maxLength: formatNumber(Math.floor(convertFromMm(MAX_LENGTH_MM, lengthUnit))),
    unit: lengthUnit,
  });
}
