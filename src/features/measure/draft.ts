import * as v from 'valibot';

import type { ReelProperties } from '@/utils/database/schema/reels';
import type { Settings } from '@/utils/database/schema/settings';
import { convertToMm, LENGTH_UNITS, type LengthUnit, UNITS } from '@/utils/units';

import {
  DIMENSION_FIELDS,
  INPUT_METHODS,
  isDimensionField,
  MEASURE_FIELDS,
  type MeasureField,
  STORED_FIELDS,
} from './fields';

const KG_PER_LB = 0.45359237;
const KM_PER_1000_FT = 0.3048;

const MeasureDraftSchema = v.object({
  method: v.picklist(INPUT_METHODS),
  isFlat: v.boolean(),
  // A string is typed text, which keeps its digits when the unit changes.
  // A number is an exact value in base units that the app filled in, which keeps its size.
  entries: v.record(
    v.picklist(MEASURE_FIELDS),
    v.union([v.string(), v.pipe(v.number(), v.minValue(0))]),
  ),
  units: v.object(v.entriesFromList(DIMENSION_FIELDS, v.picklist(UNITS))),
  markUnit: v.picklist(LENGTH_UNITS),
  // The user's choice between two possible readings of the marks.
  markDirection: v.nullable(v.picklist(['ascending', 'descending'])),
});

/** The serializable state of the measurement fields. */
export type MeasureDraft = v.InferOutput<typeof MeasureDraftSchema>;

export function createDraft({
  defaultUnit,
  lastUnits,
  lengthUnit,
  defaultFillCoefficient,
}: Settings): MeasureDraft {
  const unitEntries = DIMENSION_FIELDS.map((field) => [field, lastUnits[field] ?? defaultUnit]);
  return {
    method: 'dimensions',
    isFlat: false,
    entries: { fillCoefficient: defaultFillCoefficient },
    units: Object.fromEntries(unitEntries) as MeasureDraft['units'],
    markUnit: lengthUnit,
    markDirection: null,
  };
}

/** Returns null unless `json` is a serialized draft. */
export function parseDraft(json: unknown): MeasureDraft | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), MeasureDraftSchema), json);
  return result.success ? result.output : null;
}

/** Fills in the columns of a template or a reel. A null column empties its field. */
export function fillDraft(draft: MeasureDraft, properties: Partial<ReelProperties>): MeasureDraft {
  const entries = { ...draft.entries };
  for (const [field, column] of STORED_FIELDS) {
    const value = properties[column];
    if (value === null) delete entries[field];
    else if (value !== undefined) entries[field] = value;
  }
  const isFlat = Boolean(properties.cableWidthMm ?? properties.cableThicknessMm);
  return { ...draft, entries, isFlat };
}

export function setDraftText(draft: MeasureDraft, field: MeasureField, text: string): MeasureDraft {
  return { ...draft, entries: { ...draft.entries, [field]: text }, markDirection: null };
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
