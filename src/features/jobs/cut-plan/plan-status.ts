// Compares a stored plan with the reels as they are now.
import { getLengthRange } from '@/features/measure/range';
import type { Reel } from '@/utils/database/schema/reels';
import { groupByKey } from '@/utils/group-by-key';
import { roundLengthMm } from '@/utils/units';

import {
  type Cut,
  type CutPlan,
  getUsableLengthMm,
  type PlannedReel,
  type PlanSettings,
  sumLengthsMm,
} from './cut-plan';

/** No cut can be made from a reel that has one of these changes. */
type Removal = 'deleted' | 'archived' | 'retyped';
type ReelChange = Removal | 'length' | 'moved';

export interface ReelStatus {
  reelId: string;
  name: string;
  reel: Reel | null;
  cuts: Cut[];
  /** The length that pending cuts can use now. */
  usableMm: number;
  /** What `usableMm` would be if only the plan's own cuts had changed the reel. */
  expectedMm: number;
  /** `usableMm` less the pending cuts. Negative when they no longer fit. */
  remnantMm: number;
  /** Null when the reel is as planned, or has no pending cut. */
  change: ReelChange | null;
}

/** The pieces of one run that have no reel. */
export interface UnplacedRun {
  runId: number;
  pieceCount: number;
  cutLengthMm: number;
  /** `fitsNow` means that the stock has grown since planning. */
  reason: 'noStock' | 'tooLong' | 'noRoom' | 'fitsNow';
  /** An estimated reel that would hold a piece at the high end of its range. */
  possibleReelName: string | null;
}

export interface PlanStatus {
  reels: ReelStatus[];
  unplacedRuns: UnplacedRun[];
  longestReelMm: number;
  /** The longest piece in stock after the pending cuts. */
  longestRemnantMm: number;
  /** A pending cut is affected by a change of stock, or no longer fits its reel. */
  isOutdated: boolean;
}

function findRemoval(reel: Reel | null, { cableTypeId }: PlanSettings): Removal | null {
  if (reel === null) return 'deleted';
  if (reel.archivedAt !== null) return 'archived';
  return reel.cableTypeId === cableTypeId ? null : 'retyped';
}

function getReelStatus(
  { snapshot, reel }: PlannedReel,
  cuts: Cut[],
  settings: PlanSettings,
): ReelStatus {
  const removal = findRemoval(reel, settings);
  const usableMm = reel && !removal ? getUsableLengthMm(reel) : 0;
  const doneMm = sumLengthsMm(cuts.filter((cut) => cut.isDone));
  const pendingMm = sumLengthsMm(cuts.filter((cut) => !cut.isDone));
  const expectedMm = roundLengthMm(snapshot.usableLengthMm - doneMm);

  function findChange(): ReelChange | null {
    if (pendingMm === 0) return null;
    if (removal) return removal;
    if (usableMm !== expectedMm) return 'length';
    const { locationId } = settings;
    return locationId !== null && reel?.locationId !== locationId ? 'moved' : null;
  }

  return {
    reelId: snapshot.reelId,
    name: reel?.name ?? snapshot.reelName,
    reel,
    cuts,
    usableMm,
    expectedMm,
    remnantMm: roundLengthMm(usableMm - pendingMm),
    change: findChange(),
  };
}

export function getPlanStatus({ settings, cuts, plannedReels, stock }: CutPlan): PlanStatus {
  const cutsByReelId = groupByKey(cuts, (cut) => cut.reelId);
  const reels = plannedReels.map((plannedReel) =>
    getReelStatus(plannedReel, cutsByReelId.get(plannedReel.snapshot.reelId) ?? [], settings),
  );
  const remnants = stock.map((reel) => {
    const { lowMm, highMm } = getLengthRange(reel.currentLengthMm, reel);
    const pendingMm = sumLengthsMm(cutsByReelId.get(reel.id)?.filter((cut) => !cut.isDone) ?? []);
    return {
      name: reel.name,
      usableMm: lowMm,
      lowMm: lowMm - pendingMm,
      highMm: highMm - pendingMm,
    };
  });
  const longestReelMm = remnants.reduce((longest, { usableMm }) => Math.max(longest, usableMm), 0);
  const longestRemnantMm = roundLengthMm(
    remnants.reduce((longest, { lowMm }) => Math.max(longest, lowMm), 0),
  );

  function getReason(cutLengthMm: number): UnplacedRun['reason'] {
    if (stock.length === 0) return 'noStock';
    if (cutLengthMm > longestReelMm) return 'tooLong';
    return cutLengthMm > longestRemnantMm ? 'noRoom' : 'fitsNow';
  }

  const unplacedGroups = groupByKey(cutsByReelId.get(null) ?? [], (cut) => cut.runId);
  const unplacedRuns = [...unplacedGroups.values()].map((pieces) => {
    const [{ runId, lengthMm }] = pieces;
    const reason = getReason(lengthMm);
    const possibleReel =
      reason === 'fitsNow' ? null : remnants.find(({ highMm }) => highMm >= lengthMm);
    return {
      runId,
      pieceCount: pieces.length,
      cutLengthMm: lengthMm,
      reason,
      possibleReelName: possibleReel?.name ?? null,
    };
  });
  const isOutdated =
    reels.some(({ change, remnantMm }) => change !== null || remnantMm < 0) ||
    unplacedRuns.some(({ reason }) => reason === 'fitsNow');
  return { reels, unplacedRuns, longestReelMm, longestRemnantMm, isOutdated };
}

export function canRecordCut(cut: Cut, { usableMm }: ReelStatus): boolean {
  return !cut.isDone && cut.lengthMm <= usableMm;
}
