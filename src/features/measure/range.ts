import { removeFloatNoise } from '@/utils/rounding';
import { convertFromMm, convertToMm, type LengthUnit, roundLengthMm } from '@/utils/units';

/** Published coefficients for neat winding span 0.67 to 0.83, around the default of 0.785. */
export const WINDING_ERROR = { below: 0.15, above: 0.06 };
/** A range that ends at or below this many length units is rounded to tenths. */
const WHOLE_UNIT_THRESHOLD = 10;

/** The uncertainty of a length. Both margins are zero when the length is known. */
export interface Margins {
  marginBelowMm: number;
  marginAboveMm: number;
}

export type LengthWithMargins = Margins & { lengthMm: number };

export interface LengthRange {
  lowMm: number;
  highMm: number;
}

export type Verdict = 'enough' | 'tight' | 'short';

export const NO_MARGINS: Margins = { marginBelowMm: 0, marginAboveMm: 0 };

export function isEstimate({ marginBelowMm, marginAboveMm }: Margins): boolean {
  return marginBelowMm > 0 || marginAboveMm > 0;
}

/** Returns both ends in `lengthUnit`, rounded away from each other. */
export function roundRangeOutward(
  { lowMm, highMm }: LengthRange,
  lengthUnit: LengthUnit,
): { low: number; high: number; fractionDigits: number } {
  const high = convertFromMm(highMm, lengthUnit);
  const fractionDigits = high <= WHOLE_UNIT_THRESHOLD ? 1 : 0;
  const scale = 10 ** fractionDigits;
  return {
    low: Math.floor(removeFloatNoise(convertFromMm(lowMm, lengthUnit) * scale)) / scale,
    high: Math.ceil(removeFloatNoise(high * scale)) / scale,
    fractionDigits,
  };
}

/** Returns the margins of an estimate, with both ends of `range` rounded outward in `lengthUnit`. */
export function convertRangeToMargins(
  estimateMm: number,
  range: LengthRange,
  lengthUnit: LengthUnit,
): Margins {
  const lengthMm = roundLengthMm(estimateMm);
  const { low, high } = roundRangeOutward(range, lengthUnit);
  return {
    marginBelowMm: roundLengthMm(lengthMm - convertToMm(low, lengthUnit)),
    marginAboveMm: roundLengthMm(convertToMm(high, lengthUnit) - lengthMm),
  };
}

/** Returns the fixed margins of the Turns and Weight methods. */
export function calculateMargins(estimateMm: number, lengthUnit: LengthUnit): Margins {
  const lengthMm = roundLengthMm(estimateMm);
  const range = {
    lowMm: lengthMm * (1 - WINDING_ERROR.below),
    highMm: lengthMm * (1 + WINDING_ERROR.above),
  };
  return convertRangeToMargins(lengthMm, range, lengthUnit);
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
