import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { navigateBack } from '@/utils/navigation';

import { usePremium } from './PremiumProvider';

/**
 * Closes the paywall when the user becomes premium, then runs the action that opened it.
 * Any other way of closing it drops the action.
 */
export function useClosePaywallOnUnlock(): void {
  const { isPremium, pendingActionRef } = usePremium();
  const isFocused = useIsFocused();
  const wasPremiumRef = useRef(isPremium);

  useEffect(() => {
    // Going back while the terms are open would close them instead.
    if (!isFocused) return;
    if (isPremium && !wasPremiumRef.current) navigateBack();
    wasPremiumRef.current = isPremium;
  }, [isFocused, isPremium]);

  useEffect(
    () => () => {
      const action = pendingActionRef.current;
      pendingActionRef.current = null;
      // The action may open a modal, which iOS presents only from a screen that is in the window.
      if (action && wasPremiumRef.current) requestAnimationFrame(() => action());
    },
    [pendingActionRef],
  );
}
