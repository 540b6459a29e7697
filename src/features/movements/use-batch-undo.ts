import { useConfirm } from '@/components/overlays/Confirm';
import { useToast } from '@/components/overlays/Toast';
import { useRead } from '@/components/use-read';
import { useSave } from '@/components/use-save';
import { type KeptChange, planUndo, undoBatch, type UndoPlan } from '@/features/ledger/batches';
import { listUndoOveruses, type ReelOveruse } from '@/features/ledger/undo-overuses';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { removeFiles } from '@/utils/files/file-service';
import { useFileService } from '@/utils/files/file-service-context';
import { useTranslation } from '@/utils/i18n/use-translation';

import { useOveruseFormat } from './use-overuse-format';

const MAX_LISTED_COUNT = 8;

interface BatchUndo {
  /** Asks first, and resolves to whether the batch was undone. The caller checks for premium. */
  confirmUndo: (batchId: number) => Promise<boolean>;
  /** Reports a new batch in a toast, whose Undo button asks only if something has changed since. */
  showUndoToast: (message: string, batchId: number) => void;
}

/** Takes back an action on several reels. */
export function useBatchUndo(): BatchUndo {
  const { t } = useTranslation();
  const { photos } = useFileService();
  const { runPremium } = usePremiumGate();
  const confirm = useConfirm();
  const read = useRead();
  const save = useSave();
  const showToast = useToast();
  const formatOveruse = useOveruseFormat();

  function truncateList(texts: string[]): string[] {
    const count = texts.length - MAX_LISTED_COUNT;
    if (count <= 0) return texts;
    return [...texts.slice(0, MAX_LISTED_COUNT), t('movements.batch.more', { count })];
  }

  function describeKeptChanges(keptChanges: KeptChange[]): string {
    const lines = keptChanges.map(({ reelName, field }) =>
      field ? `${reelName} (${t(`movements.batch.fields.${field}`)})` : reelName,
    );
    return [t('movements.batch.kept'), ...truncateList(lines)].join('\n');
  }

  function confirmPlan(
    { type, reelCount, deletedReels, keptChanges }: UndoPlan,
    overuses: ReelOveruse[],
  ): Promise<boolean> {
    const restoredCount = reelCount - deletedReels.length;
    const paragraphs = [
      keptChanges.length > 0 && describeKeptChanges(keptChanges),
      ...truncateList(overuses.map((overuse) => formatOveruse(overuse.reelName, overuse))),
      deletedReels.length > 0 && t('movements.batch.deleted', { count: deletedReels.length }),
      restoredCount > 0 && t('movements.batch.restored', { count: restoredCount }),
    ];
    return confirm({
      title: t(`movements.batch.questions.${type}`),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('common.undo'),
      isDestructive: deletedReels.length > 0,
    });
  }

  async function runUndo(batchId: number, alwaysAsks: boolean): Promise<boolean> {
    const plan = await read((session) => planUndo(session, batchId));
    if (!plan) return false;
    const overuses = await read((session) => listUndoOveruses(session, plan));
    if (!overuses) return false;
    const needsQuestion = alwaysAsks || plan.keptChanges.length > 0 || overuses.length > 0;
    if (needsQuestion && !(await confirmPlan(plan, overuses))) return false;
    const result = await save((transaction) => undoBatch(transaction, batchId));
    if (!result.isSaved) return false;
    showToast({ message: t('reels.changeUndone') });
    await removeFiles(
      photos,
      result.value.deletedReels.map(({ photoFileName }) => photoFileName),
    );
    return true;
  }

  return {
    confirmUndo: (batchId) => runUndo(batchId, true),
    showUndoToast: (message, batchId) =>
      showToast({
        message,
        action: {
          label: t('common.undo'),
          onPress: () => runPremium(() => runUndo(batchId, false)),
        },
      }),
  };
}
