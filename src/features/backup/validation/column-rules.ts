// The valid values of each column, as SQL. The STRICT tables enforce types, nulls and unique keys.
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import {
  MAX_DIMENSION_MM,
  MAX_FILL_COEFFICIENT,
  MIN_FILL_COEFFICIENT,
} from '@/features/measure/formulas';
import { cableTypes, jobs, locations } from '@/utils/database/schema/catalog';
import { cutRuns } from '@/utils/database/schema/cut-plan';
import { movements } from '@/utils/database/schema/movements';
import { reels } from '@/utils/database/schema/reels';
import { templates } from '@/utils/database/schema/templates';
import { MAX_TEXT_LENGTHS } from '@/utils/text-fields';
import { MAX_LENGTH_MM } from '@/utils/units';

import { MAX_TIMESTAMP } from '../format/manifest';

const MIN_RUN_LENGTH_MM = 0.01;
const MAX_RUN_QUANTITY = 500;

/** Returns the SQL condition that `operand` must satisfy. */
type Rule = (operand: string) => string;

function createRangeRule(minimum: number, maximum: number): Rule {
  return (operand) => `${operand} BETWEEN ${minimum} AND ${maximum}`;
}

/** Text may be empty, because some drivers truncate a bound value at its first NUL. */
function createTextRule(field: keyof typeof MAX_TEXT_LENGTHS, minLength = 0): Rule {
  return (operand) => `length(${operand}) BETWEEN ${minLength} AND ${MAX_TEXT_LENGTHS[field]}`;
}

const LENGTH_RULE = createRangeRule(0, MAX_LENGTH_MM);
const TIMESTAMP_RULE = createRangeRule(-MAX_TIMESTAMP, MAX_TIMESTAMP);
const FILL_COEFFICIENT_RULE = createRangeRule(MIN_FILL_COEFFICIENT, MAX_FILL_COEFFICIENT);
const DIMENSION_RULE: Rule = (operand) => `${operand} > 0 AND ${operand} <= ${MAX_DIMENSION_MM}`;

/** The columns with a rule that their name and type do not imply. */
const RULES_BY_COLUMN = new Map<SQLiteColumn, Rule>([
  [cableTypes.name, createTextRule('cableType', 1)],
  [cableTypes.minimumMm, LENGTH_RULE],
  [locations.name, createTextRule('location', 1)],
  [jobs.name, createTextRule('job', 1)],
  [jobs.slackPercent, createRangeRule(0, 100)],
  [jobs.slackMm, LENGTH_RULE],
  [reels.id, (operand) => `${operand} != ''`],
  [reels.name, createTextRule('name', 1)],
  [reels.reference, createTextRule('reference')],
  [reels.note, createTextRule('note')],
  [reels.currentLengthMm, LENGTH_RULE],
  [reels.measuredLengthMm, LENGTH_RULE],
  [movements.position, TIMESTAMP_RULE],
  [movements.deltaMm, createRangeRule(-MAX_LENGTH_MM, MAX_LENGTH_MM)],
  [movements.enteredMm, LENGTH_RULE],
  [movements.lengthBeforeMm, LENGTH_RULE],
  [movements.lengthAfterMm, LENGTH_RULE],
  [movements.note, createTextRule('note')],
  [templates.name, createTextRule('name')],
  [cutRuns.lengthMm, createRangeRule(MIN_RUN_LENGTH_MM, MAX_LENGTH_MM)],
  [cutRuns.quantity, createRangeRule(1, MAX_RUN_QUANTITY)],
]);

function findRule(column: SQLiteColumn): Rule {
  const { name, columnType, enumValues } = column;
  const specificRule = RULES_BY_COLUMN.get(column);
  if (specificRule) return specificRule;
  if (enumValues) return (operand) => `${operand} IN ('${enumValues.join("','")}')`;
  if (name.endsWith('_at')) return TIMESTAMP_RULE;
  if (name.endsWith('fill_coefficient')) return FILL_COEFFICIENT_RULE;
  if (/(diameter|width|thickness)_mm$/.test(name)) return DIMENSION_RULE;
  switch (columnType) {
    case 'SQLiteText':
      return () => 'TRUE';
    case 'SQLiteTextJson':
      return (operand) => `${operand} IS NULL OR json_valid(${operand})`;
    case 'SQLiteBoolean':
      return createRangeRule(0, 1);
    case 'SQLiteInteger':
    case 'SQLiteReal':
      return createRangeRule(0, Number.MAX_SAFE_INTEGER);
    default:
      throw new Error(`Column "${name}" of type ${columnType} has no rule`);
  }
}

/** Returns an SQL condition that is false for an invalid value, and true or NULL for any other. */
export function buildColumnCondition(column: SQLiteColumn): string {
  return findRule(column)(`"${column.name}"`);
}
