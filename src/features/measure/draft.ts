import type { Settings } from '@/utils/database/schema/settings';
import { convertToMm, LENGTH_UNITS, type LengthUnit } from '@/utils/units';

import type { MeasureDraft } from './draft-schema';
import { DIMENSION_FIELDS, isDimensionField, type MeasureField } from './fields';

const KG_PER_LB = 0.45359237;
const KM_PER_1000_FT = 0.3048;

/** Returns the unit in which the user last read jacket marks. */
export function getMarkUnit({ lastUnits, lengthUnit }: Settings): LengthUnit {
  return LENGTH_UNITS.find((unit) => unit === lastUnits.outerMark) ?? lengthUnit;
}

export function createDraft(settings: Settings): MeasureDraft {
  const { defaultUnit, lastUnits, defaultFillCoefficient } = settings;
  const unitEntries = DIMENSION_FIELDS.map((field) => [field, lastUnits[field] ?? defaultUnit]);
  return {
    method: 'dimensions',
    isFlat: false,
    entries: { fillCoefficient: defaultFillCoefficient },
    units: Object.fromEntries(unitEntries) as MeasureDraft['units'],
    markUnit: getMarkUnit(settings),
    markDirection: null,
    tolerances: {},
    pickedCable: null,
    topLayerFraction: null,
    isCalibrating: false,
  };
}

export interface FieldUnit {
  symbol?: string;
  /** The base units (mm, kg or kg/km) in one displayed unit. */
  factor: number;
}

export function getFieldUnit(
  draft: MeasureDraft,
  field: MeasureField,
  lengthUnit: LengthUnit,
): FieldUnit {
  if (isDimensionField(field))
    return { symbol: draft.units[field], factor: convertToMm(1, draft.units[field]) };
  const isImperial = lengthUnit === 'ft';
  switch (field) {
    case 'knownLength':
      return { symbol: lengthUnit, factor: convertToMm(1, lengthUnit) };
    case 'grossWeight':
    case 'emptyWeight':
      return isImperial ? { symbol: 'lb', factor: KG_PER_LB } : { symbol: 'kg', factor: 1 };
    case 'cableWeight':
      return isImperial
        ? { symbol: 'lb/1000 ft', factor: KG_PER_LB / KM_PER_1000_FT }
        : { symbol: 'kg/km', factor: 1 };
    case 'innerMark':
      return { symbol: draft.markUnit, factor: 1 };
    case 'outerMark':
    case 'fillCoefficient':
    case 'turnCount':
      return { factor: 1 };
  }
}
