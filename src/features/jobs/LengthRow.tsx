import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { LengthText } from '@/components/display/LengthText';
import { Text } from '@/components/display/Text';
import { useLayout } from '@/components/layout/LayoutProvider';
import { Row } from '@/components/layout/Row';
import { SPACING } from '@/components/theme';

const MIN_TITLE_WIDTH = 90;

interface LengthRowProps extends Omit<ComponentProps<typeof Touchable>, 'style'> {
  leading?: ReactNode;
  title: string;
  /** Precedes the caption. */
  badge?: ReactNode;
  caption?: string;
  warning?: string | null;
  isMuted?: boolean;
  /** Shown before the length when it is above 1. */
  quantity?: number;
  lengthMm: number | null;
}

/** The row of a job, run, cut or reel: a name on the left, a length on the right, then `children`. */
export function LengthRow({
  leading,
  title,
  badge,
  caption,
  warning,
  isMuted = false,
  quantity = 1,
  lengthMm,
  children,
  ...touchableProps
}: LengthRowProps): ReactNode {
  const { fontScale } = useLayout();
  const color = isMuted ? 'muted' : 'text';
  const captionText = caption ? (
    <Text variant="caption" color="muted">
      {caption}
    </Text>
  ) : null;

  return (
    <Touchable style={styles.target} {...touchableProps}>
      <Row style={styles.row}>
        {leading}
        <View style={[styles.texts, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <Text variant="strong" color={color}>
            {title}
          </Text>
          {badge ? (
            <View style={styles.captionRow}>
              {badge}
              {captionText}
            </View>
          ) : (
            captionText
          )}
          {warning ? (
            <Text variant="captionStrong" color="danger">
              {warning}
            </Text>
          ) : null}
        </View>
        {quantity > 1 && <Text variant="number" color="muted">{`${quantity} ×`}</Text>}
        {lengthMm !== null && <LengthText lengthMm={lengthMm} color={color} />}
      </Row>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    gap: SPACING.sm,
    minHeight: 64,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md - 2,
  },
  row: { columnGap: SPACING.md, rowGap: 0 },
  texts: { flexGrow: 1, maxWidth: '100%' },
  captionRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs },
});
