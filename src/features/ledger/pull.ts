import type { Transaction } from '@/utils/database/database';

import { createBatch } from './batches';
import { recordUse, type Use } from './ledger';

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
