import type { Transaction } from '@/utils/database/database';

import { createBatch } from './batches';
import { appendUses, type Use } from './ledger';

/** Records the same use on each reel, and returns the id of their batch. */
export async function recordPull(
  transaction: Transaction,
  reelIds: string[],
  use: Omit<Use, 'marks'>,
): Promise<number> {
  const batchId = await createBatch(transaction, 'pull');
  await appendUses(transaction, reelIds, use, batchId);
  return batchId;
}
