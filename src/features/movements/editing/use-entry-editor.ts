import { useMemo } from 'react';

import { useSaveAndClose } from '@/components/overlays/use-save-and-close';
import { type SheetController, useSheet } from '@/components/overlays/use-sheet';
import { editMovement, type MovementEdit, type NamedMovement } from '@/features/ledger/corrections';
import type { Entry, UseAmount } from '@/features/ledger/entries';
import { type EntryContext, getEntryContext } from '@/features/ledger/preview';
import { removeMarks } from '@/features/ledger/pull';
import { getEntry } from '@/features/ledger/revisions';
import type { BatchType } from '@/utils/database/schema/batches';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { type EntryDetails, useEntryDetails } from './use-entry-details';

export interface EntrySheetProps {
  movement: NamedMovement;
  /** The reel's present name. */
  reelName: string;
  history: Entry[];
  /** The action that the movement is part of, if it can still be undone. */
  batch: { id: number; type: BatchType } | null;
  onClosed: () => void;
}

export interface EntryEditor extends EntrySheetProps {
  sheet: SheetController;
  details: EntryDetails;
  /** Follows the chosen date. */
  context: EntryContext;
  /** Describes the step from the reel's present length to `lengthMm`. */
  describeChange: (lengthMm: number) => string;
  /** Returns the changed details, with `amount` if given. */
  buildEdit: (amount: UseAmount | undefined) => MovementEdit;
  /** Saves that edit, also to `otherUses`. `lengthMm` is the previewed length. */
  saveEdit: (
    amount: UseAmount | undefined,
    lengthMm: number,
    otherUses?: NamedMovement[],
  ) => Promise<void>;
}

/** The state that the sheets of all stored entries share. */
export function useEntryEditor(props: EntrySheetProps): EntryEditor {
  const { movement, reelName: name, history, onClosed } = props;
  const { t } = useTranslation();
  const { formatLength, formatLengthValue } = useLengthFormat();
  const sheet = useSheet(onClosed);
  const saveAndClose = useSaveAndClose(sheet);
  const details = useEntryDetails(movement);
  const date = details.dateChoice?.date;
  const context = useMemo(
    () => getEntryContext(history, getEntry(history, movement.sequence), date),
    [date, history, movement.sequence],
  );

  function describeChange(lengthMm: number): string {
    const lastEntry = history.findLast(({ removedAt }) => removedAt === null);
    const before = formatLengthValue(lastEntry?.lengthAfterMm ?? 0);
    const after = formatLength(lengthMm);
    return before === formatLengthValue(lengthMm)
      ? t('movements.edit.stays', { name, after })
      : t('movements.edit.goes', { name, before, after });
  }

  function buildEdit(amount: UseAmount | undefined): MovementEdit {
    const { job, note } = details;
    return {
      amount,
      date,
      job: job === (movement.job ?? '') ? undefined : job,
      note: note === (movement.note ?? '') ? undefined : note,
    };
  }

  function saveEdit(
    amount: UseAmount | undefined,
    lengthMm: number,
    otherUses: NamedMovement[] = [],
  ): Promise<void> {
    const edit = buildEdit(amount);
    return saveAndClose(
      async (transaction) => {
        await editMovement(transaction, movement.sequence, edit);
        for (const use of otherUses)
          await editMovement(transaction, use.sequence, removeMarks(edit));
      },
      t('reels.lengthSet', { name, length: formatLength(lengthMm) }),
    );
  }

  return { ...props, sheet, details, context, describeChange, buildEdit, saveEdit };
}
