export const DEFAULT_FILL_COEFFICIENT = 0.785;
export const MIN_FILL_COEFFICIENT = 0.5;
export const MAX_FILL_COEFFICIENT = 1;
export const MAX_DIMENSION_MM = 5000;

const MM_PER_KM = 1_000_000;

export interface Winding {
  coreDiameterMm: number;
  outerDiameterMm: number;
  widthMm: number;
  /** The cable's size along the reel's axis. For round cable, its diameter. */
  cableWidthMm: number;
  /** The height of one layer. For round cable, its diameter. */
  cableThicknessMm: number;
}

export function isFillCoefficientInRange(fillCoefficient: number): boolean {
  return fillCoefficient >= MIN_FILL_COEFFICIENT && fillCoefficient <= MAX_FILL_COEFFICIENT;
}

/** L = k × W × (D² − d²) / c², with width × thickness in place of c² for flat cable. */
export function calculateWoundLengthMm(winding: Winding, fillCoefficient: number): number {
  const { coreDiameterMm, outerDiameterMm, widthMm, cableWidthMm, cableThicknessMm } = winding;
  return (
    (fillCoefficient * widthMm * (outerDiameterMm ** 2 - coreDiameterMm ** 2)) /
    (cableWidthMm * cableThicknessMm)
  );
}

export function calculateOuterDiameterMm(flangeDiameterMm: number, rimGapMm: number): number {
  return flangeDiameterMm - 2 * rimGapMm;
}

/** Each turn of a single layer follows the cable's center line. */
export function calculateTurnsLengthMm(
  turnCount: number,
  coreDiameterMm: number,
  cableThicknessMm: number,
): number {
  return turnCount * Math.PI * (coreDiameterMm + cableThicknessMm);
}

export function calculateWeighedLengthMm(
  grossWeightKg: number,
  emptyWeightKg: number,
  cableWeightKgPerKm: number,
): number {
  return ((grossWeightKg - emptyWeightKg) / cableWeightKgPerKm) * MM_PER_KM;
}
