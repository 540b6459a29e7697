import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/overlays/Confirm';
import { useSave } from '@/components/use-save';

import { type CutPlan, listPendingPieces } from './cut-plan';
import { clearPlan } from './draft-records';

/** Returns a function that clears the plan, after a question when runs are still to be cut. */
export function useClearPlan(plan: CutPlan): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const save = useSave();

  return async () => {
    const pendingCount = listPendingPieces(plan).length;
    const isConfirmed =
      pendingCount === 0 ||
      (await confirm({
        title: t('cutPlan.discard.title'),
        message: t('cutPlan.discard.message', { count: pendingCount }),
        confirmLabel: t('cutPlan.discard.action'),
        isDestructive: true,
      }));
    if (isConfirmed) await save(clearPlan);
  };
}
