import type { ReactNode } from 'react';

import { Notice } from '@/components/display/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { useToast } from '@/components/overlays/Toast';
import { useSheet } from '@/components/overlays/use-sheet';
import { useSave } from '@/components/use-save';
import type { NamedMovement } from '@/features/ledger/corrections';
import { returnOffcut } from '@/features/ledger/offcuts';
import { getBilledMm } from '@/features/ledger/returns';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';
import { truncateText } from '@/utils/text';
import { MAX_TEXT_LENGTHS } from '@/utils/text-fields';

import { OffcutLengthField } from './OffcutLengthField';
import { useReturnInput } from './use-return-input';
import { useUndoReturn } from './use-undo-return';

export interface ReturnSheetProps {
  use: NamedMovement;
  /** The present name of the use's reel. */
  reelName: string;
  /** Called after the sheet has closed. */
  onReturned: () => unknown;
  onClosed: () => void;
}

export function ReturnSheet({ use, reelName, onReturned, onClosed }: ReturnSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { runPremium } = usePremiumGate();
  const sheet = useSheet(onClosed);
  const save = useSave();
  const showToast = useToast();
  const undoReturn = useUndoReturn();
  const availableMm = getBilledMm(use);
  const input = useReturnInput(availableMm);

  async function submitReturn(): Promise<void> {
    const lengthMm = input.value;
    if (lengthMm === null) return input.markRequired();
    const name = truncateText(t('offcuts.reelName', { name: reelName }), MAX_TEXT_LENGTHS.name);
    const result = await save((transaction) =>
      returnOffcut(transaction, use.sequence, { name, lengthMm }),
    );
    if (!result.isSaved) return;
    const { id, number } = result.value;
    showToast({
      message: t('offcuts.returnedAs', { length: formatLength(lengthMm), number }),
      action: { label: t('common.undo'), onPress: () => runPremium(() => undoReturn(id)) },
    });
    await sheet.close();
    await onReturned();
  }

  return (
    <Sheet
      controller={sheet}
      title={t('offcuts.return')}
      hasSingleField
      hasInput={!input.isEmpty}
      onConfirm={submitReturn}
    >
      <OffcutLengthField input={input} use={use} availableMm={availableMm} />
      <Notice message={t('offcuts.hint')} />
    </Sheet>
  );
}
