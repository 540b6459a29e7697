import type { SheetController } from '@/components/overlays/use-sheet';
import { useSave } from '@/components/use-save';
import { type RecordedMovement, undoMovement } from '@/features/ledger/corrections';
import type { Transaction } from '@/utils/database/database';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { useUndoToast } from '../use-undo';

/** Returns a function that writes a movement and, on success, offers Undo and closes `sheet`. */
export function useSaveMovement(
  sheet: SheetController,
  onSaved?: () => void,
): (write: (transaction: Transaction) => Promise<RecordedMovement>) => Promise<void> {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const save = useSave();
  const showUndoToast = useUndoToast();

  return async (write) => {
    const result = await save(write);
    if (!result.isSaved) return;
    onSaved?.();
    const { reelName: name, type, enteredMm, lengthAfterMm } = result.value;
    const message =
      type !== 'used' || enteredMm === null
        ? t('reels.lengthSet', { name, length: formatLength(lengthAfterMm) })
        : t('reels.use.done', { name, length: formatLength(enteredMm) });
    showUndoToast(message, (transaction) => undoMovement(transaction, result.value));
    await sheet.close();
  };
}
