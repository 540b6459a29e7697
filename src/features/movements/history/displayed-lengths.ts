import type { EntryLengths } from '@/features/ledger/entries';
import { getDisplayedLengthMm, type LengthUnit, roundLengthMm } from '@/utils/units';

/**
 * Returns a movement's lengths as they are displayed. The change is the difference of the rounded
 * lengths, so that each row follows from the one before it.
 */
export function getDisplayedLengths(lengths: EntryLengths, unit: LengthUnit): EntryLengths {
  const lengthAfterMm = getDisplayedLengthMm(lengths.lengthAfterMm, unit);
  const startMm = getDisplayedLengthMm(
    roundLengthMm(lengths.lengthAfterMm - lengths.deltaMm),
    unit,
  );
  return {
    lengthBeforeMm: getDisplayedLengthMm(lengths.lengthBeforeMm, unit),
    deltaMm: roundLengthMm(lengthAfterMm - startMm),
    lengthAfterMm,
  };
}
