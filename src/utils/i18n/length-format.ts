import { createContext, useContext, useMemo } from 'react';

import { convertFromMm, LENGTH_FRACTION_DIGITS, type LengthUnit } from '@/utils/units';

import { useLocale } from './LocaleProvider';
import { useTranslation } from './use-translation';

export const LengthUnitContext = createContext<LengthUnit>('m');

export interface LengthFormat {
  lengthUnit: LengthUnit;
  /** `471.0` */
  formatLengthValue: (lengthMm: number) => string;
  /** `471.0 m` */
  formatLength: (lengthMm: number) => string;
  /** `+471.0 m` or `−71.0 m` */
  formatDelta: (deltaMm: number) => string;
  /** `471.0 metres`, for screen readers. */
  formatSpokenLength: (lengthMm: number) => string;
}

export function useLengthFormat(): LengthFormat {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const lengthUnit = useContext(LengthUnitContext);

  return useMemo(() => {
    const formatLengthValue = (lengthMm: number): string =>
      formatNumber(convertFromMm(lengthMm, lengthUnit), LENGTH_FRACTION_DIGITS);
    const formatLength = (lengthMm: number): string =>
      `${formatLengthValue(lengthMm)}\u00a0${lengthUnit}`;
    return {
      lengthUnit,
      formatLengthValue,
      formatLength,
      formatDelta: (deltaMm) => (deltaMm > 0 ? '+' : '') + formatLength(deltaMm),
      formatSpokenLength: (lengthMm) =>
        `${formatLengthValue(lengthMm)} ${t(`common.unitNames.${lengthUnit}`)}`,
    };
  }, [formatNumber, lengthUnit, t]);
}
