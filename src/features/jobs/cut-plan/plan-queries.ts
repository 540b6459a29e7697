import { and, count, eq, getTableColumns, gt, isNull, sql } from 'drizzle-orm';

import { type KnownValue, listKnownValues } from '@/features/catalog/known-values';
import type { Session } from '@/utils/database/database';
import { cutPlans, cutRuns, plannedCuts, plannedReels } from '@/utils/database/schema/cut-plan';
import { movements } from '@/utils/database/schema/movements';
import { reels } from '@/utils/database/schema/reels';
import { createGroupKey } from '@/utils/text';

import {
  type Cut,
  type CutPlan,
  type PlannedReel,
  type PlanSettings,
  refreshCutLengths,
  type StockReel,
} from './cut-plan';

export const EMPTY_PLAN_ROW: typeof cutPlans.$inferSelect = {
  id: 1,
  cableType: '',
  location: null,
  job: null,
  slackPercent: 0,
  slackMm: 0,
  plannedAt: null,
};

const IS_IN_STOCK = and(isNull(reels.archivedAt), gt(reels.currentLengthMm, 0));

function listCuts(session: Session): Promise<Cut[]> {
  const isDone = sql`${movements.sequence} IS NOT NULL AND ${movements.undoneAt} IS NULL`;
  return session
    .select({ ...getTableColumns(plannedCuts), isDone: isDone.mapWith(Boolean) })
    .from(plannedCuts)
    .leftJoin(movements, eq(movements.sequence, plannedCuts.movementSequence))
    .orderBy(plannedCuts.runId, plannedCuts.pieceNumber);
}

function listPlannedReels(session: Session): Promise<PlannedReel[]> {
  return session
    .select({ snapshot: plannedReels, reel: reels })
    .from(plannedReels)
    .leftJoin(reels, eq(reels.id, plannedReels.reelId))
    .orderBy(reels.nameKey, plannedReels.reelId);
}

async function listStock(
  session: Session,
  { cableType, location }: PlanSettings,
): Promise<StockReel[]> {
  if (cableType === '') return [];
  const { id, name, nameKey, currentLengthMm, marginBelowMm, marginAboveMm } = reels;
  return session
    .select({ id, name, nameKey, currentLengthMm, marginBelowMm, marginAboveMm })
    .from(reels)
    .where(
      and(
        IS_IN_STOCK,
        eq(reels.cableTypeKey, createGroupKey(cableType)),
        location === null ? undefined : eq(reels.locationKey, createGroupKey(location)),
      ),
    );
}

/** Returns the open plan, or an empty draft when none is stored. */
export async function readCutPlan(session: Session): Promise<CutPlan> {
  const [planRow = EMPTY_PLAN_ROW] = await session.select().from(cutPlans);
  const { id, plannedAt, ...settings } = planRow;
  const runs = await session.select().from(cutRuns).orderBy(cutRuns.id);
  return {
    settings,
    isPlanned: plannedAt !== null,
    runs,
    cuts: refreshCutLengths(await listCuts(session), runs, settings),
    plannedReels: await listPlannedReels(session),
    stock: await listStock(session, settings),
  };
}

/** Lists the cable types in stock or, given `cableType`, the locations that have it in stock. */
export async function listStockChoices(
  session: Session,
  cableType: string | null,
): Promise<(KnownValue & { reelCount: number })[]> {
  const keyColumn = cableType === null ? reels.cableTypeKey : reels.locationKey;
  const typeFilter =
    cableType === null ? undefined : eq(reels.cableTypeKey, createGroupKey(cableType));
  const rows = await session
    .select({ key: keyColumn, reelCount: count() })
    .from(reels)
    .where(and(IS_IN_STOCK, typeFilter))
    .groupBy(keyColumn);
  const reelCounts = new Map(rows.map(({ key, reelCount }) => [key, reelCount]));
  const knownValues = await listKnownValues(session, cableType === null ? 'cableType' : 'location');
  return knownValues
    .map((value) => ({ ...value, reelCount: reelCounts.get(value.key) ?? 0 }))
    .filter(({ reelCount }) => reelCount > 0);
}
