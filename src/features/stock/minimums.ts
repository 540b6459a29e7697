import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';

import { buildNameCondition, resolveNameId } from '@/features/catalog/names';
import type { Session, Transaction } from '@/utils/database/database';
import { cableTypes } from '@/utils/database/schema/catalog';
import { reels } from '@/utils/database/schema/reels';
import { MAX_LENGTH_MM, roundLengthMm } from '@/utils/units';

/** A cable type's minimum, compared with its stock in all locations. */
export interface MinimumStatus {
  cableTypeId: number;
  cableType: string;
  minimumMm: number;
  totalMm: number;
  isLow: boolean;
}

/** `cableTypeId` limits the list to one cable type. */
export async function listMinimums(
  session: Session,
  cableTypeId?: number,
): Promise<MinimumStatus[]> {
  const rows = await session
    .select({
      cableTypeId: cableTypes.id,
      cableType: cableTypes.name,
      minimumMm: sql<number>`${cableTypes.minimumMm}`,
      totalMm: sql`total(${reels.currentLengthMm})`.mapWith(roundLengthMm),
    })
    .from(cableTypes)
    .leftJoin(reels, and(eq(reels.cableTypeId, cableTypes.id), isNull(reels.archivedAt)))
    .where(and(isNotNull(cableTypes.minimumMm), buildNameCondition(cableTypes.id, cableTypeId)))
    .groupBy(cableTypes.id);
  return rows.map((row) => ({ ...row, isLow: row.totalMm < row.minimumMm }));
}

/** A null `minimumMm` removes the minimum. */
export async function setMinimum(
  transaction: Transaction,
  cableType: string,
  minimumMm: number | null,
): Promise<void> {
  if (minimumMm !== null && !(minimumMm > 0 && minimumMm <= MAX_LENGTH_MM)) {
    throw new RangeError(
      `minimumMm must be above 0 and at most ${MAX_LENGTH_MM}, got ${minimumMm}`,
    );
  }
  const cableTypeId = await resolveNameId(transaction, 'cableType', cableType);
  if (cableTypeId === null) throw new RangeError('cableType must not be blank');
  await transaction.update(cableTypes).set({ minimumMm }).where(eq(cableTypes.id, cableTypeId));
}
