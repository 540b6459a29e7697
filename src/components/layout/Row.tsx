import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../theme';

interface RowProps extends ViewProps {
  /** Moves the first and last child to opposite ends. */
  isSpread?: boolean;
}

/** A horizontal group that wraps when its children do not fit. */
export function Row({ isSpread, style, ...props }: RowProps): ReactNode {
  return <View style={[styles.row, isSpread && styles.spread, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  spread: { justifyContent: 'space-between' },
});
