import type { Transaction } from '@/utils/database/database';

import { useSave } from '../use-save';
import { useToast } from './Toast';
import type { SheetController } from './use-sheet';

/** Returns a function that runs `mutation` and, on success, reports `message` and closes `sheet`. */
export function useSaveAndClose(
  sheet: SheetController,
): (mutation: (transaction: Transaction) => Promise<void>, message?: string) => Promise<void> {
  const save = useSave();
  const showToast = useToast();
  return async (mutation, message) => {
    const { isSaved } = await save(mutation);
    if (!isSaved) return;
    if (message) showToast({ message });
    await sheet.close();
  };
}
