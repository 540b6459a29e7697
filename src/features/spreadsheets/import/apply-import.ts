import { createReels, type ReelUpdate, updateReels } from '@/features/ledger/reel-writes';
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

/** `onProgress` receives a fraction from 0 to 1 before each batch. */
export async function applyImport(
  transaction: Transaction,
  { additions, updates }: ImportChanges,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const totalCount = additions.length + updates.length;
  for (let offset = 0; offset < additions.length; offset += BATCH_SIZE) {
    onProgress?.(offset / totalCount);
    await createReels(transaction, additions.slice(offset, offset + BATCH_SIZE));
  }
  for (let offset = 0; offset < updates.length; offset += BATCH_SIZE) {
    onProgress?.((additions.length + offset) / totalCount);
    await updateReels(transaction, updates.slice(offset, offset + BATCH_SIZE));
  }
}
