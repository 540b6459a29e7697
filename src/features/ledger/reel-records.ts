// Reads reels, and makes the changes that involve no other table.
import { eq, getTableColumns } from 'drizzle-orm';

import { selectName } from '@/features/catalog/names';
import type { Session, Transaction } from '@/utils/database/database';
import { isInList } from '@/utils/database/in-list';
import { type Reel, reels } from '@/utils/database/schema/reels';

/** The selection that gives a `Reel`. */
export const REEL_COLUMNS = {
  ...getTableColumns(reels),
  cableType: selectName('cableType', reels.cableTypeId),
  location: selectName('location', reels.locationId),
};

export async function findReel(session: Session, reelId: string): Promise<Reel | null> {
  const [reel] = await session.select(REEL_COLUMNS).from(reels).where(eq(reels.id, reelId));
  return reel ?? null;
}

export async function getReel(session: Session, reelId: string): Promise<Reel> {
  const reel = await findReel(session, reelId);
  if (!reel) throw new Error(`Reel ${reelId} does not exist`);
  return reel;
}

/** Returns those of `reelIds` that exist, ordered by name. */
export function findReels(session: Session, reelIds: readonly string[]): Promise<Reel[]> {
  return session
    .select(REEL_COLUMNS)
    .from(reels)
    .where(isInList(reels.id, reelIds))
    .orderBy(reels.nameKey, reels.number);
}

export async function getReels(session: Session, reelIds: readonly string[]): Promise<Reel[]> {
  const foundReels = await findReels(session, reelIds);
  const foundIds = new Set(foundReels.map(({ id }) => id));
  const missingId = reelIds.find((id) => !foundIds.has(id));
  if (missingId !== undefined) throw new Error(`Reel ${missingId} does not exist`);
  return foundReels;
}

export async function markReelViewed(transaction: Transaction, reelId: string): Promise<void> {
  await transaction.update(reels).set({ lastViewedAt: Date.now() }).where(eq(reels.id, reelId));
}

/** The reel's movements remain. The caller removes the photo file after the commit. */
export async function deleteReelRecord(transaction: Transaction, reelId: string): Promise<void> {
  await transaction.delete(reels).where(eq(reels.id, reelId));
}
