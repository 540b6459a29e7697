import { memo, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useLayout } from '../layout/LayoutProvider';
import { type ColorName, ICON_FONT, useColors } from '../theme';
import CODE_POINTS from './icon-glyphs.json';

const MAX_ICON_SCALE = 1.4;

/** A Lucide icon. `npm run build:icon-font -- NAME` adds one. */
export type IconName = keyof typeof CODE_POINTS;

interface IconProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

/**
 * A decorative icon. The text beside it, or its control's label, carries the meaning. A glyph is
 * one native view, where an SVG needs one for each of its shapes.
 */
export const Icon = memo(function Icon({ icon, color = 'text', size = 24 }: IconProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useLayout();
  const fontSize = Math.round(size * Math.min(fontScale, MAX_ICON_SCALE));
  return (
    <Text
      aria-hidden
      accessible={false}
      allowFontScaling={false}
      style={[styles.glyph, { color: colors[color], fontSize, lineHeight: fontSize }]}
    >
      {String.fromCodePoint(CODE_POINTS[icon])}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { flexShrink: 0, fontFamily: ICON_FONT, includeFontPadding: false },
});
