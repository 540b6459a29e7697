import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { findReel } from '@/features/ledger/reel-records';
import type { Session } from '@/utils/database/database';
import type { Reel } from '@/utils/database/schema/reels';
import { useDatabaseQuery } from '@/utils/database/use-database-query';

export interface OpenReel {
  /** Undefined while no reel is open. */
  reelId: string | undefined;
  /** The data is null for a reel that does not exist. */
  query: UseQueryResult<Reel | null>;
  setReelId: (reelId: string | undefined) => void;
  /** Shows the reel that replaced the open one, for as long as the replacement is not undone. */
  showSuccessor: (successor: Reel) => void;
}

async function findFirstReel(session: Session, reelIds: string[]): Promise<Reel | null> {
  for (const reelId of reelIds) {
    const reel = await findReel(session, reelId);
    if (reel) return reel;
  }
  return null;
}

/** The reel that a screen or a pane shows. */
export function useOpenReel(initialReelId: string | undefined): OpenReel {
  // The open reel, followed by those that it replaced.
  const [reelIds, setReelIds] = useState(initialReelId ? [initialReelId] : []);
  const query = useDatabaseQuery(
    ['openReel', reelIds],
    (session) => findFirstReel(session, reelIds),
    {
      enabled: reelIds.length > 0,
    },
  );
  return {
    reelId: query.data?.id ?? reelIds[0],
    query,
    setReelId: useCallback((reelId) => setReelIds(reelId ? [reelId] : []), []),
    showSuccessor: ({ id }) => setReelIds((currentIds) => [id, ...currentIds]),
  };
}
