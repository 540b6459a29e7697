import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { useViewWidth } from '../layout/use-view-width';
import { LiveRegion } from './LiveRegion';
import { NUMBER_LINE_HEIGHT_RATIO, Text } from './Text';

const MIN_FONT_SIZE = 48;
const UNIT_SIZE_RATIO = 0.45;
// Advance widths in Barlow Semi Condensed Bold, as fractions of the font size.
const DIGIT_WIDTH_EM = 0.52;
const UNIT_WIDTH_EM = 0.45;
/** The content width of a card on the narrowest supported phone. */
const INITIAL_WIDTH = 256;

interface BigLengthProps {
  /** Null shows a dash. */
  lengthMm: number | null;
  maxFontSize?: number;
  align?: 'left' | 'center';
}

/** The main result of a screen, sized to fit one line and announced when it changes. */
export function BigLength({
  lengthMm,
  maxFontSize = MIN_FONT_SIZE,
  align = 'center',
}: BigLengthProps): ReactNode {
  const { t } = useTranslation();
  const { formatLengthValue, formatSpokenLength, lengthUnit } = useLengthFormat();
  const { width, viewProps } = useViewWidth();
  const valueText = lengthMm === null ? '—' : formatLengthValue(lengthMm);
  const widthEm = valueText.length * DIGIT_WIDTH_EM + UNIT_WIDTH_EM;
  const fittingSize = Math.floor((width || INITIAL_WIDTH) / widthEm);
  const fontSize = Math.max(MIN_FONT_SIZE, Math.min(maxFontSize, fittingSize));

  return (
    <View {...viewProps}>
      <LiveRegion
        style={{ height: Math.ceil(fontSize * NUMBER_LINE_HEIGHT_RATIO) }}
        message={lengthMm === null ? t('common.noResult') : formatSpokenLength(lengthMm)}
      >
        <Text variant="number" size={fontSize} maxScale={1} align={align}>
          {valueText}
          {lengthMm !== null && (
            <Text
              variant="number"
              size={fontSize * UNIT_SIZE_RATIO}
              maxScale={1}
              color="muted"
              isNested
            >
              {` ${lengthUnit}`}
            </Text>
          )}
        </Text>
      </LiveRegion>
    </View>
  );
}
