import { type NumberInput, useLengthInput } from '@/components/fields/use-number-input';
import { getUseOutcome } from '@/features/ledger/remaining-length';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';
import { roundLengthMm } from '@/utils/units';

/** The length of an offcut, up to `availableMm`. Typing that limit as displayed returns all of it. */
export function useReturnInput(availableMm: number, initialMm: number | null = null): NumberInput {
  const { t } = useTranslation();
  const { formatLength, lengthUnit } = useLengthFormat();
  const input = useLengthInput({ initialMm });
  if (input.value === null || input.value === initialMm) return input;

  const { remainingMm, exceedsLength } = getUseOutcome(availableMm, input.value, lengthUnit);
  if (!exceedsLength) return { ...input, value: roundLengthMm(availableMm - remainingMm) };
  const error = t('offcuts.tooLong', { length: formatLength(availableMm) });
  return { ...input, value: null, fieldProps: { ...input.fieldProps, error } };
}
