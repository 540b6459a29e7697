// The size and weight that each cable type remembers. Reels keep their own copies.
import { and, eq, isNotNull, isNull, or } from 'drizzle-orm';

import { type CableChoice, getCableSize, hasCableSize } from '@/features/measure/cable-choices';
import type { Session, Transaction } from '@/utils/database/database';
import { cableTypes } from '@/utils/database/schema/catalog';
import type { ReelProperties } from '@/utils/database/schema/reels';

import { listNames } from '../names';

/** Lists the cable types that have a size or a weight, those with the most reels first. */
export async function listOwnCables(session: Session): Promise<CableChoice[]> {
  const { cableDiameterMm, cableWidthMm, cableWeightKgPerKm } = cableTypes;
  const [names, rows] = await Promise.all([
    listNames(session, 'cableType'),
    session
      .select()
      .from(cableTypes)
      .where(
        or(isNotNull(cableDiameterMm), isNotNull(cableWidthMm), isNotNull(cableWeightKgPerKm)),
      ),
  ]);
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return names
    .flatMap(({ id }) => rowsById.get(id) ?? [])
    .map((row) => ({
      ...getCableSize(row),
      name: row.name,
      source: 'own',
      cableWeightKgPerKm: row.cableWeightKgPerKm,
    }));
}

/**
 * Stores the size and the weight of `reel` on its cable type. A value that `previous` already had
 * is not newly given, so it replaces none that the type remembers.
 */
export async function rememberCable(
  transaction: Transaction,
  reel: ReelProperties & { cableTypeId: number | null },
  previous: Partial<ReelProperties> = {},
): Promise<void> {
  if (reel.cableTypeId === null) return;
  const isReelType = eq(cableTypes.id, reel.cableTypeId);

  if (hasCableSize(reel)) {
    const size = getCableSize(reel);
    const isNewSize = JSON.stringify(size) !== JSON.stringify(getCableSize(previous));
    const lacksSize = and(isNull(cableTypes.cableDiameterMm), isNull(cableTypes.cableWidthMm));
    await transaction
      .update(cableTypes)
      .set(size)
      .where(isNewSize ? isReelType : and(isReelType, lacksSize));
  }
  const { cableWeightKgPerKm } = reel;
  if (cableWeightKgPerKm !== null) {
    const isNewWeight = cableWeightKgPerKm !== previous.cableWeightKgPerKm;
    await transaction
      .update(cableTypes)
      .set({ cableWeightKgPerKm })
      .where(isNewWeight ? isReelType : and(isReelType, isNull(cableTypes.cableWeightKgPerKm)));
  }
}
