import type { ReactNode } from 'react';

import { useSave } from '@/components/use-save';
import { createBatch } from '@/features/ledger/batches';
import { moveReels } from '@/features/ledger/reel-writes';
import { useBatchUndo } from '@/features/movements/use-batch-undo';
import { useTranslation } from '@/utils/i18n/use-translation';

import { LocationPickerSheet } from './LocationPickerSheet';

interface MoveSheetProps {
  reelIds: string[];
  onMoved?: () => void;
  onClosed: () => void;
}

/** The caller checks for premium. */
export function MoveSheet({ reelIds, onMoved, onClosed }: MoveSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showUndoToast } = useBatchUndo();
  const save = useSave();
  const count = reelIds.length;

  async function saveMove(location: string | null): Promise<boolean> {
    const result = await save(async (transaction) => {
      const batchId = await createBatch(transaction, 'move');
      await moveReels(transaction, reelIds, location, batchId);
      return batchId;
    });
    if (!result.isSaved) return false;
    onMoved?.();
    const message =
      location === null
        ? t('reels.move.cleared', { count })
        : t('reels.move.done', { count, location });
    showUndoToast(message, result.value);
    return true;
  }

  return (
    <LocationPickerSheet
      title={t('reels.move.title', { count })}
      onSelect={saveMove}
      onClosed={onClosed}
    />
  );
}
