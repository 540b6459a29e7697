import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/layout/EmptyState';

export function MissingReel(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Unlink}
      title={t('reels.missing.title')}
      message={t('reels.missing.message')}
      action={{ label: t('reels.list.title'), onPress: () => router.dismissTo('/reels') }}
    />
  );
}
