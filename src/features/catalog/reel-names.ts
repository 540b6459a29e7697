import { eq } from 'drizzle-orm';

import type { Transaction } from '@/utils/database/database';
import { buildTextKeys } from '@/utils/database/reel-keys';
import { cableTypes } from '@/utils/database/schema/catalog';
import { reels } from '@/utils/database/schema/reels';
import { updateRows } from '@/utils/database/update-rows';
import { createGroupKey } from '@/utils/text';

/** Gives `newName` to the reels of `cableTypeId` whose name is a spelling of that type's present name. */
export async function renameReelsNamedAfterType(
  transaction: Transaction,
  cableTypeId: number,
  newName: string,
): Promise<void> {
  const { id, name, reference, note } = reels;
  const typeReels = await transaction
    .select({ id, name, reference, note, cableTypeKey: cableTypes.key })
    .from(reels)
    .innerJoin(cableTypes, eq(cableTypes.id, reels.cableTypeId))
    .where(eq(reels.cableTypeId, cableTypeId));
  const rows = typeReels
    .filter((reel) => createGroupKey(reel.name) === reel.cableTypeKey)
    .map((reel) => ({ id: reel.id, name: newName, ...buildTextKeys({ ...reel, name: newName }) }));
  await updateRows(transaction, reels, ['name', 'nameKey', 'searchKey'], rows);
}
