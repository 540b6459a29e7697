import type { ReactNode } from 'react';

import { NumberField } from '@/components/fields/NumberField';
import type { NumberInput } from '@/components/fields/use-number-input';
import type { NamedMovement } from '@/features/ledger/corrections';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { PreviewText } from '../editing/previews';
import { useDayFormat } from '../use-day-format';

interface OffcutLengthFieldProps {
  input: NumberInput;
  use: NamedMovement;
  /** What `use` counts without this offcut. */
  availableMm: number;
}

/** Takes an offcut's length, and shows what its use then counts. */
export function OffcutLengthField({ input, use, availableMm }: OffcutLengthFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useDayFormat();
  const { formatLength } = useLengthFormat();
  const message = t('offcuts.preview', {
    billed: formatLength(availableMm - (input.value ?? 0)),
    used: formatLength(use.enteredMm ?? 0),
  });
  const detail = [use.reelName, use.job, formatDay(use.occurredAt)].filter(Boolean).join(' · ');
  return (
    <NumberField label={t('offcuts.length')} {...input.fieldProps} isLarge autoFocus>
      {!input.fieldProps.error && <PreviewText message={message} detail={detail} />}
    </NumberField>
  );
}
