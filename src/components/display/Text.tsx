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

type Variant = keyof typeof VARIANTS;
type TextStyles = Record<'block' | 'span', TextStyle>;

function createTextStyles(variant: Variant, fontSize: number, color: string): TextStyles {
  const isNumber = variant === 'number';
  const span: TextStyle = {
    color,
    fontFamily: VARIANTS[variant].fontFamily,
    fontSize,
    fontVariant: isNumber ? ['tabular-nums'] : undefined,
  };
  const lineHeight = Math.ceil(
    fontSize * (isNumber ? NUMBER_LINE_HEIGHT_RATIO : LINE_HEIGHT_RATIO),
  );
  return StyleSheet.create({ span, block: { ...span, lineHeight } });
}

/** React Native skips the comparison of a style that is the same object as before. */
const textStylesByKey = new Map<string, TextStyles>();

function useTextStyles({
  variant = 'body',
  color: colorName = 'text',
  size,
  maxScale = Infinity,
}: TextStyleOptions): TextStyles {
  const color = useColors()[colorName];
  const { fontScale } = useLayout();
  const fontSize = scaleFontSize(size ?? VARIANTS[variant].fontSize, Math.min(fontScale, maxScale));
  const key = `${variant} ${fontSize} ${color}`;
  const textStyles = textStylesByKey.get(key) ?? createTextStyles(variant, fontSize, color);
  textStylesByKey.set(key, textStyles);
  return textStyles;
}

export function useTextStyle(options: TextStyleOptions): TextStyle {
  return useTextStyles(options).block;
}

interface TextProps extends NativeTextProps, TextStyleOptions {
  align?: 'left' | 'center' | 'right';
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
  const { block, span } = useTextStyles({ variant, color, size, maxScale });
  return (
    <NativeText
      allowFontScaling={false}
      style={[styles.text, isNested ? span : block, align && styles[align], style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
