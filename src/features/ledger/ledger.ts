// Appends entries to the histories of stored reels, in the caller's transaction.
import { resolveNameId } from '@/features/catalog/names';
import type { Measurement } from '@/features/measure/measurement';
import type { Transaction } from '@/utils/database/database';
import type { Movement } from '@/utils/database/schema/movements';
import type { ReelProperties } from '@/utils/database/schema/reels';

import { getMovement } from './corrections';
import {
  buildMeasurementInputs,
  buildPropertyInputs,
  buildUseInputs,
  getChangedProperties,
  type UseAmount,
} from './entries';
import { type Addition, appendEntries, rewriteHistories } from './history-records';
import type { EntryDate } from './placement';
import { getReel, markReelViewed } from './reel-records';
import { reviseEntry } from './revisions';

export interface Use extends UseAmount {
  job?: string | null;
  note?: string | null;
  /** Absent for a use made now. */
  date?: EntryDate;
}

export interface LengthChange {
  type: 'corrected' | 'remeasured';
  measurement: Measurement;
  note?: string | null;
}

async function appendEntry(
  transaction: Transaction,
  addition: Addition,
  batchId: number | null = null,
): Promise<Movement> {
  const [movement] = await appendEntries(transaction, [addition], batchId);
  return movement as Movement;
}

/** Subtracts a used length, clamping at zero, and makes the reel a recent one. */
export async function recordUse(
  transaction: Transaction,
  reelId: string,
  { job, note, date, ...amount }: Use,
  batchId: number | null = null,
): Promise<Movement> {
  const reel = await getReel(transaction, reelId);
  const jobId = await resolveNameId(transaction, 'job', job);
  const inputs = buildUseInputs(amount);
  const movement = await appendEntry(transaction, { reel, inputs, jobId, note }, batchId);
  await markReelViewed(transaction, reelId);
  if (!date) return movement;
  await rewriteHistories(transaction, [reelId], (history) =>
    reviseEntry(history, movement.sequence, { date }, Date.now()),
  );
  return getMovement(transaction, movement.sequence);
}

/** Replaces the length with a correction or a new measurement. */
export async function recordLength(
  transaction: Transaction,
  reelId: string,
  { type, measurement, note }: LengthChange,
): Promise<Movement> {
  const reel = await getReel(transaction, reelId);
  const inputs = buildMeasurementInputs(type, measurement, reel);
  return appendEntry(transaction, { reel, inputs, note });
}

/** Stores edited dimensions and keeps the tracked length. Writes nothing when none differs. */
export async function recordProperties(
  transaction: Transaction,
  reelId: string,
  properties: Partial<ReelProperties>,
): Promise<void> {
  const reel = await getReel(transaction, reelId);
  const changes = getChangedProperties(reel, properties);
  if (Object.keys(changes).length === 0) return;
  await appendEntry(transaction, { reel, inputs: buildPropertyInputs(changes) });
}
