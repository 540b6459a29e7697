import { addNetworkStateListener } from 'expo-network';
import {
  createContext,
  type ReactNode,
  type RefObject,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { AppState } from 'react-native';

import { useDatabase } from '@/utils/database/DatabaseProvider';
import { useRequiredContext } from '@/utils/required-context';

import { type BillingService, BillingServiceContext, type Entitlement } from './billing-service';
import { entitlementCache, hasPremiumAccess } from './entitlement';
import { createOrderedBilling } from './ordered-billing';

interface PremiumState {
  isPremium: boolean;
  entitlement: Entitlement | null;
  /** Its responses update `entitlement` and the cache. Null in a build without billing. */
  billing: BillingService | null;
  /** The action that opened the paywall. It runs after a purchase. */
  pendingActionRef: RefObject<(() => unknown) | null>;
}

const PremiumContext = createContext<PremiumState | null>(null);

interface PremiumProviderProps {
  cachedEntitlement: Entitlement | null;
  children: ReactNode;
}

/** Rechecks the entitlement at start, on reconnecting and on returning to the foreground. */
export function PremiumProvider({ cachedEntitlement, children }: PremiumProviderProps): ReactNode {
  const database = useDatabase();
  const billingService = useContext(BillingServiceContext);
  const [entitlement, setEntitlement] = useState(cachedEntitlement);
  const [evaluatedAt, setEvaluatedAt] = useState(Date.now);
  const pendingActionRef = useRef<() => unknown>(null);

  const billing = useMemo(() => {
    if (!billingService) return null;
    return createOrderedBilling(billingService, (storeEntitlement) => {
      setEntitlement(storeEntitlement);
      database
        .write(
          (transaction) =>
            entitlementCache.write(transaction, { ...storeEntitlement, checkedAt: Date.now() }),
          { isBackground: true },
        )
        .catch((error: unknown) => console.warn('Entitlement cache write failed', error));
    });
  }, [billingService, database]);

  useEffect(() => {
    function checkStore(): void {
      // When the store is unreachable, the cached entitlement stays in force.
      billing?.getEntitlement().catch(() => undefined);
    }
    checkStore();
    let wasReachable = false;
    const subscriptions = [
      // Android also emits an event for each change of signal strength or bandwidth.
      addNetworkStateListener(({ isInternetReachable = false }) => {
        if (isInternetReachable && !wasReachable) checkStore();
        wasReachable = isInternetReachable;
      }),
      AppState.addEventListener('change', (appState) => {
        if (appState !== 'active') return;
        setEvaluatedAt(Date.now());
        checkStore();
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [billing]);

  const isPremium = hasPremiumAccess(entitlement, evaluatedAt);
  const state = useMemo(
    () => ({ isPremium, entitlement, billing, pendingActionRef }),
    [isPremium, entitlement, billing],
  );
  return <PremiumContext value={state}>{children}</PremiumContext>;
}

export function usePremium(): PremiumState {
  return useRequiredContext(PremiumContext, 'PremiumContext');
}
