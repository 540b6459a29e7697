import { useToast } from '@/components/overlays/Toast';
import { useSave } from '@/components/use-save';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import type { Transaction } from '@/utils/database/database';
import { useTranslation } from '@/utils/i18n/use-translation';

type Mutation = (transaction: Transaction) => Promise<void>;

/** Returns a function that reports a change in a toast, whose Undo button runs `revertChange`. */
export function useUndoToast(): (message: string, revertChange: Mutation) => void {
  const { t } = useTranslation();
  const { runPremium } = usePremiumGate();
  const save = useSave();
  const showToast = useToast();

  async function runUndo(revertChange: Mutation): Promise<void> {
    const { isSaved } = await save(revertChange);
    if (isSaved) showToast({ message: t('reels.changeUndone') });
  }

  return (message, revertChange) =>
    showToast({
      message,
      action: { label: t('common.undo'), onPress: () => runPremium(() => runUndo(revertChange)) },
    });
}
