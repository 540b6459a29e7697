import { type Packing, replaceItems, sortDescending, sumValues } from './packing';
import { findFullestSubset } from './subset-sum';

/** A move frees at most this many items of each bin, and as many unplaced items. */
const MAX_SAMPLE_SIZE = 6;
/** The work of a move apart from its subset searches, whose nodes count one unit each. */
const MOVE_OVERHEAD_WORK = 120;

interface Move extends Packing {
  work: number;
}

/** Removes a random sample from `items` and returns it. */
function takeSample(items: number[], getRandom: () => number): number[] {
  const sample: number[] = [];
  while (sample.length < MAX_SAMPLE_SIZE && items.length > 0) {
    const index = Math.floor(getRandom() * items.length);
    sample.push(items[index] as number);
    items[index] = items[items.length - 1] as number;
    items.pop();
  }
  return sample;
}

/**
 * Frees a sample of the items in `bins` and of `unplacedItems`, then fills each bin in turn with
 * the fullest subset of the free items. With `forcesItem`, one unplaced item goes into the first
 * bin that can hold it, even when that lowers the load.
 */
export function repackBins(
  { bins, unplacedItems }: Packing,
  forcesItem: boolean,
  getRandom: () => number,
): Move {
  const keptUnplacedItems = [...unplacedItems];
  let freeItems = takeSample(keptUnplacedItems, getRandom);
  let forcedItem = forcesItem ? freeItems.pop() : undefined;
  const openBins = bins.map((bin) => ({ bin, keptItems: [...bin.items] }));
  for (const { keptItems } of openBins) freeItems.push(...takeSample(keptItems, getRandom));
  // A tie selects the longer items, so the unplaced items are short and fit more bins.
  freeItems = sortDescending(freeItems);

  let work = MOVE_OVERHEAD_WORK;
  const repackedBins = [];
  for (const { bin, keptItems } of openBins) {
    if (forcedItem !== undefined && sumValues(keptItems) + forcedItem <= bin.capacity) {
      keptItems.push(forcedItem);
      forcedItem = undefined;
    }
    const subset = findFullestSubset(freeItems, bin.capacity - sumValues(keptItems));
    repackedBins.push(replaceItems(bin, keptItems.concat(subset.selectedItems)));
    freeItems = subset.otherItems;
    work += subset.nodeCount;
  }
  if (forcedItem !== undefined) freeItems.push(forcedItem);
  return { bins: repackedBins, unplacedItems: keptUnplacedItems.concat(freeItems), work };
}
