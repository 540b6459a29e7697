import { type NumberValidator, useLengthValidator } from '@/components/fields/use-number-input';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';
import { removeFloatNoise } from '@/utils/rounding';

import type { FieldUnit } from './draft';
import { isDimensionField, type MeasureField } from './fields';
import {
  isFillCoefficientInRange,
  MAX_DIMENSION_MM,
  MAX_FILL_COEFFICIENT,
  MIN_FILL_COEFFICIENT,
} from './formulas';
import { MAX_MARK } from './jacket-marks';

const MAX_WEIGHT_KG = 50_000;

/** Maximums are in base units. */
const FIELD_LIMITS = {
  dimension: { maximum: MAX_DIMENSION_MM, allowsZero: false },
  rimGap: { maximum: MAX_DIMENSION_MM, allowsZero: true },
  turnCount: { maximum: 2000, allowsZero: false },
  outerMark: { maximum: MAX_MARK, allowsZero: true },
  innerMark: { maximum: MAX_MARK, allowsZero: true },
  grossWeight: { maximum: MAX_WEIGHT_KG, allowsZero: false },
  emptyWeight: { maximum: MAX_WEIGHT_KG, allowsZero: true },
  cableWeight: { maximum: 100_000, allowsZero: false },
};

/** Returns `0.50–1.00` in the user's number format. */
export function useFillCoefficientRangeText(): string {
  const { formatNumber } = useLocale();
  return `${formatNumber(MIN_FILL_COEFFICIENT, 2)}–${formatNumber(MAX_FILL_COEFFICIENT, 2)}`;
}

export function useFillCoefficientValidator(): NumberValidator {
  const { t } = useTranslation();
  const range = useFillCoefficientRangeText();
  return (value) =>
    isFillCoefficientInRange(value) ? null : t('measure.errors.fillCoefficient', { range });
}

/** Returns a function that gives a field's validator, for values typed in `unit`. */
export function useFieldValidators(): (field: MeasureField, unit?: FieldUnit) => NumberValidator {
  const { t } = useTranslation();
  const { formatInput } = useLocale();
  const validateFillCoefficient = useFillCoefficientValidator();
  const validateLength = useLengthValidator(true);

  return (field, { factor, symbol = '' } = { factor: 1 }) => {
    if (field === 'fillCoefficient') return validateFillCoefficient;
    if (field === 'knownLength') return validateLength;
    const limitName = isDimensionField(field) && field !== 'rimGap' ? 'dimension' : field;
    const { maximum, allowsZero } = FIELD_LIMITS[limitName];
    return (value) => {
      if (value === 0 && !allowsZero) return t('common.number.notPositive');
      if (removeFloatNoise(value * factor) <= maximum) return null;
      return t('common.number.tooLarge', {
        maximum: `${formatInput(maximum / factor, 2)}\u00a0${symbol}`.trim(),
      });
    };
  };
}
