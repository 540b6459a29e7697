import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Notice } from '@/components/display/Notice';
import { Grid } from '@/components/layout/Grid';
import { Screen } from '@/components/layout/Screen';
import { useTranslation } from '@/utils/i18n/use-translation';
import { navigateBack } from '@/utils/navigation';

import { ManageSubscriptionButton } from './ManageSubscriptionButton';
import { PlanOffer } from './PlanOffer';
import { PremiumBenefits } from './PremiumBenefits';
import { usePremium } from './PremiumProvider';
import { PremiumStatus } from './PremiumStatus';
import { RestorePurchasesButton } from './RestorePurchasesButton';
import { useClosePaywallOnUnlock } from './use-close-paywall';

/** The pending action may open a modal, which iOS does not present reliably during a transition. */
const SCREEN_OPTIONS = { animation: 'none' } as const;

export function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const { isPremium } = usePremium();
  useClosePaywallOnUnlock();

  return (
    <Screen
      title={t('premium.title')}
      leading={<IconButton label={t('common.close')} icon="x" onPress={navigateBack} />}
      aside={<PremiumBenefits />}
    >
      <Stack.Screen options={SCREEN_OPTIONS} />
      {isPremium ? <PremiumStatus /> : <PlanOffer />}
      <RestorePurchasesButton />
      <ManageSubscriptionButton />
      <Notice message={t('premium.alwaysFree')} />
      <Grid minCellWidth={160}>
        <Button
          variant="plain"
          label={t('legal.terms.title')}
          onPress={() => router.navigate('/terms')}
        />
        <Button
          variant="plain"
          label={t('legal.privacy.title')}
          onPress={() => router.navigate('/privacy')}
        />
      </Grid>
    </Screen>
  );
}
