// The sheets of the entries that have no length to edit.
import type { ReactNode } from 'react';

import { Notice } from '@/components/display/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { useSaveAndClose } from '@/components/overlays/use-save-and-close';
import { setMovementRemoved } from '@/features/ledger/corrections';
import { isRemovable } from '@/features/ledger/entries';
import { previewEntry, previewUse } from '@/features/ledger/preview';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { MovementSummary } from '../history/MovementRow';
import { useDayFormat } from '../use-day-format';
import { NoteField } from './NoteField';
import { PreviewText } from './previews';
import { RemovalControls } from './RemovalControls';
import { useConfirmOveruse } from './use-confirm-overuse';
import { type EntrySheetProps, useEntryEditor } from './use-entry-editor';

/** Shows a measurement, a dimension edit or a duplicate, and edits its note. */
export function EntryNoteSheet(props: EntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useDayFormat();
  const editor = useEntryEditor(props);
  const { movement, context, details } = editor;
  return (
    <Sheet
      controller={editor.sheet}
      title={formatDay(movement.occurredAt)}
      hasUnsavedText={details.hasUnsavedText}
      onConfirm={() =>
        editor.saveEdit(undefined, previewEntry(context, context.entry).finalLengthMm)
      }
    >
      <MovementSummary movement={{ ...movement, note: null }} />
      {movement.type === 'created' && <Notice message={t('movements.edit.measuredStart')} />}
      <NoteField value={details.note} onChangeText={details.setNote} />
      <RemovalControls editor={editor} />
    </Sheet>
  );
}

export function RemovedEntrySheet(props: EntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useDayFormat();
  const { formatLength } = useLengthFormat();
  const { movement, reelName: name, context, sheet, describeChange } = useEntryEditor(props);
  const saveAndClose = useSaveAndClose(sheet);
  const { confirmEntry, confirmUse } = useConfirmOveruse();
  const effect = previewEntry(context, context.entry);

  async function restoreEntry(): Promise<void> {
    const isConfirmed =
      movement.type === 'used'
        ? await confirmUse(name, movement.enteredMm ?? 0, previewUse(context, undefined))
        : await confirmEntry(name, effect);
    if (!isConfirmed) return;
    await saveAndClose(
      (transaction) => setMovementRemoved(transaction, movement, false),
      t('reels.lengthSet', { name, length: formatLength(effect.finalLengthMm) }),
    );
  }

  return (
    <Sheet
      controller={sheet}
      title={formatDay(movement.occurredAt)}
      confirmLabel={t('movements.edit.putBack')}
      onConfirm={isRemovable(movement) ? restoreEntry : undefined}
    >
      <MovementSummary movement={movement} />
      <PreviewText message={describeChange(effect.finalLengthMm)} />
    </Sheet>
  );
}
