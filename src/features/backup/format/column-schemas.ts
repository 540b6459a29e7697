import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import * as v from 'valibot';

import { isFillCoefficientInRange, MAX_DIMENSION_MM } from '@/features/measure/formulas';
import { reelChanges } from '@/utils/database/schema/batches';
import { cableTypes } from '@/utils/database/schema/catalog';
import { cutPlans, cutRuns } from '@/utils/database/schema/cut-plan';
import { movements } from '@/utils/database/schema/movements';
import { reels } from '@/utils/database/schema/reels';
import { settings } from '@/utils/database/schema/settings';
import { templates } from '@/utils/database/schema/templates';
import { MAX_TEXT_LENGTHS } from '@/utils/text-fields';
import { LENGTH_UNITS, MAX_LENGTH_MM, UNITS } from '@/utils/units';

/** `Date` represents no later time, and formatting one throws. */
const MAX_TIMESTAMP = 8.64e15;
const MAX_RUN_QUANTITY = 500;

export const COUNT_SCHEMA = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const TIMESTAMP_SCHEMA = v.pipe(COUNT_SCHEMA, v.maxValue(MAX_TIMESTAMP));

function createRangeSchema(minimum: number, maximum: number): v.GenericSchema {
  return v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum));
}

function createTextSchema(field: keyof typeof MAX_TEXT_LENGTHS): v.GenericSchema {
  return v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_TEXT_LENGTHS[field]));
}

const LENGTH_SCHEMA = createRangeSchema(0, MAX_LENGTH_MM);
const DIMENSION_SCHEMA = v.pipe(v.number(), v.gtValue(0), v.maxValue(MAX_DIMENSION_MM));
const FILL_COEFFICIENT_SCHEMA = v.pipe(v.number(), v.check(isFillCoefficientInRange));
const JACKET_MARK_SCHEMA = v.object({
  value: v.pipe(v.number(), v.finite()),
  unit: v.picklist(LENGTH_UNITS),
  direction: v.nullable(v.picklist(['ascending', 'descending'])),
});

const OBJECT_SCHEMA = v.looseObject({});
const FIELD_VALUE_SCHEMA = v.union([v.string(), v.number()]);

/** The columns with a rule that their name and type do not imply. */
const SCHEMAS_BY_COLUMN = new Map<SQLiteColumn, v.GenericSchema>([
  [reels.id, v.pipe(v.string(), v.nonEmpty())],
  [reels.name, createTextSchema('name')],
  [reels.reference, createTextSchema('reference')],
  [reels.currentLengthMm, LENGTH_SCHEMA],
  [reels.fullLengthMm, LENGTH_SCHEMA],
  [reels.measuredLengthMm, LENGTH_SCHEMA],
  [reels.jacketMark, JACKET_MARK_SCHEMA],
  [reels.readings, OBJECT_SCHEMA],
  [reels.innerMark, OBJECT_SCHEMA],
  [movements.marks, OBJECT_SCHEMA],
  [movements.measurement, OBJECT_SCHEMA],
  [movements.properties, OBJECT_SCHEMA],
  [movements.original, OBJECT_SCHEMA],
  [reelChanges.oldValue, FIELD_VALUE_SCHEMA],
  [reelChanges.newValue, FIELD_VALUE_SCHEMA],
  [movements.deltaMm, createRangeSchema(-MAX_LENGTH_MM, MAX_LENGTH_MM)],
  [movements.enteredMm, LENGTH_SCHEMA],
  [movements.lengthBeforeMm, LENGTH_SCHEMA],
  [movements.lengthAfterMm, LENGTH_SCHEMA],
  [movements.note, createTextSchema('note')],
  [templates.name, createTextSchema('name')],
  [settings.id, v.literal(1)],
  [settings.lastUnits, v.record(v.string(), v.picklist(UNITS))],
  [cableTypes.minimumMm, LENGTH_SCHEMA],
  [cutPlans.id, v.literal(1)],
  [cutPlans.slackPercent, createRangeSchema(0, 100)],
  [cutRuns.lengthMm, LENGTH_SCHEMA],
  [cutRuns.quantity, v.pipe(COUNT_SCHEMA, v.minValue(1), v.maxValue(MAX_RUN_QUANTITY))],
]);

function createValueSchema(column: SQLiteColumn): v.GenericSchema {
  const specificSchema = SCHEMAS_BY_COLUMN.get(column);
  if (specificSchema) return specificSchema;
  if (column.enumValues) return v.picklist(column.enumValues);
  if (column.name.endsWith('_at')) return TIMESTAMP_SCHEMA;
  if (column.name.endsWith('fill_coefficient')) return FILL_COEFFICIENT_SCHEMA;
  if (/(diameter|width|thickness)_mm$/.test(column.name)) return DIMENSION_SCHEMA;
  switch (column.columnType) {
    case 'SQLiteText':
      return v.string();
    case 'SQLiteBoolean':
      return v.boolean();
    case 'SQLiteInteger':
      return COUNT_SCHEMA;
    case 'SQLiteReal':
      return createRangeSchema(0, Number.MAX_SAFE_INTEGER);
    default:
      throw new Error(`Column "${column.name}" of type ${column.columnType} has no schema`);
  }
}

export function createColumnSchema(column: SQLiteColumn): v.GenericSchema {
  const valueSchema = createValueSchema(column);
  return column.notNull ? valueSchema : v.nullable(valueSchema);
}
