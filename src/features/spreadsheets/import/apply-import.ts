import { validate as isUuid } from 'uuid';

import { createReels, type ReelUpdate, updateReels } from '@/features/reels/ledger/ledger';
import type { Transaction } from '@/utils/database/database';

import type { Addition, ImportPlan } from './plan-import';

const BATCH_SIZE = 500;

/** What Confirm writes. Each reel has at most one update. */
export interface ImportChanges {
  additions: Addition[];
  updates: ReelUpdate[];
}

/** Keeps the length differences of `selectedReelIds` only. */
export function selectChanges(
  plan: ImportPlan,
  selectedReelIds: ReadonlySet<string>,
): ImportChanges {
  const updates = new Map<string, ReelUpdate>();
  for (const { reel, details } of plan.detailUpdates) {
    updates.set(reel.id, { reelId: reel.id, details, lengthChange: null });
  }
  for (const { reel, measurement } of plan.lengthDifferences) {
    if (!selectedReelIds.has(reel.id)) continue;
    updates.set(reel.id, {
      reelId: reel.id,
      details: updates.get(reel.id)?.details ?? {},
      lengthChange: { type: 'corrected', measurement },
    });
  }
  return { additions: plan.additions, updates: [...updates.values()] };
}

/** A deleted reel's id is still used by its movements, and must not pass to a new reel. */
async function listUnusedIds(transaction: Transaction, ids: string[]): Promise<Set<unknown>> {
  const rows = await transaction.execute(
    'SELECT value FROM json_each(?) WHERE NOT EXISTS (SELECT 1 FROM movements WHERE reel_id = value)',
    [JSON.stringify(ids)],
  );
  return new Set(rows.flat());
}

async function addReels(transaction: Transaction, additions: Addition[]): Promise<void> {
  const exportedIds = additions.flatMap(({ exportedId }) => exportedId ?? []).filter(isUuid);
  const unusedIds = await listUnusedIds(transaction, exportedIds);
  await createReels(
    transaction,
    additions.map(({ exportedId, ...newReel }) => ({
      ...newReel,
      id: exportedId !== null && unusedIds.has(exportedId) ? exportedId : undefined,
    })),
  );
}

/** `onProgress` receives a fraction from 0 to 1 before each batch. */
export async function applyImport(
  transaction: Transaction,
  { additions, updates }: ImportChanges,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const totalCount = additions.length + updates.length;
  for (let offset = 0; offset < additions.length; offset += BATCH_SIZE) {
    onProgress?.(offset / totalCount);
    await addReels(transaction, additions.slice(offset, offset + BATCH_SIZE));
  }
  for (let offset = 0; offset < updates.length; offset += BATCH_SIZE) {
    onProgress?.((additions.length + offset) / totalCount);
    await updateReels(transaction, updates.slice(offset, offset + BATCH_SIZE));
  }
}
