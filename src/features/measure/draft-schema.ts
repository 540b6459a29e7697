// Validates a serialized draft. A form that starts empty does not evaluate this module.
import * as v from 'valibot';

import { LENGTH_UNITS, UNITS } from '@/utils/units';

import {
  CABLE_FIELDS,
  DIMENSION_FIELDS,
  INPUT_METHODS,
  MEASURE_FIELDS,
  TOP_LAYER_FRACTIONS,
} from './fields';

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

/** Returns a stored draft with the defaults of the properties that it lacks. */
export function restoreDraft(storedDraft: unknown): MeasureDraft {
  return v.parse(MeasureDraftSchema, storedDraft);
}

/** Returns null unless `json` is a serialized draft. */
export function parseDraft(json: unknown): MeasureDraft | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), MeasureDraftSchema), json);
  return result.success ? result.output : null;
}
