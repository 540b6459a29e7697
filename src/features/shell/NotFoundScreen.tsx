import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/layout/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { useTranslation } from '@/utils/i18n/use-translation';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="unlink"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{
          label: t('common.notFound.action'),
          variant: 'primary',
          onPress: () => router.dismissTo('/'),
        }}
      />
    </Screen>
  );
}
