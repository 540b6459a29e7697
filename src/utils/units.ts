import { removeFloatNoise, roundHalfUp } from './rounding';

export const UNITS = ['mm', 'cm', 'm', 'in', 'ft'] as const;
export type Unit = (typeof UNITS)[number];

/** The units in which cable lengths are entered and displayed. */
export const LENGTH_UNITS = ['m', 'ft'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

/** The units that dimension fields offer, for each length unit. */
export const DIMENSION_UNITS: Record<LengthUnit, readonly Unit[]> = {
  m: ['mm', 'cm', 'm'],
  ft: UNITS,
};

/** The longest cable length that can be stored: 100,000 m. */
export const MAX_LENGTH_MM = 100_000_000;
export const LENGTH_FRACTION_DIGITS = 1;

const MM_PER_UNIT: Record<Unit, number> = { mm: 1, cm: 10, m: 1000, in: 25.4, ft: 304.8 };

export function isImperialUnit(unit: Unit): boolean {
  return unit === 'in' || unit === 'ft';
}

export function convertToMm(value: number, unit: Unit): number {
  return removeFloatNoise(value * MM_PER_UNIT[unit]);
}

export function convertFromMm(valueMm: number, unit: Unit): number {
  return removeFloatNoise(valueMm / MM_PER_UNIT[unit]);
}

/** Rounds a cable length to the stored resolution of 0.01 mm. Dimensions are never rounded. */
export function roundLengthMm(lengthMm: number): number {
  return roundHalfUp(lengthMm, 2);
}

/** Returns, in millimetres, the length that the user reads when `lengthMm` is displayed. */
export function getDisplayedLengthMm(lengthMm: number, unit: LengthUnit): number {
  const displayedValue = roundHalfUp(convertFromMm(lengthMm, unit), LENGTH_FRACTION_DIGITS);
  return roundLengthMm(convertToMm(displayedValue, unit));
}
