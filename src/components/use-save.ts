import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Database, Transaction } from '@/utils/database/database';
import { useDatabase } from '@/utils/database/DatabaseProvider';

import { playSavedHaptic } from './controls/haptics';
import { useOverlaySetters } from './overlays/OverlayProvider';

/** A write commits faster than a double tap, so the guard outlasts the write by this long. */
const DOUBLE_TAP_GUARD_MS = 500;

export type SaveResult<Value> = { isSaved: true; value: Value } | { isSaved: false };

interface SaveOptions {
  /** Disables the double-tap guard, for a write that gives the same result when repeated. */
  isIdempotent?: boolean;
}

/**
 * Returns a function that runs a user's change: it ignores a double tap, plays the haptic on
 * success and shows the error toast on failure. `useSave` covers a change of one transaction.
 */
export function useSaveOperation({ isIdempotent = false }: SaveOptions = {}): <Value>(
  operation: (database: Database) => Promise<Value>,
) => Promise<SaveResult<Value>> {
  const { t } = useTranslation();
  const database = useDatabase();
  const { setToast } = useOverlaySetters();
  const isGuardedRef = useRef(false);

  return useCallback(
    async (operation) => {
      if (isGuardedRef.current && !isIdempotent) return { isSaved: false };
      isGuardedRef.current = true;
      try {
        const value = await operation(database);
        setTimeout(() => (isGuardedRef.current = false), DOUBLE_TAP_GUARD_MS);
        setToast((toast) => (toast?.isError ? null : toast));
        playSavedHaptic();
        return { isSaved: true, value };
      } catch (error) {
        console.warn('Write failed', error);
        isGuardedRef.current = false;
        setToast({ message: t('common.saveFailed'), isError: true });
        return { isSaved: false };
      }
    },
    [database, isIdempotent, setToast, t],
  );
}

export function useSave(
  options?: SaveOptions,
): <Value>(mutation: (transaction: Transaction) => Promise<Value>) => Promise<SaveResult<Value>> {
  const saveOperation = useSaveOperation(options);
  return useCallback(
    (mutation) => saveOperation((database) => database.write(mutation)),
    [saveOperation],
  );
}
