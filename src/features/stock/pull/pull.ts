import { createBatch } from '@/features/ledger/batches';
import type { UseAmount } from '@/features/ledger/entries';
import { recordUse, type Use } from '@/features/ledger/ledger';
import { getNewUseContext, previewUse, type UseEffect } from '@/features/ledger/preview';
import type { DateChoice } from '@/features/movements/editing/use-entry-details';
import type { Transaction } from '@/utils/database/database';
import type { Reel } from '@/utils/database/schema/reels';

/** Records the same use on each reel, and returns the id of their batch. */
export async function recordPull(
  transaction: Transaction,
  reelIds: readonly string[],
  use: Omit<Use, 'marks'>,
): Promise<number> {
  const batchId = await createBatch(transaction, 'pull');
  for (const reelId of reelIds) await recordUse(transaction, reelId, use, batchId);
  return batchId;
}

export function previewPull(
  reel: Reel,
  amount: UseAmount,
  dateChoice: DateChoice | null,
): UseEffect {
  const history = dateChoice?.historiesByReelId.get(reel.id);
  return previewUse(getNewUseContext(reel, history, dateChoice?.date), amount);
}
