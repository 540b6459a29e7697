import type { Session } from '@/utils/database/database';

import type { UndoPlan } from './batches';
import { readHistories } from './history-records';
import { findNewOveruse, type Overuse } from './overuse';
import { replayHistory } from './replay';
import { removeEntries } from './revisions';

export interface ReelOveruse extends Overuse {
  reelName: string;
}

/** Returns, for each reel, the first use that fits now and would not after the undo. */
export async function listUndoOveruses(session: Session, plan: UndoPlan): Promise<ReelOveruse[]> {
  const lengthMovements = plan.removedMovements.filter(({ enteredMm }) => enteredMm !== null);
  const sequences = new Set(lengthMovements.map(({ sequence }) => sequence));
  const namesByReelId = new Map(lengthMovements.map(({ reelId, reelName }) => [reelId, reelName]));
  const histories = await readHistories(session, [...namesByReelId.keys()]);
  return [...namesByReelId].flatMap(([reelId, reelName]) => {
    const history = histories.get(reelId) ?? [];
    const { entries } = replayHistory(removeEntries(history, sequences, Date.now()));
    const overuse = findNewOveruse(history, entries);
    return overuse ? [{ ...overuse, reelName }] : [];
  });
}
