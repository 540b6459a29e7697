import type { SheetController } from '@/components/overlays/use-sheet';
import { rememberCable } from '@/features/catalog/cable-sizes/own-cables';
import { type LengthChange, recordLength } from '@/features/ledger/ledger';
import { useConfirmIncrease } from '@/features/movements/editing/use-confirm-increase';
import { useSaveMovement } from '@/features/movements/editing/use-save-movement';
import type { Reel } from '@/utils/database/schema/reels';

import type { ReelSheetProps } from './sheet-props';

export interface LengthSheetProps extends Pick<ReelSheetProps, 'reel' | 'onClosed'> {
  /** Replaces `recordLength`, for a length that belongs to a batch. */
  writeLength?: typeof recordLength;
}

/** Returns a function that stores a new length, after a question if the reel has never held as much. */
export function useSaveLength(
  reel: Reel,
  sheet: SheetController,
  writeLength = recordLength,
): (change: LengthChange) => Promise<void> {
  const confirmIncrease = useConfirmIncrease();
  const saveMovement = useSaveMovement(sheet);

  return async (change) => {
    if (!(await confirmIncrease(reel, change.measurement))) return;
    await saveMovement(async (transaction) => {
      await rememberCable(transaction, { ...reel, ...change.measurement.properties }, reel);
      return writeLength(transaction, reel.id, change);
    });
  };
}
