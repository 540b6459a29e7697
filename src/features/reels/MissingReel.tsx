import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/layout/EmptyState';
import { useTranslation } from '@/utils/i18n/use-translation';

export function MissingReel(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="unlink"
      title={t('reels.missing.title')}
      message={t('reels.missing.message')}
      action={{ label: t('reels.list.title'), onPress: () => router.dismissTo('/reels') }}
    />
  );
}
