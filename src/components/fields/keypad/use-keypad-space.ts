import { createContext, useContext } from 'react';

import { useLayout } from '../../layout/LayoutProvider';

const MIN_UNLIMITED_HEIGHT = 340;

/** Provided by `InputDock`. */
export const HeightAboveKeypadContext = createContext(Infinity);

/**
 * Returns the height that `pinned` and the scrolling content share while the keypad is open, and
 * Infinity while it is closed. Call it below a `Screen` or `Sheet`.
 */
export function useHeightAboveKeypad(): number {
  return useContext(HeightAboveKeypadContext);
}

/** Returns true while drawings and hints must give their space to the result and the field. */
export function useHasLimitedSpace(): boolean {
  const { fontScale } = useLayout();
  return useHeightAboveKeypad() < MIN_UNLIMITED_HEIGHT * fontScale;
}
