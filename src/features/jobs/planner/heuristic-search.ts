// Optimizes the three criteria in turn. Every stage is `maximizeLoad` on another set of bins.
import { createRandom } from '@/utils/random';

import {
  type Bin,
  getElement,
  getLongestRemnant,
  getTotalCapacity,
  getTotalLoad,
  getUsedBins,
  packFirstFitDecreasing,
  type Packing,
  replaceBins,
  replaceItems,
  selectBetterPacking,
  type Steps,
  sumValues,
} from './packing';
import { maximizeLoad, type SearchContext } from './pair-search';

/** Bounds the search by counted work, so that every device finds the same plan. */
export const MAX_SEARCH_WORK = 1_000_000;
const RANDOM_SEED = 1;
const WORK_SHARES = { load: 0.85, binCount: 0.7, remnant: 0.3 };
/** The number of used bins that are tried as the holder of the longest remnant. */
const MAX_REMNANT_BIN_COUNT = 8;

/** Moves the contents of the used bins to the longest bins, in order of load. */
function moveToLongestBins({ bins, unplacedItems }: Packing): Packing {
  const binsByLoad = [...bins].sort(
    (first, second) => second.load - first.load || first.rank - second.rank,
  );
  return {
    bins: bins.map((bin) => replaceItems(bin, getElement(binsByLoad, bin.rank).items)),
    unplacedItems,
  };
}

function* placeMostLoad(empty: Packing, context: SearchContext): Steps<Packing> {
  const longestFirst = yield* packFirstFitDecreasing(empty);
  const reversed = yield* packFirstFitDecreasing({ ...empty, bins: [...empty.bins].reverse() });
  const shortestFirst = { ...reversed, bins: [...reversed.bins].reverse() };
  const targetLoad = Math.min(sumValues(empty.unplacedItems), getTotalCapacity(empty.bins));
  return yield* maximizeLoad(
    selectBetterPacking(longestFirst, shortestFirst),
    { targetLoad, workShare: WORK_SHARES.load },
    context,
  );
}

/** Tries to hold the same load in the `binCount` longest bins while the one at `rank` is empty. */
function* tryEmptyingBin(
  { bins, unplacedItems }: Packing,
  { rank, binCount, workShare }: { rank: number; binCount: number; workShare: number },
  context: SearchContext,
): Steps<Packing | null> {
  const emptiedBin = getElement(bins, rank);
  const otherBins = bins.slice(0, binCount).filter((bin) => bin !== emptiedBin);
  const targetLoad = getTotalLoad(bins);
  if (getTotalCapacity(otherBins) < targetLoad) return null;
  const result = yield* maximizeLoad(
    { bins: otherBins, unplacedItems: [...unplacedItems, ...emptiedBin.items] },
    { targetLoad, workShare },
    context,
  );
  if (getTotalLoad(result.bins) < targetLoad) return null;
  return { ...result, bins: replaceBins(bins, [...result.bins, replaceItems(emptiedBin, [])]) };
}

function* minimizeBinCount(start: Packing, context: SearchContext): Steps<Packing> {
  let best = moveToLongestBins(start);
  for (;;) {
    const binCount = getUsedBins(best.bins).length;
    const options = { rank: binCount - 1, binCount, workShare: WORK_SHARES.binCount };
    const result = yield* tryEmptyingBin(best, options, context);
    if (!result) return best;
    best = moveToLongestBins(result);
  }
}

/** Bisects for the longest used bin that the longest unused bin can replace. */
function* maximizeUnusedBin(start: Packing, context: SearchContext): Steps<Packing> {
  const usedBinCount = getUsedBins(start.bins).length;
  if (usedBinCount === start.bins.length) return start;
  let best = start;
  let lowRank = 0;
  let highRank = usedBinCount;
  while (getElement(start.bins, lowRank).length > getElement(start.bins, highRank).length) {
    // Rank 0 is tried first because it is optimal, and usually feasible.
    const rank = lowRank === 0 ? 0 : Math.floor((lowRank + highRank) / 2);
    const options = { rank, binCount: usedBinCount + 1, workShare: WORK_SHARES.remnant };
    const result = yield* tryEmptyingBin(best, options, context);
    if (result) {
      best = selectBetterPacking(result, best);
      highRank = rank;
    } else {
      lowRank = rank + 1;
    }
  }
  return best;
}

/** Fills all used bins but one, which maximizes the remnant of that bin. */
function* maximizeUsedRemnant(start: Packing, context: SearchContext): Steps<Packing> {
  let best = start;
  for (const { rank } of getUsedBins(start.bins).slice(0, MAX_REMNANT_BIN_COUNT)) {
    const remnantBin = getElement(best.bins, rank);
    const otherBins = getUsedBins(best.bins).filter((bin) => bin !== remnantBin);
    const totalLoad = getTotalLoad(best.bins);
    const shortestItem = Math.min(...best.bins.flatMap((bin) => bin.items));
    const targetLoad = Math.min(getTotalCapacity(otherBins), totalLoad - shortestItem);
    const remnantBound = remnantBin.length - (totalLoad - targetLoad);
    if (remnantBound <= getLongestRemnant(best.bins)) continue;
    const result = yield* maximizeLoad(
      { bins: otherBins, unplacedItems: remnantBin.items },
      { targetLoad, workShare: WORK_SHARES.remnant },
      context,
    );
    const changedBins = [...result.bins, replaceItems(remnantBin, result.unplacedItems)];
    best = selectBetterPacking(best, { ...best, bins: replaceBins(best.bins, changedBins) });
  }
  return best;
}

/** Packs `items`, each of which fits the longest bin, into the empty `bins`, ordered by rank. */
export function* packHeuristically(
  bins: readonly Bin[],
  items: readonly number[],
  maxWork: number,
): Steps<Packing> {
  const context = { remainingWork: maxWork, getRandom: createRandom(RANDOM_SEED) };
  let packing = yield* placeMostLoad({ bins, unplacedItems: items }, context);
  packing = yield* minimizeBinCount(packing, context);
  packing = yield* maximizeUnusedBin(packing, context);
  packing = yield* maximizeUsedRemnant(packing, context);
  // The longer remnant may hold an item that the first stage left unplaced.
  return yield* packFirstFitDecreasing(packing);
}
