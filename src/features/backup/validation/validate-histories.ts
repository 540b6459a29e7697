import type { Entry } from '@/features/ledger/entries';
import { ENTRY_COLUMNS, LENGTH_KEYS } from '@/features/ledger/history-records';
import { applyEntry, EMPTY_STATE } from '@/features/ledger/replay';
import type { SqlConnection } from '@/utils/database/connection';

import { BackupError } from '../backup-error';
import { buildJsonExpression, ROWS_PER_BATCH } from '../format/row-batches';
import { type ProgressListener, trackProgress } from '../progress';

type ReelEntry = Entry & { reelId: string };

const ENTRY_PAIRS = Object.entries(ENTRY_COLUMNS).map(
  ([key, column]) => `'${key}', ${buildJsonExpression(column)}`,
);

const PAGE_SQL = `
  SELECT json_group_array(json_object('reelId', reel_id, ${ENTRY_PAIRS.join(',')}))
  FROM (
    SELECT * FROM movements WHERE (position, sequence) > (?, ?) AND removed_at IS NULL
    ORDER BY position, sequence LIMIT ${ROWS_PER_BATCH}
  )`;

/** Returns the standing entries of all reels that follow `lastEntry` in the order of history. */
async function readPage(connection: SqlConnection, lastEntry?: Entry): Promise<ReelEntry[]> {
  const { position = Number.MIN_SAFE_INTEGER, sequence = 0 } = lastEntry ?? {};
  const [json] = (await connection.execute(PAGE_SQL, [position, sequence])).flat();
  return JSON.parse(String(json)) as ReelEntry[];
}

/** The next reel number follows the highest one among the `created` movements. */
async function validateCreations(connection: SqlConnection): Promise<void> {
  const [invalidRow] = await connection.execute(
    `SELECT id, number FROM reels
    EXCEPT SELECT reel_id, reel_number FROM movements WHERE type = 'created' LIMIT 1`,
  );
  if (!invalidRow) return;
  const [reelId, number] = invalidRow;
  throw new BackupError('invalidData', `Reel ${reelId} has no creation with number ${number}`);
}

/** Replays the history of each existing reel, and compares the result with the stored lengths. */
export async function validateHistories(
  connection: SqlConnection,
  onProgress: ProgressListener,
): Promise<void> {
  await validateCreations(connection);
  const reelRows = await connection.execute('SELECT id, current_length_mm FROM reels');
  const statesByReelId = new Map(reelRows.map(([reelId]) => [reelId, EMPTY_STATE]));
  const [movementCount] = (await connection.execute('SELECT count(*) FROM movements')).flat();
  const workload = { rowCount: Number(movementCount), photoByteCount: 0 };
  const advanceProgress = trackProgress(workload, onProgress);

  function replayEntry(entry: ReelEntry): void {
    const stateBefore = statesByReelId.get(entry.reelId);
    if (!stateBefore) return;
    const { state, lengths } = applyEntry(stateBefore, entry);
    if (LENGTH_KEYS.some((key) => entry[key] !== lengths[key])) {
      throw new BackupError('invalidData', `Movement ${entry.sequence} differs from its replay`);
    }
    statesByReelId.set(entry.reelId, state);
  }

  let page = await readPage(connection);
  while (page.length > 0) {
    page.forEach(replayEntry);
    await advanceProgress({ rowCount: page.length });
    page = await readPage(connection, page.at(-1));
  }
  for (const [reelId, lengthMm] of reelRows) {
    if (statesByReelId.get(reelId)?.currentLengthMm !== lengthMm) {
      throw new BackupError('invalidData', `Length of reel ${reelId} differs from its replay`);
    }
  }
}
