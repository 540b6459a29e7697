import { removeFloatNoise } from '@/utils/rounding';
import { convertFromMm, convertToMm, type LengthUnit, roundLengthMm } from '@/utils/units';

import { DEFAULT_FILL_COEFFICIENT } from './formulas';

// Published coefficients for neat winding span 0.67 to 0.83, around the default of 0.785.
const LOW_FACTOR = 0.85;
const HIGH_FACTOR = 1.06;
/** Estimates below this many length units are rounded to tenths, and the others to whole units. */
const WHOLE_UNIT_THRESHOLD = 10;

/** The uncertainty of a length. Both margins are zero when the length is known. */
export interface Margins {
  marginBelowMm: number;
  marginAboveMm: number;
}

export interface LengthRange {
  lowMm: number;
  highMm: number;
}

export type Verdict = 'enough' | 'tight' | 'short';

export const NO_MARGINS: Margins = { marginBelowMm: 0, marginAboveMm: 0 };

export function isEstimate({ marginBelowMm, marginAboveMm }: Margins): boolean {
  return marginBelowMm > 0 || marginAboveMm > 0;
}

/**
 * Returns the margins of an estimate, with both ends rounded outward in `lengthUnit`.
 * A `typedFillCoefficient` above the default does not raise the low end.
 */
export function calculateMargins(
  estimateMm: number,
  lengthUnit: LengthUnit,
  typedFillCoefficient = DEFAULT_FILL_COEFFICIENT,
): Margins {
  const estimate = convertFromMm(estimateMm, lengthUnit);
  const stepsPerUnit = estimate < WHOLE_UNIT_THRESHOLD ? 10 : 1;
  const lowFactor = LOW_FACTOR * Math.min(1, DEFAULT_FILL_COEFFICIENT / typedFillCoefficient);
  const low = Math.floor(removeFloatNoise(estimate * lowFactor * stepsPerUnit)) / stepsPerUnit;
  const high = Math.ceil(removeFloatNoise(estimate * HIGH_FACTOR * stepsPerUnit)) / stepsPerUnit;
  return {
    marginBelowMm: roundLengthMm(estimateMm - convertToMm(low, lengthUnit)),
    marginAboveMm: roundLengthMm(convertToMm(high, lengthUnit) - estimateMm),
  };
}

/** Applies an estimate's margins to the length that remains of it. */
export function getLengthRange(lengthMm: number, margins: Margins): LengthRange {
  if (lengthMm === 0) return { lowMm: 0, highMm: 0 };
  return {
    lowMm: Math.max(0, roundLengthMm(lengthMm - margins.marginBelowMm)),
    highMm: roundLengthMm(lengthMm + margins.marginAboveMm),
  };
}

export function getVerdict(neededMm: number, { lowMm, highMm }: LengthRange): Verdict {
  if (neededMm <= lowMm) return 'enough';
  return neededMm <= highMm ? 'tight' : 'short';
}
