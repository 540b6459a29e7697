// Applies the planner to a job: by cable type and color, around the cuts that are already placed.
import { sumLengthsMm } from '@/features/reservations/reservations';
import { groupByKey } from '@/utils/group-by-key';
import { roundLengthMm } from '@/utils/units';

import { MAX_SEARCH_WORK } from '../planner/heuristic-search';
import type { Steps } from '../planner/packing';
import { MAX_CUT_COUNT, searchAssignment } from '../planner/plan-cuts';
import {
  type Cut,
  getAvailableMm,
  hasCable,
  isAtLocation,
  isDone,
  isInStock,
  isPending,
  type JobPlan,
  type PlanReel,
} from './job-plan';

/** The searches of one job share this much work, in proportion to their cuts. */
const JOB_SEARCH_WORK = 4 * MAX_SEARCH_WORK;

/** The reel id of each placed cut. */
export type Placements = Map<Cut, string>;

/** The pending cuts of one cable type, and the reels that they may use. */
interface Problem {
  cuts: Cut[];
  reels: PlanReel[];
  /** The reels from which the job has already cut. */
  startedReelIds: Set<string | null>;
  workPerCut: number;
}

function listCandidateReels({ reels, job }: JobPlan): PlanReel[] {
  return reels.filter((reel) => isInStock(reel) && isAtLocation(reel, job));
}

/** Returns the pending cuts that still fit their reels. An edited cut displaces no other. */
export function findKeptPlacements(plan: JobPlan): Placements {
  const reelsById = new Map(listCandidateReels(plan).map((reel) => [reel.id, reel]));
  const placements: Placements = new Map();
  for (const [reelId, cuts] of groupByKey(plan.cuts.filter(isPending), (cut) => cut.reelId)) {
    const reel = reelId === null ? undefined : reelsById.get(reelId);
    if (!reel) continue;
    let freeMm = getAvailableMm(reel);
    const editedCuts = cuts.filter((cut) => !cut.isPlanned);
    for (const cut of [...cuts.filter((cut) => cut.isPlanned), ...editedCuts]) {
      if (!hasCable(reel, cut.run) || cut.lengthMm > freeMm) continue;
      placements.set(cut, reel.id);
      freeMm = roundLengthMm(freeMm - cut.lengthMm);
    }
  }
  return placements;
}

/** Adds to `placements` those of `cuts` that it lacks and that fit the free length of `reels`. */
function* placeCuts(placements: Placements, { cuts, reels, workPerCut }: Problem): Steps<void> {
  if (reels.length === 0) return;
  const openCuts = cuts.filter((cut) => !placements.has(cut));
  // Merging two jobs or cable types can exceed the planner's limit.
  for (let offset = 0; offset < openCuts.length; offset += MAX_CUT_COUNT) {
    const batch = openCuts.slice(offset, offset + MAX_CUT_COUNT);
    const cutsByReelId = groupByKey(placements.keys(), (cut) => placements.get(cut));
    const assignment = yield* searchAssignment({
      cutLengthsMm: batch.map((cut) => cut.lengthMm),
      reels: reels.map((reel) => ({
        id: reel.id,
        nameKey: reel.nameKey,
        usableLengthMm: getAvailableMm(reel) - sumLengthsMm(cutsByReelId.get(reel.id) ?? []),
      })),
      maxWork: Math.min(MAX_SEARCH_WORK, workPerCut * batch.length),
    });
    batch.forEach((cut, index) => {
      const reelId = assignment[index];
      if (reelId) placements.set(cut, reelId);
    });
  }
}

/** The cuts that accept any color come last, so that they take no reel that another cut needs. */
function splitByColor(problem: Problem): Problem[] {
  return [...groupByKey(problem.cuts, (cut) => cut.run.color)]
    .sort(
      ([firstColor], [secondColor]) => Number(firstColor === null) - Number(secondColor === null),
    )
    .map(([, cuts]) => ({
      ...problem,
      cuts,
      reels: problem.reels.filter((reel) => hasCable(reel, cuts[0].run)),
    }));
}

/** Moves no kept cut, and fills the reels in use before it takes another. */
function* extendPlacements(kept: Placements, problem: Problem): Steps<Placements> {
  const placements = new Map(kept);
  for (const part of splitByColor(problem)) {
    const usedIds = new Set([...problem.startedReelIds, ...placements.values()]);
    const usedReels = part.reels.filter((reel) => usedIds.has(reel.id));
    const unusedReels = part.reels.filter((reel) => !usedIds.has(reel.id));
    yield* placeCuts(placements, { ...part, reels: usedReels });
    yield* placeCuts(placements, { ...part, reels: unusedReels });
  }
  return placements;
}

/** Kept cuts move only when that places more cable and leaves none of them without a reel. */
function* solveProblem(kept: Placements, problem: Problem): Steps<Placements> {
  const { cuts, reels, startedReelIds } = problem;
  const extended = yield* extendPlacements(kept, problem);
  const wasConstrained = kept.size > 0 || reels.some((reel) => startedReelIds.has(reel.id));
  if (extended.size === cuts.length || !wasConstrained) return extended;

  // Among cuts of one length, the planner places the earlier ones.
  const keptCuts = [...kept.keys()];
  const orderedCuts = [...keptCuts, ...cuts.filter((cut) => !kept.has(cut))];
  const rearranged: Placements = new Map();
  for (const part of splitByColor({ ...problem, cuts: orderedCuts })) {
    yield* placeCuts(rearranged, part);
  }
  const isBetter =
    sumLengthsMm([...rearranged.keys()]) > sumLengthsMm([...extended.keys()]) &&
    keptCuts.every((cut) => rearranged.has(cut));
  return isBetter ? rearranged : extended;
}

/** Returns the pending cuts of every cable type that has an unplanned one. */
export function listCutsToPlan({ cuts }: JobPlan): Cut[] {
  const cableTypeIds = new Set(cuts.filter((cut) => !cut.isPlanned).map((cut) => cut.cableTypeId));
  return cuts.filter((cut) => isPending(cut) && cableTypeIds.has(cut.cableTypeId));
}

/** Returns roughly the work that `assignCuts` reports for `cuts`. */
export function estimateWork(cuts: readonly Cut[]): number {
  const cableTypeCount = new Set(cuts.map((cut) => cut.cableTypeId)).size;
  return Math.min(JOB_SEARCH_WORK, cableTypeCount * MAX_SEARCH_WORK);
}

/** `cuts` is the result of `listCutsToPlan`. */
export function* assignCuts(plan: JobPlan, cuts: readonly Cut[]): Steps<Placements> {
  const keptByType = groupByKey(findKeptPlacements(plan), ([cut]) => cut.cableTypeId);
  const reelsByType = groupByKey(listCandidateReels(plan), (reel) => reel.cableTypeId);
  const startedReelIds = new Set(plan.cuts.filter(isDone).map((cut) => cut.reelId));
  const placements: Placements = new Map();
  for (const [cableTypeId, typeCuts] of groupByKey(cuts, (cut) => cut.cableTypeId)) {
    const typePlacements = yield* solveProblem(new Map(keptByType.get(cableTypeId)), {
      cuts: typeCuts,
      reels: reelsByType.get(cableTypeId) ?? [],
      startedReelIds,
      workPerCut: JOB_SEARCH_WORK / cuts.length,
    });
    for (const [cut, reelId] of typePlacements) placements.set(cut, reelId);
  }
  return placements;
}
