import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/layout/EmptyState';
import { Screen } from '@/components/layout/Screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon={Unlink}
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
