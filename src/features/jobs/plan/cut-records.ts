import { and, between, desc, eq, isNotNull, isNull, notInArray, sql } from 'drizzle-orm';

import { recordUse } from '@/features/ledger/ledger';
import type { Session, Transaction } from '@/utils/database/database';
import { plannedCuts } from '@/utils/database/schema/cut-plan';
import { type Movement, movements } from '@/utils/database/schema/movements';

import { type Cut, isPending } from './job-plan';
import { getRunPlan } from './plan-queries';
import { canRecordCut } from './plan-status';

/** Planning reuses cut ids, so a cut is identified by all that the user saw of it. */
function isSameCut(first: Cut, second: Cut): boolean {
  return (
    first.run.id === second.run.id &&
    first.pieceNumber === second.pieceNumber &&
    first.reelId === second.reelId &&
    first.lengthMm === second.lengthMm
  );
}

async function markCutDone(
  transaction: Transaction,
  cutId: number,
  { lengthMm, run }: Cut,
  movementSequence: number,
): Promise<void> {
  await transaction
    .update(plannedCuts)
    .set({ movementSequence, lengthMm, runLengthMm: run.lengthMm })
    .where(eq(plannedCuts.id, cutId));
}

/** Records a pending cut as a use on its job. Throws unless it fits its reel now. */
export async function recordCut(transaction: Transaction, displayedCut: Cut): Promise<Movement> {
  const { run, pieceNumber, reelId, lengthMm } = displayedCut;
  const { job, lengthUnit, cuts, reels } = await getRunPlan(transaction, run);
  const cut = cuts.find((candidate) => isSameCut(candidate, displayedCut));
  const reel = reels.find(({ id }) => id === reelId);
  if (!cut || cut.id === null || !reel || !canRecordCut(cut, reel)) {
    throw new Error(
      `Piece ${pieceNumber} of run ${run.id} is not a pending cut that fits its reel`,
    );
  }
  const use = { lengthMm, lengthUnit, job: job.name, note: cut.run.label };
  const movement = await recordUse(transaction, reel.id, use);
  await markCutDone(transaction, cut.id, cut, movement.sequence);
  return movement;
}

/**
 * Finds a standing use of the cut's job and cable that belongs to no cut, and has the cut's length
 * with or without its slack. The planned reel comes first, but planning again may have changed it.
 */
export async function findMatchingUse(
  session: Session,
  { run, reelId, lengthMm }: Cut,
): Promise<Movement | null> {
  const linkedSequences = session
    .select({ sequence: plannedCuts.movementSequence })
    .from(plannedCuts)
    .where(isNotNull(plannedCuts.movementSequence));
  const reelColor = sql`(SELECT color FROM reels WHERE id = movements.reel_id)`;
  const [use] = await session
    .select()
    .from(movements)
    .where(
      and(
        eq(movements.jobId, run.jobId),
        eq(movements.type, sql`'used'`),
        isNull(movements.removedAt),
        sql`${movements.cableTypeId} IS ${run.cableTypeId}`,
        between(movements.enteredMm, run.lengthMm, lengthMm),
        run.color === null ? undefined : eq(reelColor, run.color),
        notInArray(movements.sequence, linkedSequences),
      ),
    )
    .orderBy(desc(sql`${movements.reelId} IS ${reelId}`), desc(movements.sequence))
    .limit(1);
  return use ?? null;
}

/** Makes a pending cut done without a new use. Throws unless `findMatchingUse` gives `sequence`. */
export async function linkCutToUse(
  transaction: Transaction,
  displayedCut: Cut,
  sequence: number,
): Promise<void> {
  const { run, pieceNumber } = displayedCut;
  const { cuts } = await getRunPlan(transaction, run);
  const cut = cuts.filter(isPending).find((candidate) => isSameCut(candidate, displayedCut));
  const use = cut && (await findMatchingUse(transaction, cut));
  if (!cut || cut.id === null || use?.sequence !== sequence) {
    throw new Error(
      `Piece ${pieceNumber} of run ${run.id} is not a pending cut that matches use ${sequence}`,
    );
  }
  await markCutDone(transaction, cut.id, cut, sequence);
}

/** Makes the cut of use `sequence` pending again. The use stays. */
export async function unlinkCutFromUse(transaction: Transaction, sequence: number): Promise<void> {
  await transaction
    .update(plannedCuts)
    .set({ movementSequence: null, runLengthMm: null })
    .where(eq(plannedCuts.movementSequence, sequence));
}
