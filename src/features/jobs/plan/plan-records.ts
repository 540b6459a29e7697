// Stores and releases the reels of a job's pending cuts. None of these functions changes a reel.
import { and, eq, inArray, not } from 'drizzle-orm';

import type { Database, Transaction } from '@/utils/database/database';
import { isInList } from '@/utils/database/in-list';
import { insertRows } from '@/utils/database/insert-rows';
import { cutRuns, plannedCuts } from '@/utils/database/schema/cut-plan';
import { updateRows } from '@/utils/database/update-rows';

import { runInSlices } from '../planner/run-steps';
import {
  assignCuts,
  estimateWork,
  findKeptPlacements,
  listCutsToPlan,
  type Placements,
} from './assign-cuts';
import { type Cut, isDone, needsPlanning } from './job-plan';
import { findJobPlan, getJobPlan } from './plan-queries';

async function saveCuts(
  transaction: Transaction,
  cuts: readonly Cut[],
  placements: Placements,
): Promise<void> {
  const rows = cuts.map((cut) => ({
    id: cut.id ?? undefined,
    runId: cut.run.id,
    pieceNumber: cut.pieceNumber,
    lengthMm: cut.lengthMm,
    reelId: placements.get(cut) ?? null,
  }));
  const storedRows = rows.filter(({ id }) => id !== undefined);
  const newRows = rows.filter(({ id }) => id === undefined);
  await updateRows(transaction, plannedCuts, ['lengthMm', 'reelId'], storedRows);
  await insertRows(transaction, plannedCuts, newRows);
}

/**
 * Gives a reel to the unplanned cuts of an open job. The search runs outside the database queue,
 * so other queries are not blocked, and starts again when its inputs have changed meanwhile.
 */
export async function planJob(
  database: Database,
  jobId: number,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const plan = await database.read((session) => findJobPlan(session, jobId));
  if (!plan || !needsPlanning(plan)) return;
  const cuts = listCutsToPlan(plan);
  const totalWork = estimateWork(cuts);
  const placements = await runInSlices(assignCuts(plan, cuts), (work) =>
    onProgress?.(Math.min(1, work / totalWork)),
  );
  const isSaved = await database.write(async (transaction) => {
    const currentPlan = await findJobPlan(transaction, jobId);
    if (JSON.stringify(currentPlan) !== JSON.stringify(plan)) return false;
    await saveCuts(transaction, cuts, placements);
    return true;
  });
  if (!isSaved) await planJob(database, jobId, onProgress);
}

async function deleteOtherCuts(
  transaction: Transaction,
  jobId: number,
  keptCuts: readonly Cut[],
): Promise<void> {
  const runIds = transaction
    .select({ id: cutRuns.id })
    .from(cutRuns)
    .where(eq(cutRuns.jobId, jobId));
  const keptIds = keptCuts.flatMap((cut) => cut.id ?? []);
  await transaction
    .delete(plannedCuts)
    .where(and(inArray(plannedCuts.runId, runIds), not(isInList(plannedCuts.id, keptIds))));
}

/**
 * Makes unplanned the pending cuts that have no reel or no longer fit theirs. `cableTypeIds`
 * restricts it to some cable types.
 */
export async function releaseUnfitCuts(
  transaction: Transaction,
  jobId: number,
  cableTypeIds?: ReadonlySet<number | null>,
): Promise<void> {
  const plan = await getJobPlan(transaction, jobId);
  const placements = findKeptPlacements(plan);
  const isExempt = (cut: Cut): boolean => cableTypeIds?.has(cut.cableTypeId) === false;
  const keptCuts = plan.cuts.filter((cut) => isDone(cut) || placements.has(cut) || isExempt(cut));
  await deleteOtherCuts(transaction, jobId, keptCuts);
}

/** Makes every pending cut unplanned. */
export async function releasePendingCuts(transaction: Transaction, jobId: number): Promise<void> {
  const { cuts } = await getJobPlan(transaction, jobId);
  await deleteOtherCuts(transaction, jobId, cuts.filter(isDone));
}
