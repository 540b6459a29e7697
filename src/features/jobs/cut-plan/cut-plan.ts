// The open plan, and the rules that turn its runs into cuts.
import { getLengthRange } from '@/features/measure/range';
import type {
  cutPlans,
  cutRuns,
  plannedCuts,
  plannedReels,
} from '@/utils/database/schema/cut-plan';
import type { Reel } from '@/utils/database/schema/reels';
import { roundLengthMm } from '@/utils/units';

import { MAX_CUT_COUNT } from './planner/plan-cuts';

export const MAX_RUN_LABEL_LENGTH = 60;
export const MAX_SLACK_PERCENT = 100;

/** The id of the open plan. */
export const PLAN_ID = 1;

export interface PlanSettings extends Omit<typeof cutPlans.$inferSelect, 'id' | 'plannedAt'> {
  /** Empty until a cable type is chosen. */
  cableType: string;
  location: string | null;
  job: string | null;
}
export type Slack = Pick<PlanSettings, 'slackPercent' | 'slackMm'>;
export type Run = Pick<typeof cutRuns.$inferSelect, 'id' | 'label' | 'lengthMm' | 'quantity'>;
/** One piece of a run. */
export type Cut = typeof plannedCuts.$inferSelect & { isDone: boolean };
type PendingPiece = Pick<Cut, 'runId' | 'pieceNumber' | 'lengthMm'>;

export type StockReel = Pick<
  Reel,
  'id' | 'name' | 'nameKey' | 'currentLengthMm' | 'marginBelowMm' | 'marginAboveMm'
>;

export interface PlannedReel {
  snapshot: typeof plannedReels.$inferInsert;
  /** The reel as it is now, or null when it has been deleted. */
  reel: Reel | null;
}

export interface CutPlan {
  settings: PlanSettings;
  /** False for a draft, whose runs are still being listed. */
  isPlanned: boolean;
  runs: Run[];
  /** In a draft, only the done cuts have a meaning. */
  cuts: Cut[];
  plannedReels: PlannedReel[];
  /** The unarchived, non-empty reels that have the plan's cable type and location now. */
  stock: StockReel[];
}

/** An estimated reel counts at the low end of its range. */
export function getUsableLengthMm(reel: StockReel): number {
  return getLengthRange(reel.currentLengthMm, reel).lowMm;
}

export function getCutLengthMm(runLengthMm: number, { slackPercent, slackMm }: Slack): number {
  return roundLengthMm(runLengthMm * (1 + slackPercent / 100) + slackMm);
}

/** A done cut keeps its recorded length. Once it is undone, it follows its run and the slack. */
export function refreshCutLengths(cuts: readonly Cut[], runs: readonly Run[], slack: Slack): Cut[] {
  const lengthsByRunId = new Map(runs.map((run) => [run.id, getCutLengthMm(run.lengthMm, slack)]));
  return cuts.map((cut) =>
    cut.isDone ? cut : { ...cut, lengthMm: lengthsByRunId.get(cut.runId) ?? cut.lengthMm },
  );
}

export function sumLengthsMm(pieces: readonly { lengthMm: number }[]): number {
  return roundLengthMm(pieces.reduce((sum, piece) => sum + piece.lengthMm, 0));
}

export function listDoneCuts(cuts: readonly Cut[], runId: number): Cut[] {
  return cuts.filter((cut) => cut.isDone && cut.runId === runId);
}

/** A run keeps at least its done cuts, and all runs together have at most `MAX_CUT_COUNT`. */
export function getQuantityLimits(
  { runs, cuts }: CutPlan,
  runId: number,
): { minQuantity: number; maxQuantity: number } {
  const otherRuns = runs.filter((run) => run.id !== runId);
  return {
    minQuantity: Math.max(1, listDoneCuts(cuts, runId).length),
    maxQuantity: MAX_CUT_COUNT - otherRuns.reduce((count, run) => count + run.quantity, 0),
  };
}

/** Lists the pieces that are still to be cut. They take the numbers that no done cut has. */
export function listPendingPieces({ settings, runs, cuts }: CutPlan): PendingPiece[] {
  const doneCuts = cuts.filter((cut) => cut.isDone);
  return runs.flatMap((run) => {
    const doneNumbers = new Set(listDoneCuts(doneCuts, run.id).map((cut) => cut.pieceNumber));
    const lengthMm = getCutLengthMm(run.lengthMm, settings);
    return Array.from({ length: run.quantity }, (_, index) => index + 1)
      .filter((pieceNumber) => !doneNumbers.has(pieceNumber))
      .slice(0, run.quantity - doneNumbers.size)
      .map((pieceNumber) => ({ runId: run.id, pieceNumber, lengthMm }));
  });
}
