import { useConfirmDiscard } from '@/components/use-discard-guard';
import type { SheetController } from '@/components/use-sheet';

/** Returns a controller whose Close and Back ask before they discard unsaved input. */
export function useGuardedSheet(sheet: SheetController, hasUnsavedInput: boolean): SheetController {
  const confirmDiscard = useConfirmDiscard();
  return {
    ...sheet,
    async close() {
      if (!hasUnsavedInput || (await confirmDiscard())) await sheet.close();
    },
  };
}
