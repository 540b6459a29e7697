import { listMarkSpans, MAX_MARK } from '@/features/measure/jacket-marks';
import { createKnownMeasurement, type Measurement } from '@/features/measure/measurement';
import { type Margins, NO_MARGINS } from '@/features/measure/range';
import { parseHeader } from '@/utils/spreadsheet/header';
import { type LengthColumn, parseLengthColumn } from '@/utils/spreadsheet/length-column';
import type { NumberAmbiguities, NumberAnswers } from '@/utils/spreadsheet/number-questions';
import type { Sheet } from '@/utils/spreadsheet/sheet';
import { parseUnitText, type SheetUnit } from '@/utils/spreadsheet/sheet-units';
import { getCell, getCellText, type TableRow } from '@/utils/spreadsheet/table';
import { convertFromMm, convertToMm, type LengthUnit, MAX_LENGTH_MM } from '@/utils/units';

import type { StockColumns } from './fields';
import { areLengthsClose, findSharedUnit } from './number-columns';
import type { Problem } from './row-problem';

const MARK_FIELDS = ['innerMark', 'outerMark'] as const;
const AMOUNT_FIELDS = [
  'length',
  'totalLength',
  'used',
  'marginBelow',
  'marginAbove',
  'marginBasis',
] as const;
type NumberField = (typeof MARK_FIELDS | typeof AMOUNT_FIELDS)[number];

/** The values of one row, in mm. */
type RowValues = Partial<Record<NumberField, number>>;

type MarkReading = Pick<Measurement, 'lengthMm' | 'jacketMark' | 'innerMark'>;

interface SheetLengths extends NumberAmbiguities {
  /** For each row, what it states, null when it states no length, or its problem. */
  results: (Measurement | Problem | null)[];
}

/** Lists two readings when the jacket's counter may have restarted between the marks. */
function listMarkReadings({ innerMark, outerMark }: RowValues, unit: LengthUnit): MarkReading[] {
  if (innerMark === undefined || outerMark === undefined) return [];
  const inner = { value: convertFromMm(innerMark, unit), unit };
  const outer = { value: convertFromMm(outerMark, unit), unit, direction: null };
  return listMarkSpans(outer, inner.value, null).map(({ lengthMm, direction }) => ({
    lengthMm,
    jacketMark: { ...outer, direction: lengthMm === 0 ? null : direction },
    innerMark: inner,
  }));
}

/** An export repeats an estimate's length as `marginBasis`. A length edited since is a known one. */
function getMargins(
  { marginBelow = 0, marginAbove = 0, marginBasis }: RowValues,
  lengthMm: number,
): Margins {
  const isEdited = marginBasis !== undefined && !areLengthsClose(lengthMm, marginBasis);
  return isEdited ? NO_MARGINS : { marginBelowMm: marginBelow, marginAboveMm: marginAbove };
}

function buildMeasurement(values: RowValues, markUnit: LengthUnit): Measurement | Problem | null {
  const markReadings = listMarkReadings(values, markUnit);
  const statedMm = values.length ?? values.totalLength;
  if (statedMm === undefined) {
    const [reading, otherReading] = markReadings;
    if (!reading) return null;
    if (otherReading) return { code: 'markRollover' };
    if (reading.lengthMm > MAX_LENGTH_MM) {
      const text = String(convertFromMm(reading.lengthMm, markUnit));
      return { code: 'outOfRange', field: 'length', text };
    }
    return { ...createKnownMeasurement(reading.lengthMm, 'import'), ...reading };
  }
  const lengthMm = statedMm - (values.used ?? 0);
  if (lengthMm < 0) return { code: 'usedTooLong' };
  return {
    ...createKnownMeasurement(lengthMm, 'import'),
    // Marks that contradict the length are out of date.
    ...markReadings.find((reading) => areLengthsClose(lengthMm, reading.lengthMm)),
    lengthMm,
    ...getMargins(values, lengthMm),
  };
}

export function parseRowLengths(
  sheet: Sheet,
  columns: StockColumns,
  { assumedUnit, decimalMark }: NumberAnswers,
): SheetLengths {
  const { rows } = sheet;
  const headers = sheet.headers.map(parseHeader);
  const rowUnits = rows.map((row) => parseUnitText(getCellText(row, columns.unit)));
  const sheetUnit = findSharedUnit(headers) ?? sheet.titleUnit;
  const findStatedUnit = (field: NumberField): SheetUnit | null =>
    headers[columns[field] ?? -1]?.unit ?? sheetUnit;

  const parsedColumns = new Map<NumberField, LengthColumn>();
  for (const field of [...AMOUNT_FIELDS, ...MARK_FIELDS]) {
    if (columns[field] === undefined) continue;
    const cells = rows.map((row) => getCell(row, columns[field]));
    const unit = findStatedUnit(field) ?? assumedUnit;
    const maxLengthMm = field.endsWith('Mark') ? convertToMm(MAX_MARK, 'ft') : MAX_LENGTH_MM;
    parsedColumns.set(
      field,
      parseLengthColumn(cells, { unit, rowUnits, decimalMark, maxLengthMm }),
    );
  }

  function parseRow(row: TableRow, rowIndex: number): Measurement | Problem | null {
    const unitText = getCellText(row, columns.unit);
    // Beside a count, or a header that states the unit, `reel` or `pcs` describes the item.
    const needsUnit = columns.count === undefined && !headers[columns.length ?? -1]?.unit;
    if (needsUnit && unitText !== '' && rowUnits[rowIndex] === null) {
      return { code: 'unknownUnit', field: 'unit', text: unitText };
    }
    const values: RowValues = {};
    for (const [field, { results }] of parsedColumns) {
      const result = results[rowIndex];
      const isOptional = field.endsWith('Mark') && values.length !== undefined;
      if (result && 'lengthMm' in result) {
        values[field] = result.lengthMm ?? undefined;
      } else if (result && !isOptional) {
        return { code: result.errorCode, field, text: getCellText(row, columns[field]) };
      }
    }
    const markUnit = rowUnits[rowIndex] ?? findStatedUnit('outerMark') ?? assumedUnit;
    return buildMeasurement(values, markUnit === 'ft' ? 'ft' : 'm');
  }

  return {
    results: rows.map(parseRow),
    ambiguousCell:
      [...parsedColumns.values()].find((column) => column.ambiguousCell)?.ambiguousCell ?? null,
    isUnitAssumed: [...parsedColumns].some(
      ([field, column]) => column.hasNumberWithoutUnit && findStatedUnit(field) === null,
    ),
  };
}
