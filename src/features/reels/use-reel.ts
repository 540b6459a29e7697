import type { UseQueryResult } from '@tanstack/react-query';

import { findReel } from '@/features/ledger/reel-records';
import type { Reel } from '@/utils/database/schema/reels';
import { useDatabaseQuery } from '@/utils/database/use-database-query';

/** The data is null when the reel does not exist. */
export function useReel(reelId: string): UseQueryResult<Reel | null> {
  return useDatabaseQuery(['reel', reelId], (session) => findReel(session, reelId));
}
