import { type ReactNode, useState } from 'react';

import { Notice } from '@/components/display/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { previewUse } from '@/features/ledger/preview';
import { getBilledMm } from '@/features/ledger/returns';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { ReturnButton } from '../offcuts/ReturnButton';
import { UndoReturnButton } from '../offcuts/UndoReturnButton';
import { useOffcuts } from '../offcuts/use-offcuts';
import { UsePreview } from './previews';
import { RemovalControls } from './RemovalControls';
import { useAmountInput } from './use-amount-input';
import { useConfirmOveruse } from './use-confirm-overuse';
import { type EntrySheetProps, useEntryEditor } from './use-entry-editor';
import { usePullQuestion } from './use-pull-question';
import { UseFields } from './UseFields';

export function EditUseSheet(props: EntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const editor = useEntryEditor(props);
  const { confirmUse } = useConfirmOveruse();
  const { movement, context, details } = editor;
  const { use, offcuts } = useOffcuts(movement);
  const { askForOtherUses, questionSheet } = usePullQuestion(movement);
  const [savedAmount] = useState({
    lengthMm: movement.enteredMm ?? 0,
    lengthUnit: movement.lengthUnit ?? 'm',
    marks: movement.marks,
  });
  const input = useAmountInput(context.stateBefore, savedAmount);
  const { amount } = input;
  const newAmount = amount && amount !== savedAmount ? amount : undefined;
  const effect = previewUse(context, newAmount);
  const isBelowReturns = amount !== null && amount.lengthMm < use.returnedMm;
  const hasInput = amount !== savedAmount || details.dateChoice !== null;

  async function submitEdit(): Promise<void> {
    if (!amount) return input.markRequired();
    if (isBelowReturns) return;
    const affectsLength = newAmount !== undefined || details.dateChoice !== null;
    if (affectsLength && !(await confirmUse(editor.reelName, amount.lengthMm, effect))) return;
    const otherUses = await askForOtherUses(editor.buildEdit(newAmount));
    if (otherUses) await editor.saveEdit(newAmount, effect.finalLengthMm, otherUses);
  }

  async function closeUnlessEdited(): Promise<void> {
    if (!hasInput && !details.hasUnsavedText) await editor.sheet.close();
  }

  return (
    <Sheet
      controller={editor.sheet}
      title={t('movements.edit.useTitle')}
      hasSingleField={!input.isByMarks}
      hasInput={hasInput}
      hasUnsavedText={details.hasUnsavedText}
      onConfirm={submitEdit}
    >
      <UseFields
        reelIds={[movement.reelId]}
        sequence={movement.sequence}
        input={input}
        details={details}
      >
        {isBelowReturns && (
          <Notice
            tone="error"
            message={t('offcuts.useTooShort', { length: formatLength(use.returnedMm) })}
          />
        )}
        {amount && !isBelowReturns && (
          <UsePreview
            effect={effect}
            usedMm={amount.lengthMm}
            message={editor.describeChange(effect.finalLengthMm)}
          />
        )}
      </UseFields>
      {getBilledMm(use) > 0 && (
        <ReturnButton use={use} reelName={editor.reelName} onReturned={closeUnlessEdited} />
      )}
      {offcuts.map((offcut) => (
        <UndoReturnButton key={offcut.reelId} offcut={offcut} />
      ))}
      <RemovalControls editor={editor} hasReturns={use.returnedMm > 0} />
      {questionSheet}
    </Sheet>
  );
}
