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

const FIND_REELS_SQL = `SELECT EXISTS (SELECT 1 FROM reels),
  (SELECT count(*) FROM reels) > (SELECT count(*) FROM reels WHERE archived_at IS NULL)`;

export async function readListOptions(session: Session): Promise<ListOptions> {
  const [[[hasReels, hasArchivedReels] = []], locationNames, todaysPullReels] = await Promise.all([
    session.execute(FIND_REELS_SQL),
    session.select({ id: locations.id, name: locations.name }).from(locations),
    findTodaysPullReels(session),
  ]);
  return {
    hasReels: hasReels === 1,
    hasArchivedReels: hasArchivedReels === 1,
    locations: locationNames,
    todaysPullReels,
  };
}
