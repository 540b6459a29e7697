import * as v from 'valibot';

import type { Settings } from '@/utils/database/schema/settings';
import { convertToMm, LENGTH_UNITS, type LengthUnit, UNITS } from '@/utils/units';

import {
  CABLE_FIELDS,
  DIMENSION_FIELDS,
  INPUT_METHODS,
  isDimensionField,
  MEASURE_FIELDS,
  type MeasureField,
} from './fields';

export const TOP_LAYER_FRACTIONS = [1, 0.75, 0.5, 0.25] as const;
export type TopLayerFraction = (typeof TOP_LAYER_FRACTIONS)[number];

const KG_PER_LB = 0.45359237;
const KM_PER_1000_FT = 0.3048;

const NonNegativeSchema = v.pipe(v.number(), v.minValue(0));

// A stored draft can come from an earlier release, which lacks the optional properties.
const MeasureDraftSchema = v.object({
  method: v.picklist(INPUT_METHODS),
  isFlat: v.boolean(),
  // A string is typed text, which keeps its digits when the unit changes.
  // A number is an exact value in base units that the app filled in, which keeps its size.
  entries: v.record(v.picklist(MEASURE_FIELDS), v.union([v.string(), NonNegativeSchema])),
  units: v.object(v.entriesFromList(DIMENSION_FIELDS, v.picklist(UNITS))),
  markUnit: v.picklist(LENGTH_UNITS),
  // The user's choice between two possible readings of the marks.
  markDirection: v.nullable(v.picklist(['ascending', 'descending'])),
  // The tolerances of the cable sizes that the app filled in. Typed text determines its own.
  tolerances: v.optional(v.record(v.picklist(CABLE_FIELDS), NonNegativeSchema), {}),
  // `isImplied` is true when the cable follows from the reel's cable type and the user picked none.
  pickedCable: v.nullish(
    v.object({ name: v.string(), source: v.picklist(['table', 'own']), isImplied: v.boolean() }),
    null,
  ),
  topLayerFraction: v.nullish(v.picklist(TOP_LAYER_FRACTIONS), null),
  // The user chose to derive the fill coefficient from a true length.
  isCalibrating: v.optional(v.boolean(), false),
});

/** The serializable state of the measurement fields. */
export type MeasureDraft = v.InferOutput<typeof MeasureDraftSchema>;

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

/** Returns a stored draft with the defaults of the properties that it lacks. */
export function restoreDraft(storedDraft: unknown): MeasureDraft {
  return v.parse(MeasureDraftSchema, storedDraft);
}

/** Returns null unless `json` is a serialized draft. */
export function parseDraft(json: unknown): MeasureDraft | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), MeasureDraftSchema), json);
  return result.success ? result.output : null;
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
