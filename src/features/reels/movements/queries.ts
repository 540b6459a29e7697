import { and, desc, eq, getTableColumns, gte, lt, max, min, type SQL, sql } from 'drizzle-orm';

import type { Session } from '@/utils/database/database';
import { type Movement, movements, type MovementType } from '@/utils/database/schema/movements';
import { reels } from '@/utils/database/schema/reels';
import { PAGE_SIZE } from '@/utils/database/use-database-query';

import type { DateRange } from './date-range';

/** An absent or null property matches every movement. */
export interface MovementFilter {
  reelId?: string | null;
  type?: MovementType | null;
  /** Matches only uses. The empty key matches the uses without a job. */
  jobKey?: string | null;
  dateRange?: DateRange | null;
}

export interface ListedMovement extends Movement {
  /** Null when the reel has been deleted. */
  currentReelName: string | null;
}

/**
 * Lets SQLite use the index of the most selective column only. Without table statistics it rates
 * the three indexes equally; a unary plus excludes a column from index selection.
 */
function buildEqualityConditions({ reelId, jobKey, type }: MovementFilter): SQL[] {
  return [
    { column: movements.reelId, value: reelId },
    { column: movements.jobKey, value: jobKey },
    { column: movements.type, value: type },
  ]
    .filter(({ value }) => typeof value === 'string')
    .map(({ column, value }, index) =>
      index === 0 ? sql`${column} = ${value}` : sql`+${column} = ${value}`,
    );
}

/**
 * Returns the sequences that enclose `dateRange`, with `end` exclusive, so that a page of old
 * dates does not scan the newer movements. After a clock change they also enclose other dates.
 */
async function findSequenceBounds(
  session: Session,
  dateRange: DateRange | null,
): Promise<{ start: number; end: number }> {
  if (!dateRange) return { start: 0, end: Number.MAX_SAFE_INTEGER };
  const [bounds] = await session
    .select({ first: min(movements.sequence), last: max(movements.sequence) })
    .from(movements)
    .where(and(gte(movements.createdAt, dateRange.from), lt(movements.createdAt, dateRange.to)));
  return { start: bounds?.first ?? 0, end: (bounds?.last ?? -1) + 1 };
}

/** Returns the page of matching movements after `lastRow`, newest first. */
export async function listMovements(
  session: Session,
  { reelId, type = null, jobKey = null, dateRange = null }: MovementFilter,
  lastRow: Pick<Movement, 'sequence'> | null,
): Promise<ListedMovement[]> {
  if (jobKey !== null && type !== null && type !== 'used') return [];
  const { start, end } = await findSequenceBounds(session, dateRange);
  return session
    .select({ ...getTableColumns(movements), currentReelName: reels.name })
    .from(movements)
    .leftJoin(reels, eq(reels.id, movements.reelId))
    .where(
      and(
        ...buildEqualityConditions({ reelId, jobKey, type: jobKey === null ? type : 'used' }),
        gte(movements.sequence, start),
        lt(movements.sequence, lastRow?.sequence ?? end),
        dateRange ? sql`+${movements.createdAt} >= ${dateRange.from}` : undefined,
        dateRange ? sql`+${movements.createdAt} < ${dateRange.to}` : undefined,
      ),
    )
    .orderBy(desc(movements.sequence))
    .limit(PAGE_SIZE);
}
