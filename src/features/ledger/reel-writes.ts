// Creates reels and changes their details, in the caller's transaction.
import type { Transaction } from '@/utils/database/database';
import { insertRows } from '@/utils/database/insert-rows';
import { reelChanges, RESTORABLE_FIELDS } from '@/utils/database/schema/batches';
import { type Reel, reels } from '@/utils/database/schema/reels';
import { updateRows } from '@/utils/database/update-rows';
import { createId } from '@/utils/ids';

import {
  buildArchiveInputs,
  buildCopyInputs,
  buildMeasurementInputs,
  DUPLICATION_INPUTS,
  type EntryInputs,
  type EntryMeasurement,
  MOVE_INPUTS,
} from './entries';
import { type Addition, appendEntries, insertMovements } from './history-records';
import type { LengthChange } from './ledger';
import { retypeMovements } from './past-uses';
import { createDetailsConverter, DETAIL_KEYS, type ReelDetails } from './reel-details';
import { reserveReelNumbers } from './reel-numbers';
import { findReels, getReel } from './reel-records';
import { EMPTY_STATE } from './replay';

export interface NewReel {
  /** Defaults to a new id. No movement may refer to it yet. */
  id?: string;
  details: ReelDetails;
  measurement: EntryMeasurement;
  isArchived?: boolean;
}

export interface ReelUpdate {
  reelId: string;
  details?: Partial<ReelDetails>;
  isArchived?: boolean;
  lengthChange?: LengthChange | null;
  /** The reel's past uses get its new cable type. */
  updatesPastUses?: boolean;
}

async function insertReels(
  transaction: Transaction,
  newReels: (Omit<NewReel, 'measurement'> & { inputs: EntryInputs })[],
  batchId: number | null,
): Promise<Reel[]> {
  const convertDetails = await createDetailsConverter(
    transaction,
    newReels.map(({ details }) => details),
  );
  const firstNumber = await reserveReelNumbers(transaction, newReels.length);
  const now = Date.now();
  const additions = newReels.map(({ id = createId(), details, isArchived, inputs }, index) => ({
    inputs,
    reel: {
      ...EMPTY_STATE,
      ...convertDetails(details),
      id,
      number: firstNumber + index,
      archivedAt: isArchived ? now : null,
      lastViewedAt: null,
      createdAt: now,
      updatedAt: now,
    },
  }));
  const transitions = await insertMovements(transaction, additions, batchId, now);
  const createdReels = transitions.map(({ reel }) => reel);
  await insertRows(transaction, reels, createdReels);
  return createdReels;
}

export function createReels(
  transaction: Transaction,
  newReels: NewReel[],
  batchId: number | null = null,
): Promise<Reel[]> {
  const rows = newReels.map((newReel) => ({
    ...newReel,
    inputs: buildMeasurementInputs('created', newReel.measurement, null),
  }));
  return insertReels(transaction, rows, batchId);
}

export async function createReel(transaction: Transaction, newReel: NewReel): Promise<Reel> {
  const [reel] = await createReels(transaction, [newReel]);
  return reel as Reel;
}

/** The copy needs a photo file of its own. */
export async function duplicateReel(
  transaction: Transaction,
  reelId: string,
  details: Required<Pick<ReelDetails, 'name' | 'photoFileName'>>,
): Promise<Reel> {
  const source = await getReel(transaction, reelId);
  await appendEntries(transaction, [{ reel: source, inputs: DUPLICATION_INPUTS }]);
  const row = { details: { ...source, ...details }, inputs: buildCopyInputs(source) };
  const [copy] = await insertReels(transaction, [row], null);
  return copy as Reel;
}

function getArchivedAt(reel: Reel, isArchived: boolean | undefined, now: number): number | null {
  if (isArchived === undefined) return reel.archivedAt;
  return isArchived ? (reel.archivedAt ?? now) : null;
}

/**
 * Updates many distinct reels in a few statements, and records each move and archiving in
 * their histories. With `batchId`, the changes can be undone.
 */
export async function updateReels(
  transaction: Transaction,
  updates: ReelUpdate[],
  batchId: number | null = null,
): Promise<void> {
  const reelIds = updates.map(({ reelId }) => reelId);
  const reelsById = new Map((await findReels(transaction, reelIds)).map((reel) => [reel.id, reel]));
  const requests = updates.map((update) => {
    const oldReel = reelsById.get(update.reelId);
    if (!oldReel) throw new Error(`Reel ${update.reelId} does not exist`);
    return { ...update, oldReel, details: { ...oldReel, ...update.details } };
  });
  const convertDetails = await createDetailsConverter(
    transaction,
    requests.map(({ details }) => details),
  );

  const now = Date.now();
  const updatedReels: Reel[] = [];
  const changes: (typeof reelChanges.$inferInsert)[] = [];
  const fieldEntries: Addition[] = [];
  const additions: Addition[] = [];
  for (const { reelId, oldReel, details, isArchived, lengthChange, updatesPastUses } of requests) {
    const archivedAt = getArchivedAt(oldReel, isArchived, now);
    const reel = { ...oldReel, ...convertDetails(details), archivedAt, updatedAt: now };
    updatedReels.push(reel);
    const retypedSequences =
      updatesPastUses && reel.cableTypeId !== oldReel.cableTypeId
        ? await retypeMovements(transaction, oldReel, reel.cableTypeId)
        : null;
    for (const field of RESTORABLE_FIELDS) {
      if (batchId === null || reel[field] === oldReel[field]) continue;
      changes.push({
        batchId,
        reelId,
        field,
        oldValue: oldReel[field],
        newValue: reel[field],
        retypedSequences: field === 'cableTypeId' ? retypedSequences : null,
      });
    }
    if (reel.locationId !== oldReel.locationId) {
      const locations = { fromLocationId: oldReel.locationId, toLocationId: reel.locationId };
      fieldEntries.push({ reel, inputs: MOVE_INPUTS, locations });
    }
    if (archivedAt !== oldReel.archivedAt) {
      fieldEntries.push({ reel, inputs: buildArchiveInputs(archivedAt !== null) });
    }
    if (lengthChange) {
      const { type, measurement, note } = lengthChange;
      additions.push({ reel, inputs: buildMeasurementInputs(type, measurement, reel), note });
    }
  }
  await updateRows(transaction, reels, [...DETAIL_KEYS, 'archivedAt', 'updatedAt'], updatedReels);
  await insertRows(transaction, reelChanges, changes);
  await insertMovements(transaction, fieldEntries, batchId, now);
  await appendEntries(transaction, additions, batchId);
}

/** A null `location` means none. A reel that is deleted or already at `location` gets no entry. */
export async function moveReels(
  transaction: Transaction,
  reelIds: readonly string[],
  location: string | null,
  batchId: number,
): Promise<void> {
  const storedReels = await findReels(transaction, reelIds);
  const updates = storedReels.map(({ id }) => ({ reelId: id, details: { location } }));
  await updateReels(transaction, updates, batchId);
}

export function setReelArchived(
  transaction: Transaction,
  reelId: string,
  isArchived: boolean,
  batchId: number | null = null,
): Promise<void> {
  return updateReels(transaction, [{ reelId, isArchived }], batchId);
}
