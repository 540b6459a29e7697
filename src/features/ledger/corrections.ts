// Edits, removes and restores the entries of a history, in the caller's transaction.
import { eq, getTableColumns } from 'drizzle-orm';

import { resolveNameId, selectName } from '@/features/catalog/names';
import type { Measurement } from '@/features/measure/measurement';
import type { Session, Transaction } from '@/utils/database/database';
import { type Movement, movements, type OriginalInputs } from '@/utils/database/schema/movements';
import { normalizeText } from '@/utils/text-fields';

import { isRemovable } from './entries';
import { readHistory, rewriteHistories } from './history-records';
import { getReel } from './reel-records';
import { RETURNED_MM } from './returns';
import {
  getEntry,
  redoLastMeasurement,
  replaceEntry,
  reviseEntry,
  type Revision,
} from './revisions';

const ORIGINAL_KEYS = ['enteredMm', 'marks', 'occurredAt', 'job', 'note'] as const;

export interface NamedMovement extends Movement {
  job: string | null;
  fromLocation: string | null;
  toLocation: string | null;
  /** For a use, the sum of its returned offcuts. */
  returnedMm: number;
}

/** The selection that gives a `NamedMovement`. */
export const MOVEMENT_COLUMNS = {
  ...getTableColumns(movements),
  job: selectName('job', movements.jobId),
  fromLocation: selectName('location', movements.fromLocationId),
  toLocation: selectName('location', movements.toLocationId),
  returnedMm: RETURNED_MM,
};

/** A movement that has just been recorded. */
export interface RecordedMovement extends Movement {
  /** The entries of the same reel that recording it removed. */
  replacedSequences?: number[];
}

export interface MovementEdit extends Revision {
  job?: string | null;
  note?: string | null;
}

export async function getMovement(session: Session, sequence: number): Promise<NamedMovement> {
  const [movement] = await session
    .select(MOVEMENT_COLUMNS)
    .from(movements)
    .where(eq(movements.sequence, sequence));
  if (!movement) throw new Error(`Movement ${sequence} does not exist`);
  return movement;
}

/** Stores the first value of each input that now differs from it. */
async function saveOriginal(transaction: Transaction, before: NamedMovement): Promise<void> {
  const after = await getMovement(transaction, before.sequence);
  const firstValues = { ...before, ...before.original };
  const editedKeys = ORIGINAL_KEYS.filter(
    (key) => JSON.stringify(firstValues[key]) !== JSON.stringify(after[key]),
  );
  const original: OriginalInputs = Object.fromEntries(
    editedKeys.map((key) => [key, firstValues[key]]),
  );
  await transaction
    .update(movements)
    .set({ original: editedKeys.length > 0 ? original : null })
    .where(eq(movements.sequence, before.sequence));
}

/** An absent property of `edit` leaves that input as it is. */
export async function editMovement(
  transaction: Transaction,
  sequence: number,
  edit: MovementEdit,
): Promise<void> {
  const movement = await getMovement(transaction, sequence);
  const { job = movement.job, note = movement.note } = edit;
  await transaction
    .update(movements)
    .set({ jobId: await resolveNameId(transaction, 'job', job), note: normalizeText('note', note) })
    .where(eq(movements.sequence, sequence));
  if (edit.amount || edit.date) {
    await rewriteHistories(transaction, [movement.reelId], (history) =>
      reviseEntry(history, sequence, edit, Date.now()),
    );
  }
  await saveOriginal(transaction, movement);
}

/** Removes a movement from its reel's length and from every total, or puts it back. */
export async function setMovementRemoved(
  transaction: Transaction,
  { reelId, sequence }: Pick<Movement, 'reelId' | 'sequence'>,
  isRemoved: boolean,
): Promise<void> {
  await rewriteHistories(transaction, [reelId], (history) => {
    const entry = getEntry(history, sequence);
    if (!isRemovable(entry)) throw new Error(`Movement ${sequence} is not removable`);
    return replaceEntry(history, { ...entry, removedAt: isRemoved ? Date.now() : null });
  });
}

/** Removes a recorded movement, and puts back the entries that it replaced. */
export async function undoMovement(
  transaction: Transaction,
  { reelId, sequence, replacedSequences = [] }: RecordedMovement,
): Promise<void> {
  await rewriteHistories(transaction, [reelId], (history) =>
    history.map((entry) => {
      if (entry.sequence === sequence) return { ...entry, removedAt: Date.now() };
      return replacedSequences.includes(entry.sequence) ? { ...entry, removedAt: null } : entry;
    }),
  );
}

/**
 * Replaces the result of the reel's last measurement, so that the uses since then come off the
 * new one. Call it after `recordProperties` has stored the edited dimensions.
 */
export async function replaceLastMeasurement(
  transaction: Transaction,
  reelId: string,
  measurement: Measurement,
): Promise<void> {
  const reel = await getReel(transaction, reelId);
  const entry = redoLastMeasurement(await readHistory(transaction, reelId), measurement, reel);
  const movement = await getMovement(transaction, entry.sequence);
  await rewriteHistories(transaction, [reelId], (history) => replaceEntry(history, entry));
  await saveOriginal(transaction, movement);
}
