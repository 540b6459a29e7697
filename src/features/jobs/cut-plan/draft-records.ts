// Writes the settings and the runs of the open plan. None of these functions changes a reel.
import { eq } from 'drizzle-orm';

import { NAME_KINDS, type NameKind, resolveNameId } from '@/features/catalog/names';
import type { Transaction } from '@/utils/database/database';
import { cutPlans, cutRuns, plannedReels } from '@/utils/database/schema/cut-plan';

import { getQuantityLimits, PLAN_ID, type PlanSettings, type Run, type Slack } from './cut-plan';
import { readCutPlan } from './plan-queries';

export type PlanChanges = Partial<
  Pick<PlanSettings, NameKind> & Slack & { plannedAt: number | null }
>;

async function ensurePlanRow(transaction: Transaction): Promise<void> {
  await transaction
    .insert(cutPlans)
    .values({ id: PLAN_ID, slackPercent: 0, slackMm: 0 })
    .onConflictDoNothing();
}

/** Setting `plannedAt` to null turns the plan into a draft that keeps its done cuts. */
export async function updatePlan(transaction: Transaction, changes: PlanChanges): Promise<void> {
  const { slackPercent, slackMm, plannedAt } = changes;
  const columns: Partial<typeof cutPlans.$inferInsert> = { slackPercent, slackMm, plannedAt };
  for (const kind of NAME_KINDS) {
    if (changes[kind] === undefined) continue;
    columns[`${kind}Id`] = await resolveNameId(transaction, kind, changes[kind]);
  }
  await ensurePlanRow(transaction);
  await transaction.update(cutPlans).set(columns);
  const { cableTypeId } = columns;
  if (cableTypeId !== undefined) await transaction.update(cutRuns).set({ cableTypeId });
}

/** Inserts `run`, or replaces the run that has its id. */
export async function saveRun(transaction: Transaction, run: Run): Promise<void> {
  const plan = await readCutPlan(transaction);
  const { minQuantity, maxQuantity } = getQuantityLimits(plan, run.id);
  if (run.quantity < minQuantity || run.quantity > maxQuantity) {
    throw new RangeError(
      `quantity must be from ${minQuantity} to ${maxQuantity}, got ${run.quantity}`,
    );
  }
  await ensurePlanRow(transaction);
  await transaction
    .insert(cutRuns)
    .values({ ...run, planId: PLAN_ID, cableTypeId: plan.settings.cableTypeId })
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
