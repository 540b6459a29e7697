import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

import { Button } from '@/components/controls/Button';
import { useToast } from '@/components/overlays/Toast';
import { useTranslation } from '@/utils/i18n/use-translation';

import { usePremium } from './PremiumProvider';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

/** Opens the store's subscription page. Renders nothing in a build without billing. */
export function ManageSubscriptionButton(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { billing } = usePremium();

  async function openSubscriptions(): Promise<void> {
    try {
      await Linking.openURL(SUBSCRIPTIONS_URL);
    } catch {
      showToast({ message: t('premium.manage.failed'), isError: true });
    }
  }

  if (!billing) return null;
  return (
    <Button label={t('premium.manage.action')} icon="external-link" onPress={openSubscriptions} />
  );
}
