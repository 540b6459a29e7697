import type { UseQueryResult } from '@tanstack/react-query';
import { inArray } from 'drizzle-orm';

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
