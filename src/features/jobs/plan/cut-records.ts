import { eq } from 'drizzle-orm';

import { recordUse } from '@/features/ledger/ledger';
import type { Transaction } from '@/utils/database/database';
import { plannedCuts } from '@/utils/database/schema/cut-plan';
import type { Movement } from '@/utils/database/schema/movements';

import type { Cut } from './job-plan';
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
  await transaction
    .update(plannedCuts)
    .set({ movementSequence: movement.sequence, lengthMm, runLengthMm: cut.run.lengthMm })
    .where(eq(plannedCuts.id, cut.id));
  return movement;
}
