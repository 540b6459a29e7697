import type { UseQueryResult } from '@tanstack/react-query';

import { findReels } from '@/features/ledger/reel-records';
import type { Reel } from '@/utils/database/schema/reels';
import { useDatabaseQuery } from '@/utils/database/use-database-query';

/** Reads the reels with the given ids, ordered by name. */
export function usePulledReels(reelIds: readonly string[]): UseQueryResult<Reel[]> {
  return useDatabaseQuery(['pulledReels', reelIds], (session) => findReels(session, reelIds), {
    keepsPreviousData: true,
  });
}
