// Returns part of a use to stock as a reel of its own, in the caller's transaction.
import { and, eq, sql } from 'drizzle-orm';

import { selectName } from '@/features/catalog/names';
import { createKnownMeasurement } from '@/features/measure/measurement';
import type { Session, Transaction } from '@/utils/database/database';
import { movements } from '@/utils/database/schema/movements';
import { type Reel, reels } from '@/utils/database/schema/reels';

import { readHistory } from './history-records';
import { deleteReelRecord, findReel } from './reel-records';
import { createReel } from './reel-writes';
import { validateReturns } from './returns';

export interface Offcut {
  reelId: string;
  reelNumber: number | null;
  lengthMm: number;
  reelStatus: 'unused' | 'used' | 'deleted';
}

const REEL_STATUS = sql<Offcut['reelStatus']>`CASE
  WHEN NOT EXISTS (SELECT 1 FROM ${reels} WHERE reels.id = movements.reel_id) THEN 'deleted'
  WHEN EXISTS (
    SELECT 1 FROM movements AS later
    WHERE later.reel_id = movements.reel_id AND +later.type = 'used' AND later.removed_at IS NULL
  ) THEN 'used'
  ELSE 'unused' END`;

/** Lists the returns of the use with `useSequence`, oldest first. */
export function listOffcuts(session: Session, useSequence: number): Promise<Offcut[]> {
  return session
    .select({
      reelId: movements.reelId,
      reelNumber: movements.reelNumber,
      lengthMm: sql<number>`${movements.enteredMm}`,
      reelStatus: REEL_STATUS,
    })
    .from(movements)
    .where(eq(movements.sourceSequence, useSequence))
    .orderBy(movements.sequence);
}

/** The new reel has the use's cable type, and the colour and location of the use's reel. */
export async function returnOffcut(
  transaction: Transaction,
  useSequence: number,
  { name, lengthMm }: { name: string; lengthMm: number },
): Promise<Reel> {
  const [use] = await transaction
    .select({ reelId: movements.reelId, cableType: selectName('cableType', movements.cableTypeId) })
    .from(movements)
    .where(eq(movements.sequence, useSequence));
  if (!use) throw new Error(`Movement ${useSequence} does not exist`);
  const source = await findReel(transaction, use.reelId);
  const reel = await createReel(transaction, {
    details: { name, cableType: use.cableType, color: source?.color, location: source?.location },
    measurement: createKnownMeasurement(lengthMm),
  });
  await transaction
    .update(movements)
    .set({ sourceSequence: useSequence })
    .where(eq(movements.reelId, reel.id));
  await validateReturns(transaction);
  return reel;
}

/**
 * Puts an offcut's length back on its use's job, and deletes its reel if that is unused. Returns
 * the deleted reel, whose photo the caller removes after the commit.
 */
export async function undoReturn(transaction: Transaction, reelId: string): Promise<Reel | null> {
  const isCreation = and(eq(movements.reelId, reelId), sql`+${movements.type} = 'created'`);
  const [offcut] = await transaction
    .select({ reelStatus: REEL_STATUS })
    .from(movements)
    .where(isCreation);
  await transaction.update(movements).set({ sourceSequence: null }).where(isCreation);
  if (offcut?.reelStatus !== 'unused') return null;

  const reel = await findReel(transaction, reelId);
  await deleteReelRecord(transaction, reelId);
  // A longer history stays in the log, like that of any deleted reel.
  const history = await readHistory(transaction, reelId);
  if (history.length === 1) await transaction.delete(movements).where(isCreation);
  return reel;
}
