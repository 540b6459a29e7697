import type { Reel } from '@/utils/database/schema/reels';
import { createGroupKey, createSearchKey, createSortKey, trimToNull } from '@/utils/text';

export const MAX_TEXT_LENGTHS = {
  name: 60,
  reference: 40,
  cableType: 60,
  location: 60,
  job: 60,
  note: 120,
} as const;

/** The descriptive columns. Changing them writes no movement. */
export type ReelDetails = Pick<Reel, 'name'> &
  Partial<Pick<Reel, 'reference' | 'cableType' | 'location' | 'photoFileName' | 'templateId'>>;

type DetailColumns = Required<ReelDetails> &
  Pick<Reel, 'nameKey' | 'cableTypeKey' | 'locationKey' | 'searchKey'>;

/** Trims `text`, maps blank to null, and throws when it exceeds the field's limit. */
export function normalizeText(
  field: keyof typeof MAX_TEXT_LENGTHS,
  text: string | null | undefined,
): string | null {
  const trimmedText = trimToNull(text);
  if (trimmedText !== null && trimmedText.length > MAX_TEXT_LENGTHS[field]) {
    throw new RangeError(
      `${field} has ${trimmedText.length} characters, above the limit of ${MAX_TEXT_LENGTHS[field]}`,
    );
  }
  return trimmedText;
}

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
