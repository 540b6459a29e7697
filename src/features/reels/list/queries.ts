import { and, asc, desc, eq, isNotNull, isNull, sql } from 'drizzle-orm';

import type { Session } from '@/utils/database/database';
import { PAGE_SIZE } from '@/utils/database/paging';
import { type Reel, reels } from '@/utils/database/schema/reels';
import { createSearchKey } from '@/utils/text';

export const REEL_SORTS = ['name', 'length', 'updated'] as const;
export type ReelSort = (typeof REEL_SORTS)[number];

export interface ReelFilter {
  search: string;
  sort: ReelSort;
  isArchived?: boolean;
  cableTypeKey?: string;
  locationKey?: string;
}

const RECENT_REEL_COUNT = 5;

const SORT_ORDERS = {
  name: { key: 'nameKey', order: asc, comparison: sql`>` },
  length: { key: 'currentLengthMm', order: desc, comparison: sql`<` },
  updated: { key: 'updatedAt', order: desc, comparison: sql`<` },
} as const;

/** Returns the page after `lastRow`. Every word of the search must occur in the reel's texts. */
export function listReels(
  session: Session,
  filter: ReelFilter,
  lastRow: Reel | null,
): Promise<Reel[]> {
  const { search, sort, isArchived, cableTypeKey, locationKey } = filter;
  const { key, order, comparison } = SORT_ORDERS[sort];
  const searchWords = createSearchKey(search).split(' ').filter(Boolean);
  return session
    .select()
    .from(reels)
    .where(
      and(
        isArchived ? isNotNull(reels.archivedAt) : isNull(reels.archivedAt),
        cableTypeKey === undefined ? undefined : eq(reels.cableTypeKey, cableTypeKey),
        locationKey === undefined ? undefined : eq(reels.locationKey, locationKey),
        // instr() has no wildcards, so `%` and `_` match only themselves.
        ...searchWords.map((word) => sql`instr(${reels.searchKey}, ${word}) > 0`),
        lastRow
          ? sql`(${reels[key]}, ${reels.id}) ${comparison} (${lastRow[key]}, ${lastRow.id})`
          : undefined,
      ),
    )
    .orderBy(order(reels[key]), order(reels.id))
    .limit(PAGE_SIZE);
}

/** Reels that were never viewed follow the viewed ones, newest first. */
export function listRecentReels(session: Session): Promise<Reel[]> {
  return session
    .select()
    .from(reels)
    .where(isNull(reels.archivedAt))
    .orderBy(desc(reels.lastViewedAt), desc(reels.createdAt))
    .limit(RECENT_REEL_COUNT);
}
