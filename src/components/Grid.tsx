import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from './LayoutProvider';
import { SPACING } from './theme';

interface GridProps {
  /** The narrowest cell at the default text size. */
  minCellWidth?: number;
  children: ReactNode;
}

/** Equal cells that wrap into fewer columns as the text grows or the window narrows. */
export function Grid({ minCellWidth = 140, children }: GridProps): ReactNode {
  const { fontScale } = useLayout();
  const cellStyle = [styles.cell, { flexBasis: minCellWidth * fontScale }];
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (child ? <View style={cellStyle}>{child}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
