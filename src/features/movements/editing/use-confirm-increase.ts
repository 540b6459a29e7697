import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/overlays/Confirm';
import { getCapacityMm } from '@/features/measure/jacket-marks';
import type { Measurement } from '@/features/measure/measurement';
import { getLengthRange } from '@/features/measure/range';
import type { LedgerState } from '@/utils/database/schema/reels';
import { useLengthFormat } from '@/utils/i18n/length-format';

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
    if (getLengthRange(measurement.lengthMm, measurement).lowMm <= getCapacityMm(reel)) return true;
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
