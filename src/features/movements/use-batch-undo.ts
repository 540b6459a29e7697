import { useConfirm } from '@/components/overlays/Confirm';
import { useToast } from '@/components/overlays/Toast';
import { useRead } from '@/components/use-read';
import { useSave } from '@/components/use-save';
import { type KeptChange, planUndo, undoBatch, type UndoPlan } from '@/features/ledger/batches';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { removeFiles } from '@/utils/files/file-service';
import { useFileService } from '@/utils/files/file-service-context';
import { useTranslation } from '@/utils/i18n/use-translation';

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

  function describeKeptChanges(keptChanges: KeptChange[]): string {
    const lines = keptChanges
      .slice(0, MAX_LISTED_COUNT)
      .map(({ reelName, field }) =>
        field ? `${reelName} (${t(`movements.batch.fields.${field}`)})` : reelName,
      );
    const unlistedCount = keptChanges.length - lines.length;
    if (unlistedCount > 0) lines.push(t('movements.batch.more', { count: unlistedCount }));
    return [t('movements.batch.kept'), ...lines].join('\n');
  }

  function confirmPlan({ type, reelCount, deletedReels, keptChanges }: UndoPlan): Promise<boolean> {
    const restoredCount = reelCount - deletedReels.length;
    const paragraphs = [
      keptChanges.length > 0 && describeKeptChanges(keptChanges),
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
    const needsQuestion = alwaysAsks || plan.keptChanges.length > 0;
    if (needsQuestion && !(await confirmPlan(plan))) return false;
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
