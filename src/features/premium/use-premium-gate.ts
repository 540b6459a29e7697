import { router } from 'expo-router';
import { useMemo } from 'react';

import { usePremium } from './PremiumProvider';

interface PremiumGate {
  /** Premium controls show a lock. */
  isLocked: boolean;
  /** Runs `action` now, or opens the paywall and runs it after a purchase. */
  runPremium: (action: () => unknown) => void;
}

/** The only check of whether a premium action may run. */
export function usePremiumGate(): PremiumGate {
  const { isPremium, pendingActionRef } = usePremium();
  return useMemo(
    () => ({
      isLocked: !isPremium,
      runPremium(action) {
        if (isPremium) {
          action();
          return;
        }
        pendingActionRef.current = action;
        router.navigate('/paywall');
      },
    }),
    [isPremium, pendingActionRef],
  );
}
