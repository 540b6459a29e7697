import { type CableFamily, getCableSize } from '@/features/measure/cable-choices';
import type { CableSize } from '@/utils/database/schema/cable-size';
import { removeFloatNoise } from '@/utils/rounding';

type OuterSizeMm = number | [width: number, thickness: number];

export interface FamilyData extends Omit<CableFamily, 'cables'> {
  sizes: [
    name: string,
    outerSizeMm: OuterSizeMm,
    tolerancePercent: number,
    weightKgPerKm?: number,
  ][];
}

function buildCableSize(outerSizeMm: OuterSizeMm, tolerancePercent: number): CableSize {
  const getToleranceMm = (sizeMm: number): number =>
    removeFloatNoise((sizeMm * tolerancePercent) / 100);
  if (typeof outerSizeMm === 'number') {
    return getCableSize({
      cableDiameterMm: outerSizeMm,
      cableDiameterToleranceMm: getToleranceMm(outerSizeMm),
    });
  }
  const [cableWidthMm, cableThicknessMm] = outerSizeMm;
  return getCableSize({
    cableWidthMm,
    cableThicknessMm,
    cableWidthToleranceMm: getToleranceMm(cableWidthMm),
    cableThicknessToleranceMm: getToleranceMm(cableThicknessMm),
  });
}

export function buildFamily({ sizes, ...family }: FamilyData): CableFamily {
  return {
    ...family,
    cables: sizes.map(([sizeName, outerSizeMm, tolerancePercent, weightKgPerKm]) => ({
      ...buildCableSize(outerSizeMm, tolerancePercent),
      name: `${family.name} ${sizeName}`,
      sizeName,
      source: 'table',
      cableWeightKgPerKm: weightKgPerKm ?? null,
    })),
  };
}
