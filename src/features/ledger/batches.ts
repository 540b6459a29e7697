// An action on several reels, and taking it back as a whole.
import { and, eq, getTableColumns, isNull, not, sql } from 'drizzle-orm';

import type { Session, Transaction } from '@/utils/database/database';
import { isInList } from '@/utils/database/in-list';
import { buildTextKeys } from '@/utils/database/reel-keys';
import {
  batches,
  type BatchType,
  reelChanges,
  type RestorableField,
} from '@/utils/database/schema/batches';
import { type Movement, movements } from '@/utils/database/schema/movements';
import { type ReelRecord, reels } from '@/utils/database/schema/reels';
import { updateRows } from '@/utils/database/update-rows';

import { rewriteHistories } from './history-records';
import { restoreMovementTypes } from './past-uses';
import { DETAIL_KEYS } from './reel-details';
import { RETURNED_MM } from './returns';
import { removeEntries } from './revisions';

/** Something that has changed since the batch, and that undo therefore leaves as it is. */
export interface KeptChange {
  reelName: string;
  /** Null for a whole reel that the batch created, and `offcut` for a use that has a return. */
  field: RestorableField | 'offcut' | null;
}

export interface UndoPlan {
  type: BatchType;
  /** The number of reels that undo changes or deletes. */
  reelCount: number;
  deletedReels: Pick<ReelRecord, 'id' | 'photoFileName'>[];
  /** Each has its restorable fields as they were before the batch. */
  restoredReels: ReelRecord[];
  removedMovements: Pick<Movement, 'reelId' | 'reelName' | 'sequence' | 'enteredMm'>[];
  keptChanges: KeptChange[];
}

export async function createBatch(transaction: Transaction, type: BatchType): Promise<number> {
  const now = Date.now();
  const { id } = await transaction
    .insert(batches)
    .values({ type, createdAt: now, finishedAt: now })
    .returning({ id: batches.id })
    .get();
  return id;
}

export async function findUndoableBatch(
  session: Session,
  batchId: number,
): Promise<{ id: number; type: BatchType } | null> {
  const [batch] = await session
    .select({ id: batches.id, type: batches.type })
    .from(batches)
    .where(and(eq(batches.id, batchId), isNull(batches.undoneAt)));
  return batch ?? null;
}

async function planDeletions(
  session: Session,
  batchId: number,
): Promise<Pick<UndoPlan, 'deletedReels' | 'keptChanges'>> {
  const isChanged = sql`${reels.updatedAt} != ${reels.createdAt} OR EXISTS (
    SELECT 1 FROM movements AS later WHERE later.reel_id = ${reels.id} AND later.type != 'created'
  )`.mapWith(Boolean);
  const rows = await session
    .select({ id: reels.id, name: reels.name, photoFileName: reels.photoFileName, isChanged })
    .from(movements)
    .innerJoin(reels, eq(reels.id, movements.reelId))
    .where(and(eq(movements.batchId, batchId), sql`+${movements.type} = 'created'`));
  return {
    deletedReels: rows.filter((row) => !row.isChanged),
    keptChanges: rows
      .filter((row) => row.isChanged)
      .map(({ name }) => ({ reelName: name, field: null })),
  };
}

/** A move or an archiving of the batch, after which another action has set the same field. */
interface SupersededEntry {
  sequence: number;
  reelId: string;
  field: RestorableField;
}

async function findSupersededEntries(
  session: Session,
  batchId: number,
): Promise<SupersededEntry[]> {
  const rows = await session.execute(
    `SELECT sequence, reel_id, type FROM movements AS entry
    WHERE batch_id = ? AND +type IN ('moved', 'archived', 'unarchived') AND EXISTS (
      SELECT 1 FROM movements WHERE reel_id = entry.reel_id AND position > entry.position
        AND removed_at IS NULL AND batch_id IS NOT entry.batch_id
        AND iif(entry.type = 'moved', type = 'moved', type IN ('archived', 'unarchived'))
    )`,
    [batchId],
  );
  return rows.map(([sequence, reelId, type]) => ({
    sequence: Number(sequence),
    reelId: String(reelId),
    field: type === 'moved' ? 'locationId' : 'archivedAt',
  }));
}

async function planRestorations(
  session: Session,
  batchId: number,
  supersededEntries: SupersededEntry[],
): Promise<Pick<UndoPlan, 'restoredReels' | 'keptChanges'>> {
  const rows = await session
    .select({ ...getTableColumns(reelChanges), reel: reels })
    .from(reelChanges)
    .innerJoin(reels, eq(reels.id, reelChanges.reelId))
    .where(eq(reelChanges.batchId, batchId));
  const supersededKeys = new Set(
    supersededEntries.map(({ reelId, field }) => `${reelId} ${field}`),
  );
  const reelsById = new Map<string, ReelRecord>();
  const keptChanges: KeptChange[] = [];
  for (const { reel, field, oldValue, newValue } of rows) {
    const isSuperseded = supersededKeys.has(`${reel.id} ${field}`);
    if (isSuperseded || reel[field] !== newValue) keptChanges.push({ reelName: reel.name, field });
    else reelsById.set(reel.id, { ...(reelsById.get(reel.id) ?? reel), [field]: oldValue });
  }
  return { restoredReels: [...reelsById.values()], keptChanges };
}

async function planRemovals(
  session: Session,
  batchId: number,
  supersededEntries: SupersededEntry[],
): Promise<Pick<UndoPlan, 'removedMovements' | 'keptChanges'>> {
  const { reelId, reelName, sequence, enteredMm } = movements;
  const supersededSequences = supersededEntries.map((entry) => entry.sequence);
  const rows = await session
    .select({ reelId, reelName, sequence, enteredMm, returnedMm: RETURNED_MM })
    .from(movements)
    .where(
      and(
        eq(movements.batchId, batchId),
        sql`${movements.type} != 'created'`,
        not(isInList(sequence, supersededSequences)),
        isNull(movements.removedAt),
      ),
    );
  return {
    removedMovements: rows.filter(({ returnedMm }) => returnedMm === 0),
    keptChanges: rows
      .filter(({ returnedMm }) => returnedMm > 0)
      .map((row) => ({ reelName: row.reelName, field: 'offcut' })),
  };
}

/** Works out what `undoBatch` would do. It writes nothing. */
export async function planUndo(session: Session, batchId: number): Promise<UndoPlan> {
  const [batch] = await session.select().from(batches).where(eq(batches.id, batchId));
  if (!batch) throw new Error(`Batch ${batchId} does not exist`);
  const { deletedReels, keptChanges: keptReels } = await planDeletions(session, batchId);
  const supersededEntries = await findSupersededEntries(session, batchId);
  const { restoredReels, keptChanges: keptFields } = await planRestorations(
    session,
    batchId,
    supersededEntries,
  );
  const { removedMovements, keptChanges: keptUses } = await planRemovals(
    session,
    batchId,
    supersededEntries,
  );
  const reelIds = new Set([
    ...[...deletedReels, ...restoredReels].map(({ id }) => id),
    ...removedMovements.map(({ reelId }) => reelId),
  ]);
  return {
    type: batch.type,
    reelCount: reelIds.size,
    deletedReels,
    restoredReels,
    removedMovements,
    keptChanges: [...keptReels, ...keptFields, ...keptUses],
  };
}

/**
 * Removes the batch's movements, restores the fields that it set and deletes the reels that it
 * created, with their history. The caller removes the deleted reels' photos after the commit.
 */
export async function undoBatch(transaction: Transaction, batchId: number): Promise<UndoPlan> {
  const plan = await planUndo(transaction, batchId);
  const now = Date.now();

  const deletedIds = plan.deletedReels.map(({ id }) => id);
  await transaction.delete(reels).where(isInList(reels.id, deletedIds));
  await transaction.delete(movements).where(isInList(movements.reelId, deletedIds));

  await updateRows(
    transaction,
    reels,
    [...DETAIL_KEYS, 'archivedAt', 'updatedAt'],
    plan.restoredReels.map((reel) => ({ ...reel, ...buildTextKeys(reel), updatedAt: now })),
  );
  await restoreMovementTypes(transaction, batchId);
  await transaction.delete(reelChanges).where(eq(reelChanges.batchId, batchId));

  const sequences = new Set(plan.removedMovements.map(({ sequence }) => sequence));
  const reelIds = plan.removedMovements.map(({ reelId }) => reelId);
  await rewriteHistories(transaction, reelIds, (history) => removeEntries(history, sequences, now));

  await transaction.update(batches).set({ undoneAt: now }).where(eq(batches.id, batchId));
  return plan;
}
