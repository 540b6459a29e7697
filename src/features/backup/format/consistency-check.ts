import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { cutRuns, plannedCuts } from '@/utils/database/schema/cut-plan';
import { movements } from '@/utils/database/schema/movements';
import { reels } from '@/utils/database/schema/reels';

import { BackupError } from '../backup-error';
import type { BackupTable, Row } from './tables';

interface ConsistencyCheck {
  /** `row` must already conform to its table's schema. */
  addRow: (table: BackupTable, row: Row) => void;
  /** Call after the last row. */
  assertConsistent: () => void;
}

/** Lengths are stored to 0.01 mm, so sums of hundredths are exact. */
function getHundredths(row: Row, lengthColumn: SQLiteColumn): number {
  return Math.round(Number(row.getValue(lengthColumn)) * 100);
}

/** Checks the rules that relate rows to each other, without retaining the movements. */
export function createConsistencyCheck(photoReelIds: string[]): ConsistencyCheck {
  const lengthsByReelId = new Map<string, number>();
  const totalsByReelId = new Map<string, number>();
  const runIds = new Set<number>();
  const referencedRunIds = new Set<number>();

  function addReel(row: Row): void {
    lengthsByReelId.set(String(row.getValue(reels.id)), getHundredths(row, reels.currentLengthMm));
  }

  function addMovement(row: Row): void {
    const reelId = String(row.getValue(movements.reelId));
    const delta =
      getHundredths(row, movements.lengthAfterMm) - getHundredths(row, movements.lengthBeforeMm);
    const isStanding = row.getValue(movements.removedAt) === null;
    if (isStanding) totalsByReelId.set(reelId, (totalsByReelId.get(reelId) ?? 0) + delta);
  }

  function assertLengthsMatchMovements(): void {
    for (const [reelId, length] of lengthsByReelId) {
      if (totalsByReelId.get(reelId) !== length) {
        throw new BackupError('invalidData', `Length of reel ${reelId} differs from its movements`);
      }
    }
  }

  function assertReferencesExist(): void {
    if ([...referencedRunIds].some((runId) => !runIds.has(runId))) {
      throw new BackupError('invalidData', 'A planned cut refers to a run that does not exist');
    }
    const existingReelIds = new Set(photoReelIds.filter((reelId) => lengthsByReelId.has(reelId)));
    if (existingReelIds.size !== photoReelIds.length) {
      throw new BackupError('invalidData', 'photoReelIds holds a repeated or unknown reel id');
    }
  }

  return {
    addRow({ definition }, row) {
      if (definition === reels) addReel(row);
      if (definition === movements) addMovement(row);
      if (definition === cutRuns) runIds.add(Number(row.getValue(cutRuns.id)));
      if (definition === plannedCuts) referencedRunIds.add(Number(row.getValue(plannedCuts.runId)));
    },
    assertConsistent() {
      assertLengthsMatchMovements();
      assertReferencesExist();
    },
  };
}
