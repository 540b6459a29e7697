import { joinCableType } from '@/utils/spreadsheet/cable-type';
import { parseCount } from '@/utils/spreadsheet/count-cell';
import { findDateField, removePlaceholder } from '@/utils/spreadsheet/detail-cells';
import { parseHeader } from '@/utils/spreadsheet/header';
import { parseJacketColor } from '@/utils/spreadsheet/jacket-color';
import {
  type LengthErrorCode,
  type LengthResult,
  parseLengthColumn,
} from '@/utils/spreadsheet/length-column';
import type { NumberAmbiguities, NumberAnswers } from '@/utils/spreadsheet/number-questions';
import { hasShiftedCells } from '@/utils/spreadsheet/sheet';
import { parseUnitText } from '@/utils/spreadsheet/sheet-units';
import { formatCell, getCell, getCellText, type TableRow } from '@/utils/spreadsheet/table';
import { hasTotalWord, isTotalLabel } from '@/utils/spreadsheet/total-labels';
import { trimToNull, truncateText } from '@/utils/text';
import { MAX_TEXT_LENGTHS } from '@/utils/text-fields';
import { roundLengthMm } from '@/utils/units';

import { MAX_RUN_TEXT_LENGTH } from '../../plan/run-limits';
import type { RunDraft } from '../../plan/run-records';
import { isTotalHeader, type ScheduleColumns, type ScheduleField } from './columns';
import type { ScheduleLayout, ScheduleSheet } from './read-schedule-file';

export interface ScheduleOptions extends NumberAnswers {
  sheets: ScheduleSheet[];
  /** The user's choices, which replace the matched columns. */
  columnsByLayout: ReadonlyMap<ScheduleLayout, ScheduleColumns>;
}

interface Problem {
  code:
    | LengthErrorCode
    | 'missingLength'
    | 'unknownUnit'
    | 'invalidQuantity'
    | 'tooLong'
    | 'extraCells'
    | 'total';
  field: ScheduleField;
}

export interface SkippedRow extends Problem {
  worksheetName: string | null;
  line: number;
  label: string;
  /** The content of the cell of `field`. */
  text: string;
}

export interface Schedule extends NumberAmbiguities {
  runs: RunDraft[];
  skippedRows: SkippedRow[];
  /** The texts of the colors that no reel can have. Their runs accept any color. */
  unknownColors: string[];
}

export function getColumns(options: ScheduleOptions, layout: ScheduleLayout): ScheduleColumns {
  return options.columnsByLayout.get(layout) ?? layout.columns;
}

/** Recognizes a labelled total, and a bare number in a list whose rows have a label or a type. */
function isTotalRow(row: TableRow, columns: ScheduleColumns): boolean {
  const { label, cableType, origin, destination, size } = columns;
  const details = [label, cableType, origin, destination, size].flatMap((index) =>
    index === undefined ? [] : getCellText(row, index),
  );
  const plainCount = details.filter((text) => text !== '' && !hasTotalWord(text)).length;
  const texts = row.cells.map(formatCell);
  if (plainCount === 0) return texts.some(hasTotalWord) || details.length > 1;
  // A subtotal's label can repeat its cable type, as in `Total Cat6`.
  const labelWithoutType = getCellText(row, label).replace(getCellText(row, cableType), '').trim();
  return plainCount === 1 && [...texts, labelWithoutType].some(isTotalLabel);
}

function parseRow(
  row: TableRow,
  sheet: ScheduleSheet,
  columns: ScheduleColumns,
  length: LengthResult,
): RunDraft | Problem {
  const getText = (field: ScheduleField): string => getCellText(row, columns[field]);
  const getValue = (field: ScheduleField): string => removePlaceholder(getText(field));
  const getHeader = (field: ScheduleField): string => sheet.headers[columns[field] ?? -1] ?? '';
  const getEnd = (field: ScheduleField): string | null =>
    trimToNull(truncateText(getValue(field), MAX_RUN_TEXT_LENGTH));

  if (isTotalRow(row, columns)) return { code: 'total', field: 'length' };
  if (hasShiftedCells(row, sheet, columns.length)) return { code: 'extraCells', field: 'length' };
  if ('errorCode' in length) return { code: length.errorCode, field: 'length' };
  if (getText('unit') !== '' && parseUnitText(getText('unit')) === null) {
    return { code: 'unknownUnit', field: 'unit' };
  }
  const quantity = getText('quantity') === '' ? 1 : parseCount(getText('quantity'));
  if (!quantity) return { code: 'invalidQuantity', field: 'quantity' };
  const divisor = quantity > 1 && isTotalHeader(getHeader('length')) ? quantity : 1;
  const lengthMm = roundLengthMm((length.lengthMm ?? 0) / divisor);
  if (lengthMm === 0) return { code: 'missingLength', field: 'length' };

  const dateField = findDateField(row, columns, ['cableType', 'cores', 'size']);
  if (dateField) return { code: 'date', field: dateField };
  const label = getValue('label');
  const cableType = joinCableType({
    type: getValue('cableType'),
    cores: getValue('cores'),
    size: getValue('size'),
    sizeHeader: getHeader('size'),
  });
  if (label.length > MAX_RUN_TEXT_LENGTH) return { code: 'tooLong', field: 'label' };
  if (cableType.length > MAX_TEXT_LENGTHS.cableType) return { code: 'tooLong', field: 'cableType' };
  return {
    label,
    cableType: trimToNull(cableType),
    color: parseJacketColor(getText('color')),
    origin: getEnd('origin'),
    destination: getEnd('destination'),
    lengthMm,
    quantity,
  };
}

export function parseSchedule(options: ScheduleOptions): Schedule {
  const schedule: Schedule = {
    runs: [],
    skippedRows: [],
    unknownColors: [],
    ambiguousCell: null,
    isUnitAssumed: false,
  };
  for (const sheet of options.sheets) {
    const { headers, rows, titleUnit, worksheetName } = sheet;
    const columns = getColumns(options, sheet.layout);
    if (columns.length === undefined) continue;

    const statedUnit = parseHeader(headers[columns.length] ?? '').unit ?? titleUnit;
    const lengths = parseLengthColumn(
      rows.map((row) => getCell(row, columns.length)),
      {
        unit: statedUnit ?? options.assumedUnit,
        rowUnits: rows.map((row) => parseUnitText(getCellText(row, columns.unit))),
        decimalMark: options.decimalMark,
      },
    );
    schedule.ambiguousCell ??= lengths.ambiguousCell;
    schedule.isUnitAssumed ||= statedUnit === null && lengths.hasNumberWithoutUnit;

    rows.forEach((row, index) => {
      const result = parseRow(row, sheet, columns, lengths.results[index] as LengthResult);
      if ('code' in result) {
        const label = getCellText(row, columns.label);
        const text = getCellText(row, columns[result.field]);
        schedule.skippedRows.push({ ...result, worksheetName, line: row.line, label, text });
      } else {
        schedule.runs.push(result);
        const colorText = removePlaceholder(getCellText(row, columns.color));
        if (result.color === null && colorText !== '') schedule.unknownColors.push(colorText);
      }
    });
  }
  return schedule;
}
