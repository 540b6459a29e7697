import { and, asc, desc, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';

import { buildNameCondition } from '@/features/catalog/names';
import { REEL_COLUMNS } from '@/features/ledger/reel-records';
import type { Session } from '@/utils/database/database';
import { PAGE_SIZE } from '@/utils/database/paging';
import { type Reel, reels } from '@/utils/database/schema/reels';
import { splitSearchWords } from '@/utils/text';

export const REEL_SORTS = ['name', 'length', 'updated'] as const;
export type ReelSort = (typeof REEL_SORTS)[number];

export interface ReelFilter {
  search: string;
  sort: ReelSort;
  isArchived?: boolean;
  cableTypeId?: number;
  locationId?: number;
}

const RECENT_REEL_COUNT = 5;

const SORT_ORDERS = {
  name: { key: 'nameKey', order: asc, comparison: sql`>` },
  length: { key: 'currentLengthMm', order: desc, comparison: sql`<` },
  updated: { key: 'updatedAt', order: desc, comparison: sql`<` },
} as const;

/** instr() has no wildcards, so `%` and `_` match only themselves. */
function buildWordCondition(word: string): SQL {
  return sql`(instr(${reels.searchKey}, ${word})
    OR ${reels.cableTypeId} IN (SELECT id FROM cable_types WHERE instr(search_key, ${word}))
    OR ${reels.locationId} IN (SELECT id FROM locations WHERE instr(search_key, ${word})))`;
}

/** Returns the page after `lastRow`. Every word of the search must occur in the reel's texts. */
export function listReels(
  session: Session,
  filter: ReelFilter,
  lastRow: Reel | null,
): Promise<Reel[]> {
  const { search, sort, isArchived, cableTypeId, locationId } = filter;
  const { key, order, comparison } = SORT_ORDERS[sort];
  return session
    .select(REEL_COLUMNS)
    .from(reels)
    .where(
      and(
        isArchived ? isNotNull(reels.archivedAt) : isNull(reels.archivedAt),
        buildNameCondition(reels.cableTypeId, cableTypeId),
        buildNameCondition(reels.locationId, locationId),
        ...splitSearchWords(search).map(buildWordCondition),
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
    .select(REEL_COLUMNS)
    .from(reels)
    .where(isNull(reels.archivedAt))
    .orderBy(desc(reels.lastViewedAt), desc(reels.createdAt))
    .limit(RECENT_REEL_COUNT);
}
