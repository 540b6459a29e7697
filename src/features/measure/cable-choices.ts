import type { CableSize } from '@/utils/database/schema/cable-size';

/** A cable that the user can pick instead of measuring it. */
export interface CableChoice extends CableSize {
  name: string;
  /** `table` sizes are nominal. `own` is one of the user's cable types. */
  source: 'table' | 'own';
  cableWeightKgPerKm: number | null;
}

export interface CableFamily {
  name: string;
  /** The name that the trade uses instead of `name`. */
  commonName?: string;
  /** Other names for the family, which a search also matches. */
  aliases: readonly string[];
  cables: (CableChoice & { sizeName: string })[];
}

export interface CableChoices {
  ownCables: CableChoice[];
  families: CableFamily[];
}

export interface CableSources {
  ownCables: CableChoice[];
  /** Builds the cable table, which only the picker needs. */
  listFamilies: () => CableFamily[];
}

export function hasCableSize({
  cableDiameterMm,
  cableWidthMm,
  cableThicknessMm,
}: Partial<CableSize>): boolean {
  return Boolean(cableDiameterMm ?? (cableWidthMm && cableThicknessMm));
}

/** Returns all size columns, with null for those that `properties` lacks. */
export function getCableSize(properties: Partial<CableSize>): CableSize {
  return {
    cableDiameterMm: properties.cableDiameterMm ?? null,
    cableWidthMm: properties.cableWidthMm ?? null,
    cableThicknessMm: properties.cableThicknessMm ?? null,
    cableDiameterToleranceMm: properties.cableDiameterToleranceMm ?? null,
    cableWidthToleranceMm: properties.cableWidthToleranceMm ?? null,
    cableThicknessToleranceMm: properties.cableThicknessToleranceMm ?? null,
  };
}
