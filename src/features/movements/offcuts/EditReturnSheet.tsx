import type { ReactNode } from 'react';

import { Sheet } from '@/components/overlays/Sheet';
import type { NamedMovement } from '@/features/ledger/corrections';
import { previewEntry } from '@/features/ledger/preview';
import { getBilledMm } from '@/features/ledger/returns';
import { reviseAmount } from '@/features/ledger/revisions';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';
import { roundLengthMm } from '@/utils/units';

import { NoteRow } from '../editing/detail-controls';
import { useConfirmOveruse } from '../editing/use-confirm-overuse';
import { type EntrySheetProps, useEntryEditor } from '../editing/use-entry-editor';
import { OffcutLengthField } from './OffcutLengthField';
import { UndoReturnButton } from './UndoReturnButton';
import { useOffcuts } from './use-offcuts';
import { useReturnInput } from './use-return-input';

/** Edits the first entry of an offcut, which is its return from `sourceUse`. */
export function EditReturnSheet({
  sourceUse,
  ...props
}: EntrySheetProps & { sourceUse: NamedMovement }): ReactNode {
  const { t } = useTranslation();
  const { lengthUnit } = useLengthFormat();
  const { movement, context, details, sheet, saveEdit } = useEntryEditor(props);
  const { confirmEntry } = useConfirmOveruse();
  const offcut = useOffcuts(sourceUse).offcuts.find(({ reelId }) => reelId === movement.reelId);
  const availableMm = roundLengthMm(getBilledMm(sourceUse) + (movement.enteredMm ?? 0));
  const input = useReturnInput(availableMm, movement.enteredMm);
  const isChanged = input.value !== movement.enteredMm;

  async function submitEdit(): Promise<void> {
    if (input.value === null) return input.markRequired();
    const amount = isChanged ? { lengthMm: input.value, lengthUnit } : undefined;
    const entry = amount ? reviseAmount(context.entry, amount) : context.entry;
    const effect = previewEntry(context, entry);
    if (await confirmEntry(props.reelName, effect)) await saveEdit(amount, effect.finalLengthMm);
  }

  return (
    <Sheet
      controller={sheet}
      title={t('offcuts.editTitle')}
      hasSingleField
      hasInput={isChanged}
      hasUnsavedText={details.hasUnsavedText}
      onConfirm={submitEdit}
    >
      <OffcutLengthField input={input} use={sourceUse} availableMm={availableMm} />
      <NoteRow details={details} />
      {offcut && <UndoReturnButton offcut={offcut} onConfirmed={sheet.close} />}
    </Sheet>
  );
}
