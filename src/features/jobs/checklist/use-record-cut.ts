import { useToast } from '@/components/overlays/Toast';
import { useSave } from '@/components/use-save';
import { undoMovement } from '@/features/ledger/corrections';
import { useUndoToast } from '@/features/movements/use-undo';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { recordCut } from '../plan/cut-records';
import type { Cut } from '../plan/job-plan';
import { useOfferMatchingUse } from '../use-offer-matching-use';

/** Returns a function that makes a pending cut done, and offers Undo. Call it below a `Screen`. */
export function useRecordCut(cut: Cut, fitsReel: boolean): () => Promise<void> {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const offerMatchingUse = useOfferMatchingUse();
  const save = useSave();
  const showToast = useToast();
  const showUndoToast = useUndoToast();

  async function saveNewUse(): Promise<void> {
    if (!fitsReel) return showToast({ message: t('jobs.cut.planAgain'), isError: true });
    const result = await save((transaction) => recordCut(transaction, cut));
    if (!result.isSaved) return;
    showUndoToast(t('jobs.cut.recorded', { length: formatLength(cut.lengthMm) }), (transaction) =>
      undoMovement(transaction, result.value),
    );
  }

  return () => offerMatchingUse(cut, saveNewUse);
}
