// The planner's model: a reel is a bin and a cut is an item. An item is its integer length.

export interface Bin {
  /** The position of the reel when all reels are ordered from longest to shortest. */
  readonly rank: number;
  readonly length: number;
  /** An upper bound of `load`: `length` less the part that no sum of items can fill. */
  readonly capacity: number;
  readonly items: readonly number[];
  /** The sum of `items`. */
  readonly load: number;
}

export interface Packing {
  readonly bins: readonly Bin[];
  readonly unplacedItems: readonly number[];
}

/** A computation that yields after each short step, with the search work that the step used. */
export type Steps<Result> = Generator<number, Result, void>;

export function getElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(`index ${index} is outside an array of length ${elements.length}`);
  }
  return element;
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function sortDescending(values: readonly number[]): number[] {
  return [...values].sort((first, second) => second - first);
}

export function replaceItems({ rank, length, capacity }: Bin, items: readonly number[]): Bin {
  return { rank, length, capacity, items, load: sumValues(items) };
}

/** Returns `bins`, which is ordered by rank, with each of `changedBins` at its own rank. */
export function replaceBins(bins: readonly Bin[], changedBins: readonly Bin[]): Bin[] {
  const mergedBins = [...bins];
  for (const bin of changedBins) mergedBins[bin.rank] = bin;
  return mergedBins;
}

export function getTotalLoad(bins: readonly Bin[]): number {
  return bins.reduce((sum, bin) => sum + bin.load, 0);
}

export function getTotalCapacity(bins: readonly Bin[]): number {
  return bins.reduce((sum, bin) => sum + bin.capacity, 0);
}

export function getUsedBins(bins: readonly Bin[]): Bin[] {
  return bins.filter((bin) => bin.load > 0);
}

export function getLongestRemnant(bins: readonly Bin[]): number {
  return bins.reduce((longest, bin) => Math.max(longest, bin.length - bin.load), 0);
}

/** The objective: most load, then fewest bins, then longest remnant. A tie selects `first`. */
export function selectBetterPacking(first: Packing, second: Packing): Packing {
  const difference =
    getTotalLoad(first.bins) - getTotalLoad(second.bins) ||
    getUsedBins(second.bins).length - getUsedBins(first.bins).length ||
    getLongestRemnant(first.bins) - getLongestRemnant(second.bins);
  return difference >= 0 ? first : second;
}

/** Adds each unplaced item, longest first, to the first bin that has room for it. */
export function* packFirstFitDecreasing(packing: Packing): Steps<Packing> {
  const bins = [...packing.bins];
  const unplacedItems = [];
  for (const item of sortDescending(packing.unplacedItems)) {
    const binIndex = bins.findIndex((bin) => bin.load + item <= bin.capacity);
    const bin = bins[binIndex];
    if (bin) bins[binIndex] = replaceItems(bin, [...bin.items, item]);
    else unplacedItems.push(item);
    yield 0;
  }
  return { bins, unplacedItems };
}
