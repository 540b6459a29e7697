import {
  and,
  desc,
  eq,
  getTableColumns,
  gte,
  isNull,
  lt,
  max,
  min,
  type SQL,
  sql,
} from 'drizzle-orm';

import type { Session } from '@/utils/database/database';
import { PAGE_SIZE } from '@/utils/database/paging';
import { type Movement, movements, type MovementType } from '@/utils/database/schema/movements';
import { reels } from '@/utils/database/schema/reels';

import type { DateRange } from './filters/date-range';

/** An absent or null property matches every movement. */
interface MovementFilter {
  reelId?: string | null;
  type?: MovementType | null;
  /** Matches only uses. The empty key matches the uses without a job. */
  jobKey?: string | null;
  dateRange?: DateRange | null;
}

export interface ListedMovement extends Movement {
  isReelDeleted: boolean;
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
    .select({ ...getTableColumns(movements), isReelDeleted: isNull(reels.id).mapWith(Boolean) })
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

interface LoggedReel {
  id: string;
  name: string;
  /** The reference, cable type and location that the reel has. */
  details: string[];
  isDeleted: boolean;
}

/** Every reel has one `created` movement. A deleted reel takes the name in its last movement. */
const LIST_LOGGED_REELS_SQL = `
  SELECT 0 AS is_deleted, name_key, id, name, reference, cable_type, location FROM reels
  UNION ALL
  SELECT 1, lower(reel_name), reel_id, reel_name, NULL, cable_type, NULL FROM movements
  WHERE sequence IN (
    SELECT (SELECT max(sequence) FROM movements WHERE reel_id = creation.reel_id)
    FROM movements AS creation
    WHERE type = 'created' AND reel_id NOT IN (SELECT id FROM reels)
  )
  ORDER BY is_deleted, name_key`;

/** Lists every reel that has movements by name, archived ones included and deleted ones last. */
export async function listLoggedReels(session: Session): Promise<LoggedReel[]> {
  const rows = await session.execute(LIST_LOGGED_REELS_SQL);
  return rows.map(([isDeleted, , id, name, ...details]) => ({
    id: String(id),
    name: String(name),
    details: details.filter((detail) => typeof detail === 'string'),
    isDeleted: isDeleted === 1,
  }));
}
