import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/controls/ListRow';
import type { PullReel } from '@/features/movements/editing/recent-uses';
import { usePremiumGate } from '@/features/premium/use-premium-gate';

import { formatNumberList } from '../number-list';
import { useOpenUseSheet } from '../sheets/use-open-use-sheet';

/** Opens the use sheet for the reels of today's last pull. */
export function RepeatPullRow({ reels }: { reels: PullReel[] }): ReactNode {
  const { t } = useTranslation();
  const { isLocked } = usePremiumGate();
  const openUseSheet = useOpenUseSheet();
  return (
    <ListRow
      icon={Repeat}
      title={t('reels.pull.repeat', { reelCount: reels.length })}
      subtitle={t('reels.number', { number: formatNumberList(reels.map(({ number }) => number)) })}
      isLocked={isLocked}
      onPress={() => openUseSheet(reels.map(({ id }) => id))}
    />
  );
}
