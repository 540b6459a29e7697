import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/controls/Button';
import { usePremiumGate } from '@/features/premium/use-premium-gate';

export function useCreateReelAction(): ButtonProps {
  const { t } = useTranslation();
  const { isLocked, runPremium } = usePremiumGate();
  return {
    label: t('reels.create'),
    icon: Plus,
    isLocked,
    onPress: () => runPremium(() => router.navigate('/reels/new')),
  };
}
