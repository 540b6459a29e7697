import { notInArray } from 'drizzle-orm';

import type { Database, Transaction } from '@/utils/database/database';
import { insertRows } from '@/utils/database/insert-rows';
import { plannedCuts, plannedReels } from '@/utils/database/schema/cut-plan';
import { roundLengthMm } from '@/utils/units';

import {
  type CutPlan,
  getUsableLengthMm,
  listPendingPieces,
  PLAN_ID,
  type PlannedReel,
  sumLengthsMm,
} from './cut-plan';
import { updatePlan } from './draft-records';
import { readCutPlan } from './plan-queries';
import { type Assignment, planCutsInSlices } from './planner/plan-cuts';

/** Returns a snapshot of each reel that has a done cut or appears in `assignment`. */
function buildSnapshots(plan: CutPlan, assignment: Assignment): PlannedReel['snapshot'][] {
  const doneCuts = plan.cuts.filter((cut) => cut.isDone);
  const reelIds = new Set([...assignment, ...doneCuts.map((cut) => cut.reelId)]);
  const snapshots = new Map<string, PlannedReel['snapshot']>();

  function addSnapshot(reelId: string, reelName: string, usableNowMm: number): void {
    const doneMm = sumLengthsMm(doneCuts.filter((cut) => cut.reelId === reelId));
    snapshots.set(reelId, {
      planId: PLAN_ID,
      reelId,
      reelName,
      usableLengthMm: roundLengthMm(usableNowMm + doneMm),
    });
  }

  for (const { snapshot, reel } of plan.plannedReels) {
    if (!reelIds.has(snapshot.reelId)) continue;
    addSnapshot(snapshot.reelId, snapshot.reelName, reel ? getUsableLengthMm(reel) : 0);
  }
  for (const reel of plan.stock) {
    if (reelIds.has(reel.id)) addSnapshot(reel.id, reel.name, getUsableLengthMm(reel));
  }
  return [...snapshots.values()];
}

async function saveAssignment(
  transaction: Transaction,
  plan: CutPlan,
  assignment: Assignment,
): Promise<void> {
  const pieces = listPendingPieces(plan);
  const currentPieces = listPendingPieces(await readCutPlan(transaction));
  if (JSON.stringify(currentPieces) !== JSON.stringify(pieces)) {
    throw new Error('The pending cuts changed while the planner was running');
  }
  const doneCutIds = plan.cuts.filter((cut) => cut.isDone).map((cut) => cut.id);
  await transaction.delete(plannedCuts).where(notInArray(plannedCuts.id, doneCutIds));
  await insertRows(
    transaction,
    plannedCuts,
    pieces.map((piece, index) => ({ ...piece, reelId: assignment[index] })),
  );
  await transaction.delete(plannedReels);
  await insertRows(transaction, plannedReels, buildSnapshots(plan, assignment));
  await updatePlan(transaction, { plannedAt: Date.now() });
}

/**
 * Assigns every cut that is not done to a reel and stores the plan. It changes no reel.
 * The search runs outside the database queue, so other queries are not blocked.
 */
export async function planPendingCuts(
  database: Database,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const plan = await database.read(readCutPlan);
  const cutLengthsMm = listPendingPieces(plan).map((piece) => piece.lengthMm);
  const reels = plan.stock.map((reel) => ({
    id: reel.id,
    nameKey: reel.nameKey,
    usableLengthMm: getUsableLengthMm(reel),
  }));
  const assignment = await planCutsInSlices({ cutLengthsMm, reels }, onProgress);
  await database.write((transaction) => saveAssignment(transaction, plan, assignment));
}
