import { and, eq, isNull } from 'drizzle-orm';

import { buildNameCondition, NO_NAME_ID } from '@/features/catalog/names';
import { IS_REEL_MISSING } from '@/features/ledger/missing-reels';
import { getCableSize } from '@/features/measure/cable-choices';
import type { Session, Transaction } from '@/utils/database/database';
import type { CableSize } from '@/utils/database/schema/cable-size';
import { cableTypes } from '@/utils/database/schema/catalog';
import { reels } from '@/utils/database/schema/reels';

import {
  type CableTypeStock,
  createEmptyStock,
  listLocations,
  readStock,
  type Stock,
} from '../stock-totals';

interface MissingReel {
  id: string;
  lengthMm: number;
}

/** `locations` has only this type's reels. */
export interface CableTypeDetails extends Pick<Stock, 'locations' | 'location'> {
  stock: CableTypeStock;
  size: CableSize;
  /** The reels of `stock` that a count did not find. */
  missingReels: MissingReel[];
}

function listMissingReels(
  session: Session,
  cableTypeId: number,
  locationId: number | null,
): Promise<MissingReel[]> {
  return session
    .select({ id: reels.id, lengthMm: reels.currentLengthMm })
    .from(reels)
    .where(
      and(
        IS_REEL_MISSING,
        isNull(reels.archivedAt),
        buildNameCondition(reels.cableTypeId, cableTypeId),
        buildNameCondition(reels.locationId, locationId),
      ),
    );
}

/** Returns null for an unknown `cableTypeId`. `NO_NAME_ID` gives the reels without a type. */
export async function readCableType(
  session: Session,
  cableTypeId: number,
  locationId: number | null,
): Promise<CableTypeDetails | null> {
  const [[record], stock, locations, missingReels] = await Promise.all([
    session.select().from(cableTypes).where(eq(cableTypes.id, cableTypeId)),
    readStock(session, { cableTypeId, locationId }),
    listLocations(session, cableTypeId),
    listMissingReels(session, cableTypeId, locationId),
  ]);
  if (!record && cableTypeId !== NO_NAME_ID) return null;
  // A location that has no reels selects all locations.
  if (locationId !== null && !stock.location) return readCableType(session, cableTypeId, null);
  return {
    stock: stock.cableTypes[0] ?? createEmptyStock(cableTypeId, record?.name ?? null),
    size: getCableSize(record ?? {}),
    locations,
    location: stock.location,
    missingReels,
  };
}

/** Reels keep their own copies of the size, so no length changes. */
export async function setCableSize(
  transaction: Transaction,
  cableTypeId: number,
  size: CableSize,
): Promise<void> {
  await transaction.update(cableTypes).set(size).where(eq(cableTypes.id, cableTypeId));
}
