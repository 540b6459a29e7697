import type { ReactNode } from 'react';

import { ShareButton } from '@/features/reports/ShareButton';
import { useTranslation } from '@/utils/i18n/use-translation';

import { useShareLabels } from './use-share-labels';
import { useShareReel } from './use-share-reel';

export function ShareReelButton({ reelId }: { reelId: string }): ReactNode {
  const { t } = useTranslation();
  const shareReel = useShareReel();
  const shareLabels = useShareLabels();
  const options = [
    {
      icon: 'file-text' as const,
      title: t('reports.kinds.reel.title'),
      subtitle: t('reports.reel.reportHint'),
      onShare: () => shareReel(reelId),
    },
    {
      icon: 'qr-code' as const,
      title: t('reports.reel.label'),
      subtitle: t('reports.reel.labelHint'),
      onShare: () => shareLabels([reelId]),
    },
  ];
  return <ShareButton options={options} />;
}
