// Follows the jacket mark at a reel's free end through its uses.
import { getCapacityMm, ROLLOVER_MODULUS } from '@/features/measure/jacket-marks';
import type { UseMarks } from '@/utils/database/schema/movements';
import type { JacketMark, LedgerState } from '@/utils/database/schema/reels';
import { roundHalfUp } from '@/utils/rounding';
import { convertFromMm, convertToMm, roundLengthMm } from '@/utils/units';

/** Resolves the stored 0.01 mm, in metres and in feet. */
const MARK_FRACTION_DIGITS = 6;
const DIRECTION_SIGNS = { ascending: 1, descending: -1 };

/** Returns the reel's mark after `lengthMm` has come off, or null when it cannot be known. */
export function advanceMark(
  { jacketMark, innerMark }: LedgerState,
  lengthMm: number,
): JacketMark | null {
  if (!jacketMark?.direction) return null;
  const { value, unit, direction } = jacketMark;
  let nextValue = value + DIRECTION_SIGNS[direction] * convertFromMm(lengthMm, unit);
  nextValue = roundHalfUp(nextValue, MARK_FRACTION_DIGITS);
  // A rising counter is known to restart only if the inner mark is the lower one.
  const restartsAhead = direction === 'ascending' && innerMark !== null && innerMark.value < value;
  if (nextValue < 0 || (restartsAhead && value < ROLLOVER_MODULUS)) {
    nextValue -= Math.floor(nextValue / ROLLOVER_MODULUS) * ROLLOVER_MODULUS;
  }
  return { ...jacketMark, value: roundHalfUp(nextValue, MARK_FRACTION_DIGITS) };
}

/**
 * Returns the cable from the reel's mark to `marks.start`, which is negative when more was logged
 * than was used. Returns null when `marks` cannot be on the same cable as the reel's mark.
 */
export function findMarkGapMm(state: LedgerState, marks: UseMarks): number | null {
  const { jacketMark, currentLengthMm } = state;
  if (!jacketMark) return 0;
  const { value, unit, direction } = jacketMark;
  if (unit !== marks.unit || (direction !== null && direction !== marks.direction)) return null;

  const difference = DIRECTION_SIGNS[marks.direction] * (marks.start - value);
  const differences = [difference];
  if (Math.min(marks.start, value) < ROLLOVER_MODULUS) {
    differences.push(difference - Math.sign(difference) * ROLLOVER_MODULUS);
  }
  const capacityMm = getCapacityMm(state);
  const gapsMm = differences.map((length) => roundLengthMm(convertToMm(length, unit)));
  return (
    gapsMm.find((gapMm) => gapMm <= capacityMm && currentLengthMm - gapMm <= capacityMm) ?? null
  );
}
