import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Session, Transaction } from '@/utils/database/database';
import { reels } from '@/utils/database/schema/reels';
import { stockMinimums } from '@/utils/database/schema/stock-minimums';
import { createGroupKey } from '@/utils/text';
import { MAX_LENGTH_MM, roundLengthMm } from '@/utils/units';

/** A cable type's minimum, compared with its stock in all locations. */
export interface MinimumStatus {
  cableTypeKey: string;
  cableType: string;
  minimumMm: number;
  totalMm: number;
  isLow: boolean;
}

export async function listMinimums(session: Session): Promise<MinimumStatus[]> {
  const rows = await session
    .select({
      cableTypeKey: stockMinimums.cableTypeKey,
      cableType: stockMinimums.cableType,
      minimumMm: stockMinimums.minimumMm,
      totalMm: sql`total(${reels.currentLengthMm})`.mapWith(roundLengthMm),
    })
    .from(stockMinimums)
    .leftJoin(
      reels,
      and(eq(reels.cableTypeKey, stockMinimums.cableTypeKey), isNull(reels.archivedAt)),
    )
    .groupBy(stockMinimums.cableTypeKey);
  return rows.map((row) => ({ ...row, isLow: row.totalMm < row.minimumMm }));
}

export async function setMinimum(
  transaction: Transaction,
  cableType: string,
  minimumMm: number,
): Promise<void> {
  const cableTypeKey = createGroupKey(cableType);
  if (cableTypeKey === '') throw new RangeError('cableType must not be blank');
  if (!(minimumMm > 0 && minimumMm <= MAX_LENGTH_MM)) {
    throw new RangeError(
      `minimumMm must be above 0 and at most ${MAX_LENGTH_MM}, got ${minimumMm}`,
    );
  }
  await transaction
    .insert(stockMinimums)
    .values({ cableTypeKey, cableType, minimumMm })
    .onConflictDoUpdate({ target: stockMinimums.cableTypeKey, set: { cableType, minimumMm } });
}

export async function removeMinimum(transaction: Transaction, cableType: string): Promise<void> {
  await transaction
    .delete(stockMinimums)
    .where(eq(stockMinimums.cableTypeKey, createGroupKey(cableType)));
}
