import { useLengthFormat } from '@/utils/i18n/length-format';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';

import { type LengthRange, roundRangeOutward } from './range';

/** Returns a function that formats a range as `likely 400 to 500 m`. */
export function useRangeFormat(): (range: LengthRange) => string {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { lengthUnit } = useLengthFormat();
  return (range) => {
    const { low, high, fractionDigits } = roundRangeOutward(range, lengthUnit);
    return t('measure.range', {
      low: formatNumber(low, fractionDigits),
      high: formatNumber(high, fractionDigits),
      unit: lengthUnit,
    });
  };
}
