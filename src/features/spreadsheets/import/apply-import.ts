import { createBatch } from '@/features/ledger/batches';
import { createReels, type ReelUpdate, updateReels } from '@/features/ledger/reel-writes';
import type { Transaction } from '@/utils/database/database';

import type { ImportPlan } from './plan-import';
import type { ReelChange } from './reel-changes';

const CHUNK_SIZE = 500;

interface ImportWrites extends Pick<ImportPlan, 'additions' | 'changes'> {
  /** The past uses of each reel whose cable type changes get the new one. */
  updatesPastUses?: boolean;
}

/** Merges the changes of each reel into one update. */
function buildUpdates(changes: ReelChange[], updatesPastUses: boolean): ReelUpdate[] {
  const updates = new Map<string, ReelUpdate>();
  for (const { reel, update } of changes) {
    const earlierUpdate = updates.get(reel.id);
    const details = { ...earlierUpdate?.details, ...update.details };
    updates.set(reel.id, {
      ...earlierUpdate,
      ...update,
      reelId: reel.id,
      details,
      updatesPastUses,
    });
  }
  return [...updates.values()];
}

/**
 * Writes `additions` and `changes` as one batch, and returns its id.
 * `onProgress` receives a fraction from 0 to 1 before each chunk.
 */
export async function applyImport(
  transaction: Transaction,
  { additions, changes, updatesPastUses = false }: ImportWrites,
  onProgress?: (fraction: number) => void,
): Promise<number> {
  const batchId = await createBatch(transaction, 'import');
  const updates = buildUpdates(changes, updatesPastUses);
  const totalCount = additions.length + updates.length;
  for (let offset = 0; offset < additions.length; offset += CHUNK_SIZE) {
    onProgress?.(offset / totalCount);
    await createReels(transaction, additions.slice(offset, offset + CHUNK_SIZE), batchId);
  }
  for (let offset = 0; offset < updates.length; offset += CHUNK_SIZE) {
    onProgress?.((additions.length + offset) / totalCount);
    await updateReels(transaction, updates.slice(offset, offset + CHUNK_SIZE), batchId);
  }
  return batchId;
}
