import type { SheetController } from '@/components/overlays/use-sheet';
import { rememberCable } from '@/features/catalog/cable-sizes/own-cables';
import { type LengthChange, recordLength } from '@/features/ledger/ledger';
import { useConfirmIncrease } from '@/features/movements/editing/use-confirm-increase';
import { useSaveMovement } from '@/features/movements/editing/use-save-movement';
import type { Reel } from '@/utils/database/schema/reels';

/** Returns a function that stores a new length, after a question if the reel has never held as much. */
export function useSaveLength(
  reel: Reel,
  sheet: SheetController,
): (change: LengthChange) => Promise<void> {
  const confirmIncrease = useConfirmIncrease();
  const saveMovement = useSaveMovement(sheet);

  return async (change) => {
    if (!(await confirmIncrease(reel, change.measurement))) return;
    await saveMovement(async (transaction) => {
      await rememberCable(transaction, { ...reel, ...change.measurement.properties }, reel);
      return recordLength(transaction, reel.id, change);
    });
  };
}
