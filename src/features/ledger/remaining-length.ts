import type { Reel } from '@/utils/database/schema/reels';
import { getDisplayedLengthMm, type LengthUnit, roundLengthMm } from '@/utils/units';

interface UseOutcome {
  remainingMm: number;
  /** The use is longer than both the stored and the displayed length. */
  exceedsLength: boolean;
}

/** Using the displayed length empties the reel, whichever way the display was rounded. */
export function getUseOutcome(
  currentLengthMm: number,
  usedMm: number,
  lengthUnit: LengthUnit,
): UseOutcome {
  const displayedMm = getDisplayedLengthMm(currentLengthMm, lengthUnit);
  return {
    remainingMm: usedMm === displayedMm ? 0 : Math.max(0, roundLengthMm(currentLengthMm - usedMm)),
    exceedsLength: usedMm > Math.max(currentLengthMm, displayedMm),
  };
}

/** Returns the share of the reel's greatest length that remains, from 0 to 1. */
export function getRemainingFraction({
  currentLengthMm,
  fullLengthMm,
}: Pick<Reel, 'currentLengthMm' | 'fullLengthMm'>): number {
  return fullLengthMm > 0 ? currentLengthMm / fullLengthMm : 0;
}
