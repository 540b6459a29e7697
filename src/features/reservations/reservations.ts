// The cable that the uncut runs of open jobs count on. It blocks no use and changes no length.
import { readSettings } from '@/features/settings/settings';
import type { SqlValue } from '@/utils/database/connection';
import type { Session } from '@/utils/database/database';
import { IS_USE_OF_CUT_SQL } from '@/utils/database/schema/cut-plan';
import { groupByKey } from '@/utils/group-by-key';
import { roundLengthMm } from '@/utils/units';

import { getCutLengthMm } from './cut-length';
import { SERVES_RUN_SQL } from './done-cuts';

/** The unary plus keeps SQLite from finding the reel by its cable type. */
const HAS_CABLE_OF_RUN_SQL = `+reels.cable_type_id = cuts.cable_type_id
  AND (cuts.color IS NULL OR reels.color = cuts.color)`;

/** The pending cuts of one job from one reel. */
export interface Reservation {
  reelId: string;
  jobId: number;
  job: string;
  lengthMm: number;
}

export function sumLengthsMm(pieces: readonly { lengthMm: number }[]): number {
  return roundLengthMm(pieces.reduce((sum, piece) => sum + piece.lengthMm, 0));
}

/**
 * Counts the pending cuts by reel, job and run length. A run's quantity is filled by the done cuts
 * that serve it, then by its pending ones, and any further row reserves nothing.
 */
function buildPendingCutsSql(runConditionSql: string): string {
  return `
    SELECT reels.id, jobs.id, jobs.name, coalesce(slack_percent, 0), coalesce(slack_mm, 0),
      cuts.length_mm, count(*)
    FROM (
      SELECT cut_runs.job_id, cut_runs.cable_type_id, cut_runs.color, cut_runs.length_mm,
        planned_cuts.reel_id, movements.sequence IS NULL AS is_pending,
        row_number() OVER (
          PARTITION BY run_id ORDER BY movements.sequence IS NULL, piece_number
        ) <= quantity AS is_needed
      FROM jobs
      JOIN cut_runs ON cut_runs.job_id = jobs.id
      JOIN planned_cuts ON planned_cuts.run_id = cut_runs.id
      LEFT JOIN movements ON ${IS_USE_OF_CUT_SQL}
      WHERE ${runConditionSql} AND jobs.finished_at IS NULL
        AND (movements.sequence IS NULL OR ${SERVES_RUN_SQL})
    ) AS cuts
    JOIN jobs ON jobs.id = cuts.job_id
    JOIN reels ON reels.id = cuts.reel_id
    WHERE is_pending AND is_needed AND reels.archived_at IS NULL AND ${HAS_CABLE_OF_RUN_SQL}
    GROUP BY cuts.reel_id, jobs.id, cuts.length_mm
    ORDER BY jobs.key`;
}

/** The lengths are derived, because the slack and the length unit can change after planning. */
async function listReservations(
  session: Session,
  runConditionSql: string,
  parameters: SqlValue[],
): Promise<Reservation[]> {
  const rows = await session.execute(buildPendingCutsSql(runConditionSql), parameters);
  if (rows.length === 0) return [];
  const { lengthUnit } = await readSettings(session);
  const parts = rows.map(([reelId, jobId, job, slackPercent, slackMm, runLengthMm, cutCount]) => {
    const slack = { slackPercent: Number(slackPercent), slackMm: Number(slackMm) };
    return {
      reelId: String(reelId),
      jobId: Number(jobId),
      job: String(job),
      lengthMm: Number(cutCount) * getCutLengthMm(Number(runLengthMm), slack, lengthUnit),
    };
  });
  const groups = groupByKey(parts, ({ reelId, jobId }) => `${reelId} ${jobId}`);
  return [...groups.values()].map((group) => ({ ...group[0], lengthMm: sumLengthsMm(group) }));
}

export async function listReelReservations(
  session: Session,
  reelId: string,
): Promise<Reservation[]> {
  const hasCutOnReelSql = 'cut_runs.id IN (SELECT run_id FROM planned_cuts WHERE reel_id = ?)';
  const reservations = await listReservations(session, hasCutOnReelSql, [reelId]);
  return reservations.filter((reservation) => reservation.reelId === reelId);
}

export function listOtherJobReservations(
  session: Session,
  jobId: number,
  cableTypeIds: readonly number[],
): Promise<Reservation[]> {
  const runConditionSql =
    'jobs.id != ? AND cut_runs.cable_type_id IN (SELECT value FROM json_each(?))';
  return listReservations(session, runConditionSql, [jobId, JSON.stringify(cableTypeIds)]);
}
