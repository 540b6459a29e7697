import { getReplacedValues } from '@/features/ledger/apply-changes';
import { EMPTY_DIMENSIONS } from '@/features/ledger/transitions';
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
  const replacedValues = getReplacedValues(reel, properties);
  return {
    properties,
    isChanged: Object.keys(replacedValues).length > 0,
    hasCurrentDiameter:
      reel.isOuterDiameterCurrent || typeof draft.entries.outerDiameter === 'string',
  };
}
