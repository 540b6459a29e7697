import type { UseQueryResult } from '@tanstack/react-query';

import { findReel } from '@/features/ledger/reel-records';
import type { Reel } from '@/utils/database/schema/reels';
import { useDatabaseQuery } from '@/utils/database/use-database-query';

/** The data is null when `reelId` is null or the reel does not exist. */
export function useReel(reelId: string | null): UseQueryResult<Reel | null> {
  return useDatabaseQuery(['reel', reelId], async (session) =>
    reelId === null ? null : findReel(session, reelId),
  );
}
