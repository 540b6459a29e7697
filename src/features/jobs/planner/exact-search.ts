import { type Bin, type Packing, replaceItems, type Steps, sumValues } from './packing';
import { selectByMask } from './subset-sum';

const MAX_ITEM_COUNT = 10;
/** This many steps take about as long as one unit of the heuristic search's work. */
const STEPS_PER_WORK_UNIT = 3;

/** The search takes 3 ** itemCount steps for each bin. */
export function canPackExactly(binCount: number, itemCount: number, maxWork: number): boolean {
  return itemCount <= MAX_ITEM_COUNT && 3 ** itemCount * binCount <= STEPS_PER_WORK_UNIT * maxWork;
}

/** The best way to pack one subset of the items into the bins visited so far. */
interface PartialPacking {
  usedBinCount: number;
  longestRemnant: number;
  /** The items of each visited bin, as bit masks. */
  binMasks: number[];
}

function isImprovement(
  usedBinCount: number,
  longestRemnant: number,
  best: PartialPacking | undefined,
): boolean {
  if (!best) return true;
  return (best.usedBinCount - usedBinCount || longestRemnant - best.longestRemnant) > 0;
}

/** Finds the optimum on all three criteria, by dynamic programming over subsets of `items`. */
export function* packExactly(bins: readonly Bin[], items: readonly number[]): Steps<Packing> {
  const fullMask = 2 ** items.length - 1;
  const loads = Array.from({ length: fullMask + 1 }, (_, mask) =>
    sumValues(selectByMask(items, mask)),
  );
  let packingsByMask = new Map<number, PartialPacking>([
    [0, { usedBinCount: 0, longestRemnant: 0, binMasks: [] }],
  ]);

  for (const bin of bins) {
    const nextPackings = new Map<number, PartialPacking>();
    for (const [placedMask, packing] of packingsByMask) {
      const freeMask = fullMask & ~placedMask;
      // Visits every subset of `freeMask`, ending with the empty one.
      for (let binMask = freeMask; ; binMask = (binMask - 1) & freeMask) {
        const remnant = bin.length - (loads[binMask] as number);
        const usedBinCount = packing.usedBinCount + (binMask === 0 ? 0 : 1);
        const longestRemnant = Math.max(packing.longestRemnant, remnant);
        const mask = placedMask | binMask;
        if (remnant >= 0 && isImprovement(usedBinCount, longestRemnant, nextPackings.get(mask))) {
          const binMasks = [...packing.binMasks, binMask];
          nextPackings.set(mask, { usedBinCount, longestRemnant, binMasks });
        }
        if (binMask === 0) break;
      }
      yield 0;
    }
    packingsByMask = nextPackings;
  }

  let bestMask = 0;
  for (const [mask, { usedBinCount, longestRemnant }] of packingsByMask) {
    const loadGain = (loads[mask] as number) - (loads[bestMask] as number);
    const isBetterAtEqualLoad = isImprovement(
      usedBinCount,
      longestRemnant,
      packingsByMask.get(bestMask),
    );
    if (loadGain > 0 || (loadGain === 0 && isBetterAtEqualLoad)) bestMask = mask;
  }
  const { binMasks } = packingsByMask.get(bestMask) as PartialPacking;
  return {
    bins: bins.map((bin, index) =>
      replaceItems(bin, selectByMask(items, binMasks[index] as number)),
    ),
    unplacedItems: selectByMask(items, ~bestMask),
  };
}
