import { router } from 'expo-router';

import type { ButtonProps } from '@/components/controls/Button';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { useTranslation } from '@/utils/i18n/use-translation';

/** `location` is the form's initial location. */
export function useCreateReelAction(location?: string): ButtonProps {
  const { t } = useTranslation();
  const { isLocked, runPremium } = usePremiumGate();
  return {
    label: t('reels.create'),
    icon: 'plus',
    isLocked,
    onPress: () =>
      runPremium(() =>
        router.navigate({ pathname: '/reels/new', params: location ? { location } : {} }),
      ),
  };
}
