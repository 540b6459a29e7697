import { resolveNames } from '@/features/catalog/names';
import type { Transaction } from '@/utils/database/database';
import { buildTextKeys } from '@/utils/database/reel-keys';
import type { Reel } from '@/utils/database/schema/reels';
import { normalizeText } from '@/utils/text-fields';

/** The descriptive values. Only a change of location writes a movement. */
export type ReelDetails = Pick<Reel, 'name'> &
  Partial<
    Pick<
      Reel,
      'reference' | 'cableType' | 'location' | 'color' | 'note' | 'photoFileName' | 'templateId'
    >
  >;

/** The stored columns that follow from `ReelDetails`. */
export const DETAIL_KEYS = [
  'name',
  'reference',
  'cableTypeId',
  'locationId',
  'color',
  'note',
  'photoFileName',
  'templateId',
  'nameKey',
  'searchKey',
] as const;

export type DetailColumns = Pick<Reel, (typeof DETAIL_KEYS)[number] | 'cableType' | 'location'>;

/**
 * Stores the new cable types and locations in `detailsList`, and returns a function that
 * validates one of its items and converts it to columns.
 */
export async function createDetailsConverter(
  transaction: Transaction,
  detailsList: ReelDetails[],
): Promise<(details: ReelDetails) => DetailColumns> {
  const cableTypeTexts = detailsList.map(({ cableType }) => cableType);
  const locationTexts = detailsList.map(({ location }) => location);
  const cableTypes = await resolveNames(transaction, 'cableType', cableTypeTexts);
  const locations = await resolveNames(transaction, 'location', locationTexts);

  return (details) => {
    const name = normalizeText('name', details.name);
    if (name === null) throw new RangeError('name must not be blank');
    const texts = {
      name,
      reference: normalizeText('reference', details.reference),
      note: normalizeText('note', details.note),
    };
    const cableType = cableTypes.get(details.cableType);
    const location = locations.get(details.location);
    return {
      ...texts,
      ...buildTextKeys(texts),
      cableTypeId: cableType?.id ?? null,
      cableType: cableType?.name ?? null,
      locationId: location?.id ?? null,
      location: location?.name ?? null,
      color: details.color ?? null,
      photoFileName: details.photoFileName ?? null,
      templateId: details.templateId ?? null,
    };
  };
}
