import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/Confirm';
import type { SheetController } from '@/components/use-sheet';

/** Returns a controller whose Close and Back ask before they discard unsaved input. */
export function useGuardedSheet(sheet: SheetController, hasUnsavedInput: boolean): SheetController {
  const { t } = useTranslation();
  const confirm = useConfirm();

  function confirmDiscard(): Promise<boolean> {
    return confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
  }

  return {
    ...sheet,
    async close() {
      if (!hasUnsavedInput || (await confirmDiscard())) await sheet.close();
    },
  };
}
