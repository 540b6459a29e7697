import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/overlays/Confirm';
import type { UseEffect } from '@/features/ledger/preview';
import { useLengthFormat } from '@/utils/i18n/length-format';

/** Returns a function that resolves to whether a use may be saved. It asks only about an overuse. */
export function useConfirmOveruse(): (
  reelName: string,
  usedMm: number,
  effect: UseEffect,
) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const confirm = useConfirm();
  return async (name, usedMm, { exceedsLength, availableMm }) => {
    if (!exceedsLength) return true;
    const values = { name, used: formatLength(usedMm), length: formatLength(availableMm) };
    return confirm({
      title: t('reels.use.overuseTitle'),
      message: t('reels.use.overuseMessage', values),
      confirmLabel: t('common.confirm'),
    });
  };
}
