import type { ReactNode } from 'react';

import { useLengthFormat } from '@/utils/i18n/length-format';

import type { ColorName } from '../theme';
import { Text } from './Text';

interface LengthTextProps {
  lengthMm: number;
  size?: number;
  color?: ColorName;
  maxScale?: number;
}

/** A length in a row or card: tabular figures and a small unit. */
export function LengthText({ lengthMm, size, color, maxScale }: LengthTextProps): ReactNode {
  const { formatLengthValue, lengthUnit } = useLengthFormat();
  return (
    <Text variant="number" size={size} color={color} maxScale={maxScale} style={{ flexShrink: 0 }}>
      {formatLengthValue(lengthMm)}
      <Text
        variant="captionStrong"
        color="muted"
        maxScale={maxScale}
        isNested
      >{` ${lengthUnit}`}</Text>
    </Text>
  );
}
