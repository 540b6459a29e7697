import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  type TextStyle,
} from 'react-native';

import { useLayout } from '../layout/LayoutProvider';
import { type ColorName, FONTS, useColors } from '../theme';

const VARIANTS = {
  title: { fontFamily: FONTS.bold, fontSize: 24 },
  heading: { fontFamily: FONTS.bold, fontSize: 20 },
  strong: { fontFamily: FONTS.bold, fontSize: 18 },
  body: { fontFamily: FONTS.regular, fontSize: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 15 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 15 },
  number: { fontFamily: FONTS.number, fontSize: 26 },
} as const;

const MAX_SCALED_FONT_SIZE = 56;
const LINE_HEIGHT_RATIO = 1.25;
export const NUMBER_LINE_HEIGHT_RATIO = 1.15;

export interface TextStyleOptions {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  /** Replaces the variant's size, before scaling. */
  size?: number;
  /** Caps the user's text scale, for text in a bar of fixed size. */
  maxScale?: number;
}

/** As in Dynamic Type, large styles gain the same number of points as body text, up to a cap. */
function scaleFontSize(baseSize: number, scale: number): number {
  const scaledSize = baseSize + Math.min(baseSize, VARIANTS.body.fontSize) * (scale - 1);
  return Math.min(scaledSize, Math.max(baseSize, MAX_SCALED_FONT_SIZE));
}

export function useTextStyle({
  variant = 'body',
  color = 'text',
  size,
  maxScale = Infinity,
}: TextStyleOptions): TextStyle {
  const colors = useColors();
  const { fontScale } = useLayout();
  const fontSize = scaleFontSize(size ?? VARIANTS[variant].fontSize, Math.min(fontScale, maxScale));
  return {
    color: colors[color],
    fontFamily: VARIANTS[variant].fontFamily,
    fontSize,
    lineHeight: Math.ceil(
      fontSize * (variant === 'number' ? NUMBER_LINE_HEIGHT_RATIO : LINE_HEIGHT_RATIO),
    ),
    fontVariant: variant === 'number' ? ['tabular-nums'] : undefined,
  };
}

interface TextProps extends NativeTextProps, TextStyleOptions {
  align?: TextStyle['textAlign'];
  /** Set inside another `Text`. On Android a span's line height would replace its parent's. */
  isNested?: boolean;
}

export function Text({
  variant,
  color,
  size,
  maxScale,
  align,
  isNested,
  style,
  ...props
}: TextProps): ReactNode {
  const { lineHeight, ...fontStyle } = useTextStyle({ variant, color, size, maxScale });
  return (
    <NativeText
      allowFontScaling={false}
      style={[styles.text, fontStyle, !isNested && { lineHeight, textAlign: align }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' } });
