import { useCallback, useRef } from 'react';

import type { Database, Transaction } from '@/utils/database/database';
import { useDatabase } from '@/utils/database/DatabaseProvider';
import { useTranslation } from '@/utils/i18n/use-translation';

import { preventTapRepeat } from './controls/double-tap';
import { playSavedHaptic } from './controls/haptics';
import { useOverlaySetters } from './overlays/OverlayProvider';

export type SaveResult<Value> = { isSaved: true; value: Value } | { isSaved: false };

interface SaveOptions {
  /** Accepts every call, for a write that gives the same result when repeated. */
  isIdempotent?: boolean;
}

/**
 * Returns a function that runs a user's change, plays the haptic on success and shows the error
 * toast on failure. It ignores a call while the previous one is pending. `useSave` covers a change
 * of one transaction.
 */
export function useSaveOperation({ isIdempotent = false }: SaveOptions = {}): <Value>(
  operation: (database: Database) => Promise<Value>,
) => Promise<SaveResult<Value>> {
  const { t } = useTranslation();
  const database = useDatabase();
  const { setToast } = useOverlaySetters();
  const isPendingRef = useRef(false);

  return useCallback(
    async (operation) => {
      if (!isIdempotent) {
        preventTapRepeat();
        if (isPendingRef.current) return { isSaved: false };
      }
      isPendingRef.current = true;
      try {
        const value = await operation(database);
        setToast((toast) => (toast?.isError ? null : toast));
        playSavedHaptic();
        return { isSaved: true, value };
      } catch (error) {
        console.warn('Write failed', error);
        setToast({ message: t('common.saveFailed'), isError: true });
        return { isSaved: false };
      } finally {
        isPendingRef.current = false;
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
