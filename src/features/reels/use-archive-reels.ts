import { useConfirm } from '@/components/overlays/Confirm';
import { useRead } from '@/components/use-read';
import { useSave } from '@/components/use-save';
import { createBatch } from '@/features/ledger/batches';
import { findReels } from '@/features/ledger/reel-records';
import { updateReels } from '@/features/ledger/reel-writes';
import { useBatchUndo } from '@/features/movements/use-batch-undo';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

/**
 * Returns a function that archives reels or brings them back, and resolves to whether it did. It
 * asks before it takes cable out of stock. The caller checks for premium.
 */
export function useArchiveReels(): (reelIds: string[], isArchived: boolean) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { showUndoToast } = useBatchUndo();
  const confirm = useConfirm();
  const read = useRead();
  const save = useSave();

  return async (reelIds, isArchived) => {
    const reels = await read((session) => findReels(session, reelIds));
    if (!reels) return false;
    const lengthMm = reels.reduce((totalMm, reel) => totalMm + reel.currentLengthMm, 0);
    const values = {
      count: reels.length,
      name: reels[0]?.name ?? '',
      length: formatLength(lengthMm),
    };
    if (isArchived && lengthMm > 0) {
      const isConfirmed = await confirm({
        title: t('reels.archive.title', values),
        message: t('reels.archive.message', values),
        confirmLabel: t('reels.actions.archive'),
      });
      if (!isConfirmed) return false;
    }
    const result = await save(async (transaction) => {
      const batchId = await createBatch(transaction, isArchived ? 'archive' : 'unarchive');
      const updates = reels.map(({ id }) => ({ reelId: id, isArchived }));
      await updateReels(transaction, updates, batchId);
      return batchId;
    });
    if (!result.isSaved) return false;
    showUndoToast(
      t(isArchived ? 'reels.archive.done' : 'reels.archive.undone', values),
      result.value,
    );
    return true;
  };
}
