// Compares a job's cuts with the reels as they are now.
import { sumLengthsMm } from '@/features/reservations/reservations';
import { groupByKey } from '@/utils/group-by-key';
import { roundLengthMm } from '@/utils/units';

import {
  type Cut,
  getAvailableMm,
  hasCable,
  isAtLocation,
  isPending,
  isUnplaced,
  type Job,
  type JobPlan,
  type PlanReel,
} from './job-plan';
import { listOrders, type Order } from './order-list';

/** No cut can be made from a reel that has one of these changes. */
type Removal = 'deleted' | 'archived' | 'retyped';

export interface ReelStatus {
  reelId: string;
  /** Null when the reel has been deleted. */
  reel: PlanReel | null;
  cuts: Cut[];
  /**
   * The length left after the pending cuts of every open job. It is negative when they no longer
   * fit, and null when this job can take nothing from the reel.
   */
  remnantMm: number | null;
  /** Why the pending cuts need another reel. */
  change: Removal | 'missing' | 'short' | 'moved' | null;
}

export interface CableTypeSection {
  cableTypeId: number | null;
  cableType: string | null;
  reels: ReelStatus[];
  unplacedCuts: Cut[];
}

export interface PlanStatus {
  /** In the order of each cable type's first run. */
  sections: CableTypeSection[];
  orders: Order[];
  /** Planning again would move a cut or place another. */
  isOutdated: boolean;
}

function findRemoval(reel: PlanReel, pendingCuts: readonly Cut[]): Removal | null {
  if (reel.archivedAt !== null) return 'archived';
  return pendingCuts.every((cut) => hasCable(reel, cut.run)) ? null : 'retyped';
}

function checkReel(
  reel: PlanReel | null,
  pendingCuts: readonly Cut[],
  job: Job,
): Pick<ReelStatus, 'remnantMm' | 'change'> {
  if (job.finishedAt !== null) return { remnantMm: null, change: null };
  if (reel === null) return { remnantMm: null, change: 'deleted' };
  const removal = findRemoval(reel, pendingCuts);
  if (removal) return { remnantMm: null, change: removal };
  if (reel.isMissing) return { remnantMm: null, change: 'missing' };
  const remnantMm = roundLengthMm(getAvailableMm(reel) - sumLengthsMm(pendingCuts));
  if (remnantMm < 0) return { remnantMm, change: 'short' };
  return { remnantMm, change: isAtLocation(reel, job) ? null : 'moved' };
}

export function getPlanStatus(plan: JobPlan): PlanStatus {
  const reelsById = new Map(plan.reels.map((reel) => [reel.id, reel]));

  function listReelStatuses(typeCuts: readonly Cut[]): ReelStatus[] {
    return [...groupByKey(typeCuts, (cut) => cut.reelId)].flatMap(([reelId, cuts]) => {
      if (reelId === null) return [];
      const reel = reelsById.get(reelId) ?? null;
      const pendingCuts = cuts.filter(isPending);
      const { remnantMm, change } = checkReel(reel, pendingCuts, plan.job);
      return { reelId, reel, cuts, remnantMm, change: pendingCuts.length > 0 ? change : null };
    });
  }

  const cutsByType = groupByKey(plan.cuts, (cut) => cut.run.cableTypeId);
  const sections = [...cutsByType].map(([cableTypeId, cuts]) => ({
    cableTypeId,
    cableType: cuts[0].run.cableType,
    reels: listReelStatuses(cuts),
    unplacedCuts: cuts.filter(isUnplaced),
  }));
  const orders = listOrders(plan);
  const isOutdated =
    sections.some(({ reels }) => reels.some(({ change }) => change !== null)) ||
    orders.some(({ fitsNow }) => fitsNow);
  return { sections, orders, isOutdated };
}

/** The reservations of other jobs block no cut. */
export function canRecordCut(cut: Cut, reel: PlanReel): boolean {
  return isPending(cut) && findRemoval(reel, [cut]) === null && cut.lengthMm <= reel.usableMm;
}
