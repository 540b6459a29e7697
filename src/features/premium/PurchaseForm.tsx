import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/display/Notice';
import { Text } from '@/components/display/Text';
import { CardRows } from '@/components/layout/CardRows';
import { SPACING } from '@/components/theme';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { BillingService, Product, PurchaseResult } from './billing-service';
import { PlanOption } from './PlanOption';
import { StoreTimeoutError } from './store-timeout';
import { useStoreRequest } from './use-store-request';

type PurchaseStatus = PurchaseResult['status'] | 'failed' | 'timedOut';

interface PurchaseFormProps {
  billing: BillingService;
  products: Product[];
  defaultProduct: Product;
}

export function PurchaseForm({ billing, products, defaultProduct }: PurchaseFormProps): ReactNode {
  const { t } = useTranslation();
  const [{ id, period, price, trialDays }, setSelectedProduct] = useState(defaultProduct);
  const [status, setStatus] = useState<PurchaseStatus | null>(null);
  const purchase = useStoreRequest(purchasePlan, (error) =>
    setStatus(error instanceof StoreTimeoutError ? 'timedOut' : 'failed'),
  );
  const hasTrial = trialDays > 0;
  const billedPrice = t(`premium.plans.${period}.billedPrice`, { price });

  async function purchasePlan(): Promise<void> {
    setStatus(null);
    const result = await billing.purchase(id);
    setStatus(result.status);
  }

  return (
    <>
      <CardRows role="radiogroup" aria-label={t('premium.plan')}>
        {products.map((product) => (
          <PlanOption
            key={product.id}
            product={product}
            isChecked={product.id === id}
            isDisabled={purchase.isPending}
            onPress={() => setSelectedProduct(product)}
          />
        ))}
      </CardRows>
      {status === 'failed' && <Notice tone="error" message={t('premium.requestFailed')} />}
      {status === 'refused' && <Notice tone="error" message={t('premium.purchase.refused')} />}
      {(status === 'pending' || status === 'timedOut') && (
        <Notice message={t(`premium.purchase.${status}`)} />
      )}
      <Button
        variant="primary"
        size="large"
        label={t(hasTrial ? 'premium.purchase.startTrial' : 'premium.purchase.subscribe')}
        isBusy={purchase.isPending}
        onPress={purchase.sendRequest}
      />
      <Text variant="caption" color="muted" align="center" style={styles.terms}>
        {hasTrial
          ? t('premium.purchase.trialTerms', { count: trialDays, billedPrice })
          : t('premium.purchase.terms', { billedPrice })}{' '}
        {t('premium.purchase.renewal')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  terms: { marginBottom: SPACING.sm },
});
