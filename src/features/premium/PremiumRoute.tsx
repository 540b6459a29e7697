import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/layout/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { useTranslation } from '@/utils/i18n/use-translation';

import { usePremiumGate } from './use-premium-gate';

interface PremiumRouteProps {
  title: string;
  children: ReactNode;
}

/** Guards a premium screen against deep links. Once open, it survives an expiry with its input. */
export function PremiumRoute({ title, children }: PremiumRouteProps): ReactNode {
  const { t } = useTranslation();
  const { isLocked, runPremium } = usePremiumGate();
  const [isOpen, setIsOpen] = useState(!isLocked);
  if (!isLocked && !isOpen) setIsOpen(true);
  if (isOpen) return children;

  return (
    <Screen title={title}>
      <EmptyState
        icon="lock"
        title={t('premium.locked.title')}
        message={t('premium.locked.message')}
        action={{
          label: t('premium.locked.action'),
          variant: 'primary',
          onPress: () => runPremium(() => setIsOpen(true)),
        }}
      />
    </Screen>
  );
}
