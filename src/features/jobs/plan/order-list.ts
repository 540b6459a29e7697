// What a job's unplaced cuts need, and where else that cable is.
import { getLengthRange, isEstimate } from '@/features/measure/range';
import { sumLengthsMm } from '@/features/reservations/reservations';
import { groupByKey } from '@/utils/group-by-key';
import { roundLengthMm } from '@/utils/units';

import {
  type Cut,
  getAvailableMm,
  hasCable,
  isAtLocation,
  isInStock,
  isPending,
  isUnplaced,
  type Job,
  type JobPlan,
  type PlanReel,
  type Run,
} from './job-plan';

interface Source<Name> {
  name: Name;
  lengthMm: number;
}

/** The unplaced cuts of one cable type and color. */
export interface Order extends Pick<Run, 'cableTypeId' | 'cableType' | 'color'> {
  missingMm: number;
  longestMm: number;
  cutCount: number;
  /** The stock has grown since planning, and holds one of the cuts. */
  fitsNow: boolean;
  /** The free cable outside the job's location, on reels that hold one of the cuts. */
  otherLocations: Source<PlanReel['location']>[];
  /** The reservations without which a reel would hold one of the cuts. */
  otherJobs: Source<string>[];
  /** An estimated reel that would hold one of the cuts at the high end of its range. */
  possibleReelName: string | null;
}

/** What a reel has left after the job's own pending cuts. */
interface Remainder {
  reel: PlanReel;
  freeMm: number;
  /** `freeMm` if no other job had a reservation. */
  unreservedMm: number;
  /** `freeMm` at the high end of the reel's range. */
  highMm: number;
}

function listRemainders({ reels, cuts }: JobPlan): Remainder[] {
  const cutsByReelId = groupByKey(cuts.filter(isPending), (cut) => cut.reelId);
  return reels.filter(isInStock).map((reel) => {
    const pendingMm = sumLengthsMm(cutsByReelId.get(reel.id) ?? []);
    const { highMm } = getLengthRange(reel.currentLengthMm, reel);
    return {
      reel,
      freeMm: roundLengthMm(getAvailableMm(reel) - pendingMm),
      unreservedMm: roundLengthMm(reel.usableMm - pendingMm),
      highMm: roundLengthMm(highMm - sumLengthsMm(reel.reservations) - pendingMm),
    };
  });
}

/** Adds up the sources of each name, and puts the longest first. */
function sumSources<Name>(sources: readonly Source<Name>[]): Source<Name>[] {
  return [...groupByKey(sources, (source) => source.name)]
    .map(([name, group]) => ({ name, lengthMm: sumLengthsMm(group) }))
    .sort((first, second) => second.lengthMm - first.lengthMm);
}

function buildOrder(cuts: [Cut, ...Cut[]], allRemainders: readonly Remainder[], job: Job): Order {
  const [{ run }] = cuts;
  const lengthsMm = cuts.map((cut) => cut.lengthMm);
  const shortestMm = Math.min(...lengthsMm);
  const remainders = allRemainders.filter(({ reel }) => hasCable(reel, run));
  const sufficient = remainders.filter(({ freeMm }) => freeMm >= shortestMm);
  const insufficient = remainders.filter(({ freeMm }) => freeMm < shortestMm);
  const locationSources = sufficient
    .filter(({ reel }) => !isAtLocation(reel, job))
    .map(({ reel, freeMm }) => ({ name: reel.location, lengthMm: freeMm }));
  const jobSources = insufficient
    .filter(({ unreservedMm }) => unreservedMm >= shortestMm)
    .flatMap(({ reel }) => reel.reservations)
    .map((reservation) => ({ name: reservation.job, lengthMm: reservation.lengthMm }));
  const possible = insufficient.find(
    ({ reel, highMm }) => isEstimate(reel) && isAtLocation(reel, job) && highMm >= shortestMm,
  );
  return {
    cableTypeId: run.cableTypeId,
    cableType: run.cableType,
    color: run.color,
    missingMm: sumLengthsMm(cuts),
    longestMm: Math.max(...lengthsMm),
    cutCount: cuts.length,
    fitsNow: sufficient.some(({ reel }) => isAtLocation(reel, job)),
    otherLocations: sumSources(locationSources),
    otherJobs: sumSources(jobSources),
    possibleReelName: possible?.reel.name ?? null,
  };
}

/** A finished job orders nothing. */
export function listOrders(plan: JobPlan): Order[] {
  const unplacedCuts = plan.cuts.filter(isUnplaced);
  if (unplacedCuts.length === 0 || plan.job.finishedAt !== null) return [];
  const remainders = listRemainders(plan);
  const groups = groupByKey(unplacedCuts, ({ run }) => `${run.cableTypeId} ${run.color}`);
  return [...groups.values()].map((cuts) => buildOrder(cuts, remainders, plan.job));
}
