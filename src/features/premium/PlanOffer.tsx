import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { EmptyState } from '@/components/layout/EmptyState';
import { useColors } from '@/components/theme';
import { useTranslation } from '@/utils/i18n/use-translation';

import { usePremium } from './PremiumProvider';
import { PurchaseForm } from './PurchaseForm';
import { limitStoreWait } from './store-timeout';

/** Loads the store's plans, and shows them or the reason why there are none. */
export function PlanOffer(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { billing } = usePremium();
  const query = useQuery({
    queryKey: ['products'],
    queryFn: billing ? () => limitStoreWait(billing.getProducts()) : skipToken,
  });
  const products = query.data ?? [];
  const defaultProduct = products.find(({ period }) => period === 'annual') ?? products[0];

  if (query.isFetching) {
    return (
      <Card style={styles.loading}>
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.muted} />
        <Text color="muted" align="center">
          {t('premium.loading')}
        </Text>
      </Card>
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="wifi-off"
        title={t('premium.unreachable.title')}
        message={t('premium.unreachable.message')}
        action={{ label: t('common.retry'), variant: 'primary', onPress: query.refetch }}
      />
    );
  }
  if (!billing || !defaultProduct) {
    return (
      <EmptyState
        icon="store"
        title={t('premium.unavailable.title')}
        message={t('premium.unavailable.message')}
      />
    );
  }
  return <PurchaseForm billing={billing} products={products} defaultProduct={defaultProduct} />;
}

const styles = StyleSheet.create({ loading: { minHeight: 168, justifyContent: 'center' } });
