// Reconciles the plans and counts of two names that are merged.
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';

import type { Transaction } from '@/utils/database/database';
import { batches, reelChanges } from '@/utils/database/schema/batches';
import { IS_USE_OF_CUT_SQL } from '@/utils/database/schema/cut-plan';
import { movements } from '@/utils/database/schema/movements';

/** Makes the job's pending cuts unplanned, so that they reserve nothing until it is planned again. */
export async function deletePendingCuts(transaction: Transaction, jobId: number): Promise<void> {
  await transaction.run(
    sql`DELETE FROM planned_cuts WHERE id IN (
      SELECT planned_cuts.id FROM cut_runs
      JOIN planned_cuts ON planned_cuts.run_id = cut_runs.id
      LEFT JOIN movements ON ${sql.raw(IS_USE_OF_CUT_SQL)}
      WHERE cut_runs.job_id = ${jobId} AND movements.sequence IS NULL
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
