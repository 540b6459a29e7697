import { removeFloatNoise } from '@/utils/rounding';
import { convertFromMm, convertToMm, LENGTH_FRACTION_DIGITS, type LengthUnit } from '@/utils/units';

const STEPS_PER_UNIT = 10 ** LENGTH_FRACTION_DIGITS;

/** Rounds to the displayed precision in one direction, so that a shortfall never reads as a fit. */
export function roundForDisplay(
  lengthMm: number,
  lengthUnit: LengthUnit,
  direction: 'up' | 'down',
): number {
  const stepCount = removeFloatNoise(convertFromMm(lengthMm, lengthUnit) * STEPS_PER_UNIT);
  const roundedCount = direction === 'up' ? Math.ceil(stepCount) : Math.floor(stepCount);
  return convertToMm(roundedCount / STEPS_PER_UNIT, lengthUnit);
}
