// Stores histories, and keeps the cached lengths of reels and movements equal to their replay.
import { eq } from 'drizzle-orm';

import type { Session, Transaction } from '@/utils/database/database';
import { isInList } from '@/utils/database/in-list';
import { insertRows } from '@/utils/database/insert-rows';
import { type Movement, movements } from '@/utils/database/schema/movements';
import { type LedgerState, type ReelRecord, reels } from '@/utils/database/schema/reels';
import { updateRows } from '@/utils/database/update-rows';
import { groupByKey } from '@/utils/group-by-key';
import { createId } from '@/utils/ids';
import { normalizeText } from '@/utils/text-fields';

import type { Entry, EntryInputs } from './entries';
import { applyEntry, EMPTY_STATE, replayHistory } from './replay';
import { validateReturns } from './returns';

export const LENGTH_KEYS = ['deltaMm', 'lengthBeforeMm', 'lengthAfterMm'] as const;
export const ENTRY_COLUMNS = {
  sequence: movements.sequence,
  position: movements.position,
  type: movements.type,
  method: movements.method,
  enteredMm: movements.enteredMm,
  lengthUnit: movements.lengthUnit,
  marks: movements.marks,
  measurement: movements.measurement,
  properties: movements.properties,
  precedesCreation: movements.precedesCreation,
  ignoresReelMark: movements.ignoresReelMark,
  occurredAt: movements.occurredAt,
  removedAt: movements.removedAt,
  deltaMm: movements.deltaMm,
  lengthBeforeMm: movements.lengthBeforeMm,
  lengthAfterMm: movements.lengthAfterMm,
};
const ENTRY_KEYS = Object.keys(ENTRY_COLUMNS) as (keyof Entry)[];
const STATE_KEYS = [...(Object.keys(EMPTY_STATE) as (keyof LedgerState)[]), 'updatedAt'] as const;

export interface Addition<Reel extends ReelRecord = ReelRecord> {
  reel: Reel;
  inputs: EntryInputs;
  jobId?: number | null;
  note?: string | null;
  /** For a move. */
  locations?: Pick<Movement, 'fromLocationId' | 'toLocationId'>;
}

/** A reel after a new entry, and the movement that holds the entry. */
export interface Transition<Reel extends ReelRecord = ReelRecord> {
  reel: Reel;
  movement: Movement;
}

/** Derives the new state from the reel's cache, so the cost is independent of its history. */
export function buildTransition<Reel extends ReelRecord>(
  { reel, inputs, jobId = null, note, locations }: Addition<Reel>,
  columns: Pick<Movement, 'sequence' | 'position' | 'batchId' | 'createdAt'>,
): Transition<Reel> {
  const entry = { ...inputs, occurredAt: columns.createdAt, precedesCreation: false };
  const { state, lengths } = applyEntry(reel, entry);
  return {
    reel: { ...reel, ...state, updatedAt: columns.createdAt },
    movement: {
      id: createId(),
      reelId: reel.id,
      reelName: reel.name,
      reelNumber: reel.number,
      reelReference: reel.reference,
      cableTypeId: reel.cableTypeId,
      jobId,
      note: normalizeText('note', note),
      fromLocationId: null,
      toLocationId: null,
      sourceSequence: null,
      original: null,
      removedAt: null,
      ...locations,
      ...columns,
      ...entry,
      ...lengths,
    },
  };
}

/** Stores the movement of each addition, last in history whatever the clock says. */
export async function insertMovements<Reel extends ReelRecord>(
  transaction: Transaction,
  additions: Addition<Reel>[],
  batchId: number | null,
  now: number,
): Promise<Transition<Reel>[]> {
  if (additions.length === 0) return [];
  const [[lastSequence, lastPosition] = []] = await transaction.execute(
    'SELECT (SELECT max(sequence) FROM movements), (SELECT max(position) FROM movements)',
  );
  const firstPosition = Math.max(now, Number(lastPosition) + 1);
  const transitions = additions.map((addition, index) =>
    buildTransition(addition, {
      sequence: Number(lastSequence) + 1 + index,
      position: firstPosition + index,
      batchId,
      createdAt: now,
    }),
  );
  await insertRows(
    transaction,
    movements,
    transitions.map(({ movement }) => movement),
  );
  return transitions;
}

/** Appends one entry to each of several distinct, stored reels, and stores their `lastViewedAt`. */
export async function appendEntries(
  transaction: Transaction,
  additions: Addition[],
  batchId: number | null = null,
): Promise<Movement[]> {
  const transitions = await insertMovements(transaction, additions, batchId, Date.now());
  await updateRows(
    transaction,
    reels,
    [...STATE_KEYS, 'lastViewedAt'],
    transitions.map(({ reel }) => reel),
  );
  return transitions.map(({ movement }) => movement);
}

export function readHistory(session: Session, reelId: string): Promise<Entry[]> {
  return session
    .select(ENTRY_COLUMNS)
    .from(movements)
    .where(eq(movements.reelId, reelId))
    .orderBy(movements.position);
}

export async function readHistories(
  session: Session,
  reelIds: string[],
): Promise<Map<string, Entry[]>> {
  const rows = await session
    .select({ ...ENTRY_COLUMNS, reelId: movements.reelId })
    .from(movements)
    .where(isInList(movements.reelId, reelIds))
    .orderBy(movements.reelId, movements.position);
  return groupByKey(rows, ({ reelId }) => reelId);
}

/**
 * Stores the result of `reviseHistory` for each reel, which may be a deleted one, and replays it.
 * `reviseHistory` must return each entry that it leaves unchanged as the same object.
 */
export async function rewriteHistories(
  transaction: Transaction,
  reelIds: string[],
  reviseHistory: (history: Entry[]) => Entry[],
): Promise<void> {
  const revisedEntries: Entry[] = [];
  const shiftedEntries: Entry[] = [];
  const reelStates: Partial<ReelRecord>[] = [];

  for (const [id, storedHistory] of await readHistories(transaction, reelIds)) {
    const storedEntries = new Set(storedHistory);
    const history = reviseHistory(storedHistory);
    const { state, entries } = replayHistory(history);
    reelStates.push({ ...state, id, updatedAt: Date.now() });
    history.forEach((entry, index) => {
      const replayedEntry = entries[index] as Entry;
      if (!storedEntries.has(entry)) revisedEntries.push(replayedEntry);
      else if (LENGTH_KEYS.some((key) => entry[key] !== replayedEntry[key])) {
        shiftedEntries.push(replayedEntry);
      }
    });
  }
  await updateRows(transaction, movements, ENTRY_KEYS, revisedEntries);
  await updateRows(transaction, movements, LENGTH_KEYS, shiftedEntries);
  await updateRows(transaction, reels, STATE_KEYS, reelStates);
  await validateReturns(transaction);
}
