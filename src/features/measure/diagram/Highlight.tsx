import { memo, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '@/components/theme';

import type { Box } from './scene';

const TIMING = { duration: 200 };

/** The amber marker that slides to the active dimension. */
export const Highlight = memo(function Highlight({ x, y, width, height }: Box): ReactNode {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    left: withTiming(x, TIMING),
    top: withTiming(y, TIMING),
    width: withTiming(width, TIMING),
    height: withTiming(height, TIMING),
  }));
  return <Animated.View style={[styles.highlight, animatedStyle]} />;
});

const useStyles = createThemedStyles((colors) => ({
  highlight: { position: 'absolute', borderRadius: 8, backgroundColor: colors.accent },
}));
