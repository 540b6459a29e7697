import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/overlays/Confirm';
import { useSave } from '@/components/use-save';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { useLengthFormat } from '@/utils/i18n/length-format';

import type { Cut } from '../cut-plan';
import { recordCut, undoCut } from '../cut-records';

/** Returns a function that ticks a pending cut or, after a question, undoes a done one. */
export function useToggleCut(cut: Cut, reelName: string): () => void {
  const { t } = useTranslation();
  const { formatLength, lengthUnit } = useLengthFormat();
  const { runPremium } = usePremiumGate();
  const confirm = useConfirm();
  const saveCut = useSave();
  const saveUndo = useSave();

  async function tickCut(): Promise<void> {
    await saveCut((transaction) => recordCut(transaction, cut, lengthUnit));
  }

  async function untickCut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('cutPlan.undo.title'),
      message: t('cutPlan.undo.message', { length: formatLength(cut.lengthMm), name: reelName }),
      confirmLabel: t('cutPlan.undo.confirm'),
      cancelLabel: t('cutPlan.undo.cancel'),
    });
    if (isConfirmed) await saveUndo((transaction) => undoCut(transaction, cut));
  }

  return () => runPremium(cut.isDone ? untickCut : tickCut);
}
