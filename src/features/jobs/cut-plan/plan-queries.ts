import { and, count, desc, eq, getTableColumns, gt, isNull, sql } from 'drizzle-orm';

import { buildNameCondition, NAME_TABLES, selectName } from '@/features/catalog/names';
import { findReels } from '@/features/ledger/reel-records';
import type { Session } from '@/utils/database/database';
import { cutPlans, cutRuns, plannedCuts, plannedReels } from '@/utils/database/schema/cut-plan';
import { movements } from '@/utils/database/schema/movements';
import { reels } from '@/utils/database/schema/reels';

import {
  type Cut,
  type CutPlan,
  PLAN_ID,
  type PlannedReel,
  type PlanSettings,
  refreshCutLengths,
  type StockReel,
} from './cut-plan';

const EMPTY_PLAN_ROW = {
  id: PLAN_ID,
  cableTypeId: null,
  locationId: null,
  jobId: null,
  cableType: '',
  location: null,
  job: null,
  slackPercent: 0,
  slackMm: 0,
  plannedAt: null,
};

const IS_IN_STOCK = and(isNull(reels.archivedAt), gt(reels.currentLengthMm, 0));

function listCuts(session: Session): Promise<Cut[]> {
  const isDone = sql`${movements.sequence} IS NOT NULL AND ${movements.removedAt} IS NULL`;
  return session
    .select({ ...getTableColumns(plannedCuts), isDone: isDone.mapWith(Boolean) })
    .from(plannedCuts)
    .leftJoin(movements, eq(movements.sequence, plannedCuts.movementSequence))
    .orderBy(plannedCuts.runId, plannedCuts.pieceNumber);
}

async function listPlannedReels(session: Session): Promise<PlannedReel[]> {
  const snapshots = await session
    .select(getTableColumns(plannedReels))
    .from(plannedReels)
    .leftJoin(reels, eq(reels.id, plannedReels.reelId))
    .orderBy(reels.nameKey, plannedReels.reelId);
  const reelIds = snapshots.map(({ reelId }) => reelId);
  const reelsById = new Map((await findReels(session, reelIds)).map((reel) => [reel.id, reel]));
  return snapshots.map((snapshot) => ({ snapshot, reel: reelsById.get(snapshot.reelId) ?? null }));
}

async function listStock(
  session: Session,
  { cableTypeId, locationId }: PlanSettings,
): Promise<StockReel[]> {
  if (cableTypeId === null) return [];
  const { id, name, nameKey, currentLengthMm, marginBelowMm, marginAboveMm } = reels;
  return session
    .select({ id, name, nameKey, currentLengthMm, marginBelowMm, marginAboveMm })
    .from(reels)
    .where(
      and(
        IS_IN_STOCK,
        eq(reels.cableTypeId, cableTypeId),
        buildNameCondition(reels.locationId, locationId),
      ),
    );
}

/** Returns the open plan, or an empty draft when none is stored. */
export async function readCutPlan(session: Session): Promise<CutPlan> {
  const [planRow = EMPTY_PLAN_ROW] = await session
    .select({
      ...getTableColumns(cutPlans),
      cableType: sql<string>`coalesce(${selectName('cableType', cutPlans.cableTypeId)}, '')`,
      location: selectName('location', cutPlans.locationId),
      job: selectName('job', cutPlans.jobId),
    })
    .from(cutPlans);
  const { id, plannedAt, ...settings } = planRow;
  const { label, lengthMm, quantity } = cutRuns;
  const runs = await session
    .select({ id: cutRuns.id, label, lengthMm, quantity })
    .from(cutRuns)
    .orderBy(cutRuns.id);
  return {
    settings,
    isPlanned: plannedAt !== null,
    runs,
    cuts: refreshCutLengths(await listCuts(session), runs, settings),
    plannedReels: await listPlannedReels(session),
    stock: await listStock(session, settings),
  };
}

/** Lists the cable types in stock or, given `cableTypeId`, the locations that have it in stock. */
export function listStockChoices(
  session: Session,
  cableTypeId: number | null,
): Promise<{ name: string; reelCount: number }[]> {
  const kind = cableTypeId === null ? 'cableType' : 'location';
  const table = NAME_TABLES[kind];
  return session
    .select({ name: table.name, reelCount: count() })
    .from(reels)
    .innerJoin(table, eq(table.id, reels[`${kind}Id`]))
    .where(and(IS_IN_STOCK, buildNameCondition(reels.cableTypeId, cableTypeId)))
    .groupBy(table.id)
    .orderBy(desc(count()), table.key);
}
