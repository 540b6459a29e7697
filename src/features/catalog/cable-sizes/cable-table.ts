import type { CableFamily } from '@/features/measure/cable-choices';

import { EUROPEAN_FAMILIES } from './europe';
import { buildFamily, type FamilyData } from './family-data';
import { NORTH_AMERICAN_FAMILIES } from './north-america';
import { BRITISH_FAMILIES } from './united-kingdom';
import { WORLDWIDE_FAMILIES } from './worldwide';

/** Every other region uses the European families. */
const FAMILIES_BY_REGION: Record<string, FamilyData[]> = {
  US: NORTH_AMERICAN_FAMILIES,
  CA: NORTH_AMERICAN_FAMILIES,
  MX: NORTH_AMERICAN_FAMILIES,
  PR: NORTH_AMERICAN_FAMILIES,
  GB: BRITISH_FAMILIES,
  IE: BRITISH_FAMILIES,
};

/** Lists every family of the table, with those of the ISO 3166 `regionCode` first. */
export function listCableFamilies(regionCode: string | null): CableFamily[] {
  const families = new Set([
    ...(FAMILIES_BY_REGION[regionCode ?? ''] ?? EUROPEAN_FAMILIES),
    ...WORLDWIDE_FAMILIES,
    ...EUROPEAN_FAMILIES,
    ...BRITISH_FAMILIES,
    ...NORTH_AMERICAN_FAMILIES,
  ]);
  return [...families].map(buildFamily);
}
