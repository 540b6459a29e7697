import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/display/Text';
import { NumberField } from '@/components/fields/NumberField';
import { useLengthInput } from '@/components/fields/use-number-input';
import { Sheet } from '@/components/overlays/Sheet';
import { useSaveAndClose } from '@/components/overlays/use-save-and-close';
import { useSheet } from '@/components/overlays/use-sheet';
import { useTranslation } from '@/utils/i18n/use-translation';

import { setMinimum } from '../minimums';

interface MinimumSheetProps {
  cableType: string;
  /** Null when the cable type has no minimum yet. */
  minimumMm: number | null;
  onClosed: () => void;
}

export function MinimumSheet({ cableType, minimumMm, onClosed }: MinimumSheetProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  const saveAndClose = useSaveAndClose(sheet);
  const input = useLengthInput({ initialMm: minimumMm });

  async function submitMinimum(): Promise<void> {
    const lengthMm = input.value;
    if (lengthMm === null) input.markRequired();
    else await saveAndClose((transaction) => setMinimum(transaction, cableType, lengthMm));
  }

  return (
    <Sheet
      controller={sheet}
      title={cableType}
      hasSingleField
      hasInput={input.value !== minimumMm}
      confirmLabel={t('common.save')}
      onConfirm={submitMinimum}
    >
      <NumberField label={t('stock.minimum.label')} isLarge autoFocus {...input.fieldProps} />
      {minimumMm === null ? (
        <Text color="muted">{t('stock.minimum.hint')}</Text>
      ) : (
        <Button
          label={t('stock.minimum.remove')}
          onPress={() => saveAndClose((transaction) => setMinimum(transaction, cableType, null))}
        />
      )}
    </Sheet>
  );
}
