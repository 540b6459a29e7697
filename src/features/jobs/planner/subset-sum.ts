const MAX_NODE_COUNT = 300;

interface SubsetResult {
  selectedItems: number[];
  otherItems: number[];
  nodeCount: number;
}

/**
 * Searches depth first for the subset of at most 31 `items` whose sum is closest to `capacity`
 * without exceeding it. A tie selects earlier items. The search ends after `MAX_NODE_COUNT` nodes.
 */
export function findFullestSubset(items: readonly number[], capacity: number): SubsetResult {
  let bestSum = 0;
  let bestMask = 0;
  let nodeCount = 0;

  function extendSubset(startIndex: number, sum: number, mask: number): void {
    if (sum > bestSum) {
      bestSum = sum;
      bestMask = mask;
    }
    for (let index = startIndex; index < items.length; index += 1) {
      if (bestSum === capacity || nodeCount >= MAX_NODE_COUNT) return;
      nodeCount += 1;
      const item = items[index] as number;
      const isRepeated = index > startIndex && item === items[index - 1];
      if (!isRepeated && sum + item <= capacity) {
        extendSubset(index + 1, sum + item, mask | (1 << index));
      }
    }
  }

  extendSubset(0, 0, 0);
  return {
    selectedItems: selectByMask(items, bestMask),
    otherItems: selectByMask(items, ~bestMask),
    nodeCount,
  };
}

/** Returns the items whose index is a set bit of `mask`. */
export function selectByMask(items: readonly number[], mask: number): number[] {
  return items.filter((_, index) => (mask & (1 << index)) !== 0);
}
