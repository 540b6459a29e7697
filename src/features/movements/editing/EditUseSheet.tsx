import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/overlays/Sheet';
import { previewUse } from '@/features/ledger/preview';

import { UsePreview } from './previews';
import { RemovalControls } from './RemovalControls';
import { useAmountInput } from './use-amount-input';
import { useConfirmOveruse } from './use-confirm-overuse';
import { type EntrySheetProps, useEntryEditor } from './use-entry-editor';
import { UseFields } from './UseFields';

export function EditUseSheet(props: EntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const editor = useEntryEditor(props);
  const confirmOveruse = useConfirmOveruse();
  const { movement, context, details } = editor;
  const [savedAmount] = useState({
    lengthMm: movement.enteredMm ?? 0,
    lengthUnit: movement.lengthUnit ?? 'm',
    marks: movement.marks,
  });
  const input = useAmountInput(context.stateBefore, savedAmount);
  const { amount } = input;
  const newAmount = amount && amount !== savedAmount ? amount : undefined;
  const effect = previewUse(context, newAmount);

  async function submitEdit(): Promise<void> {
    if (!amount) return input.markRequired();
    const affectsLength = newAmount !== undefined || details.dateChoice !== null;
    if (affectsLength && !(await confirmOveruse(editor.reelName, amount.lengthMm, effect))) return;
    await editor.saveEdit(newAmount, effect.finalLengthMm);
  }

  return (
    <Sheet
      controller={editor.sheet}
      title={t('movements.edit.useTitle')}
      hasSingleField={!input.isByMarks}
      hasInput={amount !== savedAmount || details.dateChoice !== null}
      hasUnsavedText={details.hasUnsavedText}
      onConfirm={submitEdit}
    >
      <UseFields
        reelIds={[movement.reelId]}
        sequence={movement.sequence}
        input={input}
        details={details}
      >
        {amount && (
          <UsePreview
            effect={effect}
            usedMm={amount.lengthMm}
            message={editor.describeChange(effect.finalLengthMm)}
          />
        )}
      </UseFields>
      <RemovalControls editor={editor} />
    </Sheet>
  );
}
