import { Children, cloneElement, isValidElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '../theme';
import { useLayout } from './LayoutProvider';

interface GridProps {
  /** The narrowest cell at the default text size. */
  minCellWidth?: number;
  maxColumnCount?: number;
  children: ReactNode;
}

/** Equal cells that wrap into fewer columns as the text grows or the window narrows. */
export function Grid({
  minCellWidth = 150,
  maxColumnCount = Infinity,
  children,
}: GridProps): ReactNode {
  const { fontScale } = useLayout();
  const cells = Children.toArray(children)
    .filter(isValidElement<{ style?: StyleProp<ViewStyle> }>)
    .map((child) => (
      <View key={child.key} style={[styles.cell, { flexBasis: minCellWidth * fontScale }]}>
        {cloneElement(child, { style: [child.props.style, styles.control] })}
      </View>
    ));
  const rows: ReactNode[] = [];
  for (let offset = 0; offset < cells.length; offset += maxColumnCount) {
    rows.push(
      <View key={offset} style={styles.row}>
        {cells.slice(offset, offset + maxColumnCount)}
      </View>,
    );
  }
  return <View style={styles.grid}>{rows}</View>;
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  // The cell sets the control's size, so the control needs little padding of its own.
  control: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
