import type { Name } from '@/features/catalog/names';
import { findTodaysPullReels, type PullReel } from '@/features/movements/editing/recent-uses';
import type { Session } from '@/utils/database/database';
import { locations } from '@/utils/database/schema/catalog';

/** What the list can offer, whatever its filter. */
export interface ListOptions {
  hasReels: boolean;
  hasArchivedReels: boolean;
  locations: Name[];
  todaysPullReels: PullReel[];
}

export async function readListOptions(session: Session): Promise<ListOptions> {
  const [[reelCount, archivedCount] = []] = await session.execute(
    'SELECT count(*), count(archived_at) FROM reels',
  );
  return {
    hasReels: Number(reelCount) > 0,
    hasArchivedReels: Number(archivedCount) > 0,
    locations: await session.select({ id: locations.id, name: locations.name }).from(locations),
    todaysPullReels: await findTodaysPullReels(session),
  };
}
