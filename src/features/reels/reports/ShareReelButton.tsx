import FileText from 'lucide-react-native/icons/file-text';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareButton } from '@/features/reports/ShareButton';
import type { Reel } from '@/utils/database/schema/reels';

import { useShareLabels } from './use-share-labels';
import { useShareReel } from './use-share-reel';

export function ShareReelButton({ reel }: { reel: Reel }): ReactNode {
  const { t } = useTranslation();
  const shareReel = useShareReel();
  const shareLabels = useShareLabels();
  const options = [
    {
      icon: FileText,
      title: t('reports.kinds.reel.title'),
      subtitle: t('reports.reel.reportHint'),
      onShare: () => shareReel(reel.id),
    },
    {
      icon: QrCode,
      title: t('reports.reel.label'),
      subtitle: t('reports.reel.labelHint'),
      onShare: () => shareLabels([reel.id]),
    },
  ];
  return <ShareButton options={options} />;
}
