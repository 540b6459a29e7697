import { and, eq, getTableColumns, gt, isNull, or, type SQL, sql } from 'drizzle-orm';

import { selectName } from '@/features/catalog/names';
import { IS_REEL_MISSING } from '@/features/ledger/missing-reels';
import { getLengthRange } from '@/features/measure/range';
import { roundForDisplay } from '@/features/measure/round-for-display';
import { getCutLengthMm } from '@/features/reservations/cut-length';
import { COVERED_MM_SQL } from '@/features/reservations/done-cuts';
import { listOtherJobReservations } from '@/features/reservations/reservations';
import { readSettings } from '@/features/settings/settings';
import type { Session } from '@/utils/database/database';
import { isInList } from '@/utils/database/in-list';
import { jobs } from '@/utils/database/schema/catalog';
import { cutRuns, IS_USE_OF_CUT_SQL, plannedCuts } from '@/utils/database/schema/cut-plan';
import { type Movement, movements } from '@/utils/database/schema/movements';
import { reels } from '@/utils/database/schema/reels';
import { groupByKey } from '@/utils/group-by-key';
import { type LengthUnit, roundLengthMm } from '@/utils/units';

import {
  type Cut,
  findCutFlaw,
  isDone,
  isPending,
  type Job,
  type JobPlan,
  type PlanReel,
  type Run,
  servesRun,
} from './job-plan';

type CutRow = typeof plannedCuts.$inferSelect & {
  use: Pick<Movement, 'sequence' | 'reelId' | 'cableTypeId' | 'enteredMm'> | null;
  coveredMm: number | null;
};

async function findJob(session: Session, jobId: number): Promise<Job | null> {
  const [job] = await session
    .select({
      id: jobs.id,
      name: jobs.name,
      finishedAt: jobs.finishedAt,
      locationId: jobs.locationId,
      location: selectName('location', jobs.locationId),
      slackPercent: sql<number>`coalesce(${jobs.slackPercent}, 0)`,
      slackMm: sql<number>`coalesce(${jobs.slackMm}, 0)`,
      hasMovements: sql`EXISTS (SELECT 1 FROM movements WHERE job_id = ${jobId})`.mapWith(Boolean),
    })
    .from(jobs)
    .where(eq(jobs.id, jobId));
  return job ?? null;
}

async function listRuns(session: Session, runCondition: SQL): Promise<Run[]> {
  const rows = await session
    .select({
      ...getTableColumns(cutRuns),
      cableType: selectName('cableType', cutRuns.cableTypeId),
    })
    .from(cutRuns)
    .where(runCondition)
    .orderBy(cutRuns.id);
  return rows.map((row, index) => ({ ...row, number: index + 1 }));
}

function listCutRows(session: Session, runCondition: SQL): Promise<CutRow[]> {
  const { sequence, reelId, cableTypeId, enteredMm } = movements;
  return session
    .select({
      ...getTableColumns(plannedCuts),
      use: { sequence, reelId, cableTypeId, enteredMm },
      coveredMm: sql.raw(COVERED_MM_SQL).mapWith(Number),
    })
    .from(cutRuns)
    .innerJoin(plannedCuts, eq(plannedCuts.runId, cutRuns.id))
    .leftJoin(movements, sql.raw(IS_USE_OF_CUT_SQL))
    .where(runCondition)
    .orderBy(plannedCuts.pieceNumber);
}

/** `lengthMm` is the length at which `run` is cut now. */
function buildCut(run: Run, pieceNumber: number, lengthMm: number, row?: CutRow): Cut {
  const pendingCut = {
    id: row?.id ?? null,
    run,
    pieceNumber,
    lengthMm,
    cableTypeId: run.cableTypeId,
    reelId: row?.reelId ?? null,
    isPlanned: row?.lengthMm === lengthMm,
    useSequence: null,
    coveredMm: 0,
    flaw: null,
  };
  if (!row?.use) return pendingCut;

  const { sequence, reelId, cableTypeId, enteredMm } = row.use;
  const doneCut = {
    ...pendingCut,
    reelId,
    cableTypeId,
    lengthMm: enteredMm ?? row.lengthMm,
    isPlanned: true,
    useSequence: sequence,
    coveredMm: row.coveredMm ?? 0,
  };
  return { ...doneCut, flaw: findCutFlaw(doneCut, run) };
}

/** The quantity is filled by the done cuts that serve the run, then by stored ones, then by new ones. */
function buildRunCuts(run: Run, lengthMm: number, rows: readonly CutRow[]): Cut[] {
  const storedCuts = rows.map((row) => buildCut(run, row.pieceNumber, lengthMm, row));
  const doneCuts = storedCuts.filter(isDone);
  const pendingCount = Math.max(0, run.quantity - doneCuts.filter(servesRun).length);
  const pendingCuts = storedCuts.filter(isPending).slice(0, pendingCount);
  const takenNumbers = new Set(storedCuts.map((cut) => cut.pieceNumber));
  for (let pieceNumber = 1; pendingCuts.length < pendingCount; pieceNumber += 1) {
    if (!takenNumbers.has(pieceNumber)) pendingCuts.push(buildCut(run, pieceNumber, lengthMm));
  }
  return [...doneCuts, ...pendingCuts].sort(
    (first, second) => first.pieceNumber - second.pieceNumber,
  );
}

async function listPlanReels(
  session: Session,
  jobId: number,
  cuts: readonly Cut[],
  lengthUnit: LengthUnit,
): Promise<PlanReel[]> {
  if (cuts.length === 0) return [];
  const cableTypeIds = new Set(cuts.flatMap((cut) => cut.run.cableTypeId ?? []));
  const reelIds = new Set(cuts.flatMap((cut) => cut.reelId ?? []));
  const isInStock = and(
    isInList(reels.cableTypeId, [...cableTypeIds]),
    isNull(reels.archivedAt),
    gt(reels.currentLengthMm, 0),
  );
  const rows = await session
    .select({
      id: reels.id,
      number: reels.number,
      name: reels.name,
      nameKey: reels.nameKey,
      reference: reels.reference,
      cableTypeId: reels.cableTypeId,
      locationId: reels.locationId,
      location: selectName('location', reels.locationId),
      color: reels.color,
      photoFileName: reels.photoFileName,
      currentLengthMm: reels.currentLengthMm,
      fullLengthMm: reels.fullLengthMm,
      marginBelowMm: reels.marginBelowMm,
      marginAboveMm: reels.marginAboveMm,
      archivedAt: reels.archivedAt,
      isMissing: IS_REEL_MISSING,
    })
    .from(reels)
    .where(or(isInStock, isInList(reels.id, [...reelIds])))
    .orderBy(reels.nameKey, reels.number);
  const reelTypeIds = new Set(rows.flatMap((row) => row.cableTypeId ?? []));
  const reservations = await listOtherJobReservations(session, jobId, [...reelTypeIds]);
  const reservationsByReelId = groupByKey(reservations, ({ reelId }) => reelId);
  return rows.map((row) => {
    const { lowMm } = getLengthRange(row.currentLengthMm, row);
    return {
      ...row,
      usableMm: roundLengthMm(roundForDisplay(lowMm, lengthUnit, 'down')),
      reservations: reservationsByReelId.get(row.id) ?? [],
    };
  });
}

async function findPlan(
  session: Session,
  jobId: number,
  runCondition: SQL,
): Promise<JobPlan | null> {
  const [job, { lengthUnit }, runs, cutRows] = await Promise.all([
    findJob(session, jobId),
    readSettings(session),
    listRuns(session, runCondition),
    listCutRows(session, runCondition),
  ]);
  if (!job) return null;
  const rowsByRunId = groupByKey(cutRows, (row) => row.runId);
  const cuts = runs.flatMap((run) =>
    buildRunCuts(run, getCutLengthMm(run.lengthMm, job, lengthUnit), rowsByRunId.get(run.id) ?? []),
  );
  const planReels = await listPlanReels(session, job.id, cuts, lengthUnit);
  return { job, lengthUnit, runs, cuts, reels: planReels };
}

async function getPlan(session: Session, jobId: number, runCondition: SQL): Promise<JobPlan> {
  const plan = await findPlan(session, jobId, runCondition);
  if (!plan) throw new Error(`Job ${jobId} does not exist`);
  return plan;
}

export function findJobPlan(session: Session, jobId: number): Promise<JobPlan | null> {
  return findPlan(session, jobId, eq(cutRuns.jobId, jobId));
}

export function getJobPlan(session: Session, jobId: number): Promise<JobPlan> {
  return getPlan(session, jobId, eq(cutRuns.jobId, jobId));
}

/** Returns the plan as if `run` were the only run of its job, which is quick in a large job. */
export function getRunPlan(session: Session, run: Run): Promise<JobPlan> {
  return getPlan(session, run.jobId, eq(cutRuns.id, run.id));
}
