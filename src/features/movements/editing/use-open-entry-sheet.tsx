import { type ComponentType, useCallback } from 'react';

import { useShowSheet } from '@/components/overlays/SheetHost';
import { useRead } from '@/components/use-read';
import { findUndoableBatch } from '@/features/ledger/batches';
import { getMovement } from '@/features/ledger/corrections';
import { readHistory } from '@/features/ledger/history-records';
import { findReel } from '@/features/ledger/reel-records';
import { hasEditableLength } from '@/features/ledger/revisions';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import type { Session } from '@/utils/database/database';
import type { Movement } from '@/utils/database/schema/movements';

import { EditLengthSheet } from './EditLengthSheet';
import { EditUseSheet } from './EditUseSheet';
import { EntryNoteSheet, RemovedEntrySheet } from './entry-sheets';
import type { EntrySheetProps } from './use-entry-editor';

async function readSheetData(
  session: Session,
  sequence: number,
): Promise<Omit<EntrySheetProps, 'onClosed'>> {
  const movement = await getMovement(session, sequence);
  const { reelId, batchId } = movement;
  return {
    movement,
    reelName: (await findReel(session, reelId))?.name ?? movement.reelName,
    history: await readHistory(session, reelId),
    batch: batchId === null ? null : await findUndoableBatch(session, batchId),
  };
}

function selectSheet(movement: Movement): ComponentType<EntrySheetProps> {
  if (movement.removedAt !== null) return RemovedEntrySheet;
  if (movement.type === 'used') return EditUseSheet;
  return hasEditableLength(movement) ? EditLengthSheet : EntryNoteSheet;
}

/** Returns a function that opens a movement for editing or removal. Call it below a `Screen`. */
export function useOpenEntrySheet(): (movement: Pick<Movement, 'sequence'>) => void {
  const { runPremium } = usePremiumGate();
  const read = useRead();
  const showSheet = useShowSheet();
  return useCallback(
    ({ sequence }) =>
      runPremium(async () => {
        const data = await read((session) => readSheetData(session, sequence));
        if (!data) return;
        const EntrySheet = selectSheet(data.movement);
        showSheet((onClosed) => <EntrySheet {...data} onClosed={onClosed} />);
      }),
    [read, runPremium, showSheet],
  );
}
