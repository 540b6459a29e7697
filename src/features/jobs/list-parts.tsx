import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/display/Text';
import { SPACING } from '@/components/theme';

/** The controls and cards that scroll with a list, above its rows. */
export function ListHeader({ children }: { children: ReactNode }): ReactNode {
  return children ? <View style={styles.header}>{children}</View> : null;
}

/** The space between two cards of a list, with the heading of the second if it has one. */
export function ListDivider({ title }: { title: string | null }): ReactNode {
  if (title === null) return <View style={styles.gap} />;
  return (
    <Text variant="heading" role="heading" aria-level={2} style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  gap: { height: SPACING.sm },
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
