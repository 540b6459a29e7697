import type { LengthRange } from '../range';

/** A needed length further outside the range than this share of its width is drawn at that distance. */
const MAX_OVERHANG = 0.4;

/** Returns each length's position on the range bar, from 0 to 1. */
export function calculateBarPositions(
  estimateMm: number,
  { lowMm, highMm }: LengthRange,
  neededMm: number,
): Record<'low' | 'estimate' | 'high' | 'needed', number> {
  const overhangMm = MAX_OVERHANG * (highMm - lowMm);
  const drawnNeededMm = Math.min(highMm + overhangMm, Math.max(lowMm - overhangMm, neededMm));
  const startMm = Math.min(lowMm, drawnNeededMm);
  const endMm = Math.max(highMm, drawnNeededMm);
  const getPosition = (lengthMm: number): number => (lengthMm - startMm) / (endMm - startMm || 1);
  return {
    low: getPosition(lowMm),
    estimate: getPosition(estimateMm),
    high: getPosition(highMm),
    needed: getPosition(drawnNeededMm),
  };
}
