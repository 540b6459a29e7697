import { useConfirm } from '@/components/overlays/Confirm';
import { getCapacityMm } from '@/features/measure/jacket-marks';
import type { Measurement } from '@/features/measure/measurement';
import { isEstimate, WINDING_ERROR } from '@/features/measure/range';
import type { LedgerState } from '@/utils/database/schema/reels';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

/**
 * Returns a function that resolves to whether `measurement` may be saved. It asks only about a
 * length that is well above what `reel` has ever held.
 */
export function useConfirmIncrease(): (
  reel: LedgerState,
  measurement: Measurement,
) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const confirm = useConfirm();
  return async (reel, measurement) => {
    // The low end of a wide range would hide a mistake, so only the winding error is allowed for.
    const errorFraction = isEstimate(measurement) ? WINDING_ERROR.below : 0;
    if (measurement.lengthMm * (1 - errorFraction) <= getCapacityMm(reel)) return true;
    return confirm({
      title: t('reels.remeasure.increaseTitle'),
      message: t('reels.remeasure.increaseMessage', {
        before: formatLength(reel.currentLengthMm),
        after: formatLength(measurement.lengthMm),
      }),
      confirmLabel: t('common.confirm'),
    });
  };
}
