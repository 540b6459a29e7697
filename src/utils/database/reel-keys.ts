import { createSearchKey, createSortKey } from '../text';
import type { Reel } from './schema/reels';

export function buildTextKeys({
  name,
  reference,
  note,
}: Pick<Reel, 'name' | 'reference' | 'note'>): Pick<Reel, 'nameKey' | 'searchKey'> {
  return {
    nameKey: createSortKey(name),
    searchKey: [name, reference, note].map((text) => createSearchKey(text ?? '')).join('\n'),
  };
}
