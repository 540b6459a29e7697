import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/controls/Button';
import { usePremiumGate } from '@/features/premium/use-premium-gate';

/** `location` is the form's initial location. */
export function useCreateReelAction(location?: string): ButtonProps {
  const { t } = useTranslation();
  const { isLocked, runPremium } = usePremiumGate();
  return {
    label: t('reels.create'),
    icon: Plus,
    isLocked,
    onPress: () =>
      runPremium(() =>
        router.navigate({ pathname: '/reels/new', params: location ? { location } : {} }),
      ),
  };
}
