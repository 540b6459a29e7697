import { and, eq, isNull } from 'drizzle-orm';

import { REEL_COLUMNS } from '@/features/ledger/reel-records';
import type { Session } from '@/utils/database/database';
import { movements } from '@/utils/database/schema/movements';
import { type Reel, reels } from '@/utils/database/schema/reels';

import { REEL_CHANGED_AT } from '../last-change';
import { listNameKeys, type PastDetail, readPastDetails } from './past-details';

const SAVED_REEL_COLUMNS = {
  id: reels.id,
  number: reels.number,
  name: reels.name,
  reference: reels.reference,
  cableType: REEL_COLUMNS.cableType,
  location: REEL_COLUMNS.location,
  color: reels.color,
  note: reels.note,
  currentLengthMm: reels.currentLengthMm,
  marginBelowMm: reels.marginBelowMm,
  marginAboveMm: reels.marginAboveMm,
  archivedAt: reels.archivedAt,
  updatedAt: REEL_CHANGED_AT,
};

export type SavedReel = Pick<Reel, keyof typeof SAVED_REEL_COLUMNS> & { pastDetails: PastDetail[] };

export interface SavedStock {
  /** Every reel that a row can match, archived ones included. */
  reels: SavedReel[];
  deletedReelIds: string[];
  /** The group keys of all cable types and locations. */
  nameKeys: string[];
}

export async function readSavedStock(session: Session): Promise<SavedStock> {
  const savedReels = await session.select(SAVED_REEL_COLUMNS).from(reels).orderBy(reels.number);
  const deletedReels = await session
    .select({ reelId: movements.reelId })
    .from(movements)
    .leftJoin(reels, eq(reels.id, movements.reelId))
    .where(and(eq(movements.type, 'created'), isNull(reels.id)));
  const detailsByReelId = await readPastDetails(session);
  return {
    reels: savedReels.map((reel) => ({ ...reel, pastDetails: detailsByReelId.get(reel.id) ?? [] })),
    deletedReelIds: deletedReels.map(({ reelId }) => reelId),
    nameKeys: await listNameKeys(session),
  };
}
