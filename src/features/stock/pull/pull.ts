import { recordUse } from '@/features/ledger/ledger';
import type { Use } from '@/features/ledger/transitions';
import type { Transaction } from '@/utils/database/database';
import type { Movement } from '@/utils/database/schema/movements';

/** Records the same use on each reel, and returns one movement for each. */
export async function recordPull(
  transaction: Transaction,
  reelIds: readonly string[],
  use: Omit<Use, 'jacketMark'>,
): Promise<Movement[]> {
  const movements: Movement[] = [];
  for (const reelId of reelIds) movements.push(await recordUse(transaction, reelId, use));
  return movements;
}
