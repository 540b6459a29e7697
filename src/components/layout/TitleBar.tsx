import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../display/Text';
import { MIN_TARGET_SIZE, SPACING } from '../theme';
import { useLayout } from './LayoutProvider';

export const TITLE_BAR_HEIGHT = MIN_TARGET_SIZE;

/** The bar does not scroll, so its text grows less than the content's. */
const MAX_TEXT_SCALE = 1.25;
const MEAN_CHARACTER_WIDTH = 12.5;
const LONG_TITLE_SIZE = 19;

interface TitleBarProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TitleBar({ title, leading, trailing }: TitleBarProps): ReactNode {
  const buttonCount = (leading ? 1 : 0) + (trailing ? 2 : 0);
  const freeWidth = useLayout().width - SPACING.lg - buttonCount * MIN_TARGET_SIZE;
  const isLong = title.length * MEAN_CHARACTER_WIDTH > freeWidth;
  return (
    <View style={styles.bar}>
      {leading}
      <Text
        variant="title"
        size={isLong ? LONG_TITLE_SIZE : undefined}
        role="heading"
        maxScale={MAX_TEXT_SCALE}
        style={[styles.title, !leading && styles.indented]}
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TITLE_BAR_HEIGHT,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1, paddingRight: SPACING.sm },
  indented: { paddingLeft: SPACING.md },
});
