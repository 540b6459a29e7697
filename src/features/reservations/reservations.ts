// The cable that the uncut runs of open jobs count on. It blocks no use and changes no length.
import { and, eq, isNull, ne, or, type SQL, sql } from 'drizzle-orm';

import type { Session } from '@/utils/database/database';
import { jobs } from '@/utils/database/schema/catalog';
import { cutRuns, plannedCuts } from '@/utils/database/schema/cut-plan';
import { movements } from '@/utils/database/schema/movements';
import { reels } from '@/utils/database/schema/reels';
import { roundLengthMm } from '@/utils/units';

/** Joins a cut to its use. A cut is done while that use is not removed. */
export const IS_USE_OF_CUT = and(
  eq(movements.sequence, plannedCuts.movementSequence),
  isNull(movements.removedAt),
);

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

function listReservations(session: Session, condition: SQL): Promise<Reservation[]> {
  return session
    .select({
      reelId: reels.id,
      jobId: jobs.id,
      job: jobs.name,
      lengthMm: sql`sum(${plannedCuts.lengthMm})`.mapWith(roundLengthMm),
    })
    .from(plannedCuts)
    .innerJoin(cutRuns, eq(cutRuns.id, plannedCuts.runId))
    .innerJoin(jobs, eq(jobs.id, cutRuns.jobId))
    .innerJoin(reels, eq(reels.id, plannedCuts.reelId))
    .leftJoin(movements, IS_USE_OF_CUT)
    .where(
      and(
        condition,
        isNull(movements.sequence),
        isNull(jobs.finishedAt),
        isNull(reels.archivedAt),
        // The unary plus keeps SQLite from finding the reel by its cable type.
        sql`+${reels.cableTypeId} = ${cutRuns.cableTypeId}`,
        or(isNull(cutRuns.color), eq(reels.color, cutRuns.color)),
      ),
    )
    .groupBy(plannedCuts.reelId, jobs.id)
    .orderBy(jobs.key);
}

export function listReelReservations(session: Session, reelId: string): Promise<Reservation[]> {
  return listReservations(session, eq(plannedCuts.reelId, reelId));
}

export function listOtherJobReservations(session: Session, jobId: number): Promise<Reservation[]> {
  return listReservations(session, ne(cutRuns.jobId, jobId));
}
