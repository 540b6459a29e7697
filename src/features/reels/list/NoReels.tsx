import Disc from 'lucide-react-native/icons/disc-3';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';

import { useCreateReelAction } from './use-create-reel-action';

export function NoReels(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Disc}
      title={t('reels.empty.title')}
      message={t('reels.empty.message')}
      action={useCreateReelAction()}
    />
  );
}
