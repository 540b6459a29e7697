// Reconciles the plans and counts of two names that are merged.
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';

import type { Transaction } from '@/utils/database/database';
import { batches, reelChanges } from '@/utils/database/schema/batches';
import { movements } from '@/utils/database/schema/movements';

/** Makes the job's pending cuts unplanned, so that they reserve nothing until it is planned again. */
export async function deletePendingCuts(transaction: Transaction, jobId: number): Promise<void> {
  await transaction.run(
    sql`DELETE FROM planned_cuts
      WHERE run_id IN (SELECT id FROM cut_runs WHERE job_id = ${jobId}) AND NOT EXISTS (
        SELECT 1 FROM movements WHERE sequence = movement_sequence AND removed_at IS NULL
      )`,
  );
}

/** A location has at most one open count, so the older of two takes the entries of the newer. */
export async function mergeOpenCounts(
  transaction: Transaction,
  sourceLocationId: number,
  targetLocationId: number,
): Promise<void> {
  const [olderCount, newerCount] = await transaction
    .select({ id: batches.id })
    .from(batches)
    .where(
      and(
        eq(batches.type, 'count'),
        inArray(batches.locationId, [sourceLocationId, targetLocationId]),
        isNull(batches.finishedAt),
        isNull(batches.undoneAt),
      ),
    )
    .orderBy(batches.id);
  if (!olderCount || !newerCount) return;
  for (const table of [movements, reelChanges]) {
    await transaction
      .update(table)
      .set({ batchId: olderCount.id })
      .where(eq(table.batchId, newerCount.id));
  }
  await transaction.delete(batches).where(eq(batches.id, newerCount.id));
}
