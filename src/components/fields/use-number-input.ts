import { useCallback, useState } from 'react';

import { useLengthFormat } from '@/utils/i18n/length-format';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';
import { parseNumber } from '@/utils/parse-number';
import { convertFromMm, convertToMm, MAX_LENGTH_MM, roundLengthMm } from '@/utils/units';

import type { NumberFieldProps } from './NumberField';

/** Returns a message for the user, or null when `value` is acceptable. */
export type NumberValidator = (value: number) => string | null;

export interface NumberReading {
  /** Null when the text is empty or has an error. */
  value: number | null;
  error: string | null;
  choices?: string[];
}

/** Returns a function that parses and validates typed text, with translated errors. */
export function useNumberReader(): (
  text: string,
  validateValue: NumberValidator,
  isRequired: boolean,
) => NumberReading {
  const { t } = useTranslation();
  const { decimalMark, formatInput } = useLocale();

  return useCallback(
    (text, validateValue, isRequired) => {
      const parsed = parseNumber(text, {
        decimalMark,
        isInRange: (value) => !validateValue(value),
      });
      switch (parsed.status) {
        case 'empty':
          return { value: null, error: isRequired ? t('common.number.required') : null };
        case 'invalid':
          return { value: null, error: t('common.number.invalid', { example: formatInput(12.5) }) };
        case 'ambiguous': {
          const grouped = formatInput(parsed.groupedValue);
          const decimal = formatInput(parsed.decimalValue);
          return {
            value: null,
            error: t('common.number.ambiguous', { grouped, decimal }),
            choices: [grouped, decimal],
          };
        }
        case 'valid': {
          const error = validateValue(parsed.value);
          return { value: error ? null : parsed.value, error };
        }
      }
    },
    [decimalMark, formatInput, t],
  );
}

export interface NumberInput {
  /** Null when the text is empty or has an error. For a length, in millimetres. */
  value: number | null;
  isEmpty: boolean;
  /** Shows an error while the field is empty. Call it when a required field is submitted. */
  markRequired: () => void;
  fieldProps: Pick<
    NumberFieldProps,
    'value' | 'onChangeText' | 'error' | 'isSubmitted' | 'choices' | 'suffix'
  >;
}

/** The state of one `NumberField`. It follows `initialValue` until the user types. */
export function useNumberInput(
  validateValue: NumberValidator,
  initialValue: number | null = null,
): NumberInput {
  const { formatInput } = useLocale();
  const readNumber = useNumberReader();
  const [typedText, setText] = useState<string | null>(null);
  const text = typedText ?? (initialValue === null ? '' : formatInput(initialValue));
  const [isRequired, setIsRequired] = useState(false);
  const { value, error, choices } = readNumber(text, validateValue, isRequired);
  return {
    value,
    isEmpty: text.trim() === '',
    markRequired: () => setIsRequired(true),
    fieldProps: { value: text, onChangeText: setText, error, isSubmitted: isRequired, choices },
  };
}

/** Returns the validator for a cable length typed in the user's length unit. */
export function useLengthValidator(allowsZero: boolean): NumberValidator {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { lengthUnit } = useLengthFormat();
  return (value) => {
    const lengthMm = roundLengthMm(convertToMm(value, lengthUnit));
    if (lengthMm === 0 && !allowsZero) return t('common.number.notPositive');
    if (lengthMm <= MAX_LENGTH_MM) return null;
    const maximum = formatNumber(Math.floor(convertFromMm(MAX_LENGTH_MM, lengthUnit)));
    return t('common.number.tooLarge', { maximum: `${maximum}\u00a0${lengthUnit}` });
  };
}

interface LengthInputOptions {
  allowsZero?: boolean;
  initialMm?: number | null;
}

/** The state of a `NumberField` that takes a cable length. `value` is in millimetres. */
export function useLengthInput({
  allowsZero = false,
  initialMm = null,
}: LengthInputOptions = {}): NumberInput {
  const { lengthUnit } = useLengthFormat();
  const input = useNumberInput(
    useLengthValidator(allowsZero),
    initialMm === null ? null : convertFromMm(initialMm, lengthUnit),
  );
  return {
    ...input,
    value: input.value === null ? null : roundLengthMm(convertToMm(input.value, lengthUnit)),
    fieldProps: { ...input.fieldProps, suffix: lengthUnit },
  };
}
