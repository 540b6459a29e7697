import { and, desc, eq, isNull, sql } from 'drizzle-orm';

import { MOVEMENT_COLUMNS, type NamedMovement } from '@/features/ledger/corrections';
import type { Session } from '@/utils/database/database';
import { movements } from '@/utils/database/schema/movements';
import type { Reel } from '@/utils/database/schema/reels';

import { createDayRange } from '../filters/date-range';

const TODAYS_JOB_SQL = `
  SELECT jobs.name FROM movements INDEXED BY movements_by_date JOIN jobs ON jobs.id = job_id
  WHERE occurred_at >= ? AND occurred_at < ? AND removed_at IS NULL AND finished_at IS NULL
  ORDER BY position DESC LIMIT 1`;

/** Returns the last open job for which cable was used today, from any reel. */
export async function findTodaysJob(session: Session): Promise<string | null> {
  const { from, to } = createDayRange(Date.now());
  const [row] = await session.execute(TODAYS_JOB_SQL, [from, to]);
  return row ? String(row[0]) : null;
}

export type PullReel = Pick<Reel, 'id' | 'number'>;

const TODAYS_PULL_SQL = `
  SELECT reels.id, reels.number FROM movements CROSS JOIN reels ON reels.id = reel_id
  WHERE archived_at IS NULL AND removed_at IS NULL AND batch_id = (
    SELECT max(id) FROM batches
    WHERE type = 'pull' AND undone_at IS NULL AND created_at >= ? AND created_at < ?
  )
  ORDER BY reels.number`;

/** Returns the reels of the last pull that was recorded today, without the archived ones. */
export async function findTodaysPullReels(session: Session): Promise<PullReel[]> {
  const { from, to } = createDayRange(Date.now());
  const rows = await session.execute(TODAYS_PULL_SQL, [from, to]);
  return rows.map(([id, number]) => ({ id: String(id), number: Number(number) }));
}

export async function findLastUse(session: Session, reelId: string): Promise<NamedMovement | null> {
  const [use] = await session
    .select(MOVEMENT_COLUMNS)
    .from(movements)
    .where(
      // The unary plus keeps SQLite on the index of the reel.
      and(
        eq(movements.reelId, reelId),
        sql`+${movements.type} = 'used'`,
        isNull(movements.removedAt),
      ),
    )
    .orderBy(desc(movements.position))
    .limit(1);
  return use ?? null;
}
