// The tolerance h of a cable size c: the true size lies within c ± h.
import { removeFloatNoise } from '@/utils/rounding';
import { convertToMm, isImperialUnit, type Unit } from '@/utils/units';

/** For a size that is finer than a tape's graduation, and therefore came from callipers. */
const CALLIPER_TOLERANCE_MM = 0.1;

export const DEFAULT_ACROSS_TURN_COUNT = 10;

function getTapeGraduationMm(unit: Unit): number {
  return isImperialUnit(unit) ? convertToMm(1 / 16, 'in') : 1;
}

export function getTypedToleranceMm(sizeMm: number, unit: Unit): number {
  const graduationMm = getTapeGraduationMm(unit);
  const isTapeReading = Number.isInteger(removeFloatNoise(sizeMm / graduationMm));
  return isTapeReading ? graduationMm / 2 : CALLIPER_TOLERANCE_MM;
}

/** For a size stored without its tolerance, whose unit of entry is unknown. */
export function inferToleranceMm(sizeMm: number): number {
  return Math.max(getTypedToleranceMm(sizeMm, 'mm'), getTypedToleranceMm(sizeMm, 'in'));
}

export function getAcrossTurnsToleranceMm(turnCount: number, unit: Unit): number {
  return getTapeGraduationMm(unit) / turnCount;
}
