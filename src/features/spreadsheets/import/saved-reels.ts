import { and, eq, isNull } from 'drizzle-orm';

import { REEL_COLUMNS } from '@/features/ledger/reel-records';
import type { Session } from '@/utils/database/database';
import { movements } from '@/utils/database/schema/movements';
import { type Reel, reels } from '@/utils/database/schema/reels';

import type { DetailField } from '../read/columns';

export type SavedReel = Pick<Reel, 'id' | DetailField | 'currentLengthMm' | 'archivedAt'>;

export interface SavedStock {
  /** Every reel that a row can match, archived ones included. */
  reels: SavedReel[];
  deletedReelIds: string[];
}

export async function readSavedStock(session: Session): Promise<SavedStock> {
  const { id, name, reference, cableType, location, currentLengthMm, archivedAt } = REEL_COLUMNS;
  const savedReels = await session
    .select({ id, name, reference, cableType, location, currentLengthMm, archivedAt })
    .from(reels);
  const deletedReels = await session
    .select({ reelId: movements.reelId })
    .from(movements)
    .leftJoin(reels, eq(id, movements.reelId))
    .where(and(eq(movements.type, 'created'), isNull(id)));
  return { reels: savedReels, deletedReelIds: deletedReels.map(({ reelId }) => reelId) };
}
