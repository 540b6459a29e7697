import type { TFunction } from 'i18next';

import type { Formatters } from '@/utils/i18n/format';
import { type LengthFormat, useLengthFormat } from '@/utils/i18n/length-format';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';

/** What a function that builds a report needs for its texts. */
export interface ReportFormat extends Formatters, LengthFormat {
  t: TFunction;
}

export function useReportFormat(): ReportFormat {
  const { t } = useTranslation();
  return { ...useLocale(), ...useLengthFormat(), t };
}
