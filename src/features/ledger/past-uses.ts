// A movement keeps the cable type that it was written with, unless it follows its reel's new one.
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';

import type { Session, Transaction } from '@/utils/database/database';
import { isInList } from '@/utils/database/in-list';
import { reelChanges } from '@/utils/database/schema/batches';
import { movements } from '@/utils/database/schema/movements';
import { type Reel, reels } from '@/utils/database/schema/reels';

/** Counts the standing uses of `reelIds` that have their reel's present cable type. */
export async function countPastUses(session: Session, reelIds: string[]): Promise<number> {
  const [row] = await session
    .select({ count: sql<number>`count(*)` })
    .from(reels)
    .innerJoin(movements, eq(movements.reelId, reels.id))
    .where(
      and(
        isInList(reels.id, reelIds),
        // The unary plus keeps SQLite on the reel's index.
        sql`+${movements.type} = 'used' AND +${movements.cableTypeId} IS +${reels.cableTypeId}`,
        isNull(movements.removedAt),
      ),
    );
  return row?.count ?? 0;
}

/** Gives `cableTypeId` to the movements that have the type of `oldReel`, and returns their sequences. */
export async function retypeMovements(
  transaction: Transaction,
  oldReel: Pick<Reel, 'id' | 'cableTypeId'>,
  cableTypeId: number | null,
): Promise<number[]> {
  const rows = await transaction
    .update(movements)
    .set({ cableTypeId })
    .where(
      and(
        eq(movements.reelId, oldReel.id),
        sql`${movements.cableTypeId} IS ${oldReel.cableTypeId}`,
      ),
    )
    .returning({ sequence: movements.sequence });
  return rows.map(({ sequence }) => sequence);
}

/** Restores the cable type of the movements that the batch retyped, except those retyped since. */
export async function restoreMovementTypes(
  transaction: Transaction,
  batchId: number,
): Promise<void> {
  const changes = await transaction
    .select()
    .from(reelChanges)
    .where(and(eq(reelChanges.batchId, batchId), isNotNull(reelChanges.retypedSequences)));
  for (const { oldValue, newValue, retypedSequences } of changes) {
    await transaction
      .update(movements)
      .set({ cableTypeId: sql`${oldValue}` })
      .where(
        and(
          isInList(movements.sequence, retypedSequences ?? []),
          sql`${movements.cableTypeId} IS ${newValue}`,
        ),
      );
  }
}
