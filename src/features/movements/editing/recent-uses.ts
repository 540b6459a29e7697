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
  WITH RECURSIVE pulled (reel_id, batch_id) AS (
    SELECT reel_id, batch_id FROM movements WHERE removed_at IS NULL AND batch_id = (
      SELECT max(id) FROM batches
      WHERE type = 'pull' AND undone_at IS NULL AND created_at >= ? AND created_at < ?
    )
    UNION ALL
    SELECT successor.reel_id, batches.id FROM pulled
    CROSS JOIN reel_changes ON reel_changes.reel_id = pulled.reel_id
    CROSS JOIN batches ON batches.id = reel_changes.batch_id
    CROSS JOIN movements AS successor ON successor.batch_id = batches.id
    WHERE batches.type = 'replace' AND batches.id > pulled.batch_id AND +successor.type = 'created'
  )
  SELECT reels.id, reels.number FROM pulled CROSS JOIN reels ON reels.id = reel_id
  WHERE archived_at IS NULL ORDER BY reels.number`;

/** Returns the unarchived reels of today's last pull, including those that have replaced one since. */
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
