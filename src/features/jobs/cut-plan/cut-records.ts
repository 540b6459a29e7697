// Ticks and unticks cuts, through the ledger.
import { eq } from 'drizzle-orm';

import { setMovementRemoved } from '@/features/ledger/corrections';
import { recordUse } from '@/features/ledger/ledger';
import type { Transaction } from '@/utils/database/database';
import { plannedCuts } from '@/utils/database/schema/cut-plan';
import type { Movement } from '@/utils/database/schema/movements';
import type { LengthUnit } from '@/utils/units';

import type { Cut } from './cut-plan';
import { readCutPlan } from './plan-queries';
import { canRecordCut, getPlanStatus } from './plan-status';

/** Records a pending cut as a use under the plan's job. Throws unless it fits its reel now. */
export async function recordCut(
  transaction: Transaction,
  { id: cutId, reelId, lengthMm }: Cut,
  lengthUnit: LengthUnit,
): Promise<Movement> {
  const plan = await readCutPlan(transaction);
  // Planning again reuses cut ids, so the reel and the length must match too.
  const cut = plan.cuts.find(
    (candidate) =>
      candidate.id === cutId && candidate.reelId === reelId && candidate.lengthMm === lengthMm,
  );
  const reelStatus = getPlanStatus(plan).reels.find((status) => status.reelId === reelId);
  if (!plan.isPlanned || !cut || !reelStatus || !canRecordCut(cut, reelStatus)) {
    throw new Error(`Cut ${cutId} is not a pending cut that fits its reel`);
  }
  const movement = await recordUse(transaction, reelStatus.reelId, {
    lengthMm,
    lengthUnit,
    job: plan.settings.job,
    note: plan.runs.find(({ id }) => id === cut.runId)?.label,
  });
  await transaction
    .update(plannedCuts)
    .set({ movementSequence: movement.sequence, lengthMm })
    .where(eq(plannedCuts.id, cutId));
  return movement;
}

/** Removes the use of a done cut. */
export async function undoCut(
  transaction: Transaction,
  { id, reelId, movementSequence: sequence }: Cut,
): Promise<void> {
  if (reelId === null || sequence === null) throw new Error(`Cut ${id} has no use`);
  await setMovementRemoved(transaction, { reelId, sequence }, true);
}
