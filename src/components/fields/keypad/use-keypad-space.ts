import { createContext, useContext } from 'react';

/** Provided by `InputDock`. */
export const HeightAboveKeypadContext = createContext(Infinity);

/**
 * Returns the height that `pinned` and the scrolling content share while the keypad is open, and
 * Infinity while it is closed. Call it below a `Screen` or `Sheet`.
 */
export function useHeightAboveKeypad(): number {
  return useContext(HeightAboveKeypadContext);
}
