import { router } from 'expo-router';

import { useConfirm } from '@/components/overlays/Confirm';
import { useToast } from '@/components/overlays/Toast';
import { useSaveOperation } from '@/components/use-save';
import type { Reel } from '@/utils/database/schema/reels';
import { useFileService } from '@/utils/files/file-service-context';
import { useTranslation } from '@/utils/i18n/use-translation';

import { buildCopyName } from './copy-names';
import { copyReel, deleteReel } from './operations';

interface ReelCommands {
  duplicateReel: (reel: Pick<Reel, 'id' | 'name' | 'photoFileName'>) => Promise<void>;
  /** Resolves to whether the reel was deleted. */
  confirmDelete: (reel: Reel) => Promise<boolean>;
}

/** The reel actions that take no input, with their questions and toasts. */
export function useReelCommands(): ReelCommands {
  const { t } = useTranslation();
  const { photos } = useFileService();
  const confirm = useConfirm();
  const showToast = useToast();
  const saveOperation = useSaveOperation();

  return {
    async duplicateReel(reel) {
      const name = buildCopyName(reel.name, t('reels.copySuffix'));
      const result = await saveOperation((database) => copyReel({ database, photos }, reel, name));
      if (!result.isSaved) return;
      const copy = result.value;
      showToast({
        message: t('reels.duplicated', { name }),
        action: { label: t('reels.open'), onPress: () => router.push(`/reels/${copy.id}`) },
      });
    },

    async confirmDelete(reel) {
      const isConfirmed = await confirm({
        title: t('reels.delete.title', { name: reel.name }),
        message: t('reels.delete.message', { number: reel.number }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      const { isSaved } = await saveOperation((database) => deleteReel({ database, photos }, reel));
      if (isSaved) showToast({ message: t('reels.delete.done', { name: reel.name }) });
      return isSaved;
    },
  };
}
