import type { ReactNode } from 'react';

import { Notice } from '@/components/display/Notice';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { Calibration } from './calibration';
import { useFillCoefficientRangeText } from './use-field-validators';

export function CalibrationNotice({ calibration }: { calibration: Calibration | null }): ReactNode {
  const { t } = useTranslation();
  const { formatInput } = useLocale();
  const range = useFillCoefficientRangeText();
  if (!calibration) return null;
  const coefficient = formatInput(calibration.fillCoefficient, 3);
  return calibration.measurement ? (
    <Notice tone="good" message={t('measure.calibrated', { coefficient })} />
  ) : (
    <Notice tone="error" message={t('measure.errors.calibration', { coefficient, range })} />
  );
}
