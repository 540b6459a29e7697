import { useToast } from '@/components/overlays/Toast';
import { useSave } from '@/components/use-save';
import { undoReturn } from '@/features/ledger/offcuts';
import { removeFiles } from '@/utils/files/file-service';
import { useFileService } from '@/utils/files/file-service-context';
import { useTranslation } from '@/utils/i18n/use-translation';

/** Returns a function that undoes the return which created `reelId`. The caller checks for premium. */
export function useUndoReturn(): (reelId: string) => Promise<void> {
  const { t } = useTranslation();
  const { photos } = useFileService();
  const save = useSave();
  const showToast = useToast();
  return async (reelId) => {
    const result = await save((transaction) => undoReturn(transaction, reelId));
    if (!result.isSaved) return;
    showToast({ message: t('reels.changeUndone') });
    await removeFiles(photos, [result.value?.photoFileName ?? null]);
  };
}
