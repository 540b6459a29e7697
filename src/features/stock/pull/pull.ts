import type { UseQueryResult } from '@tanstack/react-query';
import { inArray } from 'drizzle-orm';

import { recordUse } from '@/features/reels/ledger/ledger';
import type { Use } from '@/features/reels/ledger/transitions';
import type { Transaction } from '@/utils/database/database';
import type { Movement } from '@/utils/database/schema/movements';
import { type Reel, reels } from '@/utils/database/schema/reels';
import { useDatabaseQuery } from '@/utils/database/use-database-query';

/** Reads the reels with the given ids, ordered by name. */
export function usePulledReels(reelIds: readonly string[]): UseQueryResult<Reel[]> {
  return useDatabaseQuery(
    ['pulledReels', reelIds],
    (session) =>
      session.select().from(reels).where(inArray(reels.id, reelIds)).orderBy(reels.nameKey),
    { keepsPreviousData: true },
  );
}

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
