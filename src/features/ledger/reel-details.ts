import type { Reel } from '@/utils/database/schema/reels';
import { createGroupKey, createSearchKey, createSortKey } from '@/utils/text';
import { normalizeText } from '@/utils/text-fields';

/** The descriptive columns. Changing them writes no movement. */
export type ReelDetails = Pick<Reel, 'name'> &
  Partial<Pick<Reel, 'reference' | 'cableType' | 'location' | 'photoFileName' | 'templateId'>>;

type DetailColumns = Required<ReelDetails> &
  Pick<Reel, 'nameKey' | 'cableTypeKey' | 'locationKey' | 'searchKey'>;

/** Validates the details and derives their sort, group and search keys. */
export function buildDetailColumns(details: ReelDetails): DetailColumns {
  const name = normalizeText('name', details.name);
  if (name === null) throw new RangeError('name must not be blank');
  const reference = normalizeText('reference', details.reference);
  const cableType = normalizeText('cableType', details.cableType);
  const location = normalizeText('location', details.location);
  return {
    name,
    reference,
    cableType,
    location,
    photoFileName: details.photoFileName ?? null,
    templateId: details.templateId ?? null,
    nameKey: createSortKey(name),
    cableTypeKey: createGroupKey(cableType),
    locationKey: createGroupKey(location),
    searchKey: [name, reference, cableType, location]
      .map((text) => createSearchKey(text ?? ''))
      .join('\n'),
  };
}
