import { EMPTY_DIMENSIONS, getChangedProperties } from '@/features/ledger/entries';
import type { MeasureDraft } from '@/features/measure/draft';
import { convertToProperties, type FieldValues } from '@/features/measure/fields';
import type { Reel, ReelProperties } from '@/utils/database/schema/reels';

interface DimensionEdit {
  properties: Partial<ReelProperties>;
  isChanged: boolean;
  /** The outer diameter was just typed, or the length has not changed since it was measured. */
  hasCurrentDiameter: boolean;
}

export function getDimensionEdit(
  reel: Reel,
  draft: MeasureDraft,
  values: FieldValues,
): DimensionEdit {
  // An emptied field clears its column.
  const properties = { ...EMPTY_DIMENSIONS, ...convertToProperties(values) };
  const changes = getChangedProperties(reel, properties);
  return {
    properties,
    isChanged: Object.keys(changes).length > 0,
    hasCurrentDiameter:
      reel.isOuterDiameterCurrent || typeof draft.entries.outerDiameter === 'string',
  };
}
