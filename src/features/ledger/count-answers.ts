// The answers of a count. Each is an entry of the count's batch.
import { and, eq, inArray, isNull, type SQL, sql } from 'drizzle-orm';

import type { Session, Transaction } from '@/utils/database/database';
import { batches } from '@/utils/database/schema/batches';
import { type Movement, movements } from '@/utils/database/schema/movements';

import type { RecordedMovement } from './corrections';
import { buildMeasurementInputs, buildPresenceInputs } from './entries';
import { appendEntries, rewriteHistories } from './history-records';
import type { LengthChange } from './ledger';
import { getReel } from './reel-records';

const ANSWER_TYPES = ['counted', 'missing', 'corrected', 'remeasured'] as const;

/** `counted` is Same and `missing` is Not here. Neither sets a length. */
export type CountAnswer = 'counted' | 'missing' | LengthChange;

/** The unary plus keeps SQLite from preferring `movements_by_type` to the batch's index. */
export const IS_STANDING_ANSWER = and(
  inArray(sql`+${movements.type}`, [...ANSWER_TYPES]),
  isNull(movements.removedAt),
) as SQL;

export const IS_STANDING_COUNT = and(eq(batches.type, 'count'), isNull(batches.undoneAt)) as SQL;

export async function assertCountIsOpen(session: Session, batchId: number): Promise<void> {
  const isOpen = and(eq(batches.id, batchId), IS_STANDING_COUNT, isNull(batches.finishedAt));
  if ((await session.$count(batches, isOpen)) === 0) {
    throw new Error(`Batch ${batchId} is not an open count`);
  }
}

/** Returns the sequences of the removed entries. */
export async function removeCountAnswer(
  transaction: Transaction,
  batchId: number,
  reelId: string,
): Promise<number[]> {
  await assertCountIsOpen(transaction, batchId);
  const answers = await transaction
    .select({ sequence: movements.sequence })
    .from(movements)
    .where(and(eq(movements.batchId, batchId), eq(movements.reelId, reelId), IS_STANDING_ANSWER));
  if (answers.length === 0) return [];
  const sequences = new Set(answers.map(({ sequence }) => sequence));
  const removedAt = Date.now();
  await rewriteHistories(transaction, [reelId], (history) =>
    history.map((entry) => (sequences.has(entry.sequence) ? { ...entry, removedAt } : entry)),
  );
  return [...sequences];
}

/** Appends `answer` to the reel's history, and removes its earlier answer in the same count. */
export async function recordCountAnswer(
  transaction: Transaction,
  batchId: number,
  reelId: string,
  answer: CountAnswer,
): Promise<RecordedMovement> {
  const replacedSequences = await removeCountAnswer(transaction, batchId, reelId);
  const reel = await getReel(transaction, reelId);
  const addition =
    typeof answer === 'string'
      ? { inputs: buildPresenceInputs(answer) }
      : {
          inputs: buildMeasurementInputs(answer.type, answer.measurement, reel),
          note: answer.note,
        };
  const [movement] = await appendEntries(transaction, [{ reel, ...addition }], batchId);
  return { ...(movement as Movement), replacedSequences };
}
