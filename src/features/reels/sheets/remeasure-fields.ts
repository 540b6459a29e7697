import { type InputMethod, type MeasureField, STORED_FIELDS } from '@/features/measure/fields';
import type { Reel } from '@/utils/database/schema/reels';

/** The stored values that a new measurement may replace. The others are changed in the reel form. */
const UNLOCKED_FIELDS: MeasureField[] = ['outerDiameter', 'emptyWeight', 'cableWeight'];

/** Returns the fields that the user must fill in, leaving out those locked to the reel's values. */
export function getOpenFields(fields: MeasureField[], reel: Reel): MeasureField[] {
  const storedFields = new Set<MeasureField>(
    STORED_FIELDS.filter(([, column]) => reel[column] !== null).map(([field]) => field),
  );
  return fields.filter((field) => !storedFields.has(field) || UNLOCKED_FIELDS.includes(field));
}

/** Re-measuring starts with the method that last measured the reel. */
export function getRemeasureMethod({ method }: Reel): InputMethod {
  return method === 'known' || method === 'empty' || method === 'import' ? 'dimensions' : method;
}
