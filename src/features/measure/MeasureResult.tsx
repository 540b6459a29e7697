import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BigLength } from '@/components/display/BigLength';
import { Text } from '@/components/display/Text';

import { getLengthRange, isEstimate } from './range';
import type { MeasureForm } from './use-measure-form';
import { useRangeFormat } from './use-range-format';

/** The result stays pinned above the keypad, so its caption cannot grow without limit. */
const MAX_CAPTION_SCALE = 1.4;

interface MeasureResultProps {
  form: MeasureForm;
  maxFontSize?: number;
}

/** The length of `measurement`, with its range when it is an estimate. */
export function MeasureResult({ form, maxFontSize }: MeasureResultProps): ReactNode {
  const { t } = useTranslation();
  const formatRange = useRangeFormat();
  const { measurement, errorField, isTooLong } = form;

  function getCaption(): string {
    if (errorField) return t('measure.checkField', { field: t(`measure.fields.${errorField}`) });
    if (isTooLong) return t('measure.checkUnits');
    if (!measurement) return t('measure.incomplete');
    if (!isEstimate(measurement)) return t('measure.known');
    return t('measure.estimate', {
      range: formatRange(getLengthRange(measurement.lengthMm, measurement)),
    });
  }

  return (
    <View>
      <BigLength lengthMm={measurement?.lengthMm ?? null} maxFontSize={maxFontSize} />
      <Text
        variant="captionStrong"
        size={16}
        color={errorField || isTooLong ? 'danger' : 'text'}
        align="center"
        maxScale={MAX_CAPTION_SCALE}
      >
        {getCaption()}
      </Text>
    </View>
  );
}
