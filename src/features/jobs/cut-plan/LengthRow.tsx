import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LengthText } from '@/components/display/LengthText';
import { Text } from '@/components/display/Text';
import { useLayout } from '@/components/layout/LayoutProvider';
import { Row } from '@/components/layout/Row';
import { type ColorName, SPACING } from '@/components/theme';

const MIN_TITLE_WIDTH = 90;

interface LengthRowProps {
  leading?: ReactNode;
  title: string;
  caption?: string;
  captionColor?: ColorName;
  /** Shown before the length when it is above 1. */
  quantity?: number;
  lengthMm: number | null;
}

/** The content of a run, cut or reel row: a name on the left and a length on the right. */
export function LengthRow({
  leading,
  title,
  caption,
  captionColor = 'muted',
  quantity = 1,
  lengthMm,
}: LengthRowProps): ReactNode {
  const { fontScale } = useLayout();
  return (
    <Row style={styles.row}>
      {leading}
      <View style={[styles.texts, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
        <Text variant="strong">{title}</Text>
        {caption ? (
          <Text variant="caption" color={captionColor}>
            {caption}
          </Text>
        ) : null}
      </View>
      <Row style={styles.length}>
        {quantity > 1 && <Text variant="number" color="muted">{`${quantity} ×`}</Text>}
        {lengthMm !== null && <LengthText lengthMm={lengthMm} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.md, rowGap: 0 },
  texts: { flexGrow: 1, maxWidth: '100%' },
  length: { maxWidth: '100%', rowGap: 0 },
});
