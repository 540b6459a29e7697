import { subDays } from 'date-fns/subDays';
import { and, desc, gt, lte } from 'drizzle-orm';

import { lastBackupTime } from '@/features/settings/last-backup';
import { currentSnapshot } from '@/features/settings/restore-snapshot';
import type { Session } from '@/utils/database/database';
import { movements } from '@/utils/database/schema/movements';
import { reels } from '@/utils/database/schema/reels';

const MAX_DAYS_WITHOUT_BACKUP = 30;

/** True when a reel or its history has a change, at least 30 days old, that is in no backup. */
export async function isBackupDue(session: Session): Promise<boolean> {
  // Restored data is in the backup that it came from.
  const restoreTime = (await currentSnapshot.read(session))?.createdAt;
  const savedTime = Math.max((await lastBackupTime.read(session)) ?? 0, restoreTime ?? 0);
  const cutoffTime = subDays(Date.now(), MAX_DAYS_WITHOUT_BACKUP).getTime();
  if (savedTime >= cutoffTime) return false;

  // `sequence` is the order of writing, so this scans only the movements after `cutoffTime`.
  const [movement] = await session
    .select({ createdAt: movements.createdAt })
    .from(movements)
    .where(lte(movements.createdAt, cutoffTime))
    .orderBy(desc(movements.sequence))
    .limit(1);
  if (movement && movement.createdAt > savedTime) return true;
  const isEdited = and(gt(reels.updatedAt, savedTime), lte(reels.updatedAt, cutoffTime));
  return (await session.$count(reels, isEdited)) > 0;
}
