import type { ReactNode } from 'react';

import { ListRow } from '@/components/controls/ListRow';
import type { PullReel } from '@/features/movements/editing/recent-uses';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { useTranslation } from '@/utils/i18n/use-translation';

import { formatNumberList } from '../number-list';
import { useOpenUseSheet } from '../sheets/use-open-use-sheet';

/** Opens the use sheet for the reels of today's last pull. */
export function RepeatPullRow({ reels }: { reels: PullReel[] }): ReactNode {
  const { t } = useTranslation();
  const { isLocked } = usePremiumGate();
  const openUseSheet = useOpenUseSheet();
  return (
    <ListRow
      icon="repeat"
      title={t('reels.pull.repeat', { reelCount: reels.length })}
      subtitle={t('reels.number', { number: formatNumberList(reels.map(({ number }) => number)) })}
      isLocked={isLocked}
      onPress={() => openUseSheet(reels.map(({ id }) => id))}
    />
  );
}
