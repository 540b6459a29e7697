import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

const LIGHT_COLORS = {
  background: '#F4F2ED',
  card: '#FFFFFF',
  sunken: '#E7E3DA',
  text: '#16181D',
  muted: '#434852',
  edge: '#757A84',
  accent: '#FFB300',
  onAccent: '#16181D',
  cable: '#B4531A',
  flange: '#E7E3DA',
  danger: '#8A1212',
  good: '#10502A',
  tabBar: '#16181D',
  onTabBar: '#F5F3EE',
  scrim: '#000000A6',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

export const COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: {
    ...LIGHT_COLORS,
    background: '#111317',
    card: '#1C1F26',
    sunken: '#2A2E37',
    text: '#F5F3EE',
    muted: '#BCC1CB',
    edge: '#868C98',
    cable: '#E08A4C',
    // Lighter than `sunken`, so that black cable shows against it.
    flange: '#555B68',
    danger: '#FFABA4',
    good: '#7FD9A0',
    tabBar: '#000000',
  },
};

export const FONTS = {
  regular: 'Barlow-Medium',
  bold: 'Barlow-Bold',
  number: 'BarlowSemiCondensed-Bold',
} as const;
export const ICON_FONT = 'Lucide';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = 14;
export const BORDER_WIDTH = 1.5;
export const MIN_TARGET_SIZE = 56;

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return COLORS[useContext(ColorSchemeContext)];
}

/** Returns a hook that selects the style sheet of the current color scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(COLORS.light)),
    dark: StyleSheet.create(createStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useContext(ColorSchemeContext)];
  };
}
