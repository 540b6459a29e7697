import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/Toast';
import { useSave } from '@/components/use-save';
import { undoMovement } from '@/features/ledger/ledger';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import type { Movement } from '@/utils/database/schema/movements';

/** Returns a function that undoes movements of different reels in one transaction. */
export function useUndo(): (movements: Movement[]) => void {
  const { t } = useTranslation();
  const { runPremium } = usePremiumGate();
  const save = useSave();
  const showToast = useToast();

  return useCallback(
    (movements) =>
      runPremium(async () => {
        const { isSaved } = await save(async (transaction) => {
          for (const movement of movements) await undoMovement(transaction, movement);
        });
        if (isSaved) showToast({ message: t('reels.changeUndone') });
      }),
    [runPremium, save, showToast, t],
  );
}

/** Returns a function that reports saved movements in a toast with an Undo button. */
export function useUndoToast(): (message: string, movements: Movement[]) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  const undoMovements = useUndo();
  return (message, movements) =>
    showToast({
      message,
      action: { label: t('common.undo'), onPress: () => undoMovements(movements) },
    });
}
