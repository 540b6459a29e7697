import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/display/Text';
import { SPACING } from '@/components/theme';

/** The controls and cards that scroll with a list, above its rows. */
export function ListHeader({ children }: { children: ReactNode }): ReactNode {
  return children ? <View style={styles.header}>{children}</View> : null;
}

interface ListDividerProps {
  title: string | null;
  /** The divider starts its list. */
  isFirst?: boolean;
}

/** The space between two cards of a list, with the heading of the second if it has one. */
export function ListDivider({ title, isFirst }: ListDividerProps): ReactNode {
  if (title === null) return <View style={styles.gap} />;
  return (
    <Text
      variant="heading"
      role="heading"
      aria-level={2}
      style={[styles.heading, !isFirst && styles.spaced]}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  gap: { height: SPACING.sm },
  heading: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  spaced: { paddingTop: SPACING.md },
});
