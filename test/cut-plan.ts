import { recordCut } from '@/features/jobs/cut-plan/cut-records';
import { saveRun, updatePlan } from '@/features/jobs/cut-plan/draft-records';
import { planPendingCuts } from '@/features/jobs/cut-plan/plan-pending-cuts';
import { readCutPlan } from '@/features/jobs/cut-plan/plan-queries';
import { getPlanStatus } from '@/features/jobs/cut-plan/plan-status';

import { insertKnownReel } from './reels';

export const CABLE_TYPE = 'NYM-J 3x1.5';

export function insertStockReel(database, lengthM, details = {}) {
  return insertKnownReel(database, lengthM, { cableType: CABLE_TYPE, ...details });
}

/** Stores a draft for `CABLE_TYPE`. Its runs get the ids 1, 2 and so on. */
export function insertDraft(database, runs, settings = {}) {
  return database.write(async (transaction) => {
    await updatePlan(transaction, { cableType: CABLE_TYPE, ...settings });
    for (const [index, { lengthM, quantity = 1, label = '' }] of runs.entries()) {
      await saveRun(transaction, { id: index + 1, label, lengthMm: lengthM * 1000, quantity });
    }
  });
}

export function runPlanner(database) {
  return planPendingCuts(database, () => undefined);
}

export async function insertPlan(database, runs, settings = {}) {
  await insertDraft(database, runs, settings);
  await runPlanner(database);
}

export async function readCuts(database) {
  return (await database.read(readCutPlan)).cuts;
}

export async function readPlanStatus(database) {
  return getPlanStatus(await database.read(readCutPlan));
}

export async function tickCut(database, cutIndex) {
  const cuts = await readCuts(database);
  return database.write((transaction) => recordCut(transaction, cuts[cutIndex], 'm'));
}
