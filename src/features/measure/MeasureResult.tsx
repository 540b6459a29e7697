import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BigLength } from '@/components/BigLength';
import { Text } from '@/components/Text';

import type { Measurement } from './measurement';
import { getLengthRange, isEstimate } from './range';
import { useRangeFormat } from './use-range-format';

/** The result stays pinned above the keypad, so its caption cannot grow without limit. */
const MAX_CAPTION_SCALE = 1.4;

interface MeasureResultProps {
  measurement: Measurement | null;
  maxFontSize?: number;
}

/** The length of `measurement`, with its range when it is an estimate. */
export function MeasureResult({ measurement, maxFontSize }: MeasureResultProps): ReactNode {
  const { t } = useTranslation();
  const formatRange = useRangeFormat();

  function getCaption(): string {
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
        color={measurement ? 'text' : 'muted'}
        align="center"
        maxScale={MAX_CAPTION_SCALE}
      >
        {getCaption()}
      </Text>
    </View>
  );
}
