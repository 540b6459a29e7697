import { type ReactNode, useCallback } from 'react';

import { useShowSheet } from '@/components/overlays/SheetHost';
import { useRead } from '@/components/use-read';
import { findUndoableBatch } from '@/features/ledger/batches';
import { getMovement, type NamedMovement } from '@/features/ledger/corrections';
import { readHistory } from '@/features/ledger/history-records';
import { findReel } from '@/features/ledger/reel-records';
import { hasEditableLength } from '@/features/ledger/revisions';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import type { Session } from '@/utils/database/database';
import type { Movement } from '@/utils/database/schema/movements';

import { EditReturnSheet } from '../offcuts/EditReturnSheet';
import { EditLengthSheet } from './EditLengthSheet';
import { EditUseSheet } from './EditUseSheet';
import { EntryNoteSheet, RemovedEntrySheet } from './entry-sheets';
import type { EntrySheetProps } from './use-entry-editor';

interface SheetData extends Omit<EntrySheetProps, 'onClosed'> {
  /** For the first entry of an offcut, the use that it was returned from. */
  sourceUse: NamedMovement | null;
}

async function readSheetData(session: Session, sequence: number): Promise<SheetData> {
  const movement = await getMovement(session, sequence);
  const { reelId, batchId, sourceSequence } = movement;
  return {
    movement,
    reelName: (await findReel(session, reelId))?.name ?? movement.reelName,
    history: await readHistory(session, reelId),
    batch: batchId === null ? null : await findUndoableBatch(session, batchId),
    sourceUse: sourceSequence === null ? null : await getMovement(session, sourceSequence),
  };
}

function renderSheet({ sourceUse, ...data }: SheetData, onClosed: () => void): ReactNode {
  const { movement } = data;
  const props = { ...data, onClosed };
  if (movement.removedAt !== null) return <RemovedEntrySheet {...props} />;
  if (movement.type === 'used') return <EditUseSheet {...props} />;
  if (sourceUse) return <EditReturnSheet {...props} sourceUse={sourceUse} />;
  if (hasEditableLength(movement)) return <EditLengthSheet {...props} />;
  return <EntryNoteSheet {...props} />;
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
        showSheet((onClosed) => renderSheet(data, onClosed));
      }),
    [read, runPremium, showSheet],
  );
}
