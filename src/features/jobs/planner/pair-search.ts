import {
  type Bin,
  getElement,
  getTotalLoad,
  packFirstFitDecreasing,
  type Packing,
  type Steps,
  sumValues,
} from './packing';
import { repackBins } from './repack-move';

/** One bin of a pair is the one with the most free capacity among this many random bins. */
const TOURNAMENT_SIZE = 6;
/** After this many moves for each bin without a gain, one worse move is accepted. */
const STALLED_MOVES_PER_BIN = 4;
/** Ends the search of a small problem before it has used its share of the work. */
const MAX_WORK_PER_BIN_AND_ITEM = 10_000;

/** The state that the searches of one plan share. */
export interface SearchContext {
  remainingWork: number;
  getRandom: () => number;
}

interface SearchGoal {
  /** The search ends when the bins hold this much. */
  targetLoad: number;
  /** The fraction of `remainingWork` that the search may use. */
  workShare: number;
}

/** Returns two bin indexes in random order, or one when both draws select the same bin. */
function selectBinIndexes(bins: readonly Bin[], getRandom: () => number): number[] {
  let emptiestIndex = 0;
  let maxFreeCapacity = -1;
  for (let round = 0; round < TOURNAMENT_SIZE; round += 1) {
    const index = Math.floor(getRandom() * bins.length);
    const { capacity, load } = getElement(bins, index);
    if (capacity - load > maxFreeCapacity) {
      emptiestIndex = index;
      maxFreeCapacity = capacity - load;
    }
  }
  const randomIndex = Math.floor(getRandom() * bins.length);
  if (randomIndex === emptiestIndex) return [emptiestIndex];
  return getRandom() < 0.5 ? [emptiestIndex, randomIndex] : [randomIndex, emptiestIndex];
}

/** Moves unplaced items into the bins of `start` by repacking two bins at a time. */
export function* maximizeLoad(
  start: Packing,
  { targetLoad, workShare }: SearchGoal,
  context: SearchContext,
): Steps<Packing> {
  let best = yield* packFirstFitDecreasing(start);
  const bins = [...best.bins];
  let { unplacedItems } = best;
  let load = getTotalLoad(bins);
  let bestLoad = load;
  let stalledMoveCount = 0;
  let work = 0;
  const itemCount = unplacedItems.length + sumValues(bins.map((bin) => bin.items.length));
  const workLimit = Math.min(
    context.remainingWork * workShare,
    MAX_WORK_PER_BIN_AND_ITEM * bins.length * itemCount,
  );

  while (bestLoad < targetLoad && work < workLimit) {
    const binIndexes = selectBinIndexes(bins, context.getRandom);
    const pair = binIndexes.map((binIndex) => getElement(bins, binIndex));
    const isStalled = stalledMoveCount > STALLED_MOVES_PER_BIN * bins.length;
    const move = repackBins({ bins: pair, unplacedItems }, isStalled, context.getRandom);
    const gain = getTotalLoad(move.bins) - getTotalLoad(pair);
    if (gain >= 0 || isStalled) {
      binIndexes.forEach((binIndex, index) => (bins[binIndex] = getElement(move.bins, index)));
      unplacedItems = move.unplacedItems;
      load += gain;
    }
    if (load > bestLoad) {
      bestLoad = load;
      best = { bins: [...bins], unplacedItems };
    }
    stalledMoveCount = gain > 0 || isStalled ? 0 : stalledMoveCount + 1;
    work += move.work;
    yield move.work;
  }
  context.remainingWork -= work;
  return best;
}
