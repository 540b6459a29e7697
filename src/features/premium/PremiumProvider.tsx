import { addNetworkStateListener } from 'expo-network';
import {
  createContext,
  type ReactNode,
  type RefObject,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { AppState } from 'react-native';

import { useDatabase } from '@/utils/database/DatabaseProvider';
import { useRequiredContext } from '@/utils/required-context';

import { BillingServiceContext, type Entitlement } from './billing-service';
import { entitlementCache, hasPremiumAccess } from './entitlement';

interface PremiumState {
  isPremium: boolean;
  entitlement: Entitlement | null;
  /** Applies an answer from the store at once, and caches it. */
  applyEntitlement: (entitlement: Entitlement) => void;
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
  const billing = useContext(BillingServiceContext);
  const [entitlement, setEntitlement] = useState(cachedEntitlement);
  const [evaluatedAt, setEvaluatedAt] = useState(Date.now);
  const pendingActionRef = useRef<() => unknown>(null);

  const applyEntitlement = useCallback(
    (storeEntitlement: Entitlement) => {
      setEntitlement(storeEntitlement);
      database
        .write((transaction) =>
          entitlementCache.write(transaction, { ...storeEntitlement, checkedAt: Date.now() }),
        )
        .catch((error: unknown) => console.warn('Entitlement cache write failed', error));
    },
    [database],
  );

  useEffect(() => {
    function checkStore(): void {
      // When the store is unreachable, the cached entitlement stays in force.
      billing?.getEntitlement().then(applyEntitlement, () => undefined);
    }
    checkStore();
    const subscriptions = [
      addNetworkStateListener(({ isConnected }) => {
        if (isConnected) checkStore();
      }),
      AppState.addEventListener('change', (appState) => {
        if (appState !== 'active') return;
        setEvaluatedAt(Date.now());
        checkStore();
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [billing, applyEntitlement]);

  const isPremium = hasPremiumAccess(entitlement, evaluatedAt);
  const state = useMemo(
    () => ({ isPremium, entitlement, applyEntitlement, pendingActionRef }),
    [isPremium, entitlement, applyEntitlement],
  );
  return <PremiumContext value={state}>{children}</PremiumContext>;
}

export function usePremium(): PremiumState {
  return useRequiredContext(PremiumContext, 'PremiumContext');
}
