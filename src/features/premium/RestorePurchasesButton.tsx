import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { useToast } from '@/components/overlays/Toast';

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
      icon={RotateCcw}
      isBusy={restore.isPending}
      onPress={restore.sendRequest}
    />
  );
}
