import type { Session } from '@/utils/database/database';
import { type Reel, reels } from '@/utils/database/schema/reels';

import type { DetailField } from '../read/columns';

export type SavedReel = Pick<Reel, 'id' | DetailField | 'currentLengthMm' | 'archivedAt'>;

/** Lists every reel that a row can match, archived ones included. */
export function listSavedReels(session: Session): Promise<SavedReel[]> {
  const { id, name, reference, cableType, location, currentLengthMm, archivedAt } = reels;
  return session
    .select({ id, name, reference, cableType, location, currentLengthMm, archivedAt })
    .from(reels);
}
