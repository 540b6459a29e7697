// Reads one reel, and writes the columns that are not part of the ledger.
import { eq } from 'drizzle-orm';

import type { Session, Transaction } from '@/utils/database/database';
import { type Reel, reels } from '@/utils/database/schema/reels';

import { buildDetailColumns, type ReelDetails } from './reel-details';

export async function findReel(session: Session, reelId: string): Promise<Reel | null> {
  const [reel] = await session.select().from(reels).where(eq(reels.id, reelId));
  return reel ?? null;
}

export async function getReel(session: Session, reelId: string): Promise<Reel> {
  const reel = await findReel(session, reelId);
  if (!reel) throw new Error(`Reel ${reelId} does not exist`);
  return reel;
}

export async function updateReelDetails(
  transaction: Transaction,
  reelId: string,
  changes: Partial<ReelDetails>,
): Promise<void> {
  const reel = await getReel(transaction, reelId);
  await transaction
    .update(reels)
    .set({ ...buildDetailColumns({ ...reel, ...changes }), updatedAt: Date.now() })
    .where(eq(reels.id, reelId));
}

export async function markReelViewed(transaction: Transaction, reelId: string): Promise<void> {
  await transaction.update(reels).set({ lastViewedAt: Date.now() }).where(eq(reels.id, reelId));
}

export async function setReelArchived(
  transaction: Transaction,
  reelId: string,
  isArchived: boolean,
): Promise<void> {
  const now = Date.now();
  await transaction
    .update(reels)
    .set({ archivedAt: isArchived ? now : null, updatedAt: now })
    .where(eq(reels.id, reelId));
}

/** The reel's movements remain. The caller removes the photo file after the commit. */
export async function deleteReelRecord(transaction: Transaction, reelId: string): Promise<void> {
  await transaction.delete(reels).where(eq(reels.id, reelId));
}
