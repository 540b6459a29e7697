import type { ReactNode } from 'react';

import { NumberField } from '@/components/fields/NumberField';
import { useLengthInput } from '@/components/fields/use-number-input';
import { Sheet } from '@/components/overlays/Sheet';
import { previewEntry } from '@/features/ledger/preview';
import { redoCalibration, reviseAmount } from '@/features/ledger/revisions';
import { CalibrationNotice } from '@/features/measure/CalibrationNotice';
import { createKnownMeasurement } from '@/features/measure/measurement';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { DateButton, NoteRow } from './detail-controls';
import { PreviewText } from './previews';
import { RemovalControls } from './RemovalControls';
import { useConfirmIncrease } from './use-confirm-increase';
import { useConfirmOveruse } from './use-confirm-overuse';
import { type EntrySheetProps, useEntryEditor } from './use-entry-editor';

/** Edits a typed starting length or a correction. */
export function EditLengthSheet(props: EntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const { lengthUnit } = useLengthFormat();
  const editor = useEntryEditor(props);
  const confirmIncrease = useConfirmIncrease();
  const { confirmEntry } = useConfirmOveruse();
  const { movement, context, details } = editor;
  const isCreation = movement.type === 'created';
  const length = useLengthInput({ allowsZero: true, initialMm: movement.enteredMm });

  const lengthMm = length.value;
  const isChanged = lengthMm !== movement.enteredMm;
  const amount = isChanged && lengthMm !== null ? { lengthMm, lengthUnit } : undefined;
  const calibration = amount ? redoCalibration(movement, amount.lengthMm) : null;
  const isValid = lengthMm !== null && calibration?.measurement !== null;
  const effect = isValid
    ? previewEntry(context, amount ? reviseAmount(context.entry, amount) : context.entry)
    : null;

  async function submitEdit(): Promise<void> {
    if (effect === null) return length.markRequired();
    if (amount && !isCreation) {
      const measurement = createKnownMeasurement(amount.lengthMm);
      if (!(await confirmIncrease(context.stateBefore, measurement))) return;
    }
    if (!(await confirmEntry(editor.reelName, effect))) return;
    await editor.saveEdit(amount, effect.finalLengthMm);
  }

  return (
    <Sheet
      controller={editor.sheet}
      title={t(isCreation ? 'movements.edit.startTitle' : 'movements.edit.correctionTitle')}
      hasSingleField
      hasInput={isChanged || details.dateChoice !== null}
      hasUnsavedText={details.hasUnsavedText}
      onConfirm={submitEdit}
    >
      <NumberField
        label={t(isCreation ? 'movements.edit.startLength' : 'reels.correct.length')}
        {...length.fieldProps}
        isLarge
        autoFocus
      >
        {effect && <PreviewText message={editor.describeChange(effect.finalLengthMm)} />}
        <CalibrationNotice calibration={calibration} />
      </NumberField>
      <NoteRow details={details}>
        {!isCreation && (
          <DateButton details={details} reelIds={[movement.reelId]} sequence={movement.sequence} />
        )}
      </NoteRow>
      <RemovalControls editor={editor} />
    </Sheet>
  );
}
