import { createContext, useContext } from 'react';
import type { ViewStyle } from 'react-native';

import { createThemedStyles } from './theme';

/**
 * The color of the nearest container, from which a control's fill must differ. `list` is a card
 * whose rows share its color.
 */
export const SurfaceContext = createContext<'background' | 'card' | 'list' | 'sunken'>(
  'background',
);

/** Returns the fill of a button, chip or selector. */
export function useControlFill(): ViewStyle {
  const styles = useStyles();
  return useContext(SurfaceContext) === 'sunken' ? styles.card : styles.sunken;
}

/** Returns the fill of a full-width row. */
export function useRowFill(): ViewStyle {
  const styles = useStyles();
  return useContext(SurfaceContext) === 'card' ? styles.sunken : styles.card;
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.card },
  sunken: { backgroundColor: colors.sunken },
}));
