import { and, desc, gte, lt, lte, max, min, type SQL, sql } from 'drizzle-orm';

import { NO_NAME_ID } from '@/features/catalog/names';
import { MOVEMENT_COLUMNS, type NamedMovement } from '@/features/ledger/corrections';
import type { Session } from '@/utils/database/database';
import { PAGE_SIZE } from '@/utils/database/paging';
import { type Movement, movements, type MovementType } from '@/utils/database/schema/movements';

import type { DateRange } from './filters/date-range';

/** An absent or null property matches every movement. */
interface MovementFilter {
  reelId?: string | null;
  type?: MovementType | null;
  /** Matches only uses. `NO_NAME_ID` matches the uses without a job. */
  jobId?: number | null;
  dateRange?: DateRange | null;
}

export interface ListedMovement extends NamedMovement {
  isReelDeleted: boolean;
}

/**
 * Lets SQLite use the index of the most selective column only. Without table statistics it rates
 * the three indexes equally; a unary plus excludes a column from index selection.
 */
function buildEqualityConditions({ reelId, jobId, type }: MovementFilter): SQL[] {
  return [
    { column: movements.reelId, value: reelId },
    { column: movements.jobId, value: jobId },
    { column: movements.type, value: type },
  ]
    .filter(({ value }) => value !== null && value !== undefined)
    .map(({ column, value }, index) => {
      const storedValue = value === NO_NAME_ID ? null : value;
      return index === 0 ? sql`${column} IS ${storedValue}` : sql`+${column} IS ${storedValue}`;
    });
}

/**
 * Returns the positions that enclose `dateRange`, so that a page of old dates does not scan the
 * newer movements. After a clock change they also enclose other dates.
 */
async function findPositionBounds(
  session: Session,
  dateRange: DateRange | null,
): Promise<{ first: number; last: number }> {
  if (!dateRange) return { first: 0, last: Number.MAX_SAFE_INTEGER };
  const [bounds] = await session
    .select({ first: min(movements.position), last: max(movements.position) })
    .from(movements)
    .where(and(gte(movements.occurredAt, dateRange.from), lt(movements.occurredAt, dateRange.to)));
  return { first: bounds?.first ?? 0, last: bounds?.last ?? -1 };
}

/** Returns the page of matching movements after `lastRow`, newest first. */
export async function listMovements(
  session: Session,
  { reelId, type = null, jobId = null, dateRange = null }: MovementFilter,
  lastRow: Pick<Movement, 'position' | 'sequence'> | null,
): Promise<ListedMovement[]> {
  if (jobId !== null && type !== null && type !== 'used') return [];
  const { first, last } = await findPositionBounds(session, dateRange);
  return session
    .select({
      ...MOVEMENT_COLUMNS,
      isReelDeleted: sql`NOT EXISTS (SELECT 1 FROM reels WHERE id = reel_id)`.mapWith(Boolean),
    })
    .from(movements)
    .where(
      and(
        ...buildEqualityConditions({ reelId, jobId, type: jobId === null ? type : 'used' }),
        gte(movements.position, first),
        lte(movements.position, lastRow?.position ?? last),
        lastRow
          ? sql`(+${movements.position}, ${movements.sequence}) < (${lastRow.position}, ${lastRow.sequence})`
          : undefined,
        dateRange ? sql`+${movements.occurredAt} >= ${dateRange.from}` : undefined,
        dateRange ? sql`+${movements.occurredAt} < ${dateRange.to}` : undefined,
      ),
    )
    .orderBy(desc(movements.position), desc(movements.sequence))
    .limit(PAGE_SIZE);
}

interface LoggedReel {
  id: string;
  name: string;
  /** Null for a reel that was deleted before reels had numbers. */
  number: number | null;
  /** The reference, cable type and location that the reel has. */
  details: string[];
  isDeleted: boolean;
}

/** Every reel has one `created` movement. A deleted reel takes the name in its last movement. */
const LIST_LOGGED_REELS_SQL = `
  SELECT 0 AS is_deleted, name_key, id, name, number, reference,
    (SELECT name FROM cable_types WHERE id = cable_type_id),
    (SELECT name FROM locations WHERE id = location_id)
  FROM reels
  UNION ALL
  SELECT 1, lower(reel_name), reel_id, reel_name, reel_number, NULL, NULL, NULL FROM movements
  WHERE sequence IN (
    SELECT (SELECT max(sequence) FROM movements WHERE reel_id = creation.reel_id)
    FROM movements AS creation
    WHERE type = 'created' AND reel_id NOT IN (SELECT id FROM reels)
  )
  ORDER BY is_deleted, name_key, number`;

/** Lists every reel that has movements by name, archived ones included and deleted ones last. */
export async function listLoggedReels(session: Session): Promise<LoggedReel[]> {
  const rows = await session.execute(LIST_LOGGED_REELS_SQL);
  return rows.map(([isDeleted, , id, name, number, ...details]) => ({
    id: String(id),
    name: String(name),
    number: typeof number === 'number' ? number : null,
    details: details.filter((detail) => typeof detail === 'string'),
    isDeleted: isDeleted === 1,
  }));
}
