import { canPackExactly, packExactly } from './exact-search';
import { MAX_SEARCH_WORK, packHeuristically } from './heuristic-search';
import {
  type Bin,
  getElement,
  getLongestRemnant,
  getUsedBins,
  replaceBins,
  replaceItems,
  type Steps,
} from './packing';
import { runToCompletion } from './run-steps';

export const MAX_CUT_COUNT = 500;
/** Lengths are stored to 0.01 mm, so they are integers in this unit. */
const UNITS_PER_MM = 100;

export interface PlannerReel {
  id: string;
  /** Orders reels of equal length. */
  nameKey: string;
  usableLengthMm: number;
}

export interface PlannerInput {
  cutLengthsMm: readonly number[];
  reels: readonly PlannerReel[];
  /** Bounds the heuristic search. */
  maxWork?: number;
}

/** The reel id of each entry of `cutLengthsMm`, or null for a cut that is not placed. */
export type Assignment = (string | null)[];

function convertToUnits(parameterName: string, lengthMm: number, minUnits: number): number {
  const units = Math.round(lengthMm * UNITS_PER_MM);
  if (!Number.isSafeInteger(units) || units < minUnits) {
    throw new RangeError(
      `${parameterName} must be finite and at least ${minUnits / UNITS_PER_MM}, got ${lengthMm}`,
    );
  }
  return units;
}

function compareTexts(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function compareReels(first: PlannerReel, second: PlannerReel): number {
  return (
    second.usableLengthMm - first.usableLengthMm ||
    compareTexts(first.nameKey, second.nameKey) ||
    compareTexts(first.id, second.id)
  );
}

function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}

function createBins(lengths: readonly number[], items: readonly number[]): Bin[] {
  const divisor = items.reduce(getGreatestCommonDivisor, 0);
  const shortestItem = Math.min(...items);
  return lengths.map((length, rank) => {
    const capacity = length < shortestItem ? 0 : length - (length % divisor);
    return { rank, length, capacity, items: [], load: 0 };
  });
}

/**
 * Breaks ties in favour of short reels: the contents of each bin move to the shortest bin that
 * holds them. The bin with the longest remnant is left as it is. Returns the used bins.
 */
function moveToShortestBins(bins: readonly Bin[]): Bin[] {
  const longestRemnant = getLongestRemnant(bins);
  const fixedBins = bins.filter((bin) => bin.length - bin.load === longestRemnant).slice(-1);
  const targetBins = bins
    .filter((bin) => !fixedBins.includes(bin))
    .sort((first, second) => first.length - second.length || first.rank - second.rank);
  const sourceBins = getUsedBins(targetBins).sort(
    (first, second) => first.load - second.load || first.rank - second.rank,
  );
  const movedBins: Bin[] = [];
  for (const targetBin of targetBins) {
    const sourceBin = sourceBins[movedBins.length];
    if (sourceBin && sourceBin.load <= targetBin.length) {
      movedBins.push(replaceItems(targetBin, sourceBin.items));
    }
  }
  return [...movedBins, ...getUsedBins(fixedBins)];
}

/** Assigns whole cuts to reels: most cable placed, then fewest reels, then longest remnant. */
export function* searchAssignment({
  cutLengthsMm,
  reels,
  maxWork = MAX_SEARCH_WORK,
}: PlannerInput): Steps<Assignment> {
  if (cutLengthsMm.length > MAX_CUT_COUNT) {
    throw new RangeError(
      `cutLengthsMm has ${cutLengthsMm.length} entries, above the limit of ${MAX_CUT_COUNT}`,
    );
  }
  const cutLengths = cutLengthsMm.map((lengthMm) => convertToUnits('cutLengthsMm', lengthMm, 1));
  const rankedReels = [...reels].sort(compareReels);
  const reelLengths = rankedReels.map((reel) =>
    convertToUnits('usableLengthMm', reel.usableLengthMm, 0),
  );
  const items = cutLengths.filter((length) => length <= (reelLengths[0] ?? 0));
  const bins = createBins(reelLengths, items);
  yield 0;

  // An optimum needs at most one bin for each item, and one more for the longest remnant.
  const candidateBins = bins.slice(0, items.length + 1);
  const packing = yield* canPackExactly(candidateBins.length, items.length, maxWork)
    ? packExactly(candidateBins, items)
    : packHeuristically(candidateBins, items, maxWork);
  const usedBins = moveToShortestBins(replaceBins(bins, packing.bins));

  const reelIdsByLength = new Map(items.map((item) => [item, [] as string[]]));
  for (const bin of usedBins) {
    const reelId = getElement(rankedReels, bin.rank).id;
    for (const item of bin.items) reelIdsByLength.get(item)?.push(reelId);
  }
  return cutLengths.map((length) => reelIdsByLength.get(length)?.shift() ?? null);
}

export function planCuts(input: PlannerInput): Assignment {
  return runToCompletion(searchAssignment(input));
}
