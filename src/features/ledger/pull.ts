import { and, eq, sql } from 'drizzle-orm';

import type { Session, Transaction } from '@/utils/database/database';
import { type Movement, movements } from '@/utils/database/schema/movements';

import { createBatch } from './batches';
import { MOVEMENT_COLUMNS, type MovementEdit, type NamedMovement } from './corrections';
import { appendUses, type Use } from './ledger';

/** Records the same use on each reel, and returns the id of their batch. */
export async function recordPull(
  transaction: Transaction,
  reelIds: string[],
  use: Omit<Use, 'marks'>,
): Promise<number> {
  const batchId = await createBatch(transaction, 'pull');
  await appendUses(transaction, reelIds, use, batchId);
  return batchId;
}

/** Returns the other standing uses of the pull that `use` is part of. */
export async function listOtherPullUses(
  session: Session,
  { batchId, sequence }: Pick<Movement, 'batchId' | 'sequence'>,
): Promise<NamedMovement[]> {
  if (batchId === null) return [];
  const rows = await session
    .select(MOVEMENT_COLUMNS)
    .from(movements)
    .where(and(eq(movements.batchId, batchId), sql`+${movements.type} = 'used'`));
  return rows.filter((use) => use.sequence !== sequence && use.removedAt === null);
}

/** Returns `edit` for the other reels of a pull. Jacket marks belong to one reel. */
export function removeMarks(edit: MovementEdit): MovementEdit {
  return { ...edit, amount: edit.amount && { ...edit.amount, marks: null } };
}
