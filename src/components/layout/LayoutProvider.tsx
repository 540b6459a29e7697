import { createContext, type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useRequiredContext } from '@/utils/required-context';

const TWO_PANE_MIN_WIDTH = 768;
const NARROW_MAX_WIDTH = 379;
const SHORT_MAX_HEIGHT = 480;
const COMPACT_MAX_HEIGHT = 740;
const LARGE_TEXT_MIN_SCALE = 1.25;

interface Layout {
  width: number;
  height: number;
  fontScale: number;
  /** The window has room for two panes. */
  isWide: boolean;
  /** A small phone, whose rows have little room beside their controls. */
  isNarrow: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** The window's height calls for smaller margins around the keypad and the title bar. */
  isCompact: boolean;
  /** Rows must stack, because their text no longer fits side by side. */
  isLargeText: boolean;
}

const LayoutContext = createContext<Layout | null>(null);

interface LayoutProviderProps {
  /** Replaces the system's text scale. */
  fontScale?: number;
  children: ReactNode;
}

export function LayoutProvider({
  fontScale: scaleOverride,
  children,
}: LayoutProviderProps): ReactNode {
  const { width, height, fontScale: systemScale } = useWindowDimensions();
  const fontScale = Math.max(1, scaleOverride ?? systemScale);
  const layout = useMemo(
    () => ({
      width,
      height,
      fontScale,
      isWide: width >= TWO_PANE_MIN_WIDTH,
      isNarrow: width <= NARROW_MAX_WIDTH,
      isShort: height <= SHORT_MAX_HEIGHT && width > height,
      isCompact: height <= COMPACT_MAX_HEIGHT,
      isLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
    }),
    [width, height, fontScale],
  );
  return <LayoutContext value={layout}>{children}</LayoutContext>;
}

export function useLayout(): Layout {
  return useRequiredContext(LayoutContext, 'LayoutContext');
}
