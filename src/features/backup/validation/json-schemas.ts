// Replay spreads these objects into a reel, so each rejects unknown keys, such as a file name.
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import * as v from 'valibot';

import { isFillCoefficientInRange, MAX_DIMENSION_MM } from '@/features/measure/formulas';
import { reelChanges } from '@/utils/database/schema/batches';
import {
  type MeasurementDetails,
  movements,
  type OriginalInputs,
  type UseMarks,
} from '@/utils/database/schema/movements';
import {
  type InnerMark,
  type JacketMark,
  type Readings,
  type ReelProperties,
  reels,
} from '@/utils/database/schema/reels';
import { settings } from '@/utils/database/schema/settings';
import { LENGTH_UNITS, MAX_LENGTH_MM, UNITS } from '@/utils/units';

import { TIMESTAMP_SCHEMA } from '../format/manifest';

/** Makes a key that is added to `Value` a type error until it has a schema. */
type Entries<Value> = Record<keyof NonNullable<Value>, v.GenericSchema>;

const FINITE_SCHEMA = v.pipe(v.number(), v.finite());
const NON_NEGATIVE_SCHEMA = v.pipe(FINITE_SCHEMA, v.minValue(0));
const LENGTH_SCHEMA = v.pipe(NON_NEGATIVE_SCHEMA, v.maxValue(MAX_LENGTH_MM));
const DIMENSION_SCHEMA = v.pipe(v.number(), v.gtValue(0), v.maxValue(MAX_DIMENSION_MM));
const LENGTH_UNIT_SCHEMA = v.picklist(LENGTH_UNITS);
const DIRECTION_SCHEMA = v.picklist(['ascending', 'descending']);
const FIELD_VALUE_SCHEMA = v.union([v.string(), FINITE_SCHEMA]);

const INNER_MARK_SCHEMA = v.strictObject({
  value: FINITE_SCHEMA,
  unit: LENGTH_UNIT_SCHEMA,
} satisfies Entries<InnerMark>);

const JACKET_MARK_SCHEMA = v.strictObject({
  ...INNER_MARK_SCHEMA.entries,
  direction: v.nullable(DIRECTION_SCHEMA),
} satisfies Entries<JacketMark>);

const USE_MARKS_SCHEMA = v.strictObject({
  start: FINITE_SCHEMA,
  end: FINITE_SCHEMA,
  unit: LENGTH_UNIT_SCHEMA,
  direction: DIRECTION_SCHEMA,
} satisfies Entries<UseMarks>);

const READINGS_SCHEMA = v.strictObject({
  rimGapMm: v.optional(NON_NEGATIVE_SCHEMA),
  turnCount: v.optional(NON_NEGATIVE_SCHEMA),
  grossWeightKg: v.optional(NON_NEGATIVE_SCHEMA),
  topLayerFraction: v.optional(v.pipe(NON_NEGATIVE_SCHEMA, v.maxValue(1))),
} satisfies Entries<Readings>);

const INHERITED_STATE_SCHEMA = v.strictObject({
  fullLengthMm: NON_NEGATIVE_SCHEMA,
  measuredLengthMm: LENGTH_SCHEMA,
  measuredAt: TIMESTAMP_SCHEMA,
  isOuterDiameterCurrent: v.boolean(),
} satisfies Entries<MeasurementDetails['inheritedState']>);

const MEASUREMENT_SCHEMA = v.strictObject({
  marginBelowMm: NON_NEGATIVE_SCHEMA,
  marginAboveMm: NON_NEGATIVE_SCHEMA,
  readings: READINGS_SCHEMA,
  jacketMark: v.nullable(JACKET_MARK_SCHEMA),
  innerMark: v.nullable(INNER_MARK_SCHEMA),
  isFullLength: v.optional(v.boolean()),
  inheritedState: v.optional(INHERITED_STATE_SCHEMA),
} satisfies Entries<MeasurementDetails>);

const PROPERTIES_SCHEMA = v.strictObject({
  coreDiameterMm: v.nullish(DIMENSION_SCHEMA),
  outerDiameterMm: v.nullish(DIMENSION_SCHEMA),
  widthMm: v.nullish(DIMENSION_SCHEMA),
  cableDiameterMm: v.nullish(DIMENSION_SCHEMA),
  cableWidthMm: v.nullish(DIMENSION_SCHEMA),
  cableThicknessMm: v.nullish(DIMENSION_SCHEMA),
  cableDiameterToleranceMm: v.nullish(NON_NEGATIVE_SCHEMA),
  cableWidthToleranceMm: v.nullish(NON_NEGATIVE_SCHEMA),
  cableThicknessToleranceMm: v.nullish(NON_NEGATIVE_SCHEMA),
  flangeDiameterMm: v.nullish(DIMENSION_SCHEMA),
  fillCoefficient: v.nullish(v.pipe(v.number(), v.check(isFillCoefficientInRange))),
  isCalibrated: v.optional(v.boolean()),
  emptyWeightKg: v.nullish(NON_NEGATIVE_SCHEMA),
  cableWeightKgPerKm: v.nullish(NON_NEGATIVE_SCHEMA),
} satisfies Entries<ReelProperties>);

const ORIGINAL_INPUTS_SCHEMA = v.strictObject({
  enteredMm: v.nullish(LENGTH_SCHEMA),
  marks: v.nullish(USE_MARKS_SCHEMA),
  occurredAt: v.optional(TIMESTAMP_SCHEMA),
  job: v.nullish(v.string()),
  note: v.nullish(v.string()),
} satisfies Entries<OriginalInputs>);

const SCHEMAS_BY_COLUMN = new Map<SQLiteColumn, v.GenericSchema>([
  [reels.readings, READINGS_SCHEMA],
  [reels.jacketMark, JACKET_MARK_SCHEMA],
  [reels.innerMark, INNER_MARK_SCHEMA],
  [reelChanges.oldValue, FIELD_VALUE_SCHEMA],
  [reelChanges.newValue, FIELD_VALUE_SCHEMA],
  [reelChanges.retypedSequences, v.array(FINITE_SCHEMA)],
  [movements.marks, USE_MARKS_SCHEMA],
  [movements.measurement, MEASUREMENT_SCHEMA],
  [movements.properties, PROPERTIES_SCHEMA],
  [movements.original, ORIGINAL_INPUTS_SCHEMA],
  [settings.lastUnits, v.record(v.string(), v.picklist(UNITS))],
]);

export function getJsonSchema(column: SQLiteColumn): v.GenericSchema {
  const schema = SCHEMAS_BY_COLUMN.get(column);
  if (!schema) throw new Error(`JSON column "${column.name}" has no schema`);
  return schema;
}
