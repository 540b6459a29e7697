import type { ReactNode } from 'react';

import { Text } from '@/components/display/Text';
import { NumberField } from '@/components/fields/NumberField';
import { useLengthInput } from '@/components/fields/use-number-input';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/use-sheet';
import { useSaveOperation } from '@/components/use-save';
import { useBatchUndo } from '@/features/movements/use-batch-undo';
import { useFileService } from '@/utils/files/file-service-context';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';
import { getDisplayedLengthMm } from '@/utils/units';

import { replaceReel } from '../operations';
import type { ReelSheetProps } from './sheet-props';

export function ReplaceSheet({ reel, onClosed, onReplaced }: ReelSheetProps): ReactNode {
  const { t } = useTranslation();
  const { lengthUnit } = useLengthFormat();
  const { photos } = useFileService();
  const { showUndoToast } = useBatchUndo();
  const sheet = useSheet(onClosed);
  const saveOperation = useSaveOperation();
  const initialMm = getDisplayedLengthMm(reel.fullLengthMm, lengthUnit) || null;
  const length = useLengthInput({ initialMm });

  async function submitReplacement(): Promise<void> {
    if (length.value === null) return length.markRequired();
    const changedLengthMm = length.value === initialMm ? null : length.value;
    const result = await saveOperation((database) =>
      replaceReel({ database, photos }, reel, changedLengthMm),
    );
    if (!result.isSaved) return;
    const { successor, batchId } = result.value;
    onReplaced?.(successor);
    showUndoToast(t('reels.replace.done', { number: successor.number }), batchId);
    await sheet.close();
  }

  return (
    <Sheet
      controller={sheet}
      title={t('reels.actions.replace')}
      hasSingleField
      hasInput={length.value !== initialMm}
      onConfirm={submitReplacement}
    >
      <NumberField
        label={t('movements.edit.startLength')}
        {...length.fieldProps}
        isLarge
        autoFocus
      />
      <Text color="muted">{t('reels.replace.hint', { number: reel.number })}</Text>
    </Sheet>
  );
}
