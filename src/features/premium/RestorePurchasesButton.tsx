import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { useToast } from '@/components/overlays/Toast';
import { useTranslation } from '@/utils/i18n/use-translation';

import { usePremium } from './PremiumProvider';
import { useStoreRequest } from './use-store-request';

/** Renders nothing in a build without billing. */
export function RestorePurchasesButton(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { billing } = usePremium();
  const restore = useStoreRequest(restorePurchases, () =>
    showToast({ message: t('premium.requestFailed'), isError: true }),
  );

  async function restorePurchases(): Promise<void> {
    const entitlement = await billing?.restore();
    if (entitlement?.isPremium) showToast({ message: t('premium.restore.restored') });
    else showToast({ message: t('premium.restore.notFound'), isError: true });
  }

  if (!billing) return null;
  return (
    <Button
      label={t('premium.restore.action')}
      icon="rotate-ccw"
      isBusy={restore.isPending}
      onPress={restore.sendRequest}
    />
  );
}
