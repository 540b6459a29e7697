import { yieldToEventLoop } from '@/utils/delay';

/** Maps `items`, and lets the screen respond after every `sliceLength` of them. */
export async function mapInSlices<Item, Result>(
  items: Item[],
  sliceLength: number,
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let offset = 0; offset < items.length; offset += sliceLength) {
    if (offset > 0) await yieldToEventLoop();
    results.push(...items.slice(offset, offset + sliceLength).map(mapItem));
  }
  return results;
}
