// A job's runs, and the rules that turn them into cuts.
import type { Slack } from '@/features/reservations/cut-length';
import { type Reservation, sumLengthsMm } from '@/features/reservations/reservations';
import type { cutRuns } from '@/utils/database/schema/cut-plan';
import type { Reel } from '@/utils/database/schema/reels';
import { type LengthUnit, roundLengthMm } from '@/utils/units';

export const MAX_SLACK_PERCENT = 100;

export interface Job extends Slack {
  id: number;
  name: string;
  finishedAt: number | null;
  /** Restricts the plan to the reels at one location. */
  locationId: number | null;
  location: string | null;
  /** Removed uses count. */
  hasMovements: boolean;
}

export type Run = typeof cutRuns.$inferSelect & {
  cableType: string | null;
  /** One-based position within the job. */
  number: number;
};

export type CutFlaw = 'tooShort' | 'otherType';

/** One piece of a run. A done cut has the reel, the length and the cable type of its use. */
export interface Cut {
  /** Null until the cut is stored. */
  id: number | null;
  run: Run;
  pieceNumber: number;
  lengthMm: number;
  cableTypeId: number | null;
  reelId: string | null;
  /** False until the planner has seen the cut at its present length. */
  isPlanned: boolean;
  /** Null while the cut is pending. */
  useSequence: number | null;
  /** The longest run that the cut serves. Zero while it is pending. */
  coveredMm: number;
  /** Why a done cut no longer serves its run, which then has one more cut to make. */
  flaw: CutFlaw | null;
}

export interface PlanReel extends Pick<
  Reel,
  | 'id'
  | 'number'
  | 'name'
  | 'nameKey'
  | 'reference'
  | 'cableTypeId'
  | 'locationId'
  | 'location'
  | 'color'
  | 'photoFileName'
  | 'currentLengthMm'
  | 'fullLengthMm'
  | 'marginBelowMm'
  | 'marginAboveMm'
  | 'archivedAt'
> {
  /** A count did not find the reel, and it has not been seen since. */
  isMissing: boolean;
  /** The low end of the reel's range, rounded down to the displayed precision. */
  usableMm: number;
  /** Those of other jobs. */
  reservations: Reservation[];
}

export interface JobPlan {
  job: Job;
  lengthUnit: LengthUnit;
  runs: Run[];
  /** Ordered by run and piece. */
  cuts: Cut[];
  /** The stock of the runs' cable types in every location, and the reels that the cuts name. */
  reels: PlanReel[];
}

export function isDone(cut: Cut): boolean {
  return cut.useSequence !== null;
}

export function isPending(cut: Cut): boolean {
  return cut.useSequence === null;
}

/** True for a cut for which the planner found no reel. */
export function isUnplaced(cut: Cut): boolean {
  return cut.isPlanned && cut.reelId === null;
}

/** True for a done cut that counts towards its run's quantity. */
export function servesRun(cut: Cut): boolean {
  return isDone(cut) && cut.flaw === null;
}

/** Excludes the cuts that have a flaw. */
export function countDoneCuts(cuts: readonly Cut[], runId: number): number {
  return cuts.filter((cut) => cut.run.id === runId && servesRun(cut)).length;
}

export function needsPlanning({ job, cuts }: JobPlan): boolean {
  return job.finishedAt === null && cuts.some((cut) => !cut.isPlanned);
}

export type RunRevision = Pick<Run, 'lengthMm' | 'cableTypeId'>;

export function findCutFlaw(
  doneCut: Pick<Cut, 'coveredMm' | 'cableTypeId'>,
  run: RunRevision,
): CutFlaw | null {
  if (doneCut.cableTypeId !== run.cableTypeId) return 'otherType';
  return doneCut.coveredMm < run.lengthMm ? 'tooShort' : null;
}

/** Counts those of one run's cuts that serve it both before and after `revision`. */
export function countKeptCuts(runCuts: readonly Cut[], revision: RunRevision): number {
  return runCuts.filter((cut) => servesRun(cut) && findCutFlaw(cut, revision) === null).length;
}

/** Counts the cuts with a flaw whose runs still have a cut to make. */
export function countOpenFlaws(cuts: readonly Cut[]): number {
  const pendingRunIds = new Set(cuts.filter(isPending).map((cut) => cut.run.id));
  return cuts.filter((cut) => cut.flaw !== null && pendingRunIds.has(cut.run.id)).length;
}

export function isInStock({ archivedAt, isMissing, currentLengthMm }: PlanReel): boolean {
  return archivedAt === null && !isMissing && currentLengthMm > 0;
}

export function hasCable(reel: PlanReel, { cableTypeId, color }: Run): boolean {
  return reel.cableTypeId === cableTypeId && (color === null || reel.color === color);
}

/** True when any location has some of the run's cable. */
export function hasStock({ reels }: JobPlan, run: Run): boolean {
  return reels.some((reel) => isInStock(reel) && hasCable(reel, run));
}

export function isAtLocation(reel: PlanReel, { locationId }: Job): boolean {
  return locationId === null || reel.locationId === locationId;
}

/** Returns the usable length that no other job has reserved. */
export function getAvailableMm({ usableMm, reservations }: PlanReel): number {
  return Math.max(0, roundLengthMm(usableMm - sumLengthsMm(reservations)));
}
