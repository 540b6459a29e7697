import type { LedgerState } from '@/utils/database/schema/reels';
import type { LengthUnit } from '@/utils/units';

import { calculateMeasurement } from './calculate';
import {
  type FieldValues,
  getRequiredFields,
  getStoredTolerances,
  STORED_FIELDS,
  usesCableSize,
} from './fields';
import type { Measurement } from './measurement';

/**
 * Repeats the last measurement of `reel` from its properties and readings.
 * Returns null when its method rests on no dimension, or when a value is missing.
 */
export function recalculateMeasurement(
  reel: LedgerState,
  lengthUnit: LengthUnit,
): Measurement | null {
  const { method, readings } = reel;
  if (!usesCableSize(method)) return null;

  const storedValues: FieldValues = { rimGap: readings.rimGapMm, turnCount: readings.turnCount };
  for (const [field, column] of STORED_FIELDS) storedValues[field] = reel[column] ?? undefined;
  const isFlat = reel.cableDiameterMm === null;
  const values: FieldValues = {};
  for (const field of getRequiredFields(method, isFlat)) values[field] = storedValues[field];

  return calculateMeasurement({
    method,
    isFlat,
    values,
    tolerances: getStoredTolerances(reel),
    topLayerFraction: readings.topLayerFraction,
    lengthUnit,
    reel,
    markUnit: lengthUnit,
    markDirection: null,
  });
}
