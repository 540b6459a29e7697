import { type ReactNode, useMemo } from 'react';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/display/Text';
import { useSave } from '@/components/use-save';
import { setMovementRemoved } from '@/features/ledger/corrections';
import { isRemovable } from '@/features/ledger/entries';
import { getEntryContext, previewEntry } from '@/features/ledger/preview';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { useBatchUndo } from '../use-batch-undo';
import { useUndoToast } from '../use-undo';
import { useConfirmOveruse } from './use-confirm-overuse';
import type { EntryEditor } from './use-entry-editor';

interface RemovalControlsProps {
  editor: EntryEditor;
  hasReturns?: boolean;
}

/** Removes the entry, or undoes the whole action that it is part of. */
export function RemovalControls({ editor, hasReturns = false }: RemovalControlsProps): ReactNode {
  const { movement, reelName: name, history, batch, sheet } = editor;
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { confirmUndo } = useBatchUndo();
  const save = useSave();
  const showUndoToast = useUndoToast();
  const { confirmEntry } = useConfirmOveruse();
  const effect = useMemo(
    () => previewEntry(getEntryContext(history, movement, undefined), null),
    [history, movement],
  );
  const values = { name, length: formatLength(effect.finalLengthMm) };

  async function removeEntry(): Promise<void> {
    if (!(await confirmEntry(name, effect))) return;
    const { isSaved } = await save((transaction) =>
      setMovementRemoved(transaction, movement, true),
    );
    if (!isSaved) return;
    showUndoToast(t('reels.lengthSet', values), (transaction) =>
      setMovementRemoved(transaction, movement, false),
    );
    await sheet.close();
  }

  async function undoAction(batchId: number): Promise<void> {
    if (await confirmUndo(batchId)) await sheet.close();
  }

  return (
    <>
      {hasReturns && (
        <Text variant="caption" color="muted" align="center">
          {t('offcuts.notRemovable')}
        </Text>
      )}
      {isRemovable(movement) && !hasReturns && (
        <>
          <Button
            variant="danger"
            icon="trash"
            label={t(
              movement.type === 'used' ? 'movements.edit.removeUse' : 'movements.edit.removeEntry',
            )}
            onPress={removeEntry}
          />
          <Text variant="caption" color="muted" align="center">
            {t('movements.edit.without', values)}
          </Text>
        </>
      )}
      {batch && (
        <Button
          variant="danger"
          icon="undo-2"
          label={t(`movements.batch.actions.${batch.type}`)}
          onPress={() => undoAction(batch.id)}
        />
      )}
    </>
  );
}
