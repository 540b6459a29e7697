import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { useConfirm } from '@/components/overlays/Confirm';
import type { Offcut } from '@/features/ledger/offcuts';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { useUndoReturn } from './use-undo-return';

interface UndoReturnButtonProps {
  offcut: Offcut;
  /** Awaited after the user has agreed, and before the return is undone. */
  onConfirmed?: () => Promise<void>;
}

export function UndoReturnButton({ offcut, onConfirmed }: UndoReturnButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const confirm = useConfirm();
  const undoReturn = useUndoReturn();
  const values = { length: formatLength(offcut.lengthMm), number: offcut.reelNumber ?? '' };

  async function confirmUndo(): Promise<void> {
    const reelMessage = t(`offcuts.undo.reel.${offcut.reelStatus}`, values);
    const isConfirmed = await confirm({
      title: t('offcuts.undo.question'),
      message: `${t('offcuts.undo.message', values)} ${reelMessage}`,
      confirmLabel: t('common.undo'),
      isDestructive: offcut.reelStatus === 'unused',
    });
    if (!isConfirmed) return;
    await onConfirmed?.();
    await undoReturn(offcut.reelId);
  }

  return (
    <Button
      variant="danger"
      icon="undo-2"
      label={t('offcuts.undo.action', values)}
      onPress={confirmUndo}
    />
  );
}
