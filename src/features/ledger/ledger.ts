// Appends entries to the histories of stored reels, in the caller's transaction.
import { resolveNameId } from '@/features/catalog/names';
import type { Measurement } from '@/features/measure/measurement';
import type { Transaction } from '@/utils/database/database';
import type { Movement } from '@/utils/database/schema/movements';
import type { ReelProperties } from '@/utils/database/schema/reels';

import { getMovement, type RecordedMovement } from './corrections';
import {
  buildMeasurementInputs,
  buildPropertyInputs,
  buildUseInputs,
  type Entry,
  getChangedProperties,
  type UseAmount,
} from './entries';
import { type Addition, appendEntries, rewriteHistories } from './history-records';
import type { EntryDate } from './placement';
import { getReel, getReels } from './reel-records';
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

async function appendEntry(transaction: Transaction, addition: Addition): Promise<Movement> {
  const [movement] = await appendEntries(transaction, [addition]);
  return movement as Movement;
}

/** Subtracts a used length from each of several distinct reels, clamping at zero, and makes them recent. */
export async function appendUses(
  transaction: Transaction,
  reelIds: string[],
  { job, note, date, ...amount }: Use,
  batchId: number | null,
): Promise<Movement[]> {
  const reels = await getReels(transaction, reelIds);
  const jobId = await resolveNameId(transaction, 'job', job);
  const inputs = buildUseInputs(amount);
  const lastViewedAt = Date.now();
  const additions = reels.map((reel) => ({ reel: { ...reel, lastViewedAt }, inputs, jobId, note }));
  const uses = await appendEntries(transaction, additions, batchId);
  if (!date) return uses;
  await rewriteHistories(transaction, reelIds, (history) =>
    reviseEntry(history, (history.at(-1) as Entry).sequence, { date }, Date.now()),
  );
  const datedUses: Movement[] = [];
  for (const { sequence } of uses) datedUses.push(await getMovement(transaction, sequence));
  return datedUses;
}

export async function recordUse(
  transaction: Transaction,
  reelId: string,
  use: Use,
): Promise<Movement> {
  const [movement] = await appendUses(transaction, [reelId], use, null);
  return movement as Movement;
}

/** Replaces the length with a correction or a new measurement. */
export async function recordLength(
  transaction: Transaction,
  reelId: string,
  { type, measurement, note }: LengthChange,
): Promise<RecordedMovement> {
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
