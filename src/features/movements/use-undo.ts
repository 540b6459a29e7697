import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/Toast';
import { useSave } from '@/components/use-save';
import { setMovementRemoved } from '@/features/ledger/corrections';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import type { Movement } from '@/utils/database/schema/movements';

/** Returns a function that reports a new movement in a toast, whose Undo button removes it. */
export function useUndoToast(): (message: string, movement: Movement) => void {
  const { t } = useTranslation();
  const { runPremium } = usePremiumGate();
  const save = useSave();
  const showToast = useToast();

  async function undoMovement(movement: Movement): Promise<void> {
    const { isSaved } = await save((transaction) =>
      setMovementRemoved(transaction, movement, true),
    );
    if (isSaved) showToast({ message: t('reels.changeUndone') });
  }

  return (message, movement) =>
    showToast({
      message,
      action: { label: t('common.undo'), onPress: () => runPremium(() => undoMovement(movement)) },
    });
}
