// Writes the settings and the runs of the open plan. None of these functions changes a reel.
import { eq } from 'drizzle-orm';

import type { Transaction } from '@/utils/database/database';
import { cutPlans, cutRuns, plannedReels } from '@/utils/database/schema/cut-plan';

import { getQuantityLimits, type Run } from './cut-plan';
import { EMPTY_PLAN_ROW, readCutPlan } from './plan-queries';

export type PlanChanges = Partial<Omit<typeof cutPlans.$inferSelect, 'id'>>;

/** Setting `plannedAt` to null turns the plan into a draft that keeps its done cuts. */
export async function updatePlan(transaction: Transaction, changes: PlanChanges): Promise<void> {
  await transaction
    .insert(cutPlans)
    .values({ ...EMPTY_PLAN_ROW, ...changes })
    .onConflictDoUpdate({ target: cutPlans.id, set: changes });
}

/** Inserts `run`, or replaces the run that has its id. */
export async function saveRun(transaction: Transaction, run: Run): Promise<void> {
  const { minQuantity, maxQuantity } = getQuantityLimits(await readCutPlan(transaction), run.id);
  if (run.quantity < minQuantity || run.quantity > maxQuantity) {
    throw new RangeError(
      `quantity must be from ${minQuantity} to ${maxQuantity}, got ${run.quantity}`,
    );
  }
  await transaction
    .insert(cutRuns)
    .values(run)
    .onConflictDoUpdate({ target: cutRuns.id, set: run });
}

/** The run's cuts are deleted by cascade. Their movements remain. */
export async function deleteRun(transaction: Transaction, runId: number): Promise<void> {
  await transaction.delete(cutRuns).where(eq(cutRuns.id, runId));
}

/** Leaves an empty draft with the same cable type, location and slack. Movements remain. */
export async function clearPlan(transaction: Transaction): Promise<void> {
  await transaction.delete(cutRuns);
  await transaction.delete(plannedReels);
  await updatePlan(transaction, { job: null, plannedAt: null });
}
