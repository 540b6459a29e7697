import { cutRuns, plannedCuts } from '@/utils/database/schema/cut-plan';
import { type Movement, movements } from '@/utils/database/schema/movements';
import { type Reel, reels } from '@/utils/database/schema/reels';

import { BackupError } from '../backup-error';
import type { BackupTable, Row } from './tables';

interface ConsistencyCheck {
  /** `row` must already conform to its table's schema. */
  addRow: (table: BackupTable, row: Row) => void;
  /** Call after the last row. */
  assertConsistent: () => void;
}

/** Lengths are stored to 0.01 mm, so sums of these integers are exact. */
function convertToHundredths(lengthMm: number): number {
  return Math.round(lengthMm * 100);
}

/** Checks the rules that relate rows to each other, without retaining the movements. */
export function createConsistencyCheck(photoReelIds: string[]): ConsistencyCheck {
  const lengthsByReelId = new Map<string, number>();
  const totalsByReelId = new Map<string, number>();
  const runIds = new Set<number>();
  const referencedRunIds = new Set<number>();

  function addReel({ id, currentLengthMm }: Reel): void {
    lengthsByReelId.set(id, convertToHundredths(currentLengthMm));
  }

  function addMovement(movement: Movement): void {
    const { sequence, reelId, lengthBeforeMm, lengthAfterMm, undoneAt } = movement;
    const delta = convertToHundredths(movement.deltaMm);
    if (convertToHundredths(lengthBeforeMm) + delta !== convertToHundredths(lengthAfterMm)) {
      throw new BackupError('invalidData', `Delta of movement ${sequence} contradicts its lengths`);
    }
    if (undoneAt === null) totalsByReelId.set(reelId, (totalsByReelId.get(reelId) ?? 0) + delta);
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
      if (definition === reels) addReel(row as Reel);
      if (definition === movements) addMovement(row as Movement);
      if (definition === cutRuns) runIds.add(Number(row.id));
      if (definition === plannedCuts) referencedRunIds.add(Number(row.runId));
    },
    assertConsistent() {
      assertLengthsMatchMovements();
      assertReferencesExist();
    },
  };
}
