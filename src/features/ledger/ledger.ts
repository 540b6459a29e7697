// The only module that writes a reel's length. Every function runs in its caller's transaction.
import { and, desc, eq, inArray, isNull, ne } from 'drizzle-orm';

import type { Session, Transaction } from '@/utils/database/database';
import { insertRows } from '@/utils/database/insert-rows';
import { type Movement, movements } from '@/utils/database/schema/movements';
import { type Reel, type ReelProperties, reels } from '@/utils/database/schema/reels';

import { buildTextColumns, getReplacedValues, type Transition } from './apply-changes';
import { buildDetailColumns, type ReelDetails } from './reel-details';
import { getReel } from './reel-records';
import {
  applyCopy,
  applyCreation,
  applyDuplication,
  applyMeasurement,
  applyProperties,
  applyUse,
  type LengthChange,
  type NewReel,
  type Use,
} from './transitions';

async function saveTransition(
  transaction: Transaction,
  { reel, movement }: Transition,
): Promise<Movement> {
  const { id, ...columns } = reel;
  await transaction.update(reels).set(columns).where(eq(reels.id, id));
  return transaction.insert(movements).values(movement).returning().get();
}

async function insertNewReels(
  transaction: Transaction,
  transitions: Transition[],
): Promise<Reel[]> {
  const newReels = transitions.map(({ reel }) => reel);
  await insertRows(transaction, reels, newReels);
  await insertRows(
    transaction,
    movements,
    transitions.map(({ movement }) => movement),
  );
  return newReels;
}

export function createReels(transaction: Transaction, newReels: NewReel[]): Promise<Reel[]> {
  const now = Date.now();
  return insertNewReels(
    transaction,
    newReels.map((newReel) => applyCreation(newReel, now)),
  );
}

export async function createReel(transaction: Transaction, newReel: NewReel): Promise<Reel> {
  const transition = applyCreation(newReel, Date.now());
  await insertNewReels(transaction, [transition]);
  return transition.reel;
}

/** Creates one copy for each entry of `copies`. Each copy needs a photo file of its own. */
export async function duplicateReel(
  transaction: Transaction,
  reelId: string,
  copies: Required<Pick<ReelDetails, 'name' | 'photoFileName'>>[],
): Promise<Reel[]> {
  const source = await getReel(transaction, reelId);
  const now = Date.now();
  await saveTransition(transaction, applyDuplication(source, now));
  return insertNewReels(
    transaction,
    copies.map((details) => applyCopy(source, details, now)),
  );
}

/** Subtracts a used length, clamping at zero. */
export async function recordUse(
  transaction: Transaction,
  reelId: string,
  use: Use,
): Promise<Movement> {
  const reel = await getReel(transaction, reelId);
  return saveTransition(transaction, applyUse(reel, use, Date.now()));
}

/** Replaces the length with a correction or a new measurement. */
export async function recordLength(
  transaction: Transaction,
  reelId: string,
  change: LengthChange,
): Promise<Movement> {
  const reel = await getReel(transaction, reelId);
  return saveTransition(transaction, applyMeasurement(reel, change, Date.now()));
}

export interface ReelUpdate {
  reelId: string;
  details: Partial<ReelDetails>;
  lengthChange: LengthChange | null;
}

/** Updates many distinct reels in a few statements. */
export async function updateReels(transaction: Transaction, updates: ReelUpdate[]): Promise<void> {
  const reelIds = updates.map(({ reelId }) => reelId);
  // Rewriting the rows in one batch is much faster than one UPDATE for each reel.
  const oldReels = await transaction.delete(reels).where(inArray(reels.id, reelIds)).returning();
  const oldReelsById = new Map(oldReels.map((reel) => [reel.id, reel]));
  const now = Date.now();
  const results = updates.map(({ reelId, details, lengthChange }) => {
    const oldReel = oldReelsById.get(reelId);
    if (!oldReel) throw new Error(`Reel ${reelId} does not exist`);
    const reel = { ...oldReel, ...buildDetailColumns({ ...oldReel, ...details }), updatedAt: now };
    return lengthChange ? applyMeasurement(reel, lengthChange, now) : { reel, movement: null };
  });
  await insertRows(
    transaction,
    reels,
    results.map(({ reel }) => reel),
  );
  await insertRows(
    transaction,
    movements,
    results.flatMap(({ movement }) => movement ?? []),
  );
}

/** Stores edited dimensions and keeps the tracked length. Writes nothing when none differs. */
export async function recordProperties(
  transaction: Transaction,
  reelId: string,
  properties: Partial<ReelProperties>,
): Promise<void> {
  const reel = await getReel(transaction, reelId);
  if (Object.keys(getReplacedValues(reel, properties)).length === 0) return;
  await saveTransition(transaction, applyProperties(reel, properties, Date.now()));
}

/** Changes a use's job and note. Its length changes only through undo. */
export async function updateUseDetails(
  transaction: Transaction,
  sequence: number,
  details: Pick<Use, 'job' | 'note'>,
): Promise<void> {
  await transaction
    .update(movements)
    .set(buildTextColumns(details))
    .where(eq(movements.sequence, sequence));
}

/** Returns the reel's latest standing movement, skipping `duplicated` and stopping at `created`. */
export async function findUndoableMovement(
  session: Session,
  reelId: string,
): Promise<Movement | null> {
  const [movement] = await session
    .select()
    .from(movements)
    .where(
      and(
        eq(movements.reelId, reelId),
        isNull(movements.undoneAt),
        ne(movements.type, 'duplicated'),
      ),
    )
    .orderBy(desc(movements.sequence))
    .limit(1);
  return movement && movement.type !== 'created' ? movement : null;
}

/** Restores everything that the movement changed. Throws unless it is the undoable movement. */
export async function undoMovement(
  transaction: Transaction,
  { reelId, sequence }: Pick<Movement, 'reelId' | 'sequence'>,
): Promise<void> {
  const reel = await getReel(transaction, reelId);
  const movement = await findUndoableMovement(transaction, reel.id);
  if (movement?.sequence !== sequence) {
    throw new Error(`Movement ${sequence} is not the latest undoable movement of reel ${reelId}`);
  }
  const now = Date.now();
  await transaction
    .update(reels)
    .set({ ...movement.previousState, currentLengthMm: movement.lengthBeforeMm, updatedAt: now })
    .where(eq(reels.id, reelId));
  await transaction
    .update(movements)
    .set({ undoneAt: now })
    .where(eq(movements.sequence, sequence));
}
