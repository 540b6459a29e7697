import { eq } from 'drizzle-orm';

import { NO_NAME_ID } from '@/features/catalog/names';
import { createBatch } from '@/features/ledger/batches';
import { assertCountIsOpen } from '@/features/ledger/count-answers';
import { buildPresenceInputs } from '@/features/ledger/entries';
import { appendEntries } from '@/features/ledger/history-records';
import { findReels } from '@/features/ledger/reel-records';
import { moveReels } from '@/features/ledger/reel-writes';
import type { Transaction } from '@/utils/database/database';
import { batches } from '@/utils/database/schema/batches';

import { type CountHeader, findOpenCount, readCount } from './count-queries';

/** Returns the id of the open count of `locationId`, which it creates if there is none. */
export async function startCount(transaction: Transaction, locationId: number): Promise<number> {
  const openCount = await findOpenCount(transaction, locationId);
  if (openCount) return openCount.id;
  const batchId = await createBatch(transaction, 'count');
  await transaction
    .update(batches)
    .set({ locationId: locationId === NO_NAME_ID ? null : locationId, finishedAt: null })
    .where(eq(batches.id, batchId));
  return batchId;
}

/** Moves a reel that was found during the count to the count's location. */
export async function addFoundReel(
  transaction: Transaction,
  { id, location }: CountHeader,
  reelId: string,
): Promise<void> {
  await assertCountIsOpen(transaction, id);
  await moveReels(transaction, [reelId], location, id);
}

/** What a finished count records for the reels that have no answer. */
export const UNANSWERED_POLICIES = ['missing', 'omitted'] as const;
type UnansweredPolicy = (typeof UNANSWERED_POLICIES)[number];

export async function finishCount(
  transaction: Transaction,
  batchId: number,
  unansweredPolicy: UnansweredPolicy,
): Promise<void> {
  await assertCountIsOpen(transaction, batchId);
  if (unansweredPolicy === 'missing') {
    const lines = (await readCount(transaction, batchId))?.lines ?? [];
    const reelIds = lines
      .filter(({ status }) => status === 'unanswered')
      .map(({ reelId }) => reelId);
    const inputs = buildPresenceInputs('missing');
    const additions = (await findReels(transaction, reelIds)).map((reel) => ({ reel, inputs }));
    await appendEntries(transaction, additions, batchId);
  }
  await transaction.update(batches).set({ finishedAt: Date.now() }).where(eq(batches.id, batchId));
}
